import { letterCode } from './features';
import { hashText, mix } from './hash';
import type { Reading } from './reader';
import { classify } from './softmax';
import type { Sound } from './sounds';
import type { Table } from './weights';
import { NO_VOWEL, VOWEL_MARKS } from './words';

export interface Vowel {
  /** An index into `VOWEL_MARKS`, or `NO_VOWEL` for a letter that bears none. */
  quality: number;
  /** Typed, or near certain. */
  isSure: boolean;
}

/** A guess is shown when its cost is below this: about 97 times in 100. */
const SURE_COST = 0.03;

export const bearsVowel = ({ mark }: Sound) => mark === 'vowel' || mark === 'tanwin';

export function vowelFeatures({ place, sounds }: Reading, index: number): number[] {
  const { bare, keys, stemStart } = place.word;
  const code = (offset: number) => letterCode(bare, index + offset);
  const soundAt = (offset: number) => (sounds[index + offset]?.id ?? -1) + 1;
  const around = (soundAt(-1) << 10) | (soundAt(0) << 5) | soundAt(1);
  const rhythm = hashText(
    sounds
      .slice(stemStart, -1)
      .map(({ beats }) => beats)
      .join(),
  );
  const inStem = mix(rhythm, index - stemStart);
  const ending = hashText(bare.slice(index + 1));
  const before = place.before?.keys.exact ?? 0;
  return [
    mix(mix(keys.exact, index), rhythm),
    mix(keys.stem, mix(around, index - stemStart)),
    mix(keys.stemShape, inStem),
    mix(around, (code(0) << 6) | code(1)),
    mix(soundAt(1), code(1)),
    mix(around, (code(-1) << 18) | (code(0) << 12) | (code(1) << 6) | code(2)),
    mix(mix(ending, before), hashText(bare.slice(0, stemStart))),
    mix(mix(ending, around), keys.head),
  ].map((value, kind) => mix(kind + 1, value));
}

/** The vowel of each letter of a reading: as typed, or else the likeliest. */
export function vowelsOf(table: Table, reading: Reading): Vowel[] {
  return reading.place.word.letters.map(({ vowel, char, hasDaggerAlif }, index) => {
    if (!bearsVowel(reading.sounds[index])) return { quality: NO_VOWEL, isSure: false };
    if (vowel !== NO_VOWEL) return { quality: vowel, isSure: true };
    if (char === 'آ' || hasDaggerAlif) return { quality: 0, isSure: true };
    const costs = classify(table, vowelFeatures(reading, index), VOWEL_MARKS.length);
    const least = Math.min(...costs);
    return { quality: costs.indexOf(least), isSure: least < SURE_COST };
  });
}
