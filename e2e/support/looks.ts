import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import { COMPOSER } from '../../constants/strings/composer';
import { LOOKS } from '../../constants/strings/looks';
import { newDesign } from '../../services/designs/card';
import { FIRST_DISPLAY } from '../../services/display/displaySettings';
import { READY_LOOKS } from '../../services/looks/readyLooks';
import { button, expect } from './app';
import { MUTANABBI, poemRecords, SHAFII } from './poems';
import { seedRecords } from './seed';

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const choice = (page, name) => page.getByRole('radio', { name, exact: true });
export const slider = (page, name) => page.getByRole('slider', { name });
/** The preview, the card or the Display, by some of the words on it. */
export const painting = (page, name = /، /) => page.getByRole('img', { name }).first();

export const lookNamed = (name) => READY_LOOKS.find((ready) => ready.name === name).look;

export async function openDisplay(page, route, settings = {}, poems = [MUTANABBI]) {
  await seedRecords(page, { ...poemRecords(poems), display: { ...FIRST_DISPLAY, ...settings } });
  await page.goto(route);
  await expect(painting(page)).toBeVisible();
}

export async function openComposer(page, changes = {}, poem = SHAFII) {
  const records = poemRecords([poem]);
  const design = { ...newDesign(records['poem:poem-1']), ...changes };
  await seedRecords(page, { ...records, 'design:poem-1': design });
  await page.goto('/compose/poem-1');
  await expect(painting(page)).toBeVisible();
}

/** Waits until the swatches have come in and the canvases have stopped changing. */
export async function stillness(page) {
  let last = null;
  const isStill = async () => {
    const before = last;
    last = await page.screenshot({ scale: 'css' });
    return before?.equals(last);
  };
  await expect.poll(isStill, { intervals: [600], timeout: 60_000 }).toBe(true);
}

/** A JPEG of a blue sky over green hills. */
export async function landscapePhoto(page, width = 1600, height = 1200) {
  const base64 = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      pen.scale(size.width, size.height);
      const sky = pen.createLinearGradient(0, 0, 0, 0.7);
      sky.addColorStop(0, '#1050d0');
      sky.addColorStop(1, '#a8d4f5');
      pen.fillStyle = sky;
      pen.fillRect(0, 0, 1, 1);
      pen.fillStyle = '#58a848';
      pen.fill(new Path2D('M0 .7Q.3 .5 .6 .68T1 .62V1H0Z'));
      pen.fillStyle = '#1c7a24';
      pen.fill(new Path2D('M0 .8Q.4 .9 .7 .78T1 .78V1H0Z'));
      return canvas.toDataURL('image/jpeg').split(',')[1];
    },
    { width, height },
  );
  return Buffer.from(base64, 'base64');
}

export async function askForPhoto(page) {
  await tab(page, LOOKS.tabs.background).click();
  await tab(page, LOOKS.backgroundKinds.photo).click();
  await button(page, new RegExp(`${LOOKS.pickPhoto}|${LOOKS.changePhoto}`)).click();
}

export async function offerPhoto(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), askForPhoto(page)]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function pickPhoto(page, buffer = null) {
  await offerPhoto(page, buffer ?? (await landscapePhoto(page)));
  await expect(button(page, LOOKS.changePhoto)).toBeEnabled({ timeout: 60_000 });
}

export const denyGallery = (page, access) =>
  page.evaluate((key) => localStorage.setItem(key, 'yes'), `deny-gallery-${access}`);

/** Drags through points given as shares of an element's width and height, from its top left. */
export async function dragAcross(page, element, [first, ...rest], steps = 6) {
  const box = await element.boundingBox();
  const at = ([x, y]) => [box.x + x * box.width, box.y + y * box.height];
  await page.mouse.move(...at(first));
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...at(point), { steps });
  await page.mouse.up();
}

export async function render(page) {
  await button(page, COMPOSER.render).click();
  await expect(button(page, COMPOSER.save)).toBeVisible({ timeout: 60_000 });
}

/** The PNG that Save or Share hands to the browser's stand-in. */
export async function delivered(page, action) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, action).click(),
  ]);
  return PNG.sync.read(readFileSync(await download.path()));
}

function readStore(page, database, store, key = null) {
  return page.evaluate(
    async ([database, store, key]) => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      if (!(await indexedDB.databases()).some(({ name }) => name === database)) return [];
      const rows = (await done(indexedDB.open(database))).transaction(store).objectStore(store);
      return done(key ? rows.get(key) : rows.getAllKeys());
    },
    [database, store, key],
  );
}

export const imageFiles = (page) => readStore(page, 'image-files', 'files');

export async function stored(page, key) {
  const text = await readStore(page, 'keyval-store', 'keyval', key);
  return text ? JSON.parse(text).value : null;
}
