import { PATTERNS } from '../../../engine/words/grammar/patterns';
import { STEM_KINDS, stemKindsOf } from '../../../engine/words/grammar/stems';
import { ANY_RADICAL } from '../../../engine/words/lexicon';
import {
  COST_STEPS,
  COSTS_PER_RECORD,
  hashKey,
  KeyPrefix,
  KIND_BITS,
  modelColumns,
  modelSize,
  NO_PATTERN,
  packRoot,
} from '../../../engine/words/model';
import { stemKeysOf } from '../../../engine/words/stemKeys';
import type { Entry } from './entries';

const toSteps = (cost: number) => Math.max(0, Math.min(255, Math.round(cost * COST_STEPS)));

function indexRows({ lexeme }: Entry, id: number): [string, number][] {
  if (!lexeme.pattern) return [[KeyPrefix.listed + (lexeme.listed?.name ?? ''), id]];
  return stemKindsOf(lexeme).flatMap((kind) =>
    [...stemKeysOf(lexeme, kind)].map((key): [string, number] => [
      key.replace(/\d/g, ANY_RADICAL),
      (id << KIND_BITS) | STEM_KINDS.indexOf(kind),
    ]),
  );
}

/** The bytes of a model, and its entries in the order of their records. */
export function packModel(
  entries: Entry[],
  rootCosts: Map<string, number>,
  choiceCosts: Map<string, number>,
) {
  const rootOf = ({ lexeme }: Entry) => packRoot(lexeme.pattern ? lexeme.root : '');
  const roots = new Map(entries.map((entry) => [entry, rootOf(entry)]));
  const records = [...entries].sort((a, b) => roots.get(a)! - roots.get(b)!);
  const ids = new Map(records.map((entry, id) => [entry, id]));
  const costRows = (prefix: string, costs: Map<string, number>) =>
    [...costs].map(([name, cost]): [string, number] => [prefix + name, toSteps(cost)]);
  const index = records
    .flatMap(indexRows)
    .concat(costRows(KeyPrefix.root, rootCosts), costRows(KeyPrefix.choice, choiceCosts))
    .map(([key, value]) => [hashKey(key), value])
    .sort((a, b) => a[0] - b[0]);

  const bytes = new Uint8Array(modelSize(index.length, records.length));
  new Uint32Array(bytes.buffer, 0, 2).set([index.length, records.length]);
  const columns = modelColumns(bytes);
  index.forEach(([hash, value], at) => {
    columns.hashes[at] = hash;
    columns.values[at] = value;
  });
  records.forEach((entry, id) => {
    const { pattern, traits } = entry.lexeme;
    columns.roots[id] = roots.get(entry)!;
    columns.patterns[id] = pattern ? PATTERNS.indexOf(pattern) : NO_PATTERN;
    columns.traits[id] = traits;
    columns.baseIds[id] = (entry.base && ids.get(entry.base)) ?? -1;
    columns.costs.set(entry.costs.map(toSteps), id * COSTS_PER_RECORD);
  });
  return { bytes, records };
}
