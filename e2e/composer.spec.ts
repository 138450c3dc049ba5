import { PNG } from 'pngjs';

import { COMMON } from '../constants/strings/common';
import { COMPOSER } from '../constants/strings/composer';
import { LOOKS } from '../constants/strings/looks';
import { EDITOR } from '../constants/strings/poems';
import { button, expect, expectBalance, shown, test } from './support/app';
import {
  choice,
  delivered,
  denyGallery,
  dragAcross,
  imageFiles,
  lookNamed,
  openComposer,
  painting,
  pickPhoto,
  render,
  slider,
  stored,
  tab,
} from './support/looks';
import { isBlue, isDark, isGreen, isPale, isRed, shareOf } from './support/pixels';
import { seedPoems, SHAFII } from './support/poems';
import { seedBalance } from './support/seed';

const PLAIN = { look: lookNamed('صفاء') };
const TOP_LEFT_STROKE = [
  [0.1, 0.08],
  [0.4, 0.08],
];
const ON_THE_STROKE = [0.12, 0.075, 0.38, 0.085];
const storedStrokes = (page) =>
  expect.poll(async () => (await stored(page, 'design:poem-1')).strokes);

test('acceptance 7: the saved PNG shows the photo, the text and the stroke, for one command', async ({
  page,
}) => {
  await seedPoems(page, [SHAFII]);
  await page.goto('/poems/poem-1');
  await button(page, COMPOSER.open.label).click();
  await pickPhoto(page);
  await tab(page, COMPOSER.tabs.draw).click();
  await choice(page, 'قرمزي').click();
  await dragAcross(page, slider(page, COMPOSER.brushWidth), [
    [0.8, 0.5],
    [0, 0.5],
  ]);
  await dragAcross(page, painting(page), TOP_LEFT_STROKE);
  await render(page);
  const png = await delivered(page, COMPOSER.save);

  expect([png.width, png.height]).toEqual([1080, 1080]);
  expect(shareOf(png, isBlue, [0.5, 0, 1, 0.1])).toBeGreaterThan(0.99);
  expect(shareOf(png, isGreen, [0, 0.93, 1, 1])).toBeGreaterThan(0.99);
  expect(shareOf(png, isPale, [0.1, 0.2, 0.9, 0.8])).toBeGreaterThan(0.02);
  expect(shareOf(png, isRed, [0.12, 0.06, 0.38, 0.1])).toBe(1);
  expect(shareOf(png, isRed, [0.5, 0, 1, 1])).toBe(0);
  await expectBalance(page, 79);
});

for (const [deviceScaleFactor, shape, aspect] of [
  [2.625, 'portrait', 5 / 4],
  [3, 'story', 16 / 9],
]) {
  test.describe(`at density ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });
    test(`a ${shape} card is at least 1080 wide and matches its preview`, async ({ page }) => {
      await openComposer(page, {
        look: {
          ...PLAIN.look,
          fontId: 'cairo',
          textColor: '#000000',
          background: { type: 'color', color: '#9BE3DC' },
        },
      });
      await choice(page, COMPOSER.shapes[shape]).click();
      await render(page);
      const png = await delivered(page, COMPOSER.share);
      expect(png.width).toBeGreaterThanOrEqual(1080);
      expect(png.height / png.width).toBeCloseTo(aspect, 2);

      expect([...png.data.subarray(0, 3)]).toEqual([0x9b, 0xe3, 0xdc]);
      const preview = PNG.sync.read(await painting(page).screenshot());
      expect(shareOf(png, isDark)).toBeGreaterThan(0.005);
      for (let band = 0; band < 10; band++) {
        const region = [
          band % 2 ? 0.5 : 0,
          Math.floor(band / 2) / 5,
          band % 2 ? 1 : 0.5,
          (Math.floor(band / 2) + 1) / 5,
        ];
        expect(
          Math.abs(shareOf(png, isDark, region) - shareOf(preview, isDark, region)),
        ).toBeLessThan(0.01);
      }
    });
  });
}

test('Share and Save stay free, across a restart, until the design changes', async ({ page }) => {
  await openComposer(page, PLAIN);
  await button(page, COMPOSER.render).dblclick();
  const first = await delivered(page, COMPOSER.share);
  await page.reload();
  expect((await delivered(page, COMPOSER.save)).data.equals(first.data)).toBe(true);

  const title = page.getByRole('checkbox', { name: COMPOSER.showTitle });
  await title.click();
  await expect(button(page, COMPOSER.render)).toBeVisible();
  await expect(button(page, COMPOSER.share)).toBeHidden();
  await title.click();
  await delivered(page, COMPOSER.save);
  await expectBalance(page, 79);
});

test('a blank capture costs nothing', async ({ page }) => {
  await openComposer(page, PLAIN);
  await page.evaluate(() => (CanvasRenderingContext2D.prototype.drawImage = () => {}));
  await button(page, COMPOSER.render).click();
  await expect(shown(page, COMPOSER.captureFailed)).toBeVisible({ timeout: 60_000 });
  await expectBalance(page, 80);
  expect(await imageFiles(page)).toEqual([]);
});

test('with no commands, Render opens the Store', async ({ page }) => {
  await seedBalance(page, 0);
  await openComposer(page, PLAIN);
  await button(page, COMPOSER.render).click();
  await expect(page).toHaveURL(/\/store/);
});

test('when saving is denied it says so, and Share still works', async ({ page }) => {
  await openComposer(page, PLAIN);
  await denyGallery(page, 'write');
  await render(page);
  await button(page, COMPOSER.save).click();
  await expect(shown(page, COMPOSER.deliveryFaults.denied)).toBeVisible();
  expect((await delivered(page, COMPOSER.share)).width).toBe(1080);
});

test('too many verses, or none, cannot be rendered', async ({ page }) => {
  await openComposer(page, PLAIN, { ...SHAFII, verses: Array(500).fill(SHAFII.verses).flat() });
  for (const message of [COMPOSER.tooMany, COMPOSER.noneChosen]) {
    await page.getByRole('checkbox', { name: COMPOSER.allVerses }).click();
    await expect(shown(page, message)).toBeVisible();
    await expect(button(page, COMPOSER.render)).toBeDisabled();
  }
  await page.getByRole('checkbox', { name: SHAFII.verses[1].sadr }).first().click();
  await expect(painting(page, SHAFII.verses[1].sadr)).toBeVisible();
  await expect(button(page, COMPOSER.render)).toBeEnabled();
});

test('strokes are kept in card units, and can be undone and cleared', async ({ page }) => {
  await openComposer(page, { ...PLAIN, brush: { pen: 'round', color: '#B3261E', width: 12 } });
  const redShare = () =>
    expect.poll(async () =>
      shareOf(PNG.sync.read(await painting(page).screenshot()), isRed, ON_THE_STROKE),
    );
  await tab(page, COMPOSER.tabs.draw).click();
  await dragAcross(page, painting(page), TOP_LEFT_STROKE);
  await dragAcross(page, painting(page), [[0.5, 0.9]]);
  await storedStrokes(page).toHaveLength(2);
  const [x, y] = (await stored(page, 'design:poem-1')).strokes[0].points[0];
  expect(Math.hypot(x - 108, y - 86)).toBeLessThan(5);

  await button(page, COMPOSER.undo).click();
  await storedStrokes(page).toHaveLength(1);
  await redShare().toBe(1);
  await button(page, COMPOSER.clear).click();
  await redShare().toBe(0);
  await button(page, COMPOSER.undo).click();
  await tab(page, LOOKS.tabs.color).click();
  await redShare().toBe(1);
});

test('on a card of 500 strokes each new one shows, while it is drawn and after', async ({
  page,
}) => {
  const brush = { pen: 'round', color: '#B3261E', width: 8 };
  const strokes = Array.from({ length: 500 }, (_, n) => ({ ...brush, points: [[n * 2, 1060]] }));
  await openComposer(page, { ...PLAIN, brush, strokes });
  await tab(page, COMPOSER.tabs.draw).click();
  const rows = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6];
  for (const y of rows)
    await dragAcross(
      page,
      painting(page),
      [
        [0.1, y],
        [0.4, y],
      ],
      2,
    );
  const box = await painting(page).boundingBox();
  await page.mouse.move(box.x + box.width * 0.1, box.y + box.height * 0.7);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * 0.4, box.y + box.height * 0.7, { steps: 3 });

  const inkedRows = async () => {
    const png = PNG.sync.read(await painting(page).screenshot());
    return [...rows, 0.7, 0.98].filter(
      (y) => shareOf(png, isRed, [0.15, y, 0.35, y + 0.003]) === 1,
    );
  };
  await expect.poll(inkedRows).toHaveLength(8);
});

test('deleting the poem removes its design and files', async ({ page }) => {
  await seedPoems(page, [SHAFII]);
  await page.goto('/poems/poem-1');
  await button(page, COMPOSER.open.label).click();
  await pickPhoto(page);
  await render(page);
  await button(page, COMMON.back).click();
  await button(page, EDITOR.remove.label).click();
  expect(await imageFiles(page)).toHaveLength(2);
  await button(page, EDITOR.removeConfirm).click();
  await expect.poll(() => imageFiles(page)).toEqual([]);
  expect(await stored(page, 'design:poem-1')).toBeNull();
});
