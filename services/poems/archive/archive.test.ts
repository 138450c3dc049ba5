import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { memoryStorage } from '../../../test/support/memoryServices';
import { launchPoems, MUTANABBI, SHAFII, verses } from '../../../test/support/poems';
import { changeVerse } from '../poem';
import { exportPoems, importPoems } from './archive';
import { FILE_HEADING, MAX_ARCHIVE_BYTES } from './format';
import { joinEntries } from './writeArchive';

const unwatched = { signal: new AbortController().signal, onProgress() {} };
const on = (day) => ({
  createdAt: `2020-01-0${day}T10:00:00.000Z`,
  updatedAt: `2021-01-0${day}T10:00:00.000Z`,
});

const DIWAN = [
  { ...MUTANABBI, ...on(1), isFavourite: true },
  { ...SHAFII, ...on(2) },
  { ...SHAFII, ...on(3), title: 'نسخة ثانية' },
  { title: 'عنوان وحده', dialect: 'vernacular', verses: [], ...on(4) },
  {
    title: 'قصيدة: * غريبة',
    verses: verses(
      ['قصيدة: ليست عنوانا'],
      ['نجمة * هنا \\', '* وهنا'],
      ['', 'عجز وحده'],
      [FILE_HEADING],
    ),
    ...on(5),
  },
];

const importText = (poems, text) =>
  importPoems(poems, { size: Buffer.byteLength(text), text: async () => text }, unwatched);

async function exportText(poems) {
  const shareFile = vi.fn();
  await exportPoems(poems, { shareFile }, unwatched);
  return shareFile.mock.calls[0]?.[1] ?? '';
}

async function holding(contents) {
  const poems = launchPoems();
  await poems.createMany(contents);
  return poems;
}

async function everything(poems) {
  const read = await Promise.all((await poems.list()).map(({ id }) => poems.read(id)));
  return read.map(({ id, ...poem }) => poem);
}

const original = await holding(DIWAN);
const exported = await exportText(original);

test.each([
  ['as it was written', (text) => text],
  ['without its byte order mark', (text) => text.slice(1)],
  ['with Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['with old Mac line ends', (text) => text.replaceAll('\n', '\r')],
  ['indented and padded', (text) => text.replaceAll('\n', '  \n\t')],
  ['without blank lines', (text) => text.replace(/\n+/g, '\n').trim()],
  ['with direction marks', (text) => text.replaceAll('\n', '\u200F\n\u200F')],
  ['with no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
  ['with decomposed letters', (text) => text.normalize('NFD')],
  ['joined to itself', (text) => text + text],
])('an export imports whole %s', async (_, resave) => {
  const poems = launchPoems();
  await importText(poems, resave(exported));
  expect(await everything(poems)).toEqual(await everything(original));
  expect(await importText(original, resave(exported))).toMatchObject({ new: 0 });
});

describe('a poem that is here already', () => {
  const edited = async (change) => {
    const poems = await holding([DIWAN[0]]);
    await poems.update((await poems.list())[0].id, change);
    return poems;
  };

  test('is skipped under another title', async () => {
    const poems = await edited((poem) => ({ ...poem, title: 'الحدث' }));
    expect(await importText(poems, exported)).toEqual({ new: 4, held: 1, outdated: 0 });
  });

  test('is skipped if it has been edited here since', async () => {
    const poems = await edited((poem) => changeVerse(poem, '2', { sadr: 'جديد' }));
    expect(await importText(poems, exported)).toEqual({ new: 4, held: 0, outdated: 1 });
  });

  test('is kept beside a copy that was edited in the file', async () => {
    const poems = await holding(DIWAN);
    await importText(poems, exported.replace('العظائم', 'الجسائم'));
    expect(await poems.list()).toHaveLength(DIWAN.length + 1);
  });
});

test('a file written by hand needs only titles and verses', async () => {
  const poems = launchPoems();
  await importText(poems, 'ديواني\nقصيدة: قفا\nالبحر: الطويل\nكتبت: أمس\nقفا نبك *** بسقط اللوى');
  const expected = { title: 'قفا', meter: 'tawil', verses: verses(['قفا نبك', 'بسقط اللوى']) };
  expect(await everything(poems)).toMatchObject([expected]);
});

test.each([
  ['other text', 'قائمة مشتريات', { cause: 'noPoems' }],
  ['countless poems', 'قصيدة:\n'.repeat(1e5), { cause: 'tooLarge' }],
  ['UTF-16', Buffer.from(exported, 'utf16le').toString(), { cause: 'notUtf8' }],
  ['a huge line', `قصيدة: أ\nبيت\n${'ب'.repeat(1e6)}`, { cause: 'lineTooLong', line: 3 }],
  ['a huge poem', `قصيدة: أ\nقصيدة: ب\n${'بيت\n'.repeat(2001)}`, { cause: 'poemTooLong', line: 2 }],
])('a file of %s is refused whole', async (_, text, problem) => {
  const poems = launchPoems();
  expect(await importText(poems, text)).toEqual(problem);
  expect(await poems.list()).toEqual([]);
});

test('an oversized file is refused unread, and an export is split before it gets so large', async () => {
  const file = { size: MAX_ARCHIVE_BYTES + 1, text: vi.fn() };
  expect(await importPoems(launchPoems(), file, unwatched)).toEqual({ cause: 'tooLarge' });
  expect(file.text).not.toHaveBeenCalled();
  const files = joinEntries(Array(5).fill('ب'.repeat(30)), 100);
  expect(files.map((text) => text.match(/ب{30}/g).length)).toEqual([2, 2, 1]);
});

test('an import that fills the disk is finished by importing again', async () => {
  const storage = memoryStorage();
  const poems = launchPoems(storage);
  const { setItem } = storage;
  storage.setItem = (...row) =>
    storage.rows.size < 1 ? setItem(...row) : Promise.reject(new Error('full'));
  await expect(importText(poems, exported)).rejects.toThrow('full');
  storage.setItem = setItem;
  expect(await importText(poems, exported)).toMatchObject({ new: 4, held: 1 });
});

test('any file is refused, or imports as poems that export and import unchanged', async () => {
  const syntax = fc.constantFrom('\nقصيدة:', '\nالشاعر:', '\nكتبت:', '\n', '*', '\\', ' ', 'قفا');
  const pieces = fc.array(fc.oneof(syntax, fc.string({ unit: 'binary' })), {
    maxLength: 30,
    size: 'max',
  });
  const property = fc.asyncProperty(pieces, async (parts) => {
    const poems = launchPoems();
    if ('cause' in (await importText(poems, parts.join('')))) return;
    expect(await importText(poems, await exportText(poems))).toMatchObject({ new: 0 });
  });
  await fc.assert(property, { seed: 9, numRuns: 300 });
});
