import { hashText } from '../../engine/meter/hash';
import { foldSpelling } from '../../engine/text/fold';
import { cleanHemistich, validateHemistich } from '../../engine/text/hemistich';
import { stripMarks } from '../../engine/text/marks';
import { readTable } from '../dataFiles';

export interface Verse {
  sadr: string;
  ajuz: string;
  meter?: string;
}

const DEVELOPMENT_SETS = ['meter', 'forms', 'broken', 'writing'];
/** One labelled verse in this many is never trained on, so that costs can be tuned on it. */
const HELD_OUT_SHARE = 25;

export const keyOf = (cleaned: string) => foldSpelling(cleaned).replace(/[ ء]/g, '');

/** Whether marks make up over a third of its characters, so that most letters bear one. */
export function isWellVowelled({ sadr, ajuz }: Verse): boolean {
  return stripMarks(sadr + ajuz).length < 0.64 * (sadr + ajuz).length;
}

function developmentKeys(dataDir: string): Set<string> {
  const rows = DEVELOPMENT_SETS.flatMap((name) =>
    readTable<'sadr' | 'ajuz' | 'original'>(dataDir, `verse/${name}.tsv`),
  );
  const texts = rows.flatMap(({ sadr, ajuz, original }) => [sadr, ajuz, sadr + ajuz, original]);
  return new Set(texts.filter(Boolean).map((text) => keyOf(cleanHemistich(text))));
}

/**
 * The cleaned training verses, each once and in its best-vowelled copy. A verse that shares a
 * hemistich with a development set is left out.
 */
export function readClassicalCorpus(dataDir: string): { training: Verse[]; heldOut: Verse[] } {
  const excluded = developmentKeys(dataDir);
  const verses = new Map<string, Verse>();
  for (const name of ['train', 'train-unlabelled']) {
    for (const row of readTable<keyof Verse>(dataDir, `verse/${name}.tsv.gz`)) {
      const [first, second] = [row.sadr, row.ajuz].map(validateHemistich);
      if (!first.ok || !second.ok) continue;
      const halves = [keyOf(first.text), keyOf(second.text)];
      const key = halves.join('');
      if ([...halves, key].some((each) => excluded.has(each))) continue;
      const copy = { sadr: first.text, ajuz: second.text };
      const known = verses.get(key);
      const isBetter = !known || (copy.sadr + copy.ajuz).length > (known.sadr + known.ajuz).length;
      if (isBetter) verses.set(key, { ...copy, meter: known?.meter ?? row.meter });
    }
  }
  const corpus = { training: [] as Verse[], heldOut: [] as Verse[] };
  for (const [key, verse] of verses) {
    (verse.meter && hashText(key) % HELD_OUT_SHARE === 0 ? corpus.heldOut : corpus.training).push(
      verse,
    );
  }
  return corpus;
}
