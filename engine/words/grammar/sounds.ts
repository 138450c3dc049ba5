/**
 * The grammar works on strings of sounds. `a`, `i` and `u` are the short vowels and `N` is tanwīn.
 * A radical is its Arabic letter, with every hamza as ء, and an added letter is Latin, so a
 * finished word still shows which is which. A letter with no vowel after it is still, a long vowel
 * is a short one and its still letter, and a shadda is the letter twice: مَكْتُوب is `maكتuwب`.
 */
import { DAMMA, DAMMATAN, FATHA, FATHATAN, KASRA, KASRATAN, SHADDA } from '../../text/marks';

const ADDED_LETTERS: Record<string, string> = {
  "'": 'ء',
  A: 'ا',
  Y: 'ى',
  H: 'ة',
  T: 'ط',
  b: 'ب',
  d: 'د',
  f: 'ف',
  h: 'ه',
  k: 'ك',
  l: 'ل',
  m: 'م',
  n: 'ن',
  s: 'س',
  t: 'ت',
  w: 'و',
  y: 'ي',
};

/** Written but not sounded: the waṣl alif, the alif after a plural wāw, the lām before a sun letter. */
const SILENT_LETTERS: Record<string, string> = { E: 'ا', O: 'ا', L: 'ل' };

export const isSilent = (sound: string) => sound === 'E' || sound === 'O' || sound === 'L';

/** By character code, because spelling is the analyser's innermost loop. */
const LETTERS = Array.from({ length: 0x700 }, (_, code) => {
  const sound = String.fromCharCode(code);
  return ADDED_LETTERS[sound] ?? SILENT_LETTERS[sound] ?? sound;
});

/** The letter that writes the sound at this place. */
export const letterAt = (sounds: string, at: number) => LETTERS[sounds.charCodeAt(at)];

export const VOWEL_MARKS: Record<string, string> = {
  a: FATHA,
  i: KASRA,
  u: DAMMA,
  aN: FATHATAN,
  iN: KASRATAN,
  uN: DAMMATAN,
};

const invert = (table: Record<string, string>): Record<string, string> =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [value, key]));

export const VOWEL_OF_MARK = invert(VOWEL_MARKS);
const ADDED_SOUNDS = invert(ADDED_LETTERS);

export const isVowel = (sound: string | undefined) =>
  sound === 'a' || sound === 'i' || sound === 'u';

export const isWeak = (radical: string | undefined) => radical === 'و' || radical === 'ي';

/** The sounds of a fully vowelled word from one of the grammar's tables, all as radicals. */
export function toSounds(vowelled: string): string {
  return vowelled
    .replace(/([^\u064B-\u0652])([\u064B-\u0652]*)/g, (_, letter: string, marks: string) => {
      const vowel = VOWEL_OF_MARK[marks.replace(SHADDA, '')] ?? '';
      return (marks.includes(SHADDA) ? letter + letter : letter) + vowel;
    })
    .replace(/^ا/, 'E')
    .replace(/^Eل(?=(.)\1)/, 'EL')
    .replace(/آ/g, 'ءaا')
    .replace(/[أإؤئ]/g, 'ء')
    .replace(/ة/g, 'H')
    .replace(/aNا/, 'aN');
}

/** A wazn as sounds with the radicals' places numbered: مَفْعُول is `ma12uw3`. */
export function toTemplate(wazn: string, radicalCount: number): string {
  const template = toSounds(wazn).replace(/[ء-ي]/g, (letter) => {
    const place = 'فعل'.indexOf(letter);
    return place < 0 ? ADDED_SOUNDS[letter] : String(place + 1);
  });
  if (radicalCount === 3) return template;
  const afterThird = template.indexOf('3') + 1;
  return template.slice(0, afterThird) + template.slice(afterThird).replace(/3/g, '4');
}

export function fillTemplate(template: string, radicals: ArrayLike<string>): string {
  let sounds = '';
  for (let i = 0; i < template.length; i++) {
    const place = template.charCodeAt(i) - 49;
    sounds += place >= 0 && place < 4 ? radicals[place] : template[i];
  }
  return sounds;
}
