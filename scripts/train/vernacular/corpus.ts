import { hashText } from '../../../engine/meter/hash';
import { cleanHemistich, validateHemistich } from '../../../engine/text/hemistich';
import { stripMarks } from '../../../engine/text/marks';
import { readTable } from '../../dataFiles';
import { keyOf, type Verse } from '../classicalCorpus';

export type Poem = Verse[];

/** One poem in this many is never trained on, so that costs can be tuned on it. */
const HELD_OUT_SHARE = 10;

/** A word as vernacular poets often type it: without marks, its hamza or the dots of ة. */
export const typeLoosely = (word: string) =>
  stripMarks(word)
    .replace(/^(و?(?:ب?ال)?)[أإ]/, '$1ا')
    .replace(/ة$/, 'ه');

export function readDevelopmentSet(dataDir: string) {
  return readTable<'meter' | 'sadr' | 'ajuz' | 'poem_id'>(dataDir, 'vernacular/meter.tsv');
}

/** The unlabelled poems, cleaned. One that shares a hemistich with the development set is left out. */
export function readVernacularCorpus(dataDir: string): { training: Poem[]; heldOut: Poem[] } {
  const excluded = new Set(
    readDevelopmentSet(dataDir)
      .flatMap(({ sadr, ajuz }) => [sadr, ajuz])
      .map((text) => keyOf(cleanHemistich(text))),
  );
  const poems = new Map<string, Poem>();
  for (const row of readTable<'poem_id' | 'sadr' | 'ajuz'>(
    dataDir,
    'vernacular/train-unlabelled.tsv.gz',
  )) {
    const [sadr, ajuz] = [row.sadr, row.ajuz].map(validateHemistich);
    if (!sadr.ok || !ajuz.ok) continue;
    poems.set(row.poem_id, [
      ...(poems.get(row.poem_id) ?? []),
      { sadr: sadr.text, ajuz: ajuz.text },
    ]);
  }
  const corpus = { training: [] as Poem[], heldOut: [] as Poem[] };
  for (const [id, poem] of poems) {
    if (poem.some(({ sadr, ajuz }) => excluded.has(keyOf(sadr)) || excluded.has(keyOf(ajuz))))
      continue;
    (hashText(id) % HELD_OUT_SHARE ? corpus.training : corpus.heldOut).push(poem);
  }
  return corpus;
}
