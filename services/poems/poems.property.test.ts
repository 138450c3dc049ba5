import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { memoryStorage } from '../../test/support/memoryServices';
import { launchPoems } from '../../test/support/poems';
import { addVerses, summaryOf } from './poem';

/** A disk that follows a script, one fate for each write. After a kill it takes nothing more. */
function faultyDisk(rows, fates) {
  const disk = memoryStorage(rows);
  let isKilled = false;
  const fated =
    (write) =>
    async (...args) => {
      const fate = isKilled ? 'kill' : fates.shift();
      isKilled = fate === 'kill';
      if (isKilled || fate === 'fail') throw new Error(fate);
      await write(...args);
    };
  return { ...disk, setItem: fated(disk.setItem), removeItem: fated(disk.removeItem) };
}

const step = fc.record({
  id: fc.constantFrom('a', 'b'),
  act: fc.constantFrom('type', 'type', 'clear', 'star', 'leave', 'remove', 'search'),
});
const fate = fc.constantFrom(...Array(10).fill('ok'), 'fail', 'kill');
const session = fc.record({
  steps: fc.array(step, { minLength: 3, maxLength: 12 }),
  fates: fc.array(fate, { minLength: 20, maxLength: 30 }),
});

test('no kill or failed write loses, hides or misdescribes a saved poem', async () => {
  const property = fc.asyncProperty(fc.array(session, { maxLength: 4 }), async (sessions) => {
    const rows = new Map();
    const saved = new Map();
    let typedCount = 0;

    for (const { steps, fates } of sessions) {
      const poems = launchPoems(faultyDisk(rows, [...fates]));
      const drafts = new Map();
      for (const { id, act } of steps) {
        if (act === 'type' || act === 'clear') {
          const sadr = act === 'type' ? `بيت ${++typedCount} هنا` : '';
          const draft = drafts.set(id, await poems.edit(id, true)).get(id);
          draft.change((poem) => addVerses({ ...poem, verses: [] }, [{ sadr, ajuz: null }]));
          await draft.save();
        } else if (act === 'star') {
          await poems.update(id, (poem) => ({ ...poem, isFavourite: true })).catch(() => {});
        } else if (act === 'remove') {
          const forget = () => [saved, drafts].forEach((byId) => byId.delete(id));
          await poems.remove(id).then(forget, () => {});
        } else await (act === 'leave' ? poems.saveDrafts() : poems.prepareSearch());

        for (const [draftId, draft] of drafts) {
          const text = draft.poem.get().verses[0].sadr;
          // After a failure the disk may hold any text since the last one known to be saved.
          const earlier = draft.failure.get() ? (saved.get(draftId) ?? ['']) : [];
          saved.set(draftId, [...earlier, text]);
        }
      }
      await new Promise(setImmediate);

      const relaunched = launchPoems(memoryStorage(new Map(rows)));
      const search = await relaunched.prepareSearch();
      for (const id of ['a', 'b']) {
        const poem = await relaunched.read(id);
        const text = poem?.verses[0]?.sadr ?? '';
        const listed = (await relaunched.list()).find((summary) => summary.id === id) ?? null;
        expect(saved.get(id) ?? ['']).toContain(text);
        expect(listed).toEqual(poem && summaryOf(poem));
        if (text) expect(search(text).map((hit) => hit.poem.id)).toEqual([id]);
      }
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 400 });
});
