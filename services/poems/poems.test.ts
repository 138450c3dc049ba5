import { afterEach, describe, expect, test, vi } from 'vitest';

import { memoryStorage } from '../../test/support/memoryServices';
import { FLAWED, launchPoems, MUTANABBI, SHAFII } from '../../test/support/poems';
import { addVerses, changeVerse, moveVerse, removeVerse } from './poem';
import { MAX_POEM_CHARACTERS, MAX_VERSES } from './poemSchema';
import { matchedVerseIndex } from './search';
import { favouriteVerseOfDay, verseAt } from './verseSequence';

const titles = async (poems) => (await poems.list()).map(({ title }) => title);
const typing = (sadr) => (poem) => changeVerse(poem, '1', { sadr });
const fillDisk = (storage) => vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('full'));
const backgroundWork = () => new Promise((resolve) => setTimeout(resolve));

afterEach(() => vi.useRealTimers());

describe('a draft', () => {
  test('saves itself once at a pause, under its opening hemistich', async () => {
    vi.useFakeTimers();
    const storage = memoryStorage();
    const draft = await launchPoems(storage).edit('a', true);
    const writes = vi.spyOn(storage, 'setItem');
    for (const text of ['ق', 'قف', 'قِفا']) draft.change(typing(text));
    expect(writes).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(200);
    expect(writes).toHaveBeenCalledOnce();
    expect(await titles(launchPoems(storage))).toEqual(['قفا']);
  });

  test('saves itself though the typing never pauses', async () => {
    vi.useFakeTimers();
    const storage = memoryStorage();
    const draft = await launchPoems(storage).edit('a', true);
    for (let length = 1; length < 60; length++) {
      draft.change(typing('ب'.repeat(length)));
      await vi.advanceTimersByTimeAsync(100);
    }
    expect(storage.rows.has('poem:a')).toBe(true);
  });

  test('leaves no poem behind if a new one ends up blank', async () => {
    const poems = launchPoems();
    const draft = await poems.edit('a', true);
    for (const text of ['قفا', ' ']) {
      draft.change(typing(text));
      await poems.saveDrafts();
    }
    expect(await poems.list()).toEqual([]);
  });

  test('keeps and lists what a full disk refused, and saves it later', async () => {
    const storage = memoryStorage();
    const poems = launchPoems(storage);
    const full = fillDisk(storage);
    (await poems.edit('a', true)).change(typing('قفا'));
    await poems.saveDrafts();
    expect(poems.shelf.get()).toMatchObject({ hasUnsaved: true, poems: [{ title: 'قفا' }] });
    expect((await poems.edit('a', false)).failure.get()).toBe('disk');

    full.mockRestore();
    await poems.saveDrafts();
    expect(poems.shelf.get().hasUnsaved).toBe(false);
    expect(await titles(launchPoems(storage))).toEqual(['قفا']);
  });

  test('takes a change from another screen once, beside its own unsaved text', async () => {
    const storage = memoryStorage();
    const poems = launchPoems(storage);
    const { id } = await poems.create(SHAFII);
    (await poems.edit(id, false)).change(typing('قفا'));
    const append = () => poems.update(id, (poem) => addVerses(poem, [MUTANABBI.verses[0]]));
    const full = fillDisk(storage);
    await expect(append()).rejects.toThrow();
    full.mockRestore();
    await append();
    const { verses } = await launchPoems(storage).read(id);
    expect(verses).toMatchObject([{ sadr: 'قفا' }, SHAFII.verses[1], MUTANABBI.verses[0]]);
  });
});

test('verses keep their ids through a move, and a deleted id is not used again', async () => {
  const poem = await launchPoems().create(MUTANABBI);
  const edited = moveVerse(addVerses(removeVerse(poem, '3'), SHAFII.verses), '5', 0);
  expect(edited.verses.map(({ id }) => id)).toEqual(['5', '1', '2', '4']);
});

test('the longest poem fits one record with every verse marked', async () => {
  const half = 'ب'.repeat(MAX_POEM_CHARACTERS / MAX_VERSES / 2);
  const verdict = { halves: ['broken', 'broken'], brokenWord: 'والمستغفرين', qafiya: 'وَلْكَبِدُو' };
  const mark = ({ id }) => [id, { of: 2 ** 32 - 1, paid: 2, verdict }];
  const poems = launchPoems();
  const { id } = await poems.create(
    { verses: Array(MAX_VERSES).fill({ sadr: half, ajuz: half }) },
    (poem) => ({ ...poem, marks: Object.fromEntries(poem.verses.map(mark)) }),
  );
  expect((await poems.read(id)).verses).toHaveLength(MAX_VERSES);
});

describe('deleting', () => {
  test('cleans up first, and leaves no word of the poem even with a save waiting', async () => {
    const storage = memoryStorage();
    const poems = launchPoems(storage);
    const { id } = await poems.create(MUTANABBI);
    const cleanUp = vi.fn(async () => expect(storage.rows.has(`poem:${id}`)).toBe(true));
    poems.onRemove(cleanUp);
    const draft = await poems.edit(id, false);
    draft.change(typing('قفا'));
    await Promise.all([poems.remove(id), draft.save()]);
    await backgroundWork();
    expect(cleanUp).toHaveBeenCalledExactlyOnceWith(id);
    expect([...storage.rows].join()).not.toMatch(/[ء-ي]/);
  });

  test('works on a full disk', async () => {
    const storage = memoryStorage();
    const poems = launchPoems(storage);
    const { id } = await poems.create(MUTANABBI);
    await backgroundWork();
    fillDisk(storage);
    await poems.remove(id);
    expect(await launchPoems(storage).list()).toEqual([]);
  });
});

test('the list and the search read no poem, and are rebuilt if their records rot', async () => {
  const storage = memoryStorage();
  await launchPoems(storage).createMany([MUTANABBI, SHAFII]);
  await backgroundWork();
  const reads = vi.spyOn(storage, 'multiGet');
  expect((await launchPoems(storage).prepareSearch())('المكارم')).toHaveLength(1);
  expect(reads.mock.calls.flat(2).filter((key) => key.startsWith('poem:'))).toEqual([]);

  for (const key of storage.rows.keys()) if (!key.startsWith('poem:')) storage.rows.set(key, '{');
  expect((await launchPoems(storage).prepareSearch())('المكارم')).toHaveLength(1);
});

describe('search', async () => {
  const poems = launchPoems();
  await poems.createMany([MUTANABBI, SHAFII, FLAWED, { title: 'شيء مسؤول 7', verses: [] }]);
  const search = await poems.prepareSearch();

  test.each([
    ['الايام تفعل', SHAFII.title, 0],
    ['لحادثه الليالى', SHAFII.title, 1],
    ['العَـــظايم', MUTANABBI.title, 1],
    ['امرو القيس', FLAWED.title, null],
    ['شئ مسئول ٧', 'شيء مسؤول 7', null],
  ])('finds %s, pasted or typed', (query, title, verseIndex) => {
    const found = () => search(query).map((hit) => [hit.poem.title, matchedVerseIndex(hit)]);
    expect(found()).toEqual([[title, verseIndex]]);
    for (let length = 0; length < query.length; length++) search(query.slice(0, length));
    expect(found()).toEqual([[title, verseIndex]]);
  });

  test('does not match across two verses', () => expect(search('المكارم وتعظم')).toEqual([]));
});

test('the favourites loop both ways, and each verse gets its day', async () => {
  const poems = launchPoems();
  expect(await favouriteVerseOfDay(poems, 1)).toBeNull();
  await poems.createMany([
    { ...SHAFII, isFavourite: true, createdAt: '2020-01-01T00:00:00.000Z' },
    { ...MUTANABBI, isFavourite: true },
    FLAWED,
  ]);
  const at = (position) => verseAt(poems, { source: 'favourites', poemId: null }, position);
  expect(await at(5)).toMatchObject({ ...SHAFII.verses[0], poet: SHAFII.poet });
  expect(await at(-1)).toMatchObject(MUTANABBI.verses[2]);
  const week = await Promise.all(
    [0, 1, 2, 3, 4].map((n) => favouriteVerseOfDay(poems, 20_000 + n)),
  );
  expect(new Set(week.map(({ sadr }) => sadr)).size).toBe(5);
});
