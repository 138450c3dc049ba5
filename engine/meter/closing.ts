import type { Reading } from './reader';
import { STILL } from './sounds';

/**
 * How a hemistich closes: without the rhyme, on a rhyme with a vowel (muṭlaqa), or on a still
 * one (muqayyada). Each last foot has its own habits: a maqṣūr ḍarb always takes the third.
 */
export const CLOSINGS = [0, 1, 2] as const;
export const [UNRHYMED, OPEN, FETTERED] = CLOSINGS;

export function closingOf({ place: { follower, word }, sounds }: Reading): number {
  if (follower !== 'rhyme') return UNRHYMED;
  const last = sounds.length - 1;
  return sounds[last] === STILL && !'اويىهة'.includes(word.bare[last]) ? FETTERED : OPEN;
}
