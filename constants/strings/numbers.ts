const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

export function arabicDigits(value: number | string): string {
  return String(value).replace(/\d/g, (digit) => ARABIC_DIGITS[Number(digit)]);
}

export const percent = (share: number) => `${arabicDigits(Math.round(share * 100))}٪`;

/** Arabic-Indic and Persian digits as 0-9. Both blocks start at a multiple of sixteen. */
export function westernDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** A noun's forms after each kind of number. `one` and `two` stand without digits. */
export interface CountedNoun {
  one: string;
  two: string;
  /** After 3-10. */
  few: string;
  /** After 11-99. */
  many: string;
  /** After zero and round hundreds. */
  other: string;
}

export function counted(count: number, noun: CountedNoun): string {
  if (count === 1) return noun.one;
  if (count === 2) return noun.two;
  const lastTwoDigits = count % 100;
  const form = lastTwoDigits > 10 ? noun.many : lastTwoDigits > 2 ? noun.few : noun.other;
  return `${arabicDigits(count)} ${form}`;
}

/** The count as an object or after a preposition, where the dual ends in ـين. */
export function countedOblique(count: number, noun: CountedNoun): string {
  return counted(count, { ...noun, two: noun.two.replace(/ان$/, 'ين') });
}

const noun = (one: string, two: string, few: string, many: string, other: string): CountedNoun => ({
  one,
  two,
  few,
  many,
  other,
});

export const COMMANDS = noun('أمر واحد', 'أمران', 'أوامر', 'أمرًا', 'أمر');
export const POEMS = noun('قصيدة واحدة', 'قصيدتان', 'قصائد', 'قصيدة', 'قصيدة');
export const VERSES = noun('بيت واحد', 'بيتان', 'أبيات', 'بيتًا', 'بيت');
export const MINUTES = noun('دقيقة', 'دقيقتان', 'دقائق', 'دقيقة', 'دقيقة');
