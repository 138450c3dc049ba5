import type { Reading } from '../../../engine/meter/reader';
import { NO_VOWEL, parseWord, VOWEL_MARKS, type Word } from '../../../engine/meter/words';
import { FATHA, KASRA } from '../../../engine/text/marks';
import { isAlif } from '../../../engine/vernacular/spelling';
import type { Learner } from '../meter/learner';
import type { Random } from '../meter/random';
import { typeLoosely } from './corpus';

const [A, I] = [FATHA, KASRA].map((mark) => VOWEL_MARKS.indexOf(mark));
/** How often a short vowel of fuṣḥā is taught as another, so that it is never shown as certain. */
const SHIFTED_SHARE = 0.25;
const PRONOUN = /(?:هما|كما|ها|هم|هن|كم|نا|ني|[هك])?$/;

function withVowels(reading: Reading, word: Word, vowelAt: (index: number) => number): Reading {
  const letters = word.letters.map((letter, index) => ({ ...letter, vowel: vowelAt(index) }));
  return { ...reading, place: { ...reading.place, word: { ...word, letters } } };
}

/** A letter's vowel where it is typed, or where spelling and sound leave no doubt of it. */
function evidentVowel({ place, sounds }: Reading, index: number): number {
  const { bare, letters } = place.word;
  const [char, next] = [bare[index], bare[index + 1]];
  if (sounds[index].mark === 'tanwin') return next === 'ا' ? A : I;
  if (sounds[index].writing.endsWith('ا') || (next === 'ا' && sounds[index + 1].beats === '0'))
    return A;
  if (letters[index].vowel !== NO_VOWEL) return letters[index].vowel;
  if (char === 'أ' || (char === 'ا' && !index && next === 'ل')) return A;
  return char === 'إ' || (next === 'ي' && index === bare.length - 2) ? I : NO_VOWEL;
}

/** Teaches a word's evident vowels, under its own spelling and its loose one. */
export function teachVowels(learner: Learner, reading: Reading): void {
  const { bare } = reading.place.word;
  for (const spelling of new Set([bare, typeLoosely(bare)]))
    learner.learnVowels(
      withVowels(reading, parseWord(spelling), (index) => evidentVowel(reading, index)),
    );
}

/** A reading with the vowels of its fuṣḥā twin, other than the case or mood ending. */
export function withStemVowels(reading: Reading, vowelled: string, random: Random): Reading {
  const { bare, letters } = parseWord(vowelled);
  const endingAt = bare.search(PRONOUN) - 1;
  return withVowels(reading, reading.place.word, (index) => {
    const { vowel } = letters[index];
    // Ay and aw are not long vowels here: most dialects say ē and ō.
    const isLong = ['اى', 'و', 'ي'][vowel]?.includes(bare[index + 1]);
    if (isLong || vowel === NO_VOWEL || isAlif(bare[index])) return vowel;
    if (index === endingAt || index === bare.length - 1) return NO_VOWEL;
    if (random() >= SHIFTED_SHARE) return vowel;
    return vowel === I ? A : I;
  });
}
