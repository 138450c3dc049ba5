import { Mutex } from 'async-mutex';

import { lazily } from '../lazily';
import type { Records } from '../storage/records';
import { batches } from './batches';
import { fingerprint } from './fingerprint';
import { summaryOf } from './poem';
import type { Poem, PoemSummary } from './poemSchema';
import { wordsOf } from './search';

const INDEX_PARTS = 32;
const POEMS_PER_READ = 25;
const WORDS_PER_READ = 100;

const partOf = (id: string) => String(fingerprint(id) % INDEX_PARTS);

/**
 * Each poem is one record, written whole. The list's index and the search's words only repeat what
 * those records say, and are written later. A poem that the index lacks is found by its key, and
 * one that is ahead of the index bears a flag, so the next launch mends whatever a kill cut short.
 */
export function createPoemStore(records: Records) {
  const turns = new Mutex();
  const summaries = new Map<string, PoemSummary>();
  const words = new Map<string, string>();
  const removedIds = new Set<string>();
  const flaggedIds = new Set<string>();
  const unindexed = new Map<string, Poem>();
  const staleParts = new Set<string>();

  function noteWritten(poem: Poem) {
    summaries.set(poem.id, summaryOf(poem));
    words.delete(poem.id);
    unindexed.set(poem.id, poem);
    staleParts.add(partOf(poem.id));
  }

  function noteRemoved(id: string) {
    [summaries, words, unindexed].forEach((byId) => byId.delete(id));
    removedIds.add(id);
    staleParts.add(partOf(id));
  }

  async function reread(ids: readonly string[]) {
    for (const batch of batches(ids, POEMS_PER_READ)) {
      (await records.readMany('poem', batch)).forEach(noteWritten);
    }
  }

  const open = lazily(async () => {
    const partIds = Array.from({ length: INDEX_PARTS }, (_, part) => String(part));
    const [ids, flagged, parts] = await Promise.all([
      records.ids('poem'),
      records.ids('poemChanged'),
      records.readMany('poemIndex', partIds),
    ]);
    flagged.forEach((id) => flaggedIds.add(id));
    const storedIds = new Set(ids);
    for (const summary of parts.flat()) {
      if (storedIds.has(summary.id)) summaries.set(summary.id, summary);
      else noteRemoved(summary.id);
    }
    await reread(ids.filter((id) => flaggedIds.has(id) || !summaries.has(id)));
  });

  async function inTurn<Result>(task: () => Promise<Result>) {
    await open();
    return turns.runExclusive(task);
  }

  function wordsFor(poem: Poem) {
    const found = words.get(poem.id) ?? wordsOf(poem);
    words.set(poem.id, found);
    return found;
  }

  async function writeIndex() {
    for (const [id, poem] of unindexed) {
      await records.write('poemWords', { id, words: wordsFor(poem) }, id);
      unindexed.delete(id);
    }
    const parts = new Map([...staleParts].map((part): [string, PoemSummary[]] => [part, []]));
    if (parts.size > 0) summaries.forEach((summary, id) => parts.get(partOf(id))?.push(summary));
    for (const [part, listed] of parts) {
      await records.write('poemIndex', listed, part);
      staleParts.delete(part);
    }
    for (const id of flaggedIds) {
      flaggedIds.delete(id);
      await records.remove('poemChanged', id);
    }
  }

  async function readWords(ids: readonly string[]) {
    const lacking = () => ids.filter((id) => !words.has(id));
    unindexed.forEach(wordsFor);
    const stored = await records.readMany('poemWords', lacking());
    stored.forEach((entry) => words.set(entry.id, entry.words));
    await reread(lacking());
    unindexed.forEach(wordsFor);
  }

  return {
    open,
    summaries: summaries as ReadonlyMap<string, PoemSummary>,
    read: (id: string) => records.read('poem', id),
    write: (poem: Poem) =>
      inTurn(async () => {
        const mayBeIndexed = summaries.has(poem.id) || removedIds.has(poem.id);
        if (mayBeIndexed && !flaggedIds.has(poem.id)) {
          await records.write('poemChanged', true, poem.id);
          flaggedIds.add(poem.id);
        }
        await records.write('poem', poem, poem.id);
        noteWritten(poem);
      }),
    /** Writes nothing, so that it works on a full disk. */
    remove: (id: string) =>
      inTurn(async () => {
        await records.remove('poemWords', id);
        await records.remove('poem', id);
        noteRemoved(id);
      }),
    /** Never fails: what cannot be written now waits for the next call or the next launch. */
    updateIndex: () => inTurn(writeIndex).catch(() => {}),
    /** Takes a turn for each batch, so that a save never waits for all of them. */
    async words(): Promise<ReadonlyMap<string, string>> {
      await open();
      const lacking = [...summaries.keys()].filter((id) => !words.has(id));
      for (const batch of batches(lacking, WORDS_PER_READ)) await inTurn(() => readWords(batch));
      return words;
    },
  };
}
