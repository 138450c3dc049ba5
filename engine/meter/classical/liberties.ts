import type { Reading } from '../reader';
import { stretchesSadr } from '../shortArud';
import { DOUBLED_LINKED, DOUBLED_LONG, LINKED, MOVING, SILENT, STILL } from '../sounds';
import { NO_VOWEL, type Word } from '../words';

const RARE_COST = 2.5;
const LIBERTY_COST = 1.5;
const BOLD_LIBERTY_COST = 3;

/** A typed hamza drops freely in لو أنّ, seldom after another still letter, and never after a vowel. */
function droppedHamzaCost(before: Word | undefined): number {
  if (before?.bare.endsWith('لو')) return 0;
  const last = before?.letters[before.letters.length - 1];
  return last && last.vowel !== NO_VOWEL && !last.hasTanwin && last.char !== 'ن'
    ? BOLD_LIBERTY_COST
    : LIBERTY_COST;
}

function letterCost({ place, sounds }: Reading, index: number, verse: Word[]): number {
  const { bare } = place.word;
  const char = bare[index];
  const sound = sounds[index];
  // Someone who types hamzas seldom leaves one out inside a word.
  if (char === 'ا' && index > 0 && sound.mark === 'vowel') {
    return verse.some((word) => /[أإآ]/.test(word.bare)) ? BOLD_LIBERTY_COST : 0;
  }
  if (sound === SILENT && 'أإ'.includes(char)) return droppedHamzaCost(place.before);
  if (sound === DOUBLED_LONG && index === bare.length - 1) return BOLD_LIBERTY_COST;
  const movesArticle = sound === MOVING && char === 'ل' && sounds[index - 1] === SILENT;
  const dropsEnding =
    sound === STILL &&
    index === bare.length - 1 &&
    place.follower === 'moving' &&
    !'اويىمت'.includes(char);
  return movesArticle || dropsEnding || sound === LINKED || sound === DOUBLED_LINKED
    ? LIBERTY_COST
    : 0;
}

/**
 * What a reading costs beyond its learned price. Verses with typos can nearly always be forced to
 * scan by one of these liberties, so training takes them for commoner than they are.
 */
export function libertyCost(reading: Reading, verse: Word[]): number {
  const endingCost = stretchesSadr(reading) ? LIBERTY_COST : 0;
  if (reading.cost <= RARE_COST) return endingCost;
  return reading.sounds.reduce(
    (total, _, index) => total + letterCost(reading, index, verse),
    endingCost,
  );
}
