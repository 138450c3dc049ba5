import type { Reading } from '../../../engine/meter/reader';
import { DOUBLED_LONG, LONG } from '../../../engine/meter/sounds';
import { SHORTENED, UNCOUNTED } from '../../../engine/vernacular/sounds';
import type { Poem } from './corpus';

/** A reading that the reader finds this likely needs no witness. */
const BELIEVED_COST = 2.5;
const LEAST_SHARE = 0.2;

/** The letters at which a reading changes the word itself, and not just how it joins others. */
function liberties({ place: { word }, sounds }: Reading): number[] {
  return sounds.flatMap((sound, index) => {
    const { char, hasShadda } = word.letters[index];
    const isSunLetter = word.bare[index - 1] === 'ل' && !sounds[index - 1].beats;
    const isLiberty =
      (sound.isDoubled && !hasShadda && !isSunLetter) ||
      ((sound === LONG || sound === DOUBLED_LONG) && char !== 'آ') ||
      (sound === SHORTENED && index < sounds.length - 1) ||
      (sound === UNCOUNTED && char !== 'و');
    return isLiberty ? [index] : [];
  });
}

/**
 * Many lines are mistyped or broken, and an invented shadda makes most of them scan. So a liberty
 * is believed only once several poems take it with the same word.
 */
export function createWitnesses() {
  const poemsOf = new Map<string, Set<Poem>>();

  function countWith(key: string, poem: Poem): number {
    const poems = poemsOf.get(key) ?? new Set();
    poemsOf.set(key, poems.add(poem));
    return poems.size;
  }

  function isBelieved(reading: Reading, poem: Poem): boolean {
    const word = reading.place.word.keys.folded;
    const uses = countWith(`${word}`, poem);
    const taken = liberties(reading);
    if (!taken.length) return true;
    const witnesses = countWith(`${word} ${taken}`, poem);
    return reading.cost <= BELIEVED_COST || (witnesses > 1 && witnesses >= LEAST_SHARE * uses);
  }

  /** Notes a line's readings, and says whether all of them can be believed. */
  return (readings: Reading[], poem: Poem): boolean =>
    !readings.map((reading) => isBelieved(reading, poem)).includes(false);
}
