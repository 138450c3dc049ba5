import type { HemistichScan } from '../meter/types';
import { SHADDA } from '../text/marks';

const LETTER_WITH_MARKS = /[^\s\u064B-\u0652][\u064B-\u0652]*/g;
const LAST_TWO_STILLS = /\/0\/*0$/;
const ENDS_ON_BARE_CONSONANT = /[^اآىوي\u064B-\u0652]\u0651?$/;
const LAST_WORD_HAS_VOWEL = /[\u064B-\u0650]\S*$/;

/** Prosodic writing with its shaddas and silent alifs put back, so that it reads like the verse. */
const readable = (prosodic: string) =>
  prosodic
    .replace(/ (?=(\S)\u0652\1)/g, ' ال')
    .replace(/ (?=\S\u0652)/g, ' ا')
    .replace(/(\S)\u0652\1([\u064E-\u0650]?)/g, `$1$2${SHADDA}`);

function withoutLengthening(qafiya: string, text: string): string {
  const cut = qafiya.replace(/[\u064E-\u0650]?[اوي]\u0652?$/, '');
  return text.endsWith('ة') ? cut.replace(/[ته]\u0652?$/, 'ة') : cut;
}

/**
 * Al-Khalīl's qāfiya, as it sounds: from the line's last still letter back to the still one before
 * it, with the moving letter before that. It shows vowels only where the poet has, since the
 * rhythm cannot tell حوملِ from حوملُ.
 */
export function qafiyaOf({ text, prosodicText, pattern }: HemistichScan): string | null {
  const length = LAST_TWO_STILLS.exec(pattern)?.[0].length;
  const letters = [...prosodicText.matchAll(LETTER_WITH_MARKS)];
  if (!length || length > letters.length) return null;
  const sounded = readable(prosodicText.slice(letters[letters.length - length].index));
  const known = ENDS_ON_BARE_CONSONANT.test(text) ? withoutLengthening(sounded, text) : sounded;
  return LAST_WORD_HAS_VOWEL.test(text) ? known : known.replace(/[\u064B-\u0650\u0652]/g, '');
}
