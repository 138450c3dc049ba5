import { DIALECT, DIALECT_BYTES, dialectFeatures, FUSHA } from '../../../engine/vernacular/dialect';
import type { Verse } from '../classicalCorpus';
import { classifierTeacher } from '../meter/adagrad';
import type { Random } from '../meter/random';

const PAIRS = 120_000;
const RATE = 0.08;

/** Learns to tell the words of vernacular verse from fuṣḥā's, from as many lines of each. */
export function learnDialect(classical: Verse[], vernacular: Verse[], random: Random): Int8Array {
  const table = new Float32Array(DIALECT_BYTES);
  const teach = classifierTeacher(table, 2, RATE);
  const drawLine = (verses: Verse[]) =>
    verses[Math.floor(random() * verses.length)][random() < 0.5 ? 'sadr' : 'ajuz'];
  for (let pair = 0; pair < PAIRS; pair++) {
    teach(dialectFeatures(drawLine(classical)), FUSHA);
    teach(dialectFeatures(drawLine(vernacular)), DIALECT);
  }
  return Int8Array.from(table, (weight) => Math.max(-127, Math.min(127, Math.round(weight))));
}
