import { PNG } from 'pngjs';

import { COMMON } from '../constants/strings/common';
import { DISPLAY } from '../constants/strings/display';
import { HOME } from '../constants/strings/home';
import { LOOKS } from '../constants/strings/looks';
import { button, expect, expectBalance, field, shown, test } from './support/app';
import {
  askForPhoto,
  choice,
  denyGallery,
  dragAcross,
  imageFiles,
  lookNamed,
  offerPhoto,
  openDisplay,
  painting,
  pickPhoto,
  slider,
  stored,
  tab,
} from './support/looks';
import { isBlue, isDark, isGreen, isRed, shareOf } from './support/pixels';

const storedLook = (page) => expect.poll(async () => (await stored(page, 'display')).look);
const previewShare = (page, passes, region) =>
  expect.poll(async () =>
    shareOf(PNG.sync.read(await painting(page).screenshot()), passes, region),
  );

test('faces are not read at launch', async ({ page }) => {
  const faces = [];
  page.on('request', (request) => /Ruqaa|Nastaliq/.test(request.url()) && faces.push(request));
  await page.goto('/');
  await expectBalance(page, 80);
  expect(faces).toEqual([]);
  await button(page, HOME.display.title).click();
  await expect.poll(() => faces.length, { timeout: 60_000 }).toBe(2);
});

test('on the smallest phone every choice is made with the preview in view, and is remembered', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openDisplay(page, '/display-setup');
  const choices = [
    [LOOKS.tabs.font, 'كوفي', 'متقابلان', LOOKS.marksHidden],
    [LOOKS.tabs.background, 'واحة', 'أفقي'],
    [LOOKS.gradientEnds.to, 'كحلي'],
    [LOOKS.tabs.ornament, 'سدو'],
    [LOOKS.ornamentParts.frame, 'لآلئ'],
    [LOOKS.tabs.color, 'فيروزي'],
    [LOOKS.tabs.font],
  ];
  for (const [name, ...options] of choices) {
    await tab(page, name).click();
    for (const option of options) await choice(page, option).click();
    await expect(painting(page)).toBeInViewport({ ratio: 1 });
    await expect(button(page, DISPLAY.start)).toBeInViewport({ ratio: 1 });
  }
  await button(page, COMMON.increase(LOOKS.size)).click();
  await storedLook(page).toMatchObject({
    fontId: 'kufi',
    fontSize: 110,
    arrangement: 'columns',
    showsMarks: false,
    textColor: '#9BE3DC',
    background: { from: '#0F4435', to: '#10243F', direction: 'across' },
    ornament: 'sadu',
    frame: 'pearls',
  });
  await page.reload();
  await tab(page, LOOKS.tabs.font).click();
  await expect(choice(page, 'كوفي')).toBeChecked();
});

test('text follows a new background, and a poor color is mended in one tap', async ({ page }) => {
  await openDisplay(page, '/display-setup', { look: lookNamed('نجد') });
  await tab(page, LOOKS.tabs.background).click();
  await tab(page, LOOKS.backgroundKinds.color).click();
  await choice(page, 'لؤلؤي').click();
  const middle = [0.2, 0.25, 0.8, 0.75];
  await previewShare(page, isDark, middle).toBeLessThan(0.3);
  await previewShare(page, isDark, middle).toBeGreaterThan(0.02);

  await tab(page, LOOKS.tabs.color).click();
  await choice(page, 'أبيض').click();
  await previewShare(page, isDark, middle).toBe(0);
  await button(page, LOOKS.mend).click();
  await expect(shown(page, LOOKS.hardToRead)).toBeHidden();
  await previewShare(page, isDark, middle).toBeGreaterThan(0.02);
});

test('a color is mixed by code or by slider, and joins the recent ones', async ({ page }) => {
  await openDisplay(page, '/display-setup', { look: lookNamed('صفاء') });
  await tab(page, LOOKS.tabs.background).click();
  await page.getByRole('checkbox', { name: LOOKS.mix }).click();
  await field(page, LOOKS.hex).fill('ZZZZZZ');
  await expect(shown(page, LOOKS.badHex)).toBeVisible();
  await field(page, LOOKS.hex).fill('#cc٠٠٠٠');
  await previewShare(page, isRed).toBeGreaterThan(0.8);
  await expect(choice(page, LOOKS.colorCode('#CC0000'))).toBeChecked();
  // Green is a third of the way round, and the slider starts on the right.
  await dragAcross(page, slider(page, LOOKS.hue), [
    [0.95, 0.5],
    [0.65, 0.5],
  ]);
  await previewShare(page, isGreen).toBeGreaterThan(0.8);
  await expect(page.getByRole('radio', { name: /^اللون / })).toHaveCount(1);
});

test('the user’s own look is saved, renamed and deleted, and reset goes back', async ({ page }) => {
  await openDisplay(page, '/display-setup', { look: { ...lookNamed('نجد'), fontId: 'lateef' } });
  const name = async (action, text) => {
    await button(page, action).click();
    await field(page, LOOKS.name).fill(text);
    await page.keyboard.press('Enter');
    await expect(choice(page, text)).toBeChecked();
  };
  await name(LOOKS.saveOwn, 'مجلسي');
  await name(LOOKS.rename, 'ديوانية');
  await button(page, LOOKS.reset).click();
  await storedLook(page).toEqual(lookNamed('لازَوَرد'));

  await page.reload();
  await choice(page, 'ديوانية').click();
  await storedLook(page).toMatchObject({ fontId: 'lateef', frame: 'parapet' });
  await button(page, LOOKS.remove).click();
  await page.getByRole('button', { name: LOOKS.confirmRemove, exact: true }).click();
  await expect(choice(page, 'ديوانية')).toBeHidden();
});

test('a photo is placed, outlives a restart, and its copy goes once nothing uses it', async ({
  page,
}) => {
  await openDisplay(page, '/display-setup');
  await pickPhoto(page);
  await dragAcross(page, painting(page), [
    [0.2, 0.5],
    [0.9, 0.5],
  ]);
  await expect
    .poll(async () => (await stored(page, 'display')).look.background.x)
    .toBeLessThan(0.4);

  await page.reload();
  await previewShare(page, isBlue, [0.1, 0.05, 0.9, 0.15]).toBeGreaterThan(0.8);
  await previewShare(page, isGreen, [0.2, 0.9, 0.9, 0.98]).toBeGreaterThan(0.8);
  expect(await imageFiles(page)).toHaveLength(1);
  await choice(page, 'مخطوطة').click();
  await button(page, COMMON.back).click();
  await expect.poll(() => imageFiles(page)).toEqual([]);
});

test('a file that is no photo is refused, and the look stays', async ({ page }) => {
  await openDisplay(page, '/display-setup');
  await offerPhoto(page, Buffer.from('not a photo'));
  await expect(shown(page, LOOKS.photoFailed)).toBeVisible();
  await storedLook(page).toEqual(lookNamed('لازَوَرد'));
});

test('with the gallery denied, only colors and gradients are offered', async ({ page }) => {
  await openDisplay(page, '/display-setup');
  await denyGallery(page, 'read');
  await askForPhoto(page);
  await expect(shown(page, LOOKS.photosDenied)).toBeVisible();
  await expect(
    page.getByRole('tablist', { name: LOOKS.backgroundKind }).getByRole('tab'),
  ).toHaveText(['لون', 'تدرّج']);
});
