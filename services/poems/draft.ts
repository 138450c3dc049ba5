import { Mutex } from 'async-mutex';

import { createObservable, type Observable } from '../observable';
import { RecordTooLargeError } from '../storage/records';
import { applyChange, type PoemChange } from './poem';
import type { Poem } from './poemSchema';

type SaveFailure = 'disk' | 'tooLarge';

/** A poem being edited. Changes show at once and save themselves at the next pause in typing. */
export interface Draft {
  poem: Observable<Poem>;
  /** Why the last save failed, until one succeeds. The text stays in `poem` meanwhile. */
  failure: Observable<SaveFailure | null>;
  change(change: PoemChange): void;
  /** Saves without waiting for a pause. A failure shows through `failure`. */
  save(): Promise<void>;
}

const SHORTEST_PAUSE_MS = 150;
const LONGEST_WAIT_MS = 5000;

/** Writing a long poem takes a few frames, so it waits for a longer pause. */
const pauseBeforeSaving = ({ verses }: Poem) => SHORTEST_PAUSE_MS + verses.length / 2;

export function createDraft(initial: Poem, write: (poem: Poem) => Promise<void>): Draft {
  const poem = createObservable(initial);
  const failure = createObservable<SaveFailure | null>(null);
  const saves = new Mutex();
  let saved = initial;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function save() {
    clearTimeout(pause);
    clearTimeout(deadline);
    deadline = undefined;
    return saves.runExclusive(async () => {
      const current = poem.get();
      if (current === saved) return;
      try {
        await write(current);
        saved = current;
        if (failure.get()) failure.set(null);
      } catch (error) {
        failure.set(error instanceof RecordTooLargeError ? 'tooLarge' : 'disk');
      }
    });
  }

  return {
    poem,
    failure,
    save,
    change(change) {
      poem.set(applyChange(poem.get(), change));
      clearTimeout(pause);
      pause = setTimeout(save, pauseBeforeSaving(poem.get()));
      deadline ??= setTimeout(save, LONGEST_WAIT_MS);
    },
  };
}
