import { hashText, mix } from '../meter/hash';
import { classify } from '../meter/softmax';
import type { Table } from '../meter/weights';
import { foldSpelling } from '../text/fold';

/** The size of the classifier's table, which follows the scanner's weights in their file. */
export const DIALECT_BYTES = 300_000;
export const [FUSHA, DIALECT] = [0, 1];

/** Marks and hamzas are left out: they tell how carefully a line was typed, not its language. */
export function dialectFeatures(hemistich: string): number[] {
  const words = foldSpelling(hemistich)
    .replace(/(^| )و /g, '$1و')
    .split(' ');
  return words.flatMap((word, index) =>
    [
      word,
      word.replace(/^[وف]?(?:[بك]?ال|لل|[بل])?(...+?)(?:ها|هم|نا|ني|[هكي])?$/, '$1'),
      word.slice(0, 3),
      word.slice(-3),
      `${words[index - 1] ?? ''} ${word.slice(0, 2)}`,
    ].map((view, kind) => mix(kind + 1, hashText(view))),
  );
}

/** How much likelier the words are vernacular than fuṣḥā, in nats. */
export function dialectOdds(table: Table, hemistich: string): number {
  const costs = classify(table, dialectFeatures(hemistich), 2);
  return costs[FUSHA] - costs[DIALECT];
}
