/** A word as someone typed it, and how far a correctly written word is from it. */
import { DAGGER_ALIF, SHADDA, SUKUN } from '../text/marks';
import { isSilent, letterAt, VOWEL_OF_MARK } from './grammar/sounds';
import { type Letter, STILL } from './grammar/spelling';

export function parseTyped(word: string): Letter[] {
  const letters: Letter[] = [];
  for (let at = 0; at < word.length; at++) {
    const char = word[at];
    const last = letters[letters.length - 1];
    const vowel = char === SUKUN ? STILL : VOWEL_OF_MARK[char];
    if (!vowel && char !== SHADDA) {
      const letter = char === 'ٱ' ? 'ا' : char;
      if (char !== DAGGER_ALIF) letters.push({ letter, vowel: '', doubled: false, at });
    } else if (last) {
      // Marks on an alif belong to the letter before it (كتاباً، إلاّ), or to a waṣl and say nothing.
      const onAlif = last.letter === 'ا' || (last.letter === 'ى' && vowel === 'aN');
      const bearer = onAlif ? letters[letters.length - 2] : last;
      if (!bearer) continue;
      if (!vowel) bearer.doubled = true;
      else if (!onAlif || vowel === 'aN' || (vowel === 'a' && !bearer.vowel)) bearer.vowel = vowel;
    }
  }
  return letters;
}

const KEY_LETTERS: Record<string, string> = {
  ء: 'ا',
  أ: 'ا',
  إ: 'ا',
  ؤ: 'ا',
  ئ: 'ا',
  آ: 'اا',
  ى: 'ي',
  ة: 'ه',
};

/** The letters by which stems and affixes are looked up: no marks, and no hamza or its seat. */
export function keyOfLetters(letters: Letter[]): string {
  let key = '';
  for (const { letter } of letters) key += KEY_LETTERS[letter] ?? letter;
  return key;
}

export function keyOfSounds(sounds: string): string {
  let key = '';
  let previous = '';
  for (let at = 0; at < sounds.length; at++) {
    const letter = letterAt(sounds, at);
    if (letter !== previous && !'aiuN'.includes(letter)) key += KEY_LETTERS[letter] ?? letter;
    previous = isSilent(sounds[at]) ? '' : letter;
  }
  return key;
}

/** A stem is filed with each run of alifs as one, so that قران finds قرآن and سما finds سماء. */
export const stemKey = (key: string) => (key.includes('اا') ? key.replace(/ا+/g, 'ا') : key);

/** The cost of typing the first letter of a pair where the second is right. */
const SLIPS: Record<string, number> = {
  اأ: 1.5,
  اإ: 1.5,
  اآ: 3,
  أا: 6,
  إا: 4,
  أإ: 6,
  إأ: 8,
  أآ: 5,
  آأ: 7,
  هة: 3.5,
  يى: 5,
  ىي: 4,
  اى: 5,
  ىا: 4,
  ىئ: 4,
  يئ: 5,
  وؤ: 5,
};
const HAMZAS = 'ءأإؤئ';
const WRONG_SEAT = 2;
const SHORTENED_ALIF = 4;
const SHADDA_LEFT_OUT = 4;
const HELPING_VOWEL = 1.5;
const RHYME_ALIF = 1;
const PAUSE = 2.9;

function letterCost(typed: string, { letter: right, vowel }: Letter, isLast: boolean): number {
  const slip = SLIPS[typed + right];
  if (slip) return slip;
  // Nobody mistakes the seat of a still hamza, which is all that parts يؤمن from يأمن.
  if (vowel === STILL && !isLast && typed !== 'ء') return Infinity;
  return HAMZAS.includes(typed) && HAMZAS.includes(right) ? WRONG_SEAT : Infinity;
}

/** A word's last letter may be stilled in pause, or moved before the next word: قالتِ، هُمُ، لِيَ. */
function finalVowelCost(typed: string, right: Letter): number {
  if (typed === STILL) return PAUSE;
  if (right.vowel !== STILL && right.vowel !== '') return Infinity;
  const helpers = { م: 'iu', و: 'u', ي: 'ai', ن: 'ai' }[right.letter] ?? 'i';
  return helpers.includes(typed) ? HELPING_VOWEL : Infinity;
}

function marksCost(
  typed: Letter,
  right: Letter,
  before: Letter | undefined,
  isLast: boolean,
): number {
  // Recitation texts double a first letter that swallows the last of the word before.
  if (typed.doubled && !right.doubled && before) return Infinity;
  const shaddaCost = right.doubled && !typed.doubled ? SHADDA_LEFT_OUT : 0;
  // After a typed kasra, a bare yāʾ is a long vowel: قَلْبِي is not قَلْبِيّ.
  if (!typed.vowel) return before?.vowel === 'i' && typed.letter === 'ي' ? shaddaCost : 0;
  if (typed.vowel === right.vowel || right.letter === 'آ') return shaddaCost;
  if (!right.vowel && (typed.vowel === STILL || right.letter === 'ا')) return 0;
  // At a rhyme, tanwīn is said as a plain alif: قَلْبَا.
  if (typed.vowel === 'a' && right.vowel === 'aN' && !isLast) return RHYME_ALIF;
  return isLast ? finalVowelCost(typed.vowel, right) : Infinity;
}

/** What it costs to take `typed` for the word `right`; infinite when it cannot be that word. */
export function mismatchCost(typed: Letter[], right: Letter[]): number {
  const count = typed.length;
  let cost = 0;
  if (right.length !== count) {
    const dropsHamza = right.length === count + 1 && right[count].letter === 'ء';
    if (!dropsHamza || typed[count - 1].letter !== 'ا') return Infinity;
    cost = SHORTENED_ALIF;
  }
  const endsInPluralAlif =
    count > 2 && right[count - 1].letter === 'ا' && right[count - 2].vowel === STILL;
  const last = count - (endsInPluralAlif ? 2 : 1);
  for (let i = 0; i < count && cost < Infinity; i++) {
    if (typed[i].letter !== right[i].letter)
      cost += letterCost(typed[i].letter, right[i], i === last);
    cost += marksCost(typed[i], right[i], i ? typed[i - 1] : undefined, i === last);
  }
  return cost;
}
