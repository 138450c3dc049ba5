import type { Reading } from '../../../engine/meter/reader';
import { NO_VOWEL, parseWord, VOWEL_MARKS } from '../../../engine/meter/words';
import { FATHA, KASRA } from '../../../engine/text/marks';
import type { Random } from '../meter/random';

const [A, I] = [FATHA, KASRA].map((mark) => VOWEL_MARKS.indexOf(mark));
/** How often a short vowel of fuṣḥā is taught as another, so that it is never shown as certain. */
const SHIFTED_SHARE = 0.2;
const PRONOUN = /(?:هما|كما|ها|هم|هن|كم|نا|ني|[هك])?$/;

function withVowels(reading: Reading, vowelAt: (index: number) => number): Reading {
  const { place } = reading;
  const letters = place.word.letters.map((letter, index) => ({ ...letter, vowel: vowelAt(index) }));
  return { ...reading, place: { ...place, word: { ...place.word, letters } } };
}

/** A reading with the vowels that all dialects agree on, as if they had been typed. */
export function withSureVowels(reading: Reading): Reading {
  const { bare, letters } = reading.place.word;
  return withVowels(reading, (index) => {
    const precedesAlif = bare[index + 1] === 'ا';
    if (reading.sounds[index].mark === 'tanwin') return precedesAlif ? A : I;
    if (precedesAlif && reading.sounds[index + 1].beats === '0') return A;
    return !index && bare.startsWith('ال') ? A : letters[index].vowel;
  });
}

/** A reading with the vowels of its fuṣḥā twin, other than the case or mood ending. */
export function withStemVowels(reading: Reading, vowelled: string, random: Random): Reading {
  const { bare, letters } = parseWord(vowelled);
  const endingAt = bare.search(PRONOUN) - 1;
  return withVowels(reading, (index) => {
    const { vowel } = letters[index];
    const isLong = 'اويى'.includes(bare[index + 1]) && reading.sounds[index + 1].beats === '0';
    if (isLong || vowel === NO_VOWEL) return vowel;
    if (index === endingAt || index === bare.length - 1) return NO_VOWEL;
    if (random() >= SHIFTED_SHARE) return vowel;
    return vowel === I ? A : I;
  });
}
