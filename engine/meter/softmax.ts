import type { Table } from './weights';

/** Turns scores, in place, into the negative logarithms of their probabilities. */
export function toCosts(scores: number[]): number[] {
  let total = 0;
  for (let i = 0; i < scores.length; i++) total += Math.exp(scores[i]);
  const logTotal = Math.log(total);
  for (let i = 0; i < scores.length; i++) scores[i] = logTotal - scores[i];
  return scores;
}

/** The cost of either of two exclusive events. */
export function eitherCost(a: number, b: number): number {
  return Math.min(a, b) - Math.log1p(Math.exp(-Math.abs(a - b)));
}

export const CLASSIFIER_UNIT = 1 / 24;

/** Where a feature's weights start, one for each class. */
export function slotOf(table: Table, feature: number, classCount: number): number {
  return feature % (table.length - classCount);
}

/** A log-linear classifier over hashed features: the cost of each class. */
export function classify(table: Table, features: number[], classCount: number): number[] {
  const scores = new Array<number>(classCount).fill(0);
  for (const feature of features) {
    const slot = slotOf(table, feature, classCount);
    for (let i = 0; i < classCount; i++) scores[i] += table[slot + i];
  }
  return toCosts(scores.map((score) => score * CLASSIFIER_UNIT));
}
