import { hashText, mix } from './hash';
import { classify } from './softmax';
import type { Table } from './weights';
import type { Word } from './words';

/**
 * How the typed hemistichs meet: with a pause, or in tadwīr, where the shared word is typed
 * whole on one side or is split between the two.
 */
export const JUNCTIONS = ['pause', 'whole', 'split'] as const;
export type Junction = (typeof JUNCTIONS)[number];

/** Pieces that are no words by themselves, and what it costs to read them as if they were. */
const CUT_AFTER = /^و?(?:ال|لل)$/;
const CUT_BEFORE = /^(?:[ةىءئؤ]|[^وفأ]$)/;
const UNCUT_COST = 4;

const lastConsonant = ({ bare }: Word) =>
  bare
    .replace(/(.)(?:وا|[اوىي])$/, '$1')
    .slice(-1)
    .replace(/[أإؤئ]/, 'ء');

/** Whether two words may rhyme, going by their spelling. */
export function mayRhyme(first: Word, second: Word): boolean {
  if (/^(?:[اى]{2}|[يى]{2})$/.test(first.bare.slice(-1) + second.bare.slice(-1))) return true;
  return /(.)\1|ة[هت]|[هت]ة/.test(lastConsonant(first) + lastConsonant(second));
}

export function junctionFeatures(sadr: Word[], ajuz: Word[]): number[] {
  const last = sadr[sadr.length - 1];
  const [first] = ajuz;
  const letterCount = (words: Word[]) => words.reduce((sum, { bare }) => sum + bare.length, 0);
  return [
    Number(mayRhyme(last, ajuz[ajuz.length - 1])),
    last.keys.exact,
    last.keys.shape,
    last.keys.tail,
    first.keys.exact,
    first.keys.shape,
    first.keys.head,
    hashText(last.bare + first.bare),
    hashText(`${last.bare.slice(-1)} ${first.bare.slice(0, 2)}`),
    hashText(`${last.text.slice(-1)} ${Math.min(first.bare.length, 4)}`),
    letterCount(sadr) - letterCount(ajuz),
  ].map((value, kind) => mix(kind + 1, value));
}

export function junctionCosts(table: Table, sadr: Word[], ajuz: Word[]): Record<Junction, number> {
  const [pause, whole, split] = classify(table, junctionFeatures(sadr, ajuz), JUNCTIONS.length);
  const isCut = CUT_AFTER.test(sadr[sadr.length - 1].bare) || CUT_BEFORE.test(ajuz[0].bare);
  return isCut
    ? { pause: pause + UNCUT_COST, whole: whole + UNCUT_COST, split: 0 }
    : { pause, whole, split };
}
