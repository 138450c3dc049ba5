import { Mutex } from 'async-mutex';

import { createObservable, type Observable } from '../observable';
import type { Services } from '../ports';
import type { Records } from '../storage/records';
import { createDraft, type Draft } from './draft';
import {
  applyChange,
  EMPTY_VERSE,
  finished,
  isBlank,
  newPoem,
  summaryOf,
  type PoemChange,
  type PoemContent,
} from './poem';
import type { Poem, PoemSummary } from './poemSchema';
import { createPoemStore } from './poemStore';
import { createSearch, type Search } from './search';

export class PoemMissingError extends Error {}

export interface Shelf {
  phase: 'opening' | 'unreadable' | 'open';
  /** The last edited first. */
  poems: readonly PoemSummary[];
  /** Whether some edits live only in memory, because the disk refused them. */
  hasUnsaved: boolean;
}

/** The user's poems. Every write has reached the disk when its promise resolves. */
export interface Poems {
  shelf: Observable<Shelf>;
  /** The shelf's poems, once they are read. May be retried after a failure. */
  list(): Promise<readonly PoemSummary[]>;
  read(id: string): Promise<Poem | null>;
  create(content: PoemContent, firstChange?: PoemChange): Promise<Poem>;
  /** Those before a failure stay saved. */
  createMany(contents: readonly PoemContent[]): Promise<void>;
  /** Changes nothing if it fails. */
  update(id: string, change: PoemChange): Promise<void>;
  remove(id: string): Promise<void>;
  /** Adds a step that runs before each poem is removed. Returns the way to take it off. */
  onRemove(cleanUp: (poemId: string) => Promise<void>): () => void;
  /** With `isNew`, an unknown id starts a poem, which is stored once something is typed in it. */
  edit(id: string, isNew: boolean): Promise<Draft | null>;
  /** Saves every draft now and brings the shelf up to date. Never fails. */
  saveDrafts(): Promise<void>;
  /** A search over the shelf as it stands. */
  prepareSearch(): Promise<Search>;
}

const lastEditedFirst = (a: PoemSummary, b: PoemSummary) =>
  (a.updatedAt === b.updatedAt ? a.id < b.id : a.updatedAt > b.updatedAt) ? -1 : 1;

export function createPoems({ crypto }: Pick<Services, 'crypto'>, records: Records): Poems {
  const store = createPoemStore(records);
  const shelf = createObservable<Shelf>({ phase: 'opening', poems: [], hasUnsaved: false });
  // A draft outlives its screen, so that text which could not be saved is still there on return.
  const drafts = new Map<string, Draft>();
  const cleanUps = new Set<(poemId: string) => Promise<void>>();
  const changes = new Mutex();

  function publish() {
    const listed = new Map(store.summaries);
    const unsaved = [...drafts].filter(([, draft]) => draft.failure.get());
    for (const [id, draft] of unsaved) listed.set(id, summaryOf(finished(draft.poem.get())));
    const poems = [...listed.values()].sort(lastEditedFirst);
    shelf.set({ phase: 'open', poems, hasUnsaved: unsaved.length > 0 });
    void store.updateIndex();
  }

  async function list() {
    try {
      await store.open();
    } catch (error) {
      shelf.set({ ...shelf.get(), phase: 'unreadable' });
      throw error;
    }
    if (shelf.get().phase !== 'open') publish();
    return shelf.get().poems;
  }

  const current = async (id: string) => drafts.get(id)?.poem.get() ?? store.read(id);

  const start = (content: PoemContent) => newPoem(crypto.randomId(), content);

  async function add(poems: readonly Poem[]) {
    await list();
    try {
      for (const poem of poems) await store.write(poem);
    } finally {
      publish();
    }
  }

  function startDraft(id: string, stored: Poem | null) {
    const draft = createDraft(stored ?? newPoem(id, { verses: [EMPTY_VERSE] }), (poem) =>
      changes.runExclusive(async () => {
        // A save that was waiting must not bring a deleted poem back.
        if (drafts.get(id) !== draft) return;
        await (!stored && isBlank(poem) ? store.remove(id) : store.write(finished(poem)));
      }),
    );
    drafts.set(id, draft);
    return draft;
  }

  return {
    shelf,
    list,
    async create(content, firstChange = (poem) => poem) {
      const poem = finished(firstChange(start(content)));
      await add([poem]);
      return poem;
    },
    createMany: (contents) => add(contents.map(start).map(finished)),
    async read(id) {
      const poem = await current(id);
      return poem && finished(poem);
    },
    async update(id, change) {
      await changes.runExclusive(async () => {
        const poem = await current(id);
        if (!poem) throw new PoemMissingError();
        await store.write(finished(applyChange(poem, change)));
        drafts.get(id)?.change(change);
      });
      await drafts.get(id)?.save();
      publish();
    },
    remove: (id) =>
      changes.runExclusive(async () => {
        // The poem goes last, so that a kill leaves no files that nothing refers to.
        for (const cleanUp of cleanUps) await cleanUp(id);
        await store.remove(id);
        drafts.delete(id);
        publish();
      }),
    onRemove(cleanUp) {
      cleanUps.add(cleanUp);
      return () => void cleanUps.delete(cleanUp);
    },
    edit: (id, isNew) =>
      changes.runExclusive(async () => {
        const stored = drafts.has(id) ? null : await store.read(id);
        return drafts.get(id) ?? (stored || isNew ? startDraft(id, stored) : null);
      }),
    async saveDrafts() {
      await Promise.all([...drafts.values()].map((draft) => draft.save()));
      await list().then(publish, () => {});
    },
    prepareSearch: async () => createSearch(await list(), await store.words()),
  };
}
