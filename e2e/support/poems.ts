import { arabicDigits } from '../../constants/strings/numbers';
import { finished, newPoem } from '../../services/poems/poem';
import { button } from './app';
import { seedRecords } from './seed';

export { COLLOQUIAL, FLAWED, MUTANABBI, SHAFII } from '../../test/support/poems';

/** The records of these poems, which get the ids poem-1, poem-2 and so on. */
export function poemRecords(contents) {
  const poems = contents.map((content, n) => finished(newPoem(`poem-${n + 1}`, content)));
  return Object.fromEntries(poems.map((poem) => [`poem:${poem.id}`, poem]));
}

export const seedPoems = (page, contents) => seedRecords(page, poemRecords(contents));

const half = (page, name, number) =>
  page.getByRole('textbox', { name: `${name} البيت ${arabicDigits(number)}`, exact: true });
export const sadr = (page, number) => half(page, 'صدر', number);
export const ajuz = (page, number) => half(page, 'عجز', number);

export async function startScan(page) {
  await button(page, 'زِن القصيدة').click();
  await button(page, 'ابدأ').click();
}

export async function scanWholePoem(page) {
  await startScan(page);
  await page.getByTestId('scan-summary').waitFor({ timeout: 0 });
}

/** Makes the browser's storage refuse writes, as a full disk does, or take them again. */
export const setDiskFull = (page, isFull) =>
  page.evaluate((isFull) => {
    window.workingPut ??= IDBObjectStore.prototype.put;
    const refuse = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    IDBObjectStore.prototype.put = isFull ? refuse : window.workingPut;
  }, isFull);

export async function importFile(page, content) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'استورد قصائد').click();
  const file = { name: 'diwan.txt', mimeType: 'text/plain', buffer: Buffer.from(content) };
  await (await choosing).setFiles(file);
}
