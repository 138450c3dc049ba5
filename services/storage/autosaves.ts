import { Mutex } from 'async-mutex';

import { createObservable, type Observable } from '../observable';
import type { Records } from './records';
import type { RecordKind, Stored } from './schema';

/** Long enough that a dragged slider is written once, when it rests. */
const PAUSE_MS = 150;

/** A record being edited. Changes show at once and save themselves. */
export interface Autosaved<Value> {
  state: Observable<{ value: Value; hasSaveFailed: boolean }>;
  change(update: (value: Value) => Value): void;
  /** Saves without waiting for a pause, and says whether storage is now up to date. */
  save(): Promise<boolean>;
}

function autosave<Value>(initial: Value, write: (value: Value) => Promise<void>): Autosaved<Value> {
  const state = createObservable({ value: initial, hasSaveFailed: false });
  const saves = new Mutex();
  let saved = initial;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function save() {
    clearTimeout(pause);
    return saves.runExclusive(async () => {
      const { value } = state.get();
      const isSaved =
        value === saved ||
        (await write(value).then(
          () => true,
          () => false,
        ));
      if (isSaved) saved = value;
      if (state.get().hasSaveFailed === isSaved)
        state.set({ ...state.get(), hasSaveFailed: !isSaved });
      return isSaved;
    });
  }

  return {
    state,
    save,
    change(update) {
      state.set({ ...state.get(), value: update(state.get().value) });
      clearTimeout(pause);
      pause = setTimeout(save, PAUSE_MS);
    },
  };
}

/** Every screen that opens a record gets the same copy, so none reads what another has yet to save. */
export function createAutosaves(records: Records) {
  const opened = new Map<string, Pick<Autosaved<unknown>, 'save'>>();
  const keyOf = (kind: RecordKind, id = '') => `${kind}:${id}`;

  return {
    /** `initial` stands for a record that is not stored yet. It is written once it is changed. */
    async open<Kind extends RecordKind>(kind: Kind, initial: Stored<Kind>, id?: string) {
      const key = keyOf(kind, id);
      const stored = opened.has(key) ? null : await records.read(kind, id);
      if (!opened.has(key))
        opened.set(
          key,
          autosave(stored ?? initial, (value) => records.write(kind, value, id)),
        );
      return opened.get(key) as Autosaved<Stored<Kind>>;
    },
    async remove(kind: RecordKind, id?: string) {
      // A save that is still waiting would bring the record back.
      await opened.get(keyOf(kind, id))?.save();
      await records.remove(kind, id);
      opened.delete(keyOf(kind, id));
    },
    async saveAll() {
      const results = await Promise.all([...opened.values()].map((record) => record.save()));
      return results.every(Boolean);
    },
  };
}

export type Autosaves = ReturnType<typeof createAutosaves>;
