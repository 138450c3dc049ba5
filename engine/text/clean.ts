/** Letters of Persian and Urdu keyboards, and Qur'anic mark shapes, with their plain Arabic twins. */
const TWINS: Record<string, string> = {
  '\u06CC': 'ي',
  '\u06D2': 'ي',
  '\u06A9': 'ك',
  '\u06AA': 'ك',
  '\u06BE': 'ه',
  '\u06C1': 'ه',
  '\u06D5': 'ه',
  '\u06C0': 'ة',
  '\u06C3': 'ة',
  '\u06E1': '\u0652',
  '\u08F0': '\u064B',
  '\u08F1': '\u064C',
  '\u08F2': '\u064D',
};
const HAS_TWIN = new RegExp(Object.keys(TWINS).join('|'), 'g');

/** NFKC puts a space before the isolated presentation form of a mark, which would split its word. */
const ISOLATED_MARK = /[\uFC5E-\uFC63\uFE70-\uFE7F]/g;
/** Tatweel, direction marks, joiners, recitation signs and honorific signs: none is pronounced. */
const SILENT = /\p{Cf}|\u0640|[\u0610-\u061A]|[\u06D6-\u06ED]|[\uFE00-\uFE0F]|[\u0653-\u065F]/gu;
const TATWEEL_HAMZA = /\u0640([\u064B-\u0652]{0,2})\u0654/g;
const SEPARATORS = /[\p{P}\p{Cc}\s<>=|~`´^+]+/gu;

/**
 * Text as typed or pasted, reduced to letters, marks and single spaces. Marks come out in
 * Unicode's order: vowel, then shadda. Latin letters, digits and emoji stay, for callers to refuse.
 */
export function cleanText(text: string): string {
  return text
    .replace(ISOLATED_MARK, (mark) => mark.normalize('NFKC').trim())
    .normalize('NFKC')
    .replace(TATWEEL_HAMZA, 'ئ$1')
    .replace(HAS_TWIN, (letter) => TWINS[letter])
    .replace(SILENT, '')
    .normalize('NFC')
    .replace(SEPARATORS, ' ')
    .trim();
}

const NOT_ARABIC = /[^ \u0621-\u063A\u0641-\u0652\u0670\u0671پچژڤڨگڭ]/;

/** Whether cleaned text holds only Arabic letters, marks and spaces. */
export function isArabic(cleaned: string): boolean {
  return !NOT_ARABIC.test(cleaned);
}
