import { PNG } from 'pngjs';

import { DISPLAY } from '../constants/strings/display';
import { HOME } from '../constants/strings/home';
import { button, expect, field, shown, test } from './support/app';
import { choice, lookNamed, openDisplay, painting, tab } from './support/looks';
import { MUTANABBI, seedPoems, SHAFII } from './support/poems';
import { isDark, shareOf } from './support/pixels';

const expectVerse = (page, { sadr }) => expect(painting(page, sadr)).toBeVisible();
const [FIRST, SECOND, THIRD] = MUTANABBI.verses;

/** Counts the wake locks that the browser really holds. */
function watchWakeLocks() {
  const locks = [];
  const request = navigator.wakeLock.request.bind(navigator.wakeLock);
  navigator.wakeLock.request = async (type) => locks[locks.push(await request(type)) - 1];
  window.heldLocks = () => locks.filter((lock) => !lock.released).length;
}

async function startWithClockHeld(page) {
  await page.clock.pauseAt(Date.now() + 600_000);
  await button(page, DISPLAY.start).click();
  await expect(button(page, DISPLAY.pause)).toBeVisible();
  await expectVerse(page, FIRST);
}

test('acceptance 8: the verse changes each minute, loops, and the screen stays on', async ({
  page,
}) => {
  await seedPoems(page, [MUTANABBI]);
  await page.addInitScript(watchWakeLocks);
  await page.clock.install();
  await page.goto('/');
  await button(page, HOME.display.title).click();
  await tab(page, DISPLAY.tabs.interval).click();
  await choice(page, 'دقيقة').click();
  await startWithClockHeld(page);

  for (const [before, after] of [
    [FIRST, SECOND],
    [SECOND, THIRD],
    [THIRD, FIRST],
  ]) {
    await page.clock.fastForward(59_000);
    await expectVerse(page, before);
    await page.clock.fastForward(1000);
    await expectVerse(page, after);
  }
  expect(await page.evaluate('heldLocks()')).toBe(1);

  await page.clock.resume();
  await button(page, DISPLAY.pause).click();
  await button(page, DISPLAY.exit).click();
  await expect(button(page, DISPLAY.start)).toBeVisible();
  await expect.poll(() => page.evaluate('heldLocks()')).toBe(0);
});

test('a tap pauses, steps both ways, and resumes where it was', async ({ page }) => {
  await page.clock.install();
  await openDisplay(page, '/display-setup', { intervalMinutes: 1 });
  await startWithClockHeld(page);
  await page.clock.fastForward(40_000);
  await button(page, DISPLAY.pause).click();
  await page.clock.fastForward(600_000);
  await expect(shown(page, 'البيت ١ من ٣')).toBeVisible();
  await button(page, DISPLAY.resume).click();
  await page.clock.fastForward(20_000);
  await expectVerse(page, SECOND);

  await button(page, DISPLAY.pause).click();
  await button(page, DISPLAY.previous).click();
  await button(page, DISPLAY.previous).click();
  await expect(shown(page, 'البيت ٣ من ٣')).toBeVisible();
  await expectVerse(page, THIRD);
  await button(page, DISPLAY.next).click();
  await expectVerse(page, FIRST);
});

test('the verse is drawn with reduced motion, and fits itself again when the phone turns', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openDisplay(page, '/display', { look: lookNamed('صفاء') });
  const inkIn = async (region) => shareOf(PNG.sync.read(await page.screenshot()), isDark, region);
  await expect.poll(() => inkIn([0.1, 0.4, 0.9, 0.6])).toBeGreaterThan(0.01);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => inkIn([0.6, 0.2, 0.8, 0.7])).toBeGreaterThan(0.01);
  expect(await inkIn([0, 0, 0.04, 1])).toBe(0);
});

test('the source is a picked poem or the favourites, and an empty one cannot start', async ({
  page,
}) => {
  await openDisplay(page, '/display-setup', { poemId: 'poem-1' }, [MUTANABBI, SHAFII]);
  await tab(page, DISPLAY.tabs.verses).click();
  await button(page, MUTANABBI.title).click();
  await shown(page, SHAFII.title).click();
  await expectVerse(page, SHAFII.verses[0]);

  await choice(page, DISPLAY.sources.favourites).click();
  await expect(button(page, DISPLAY.start)).toBeDisabled();
  await expect(shown(page, DISPLAY.howToAdd.favourites)).toBeVisible();
});

test('the favourites run on from one poem into the next', async ({ page }) => {
  const starred = [MUTANABBI, SHAFII].map((poem) => ({ ...poem, isFavourite: true }));
  await openDisplay(page, '/display', { source: 'favourites' }, starred);
  await button(page, DISPLAY.pause).click();
  await button(page, DISPLAY.previous).click();
  await expect(shown(page, 'البيت ٥ من ٥')).toBeVisible();
  await expect(painting(page, SHAFII.poet)).toBeVisible();
});

test('a display whose poem was deleted shows another', async ({ page }) => {
  await openDisplay(page, '/display-setup', { poemId: 'deleted' });
  await expectVerse(page, FIRST);
  await expect(button(page, DISPLAY.start)).toBeEnabled();
});

test('any whole interval can be typed, and one out of range changes nothing', async ({ page }) => {
  await openDisplay(page, '/display-setup');
  await tab(page, DISPLAY.tabs.interval).click();
  for (const typed of ['1', '12', '121']) await field(page, DISPLAY.minutes).fill(typed);
  await expect(shown(page, DISPLAY.badInterval)).toBeVisible();
  await expect(button(page, DISPLAY.pace(5))).toBeVisible();
  await field(page, DISPLAY.minutes).fill('٣٧');
  await expect(button(page, DISPLAY.pace(37))).toBeVisible();
});

test('one verse fades into the next', async ({ page }) => {
  const look = { ...lookNamed('صفاء'), fontId: 'cairo', textColor: '#000000' };
  await page.clock.install();
  await openDisplay(page, '/display', { look });
  const ink = async (isInk) =>
    shareOf(PNG.sync.read(await page.screenshot()), isInk, [0, 0.4, 1, 0.6]);
  const isBlack = (red) => red < 30;
  await expect.poll(() => ink(isBlack)).toBeGreaterThan(0.01);
  await button(page, DISPLAY.pause).click();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, DISPLAY.next).click();
  await expectVerse(page, SECOND);

  const blackAfterAFewFrames = () => page.clock.runFor(100).then(() => ink(isBlack));
  await expect.poll(blackAfterAFewFrames, { intervals: [10] }).toBe(0);
  expect(await ink((red) => red < 220)).toBeGreaterThan(0.01);
  await page.clock.resume();
  await expect.poll(() => ink(isBlack)).toBeGreaterThan(0.01);
});
