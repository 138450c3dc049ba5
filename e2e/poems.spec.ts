import { readFile } from 'node:fs/promises';

import { summaryOf } from '../services/poems/poem';
import { button, expect, expectBalance, field, shown, test } from './support/app';
import { scan } from './support/meter';
import {
  ajuz,
  FLAWED,
  importFile,
  MUTANABBI,
  poemRecords,
  sadr,
  seedPoems,
  setDiskFull,
  SHAFII,
} from './support/poems';
import { seedRaw, seedRecords } from './support/seed';

const cards = (page) => page.getByTestId('poem-card');

async function chooseForVerse(page, verseName, action) {
  await button(page, `خيارات ${verseName}`).click();
  await button(page, action).click();
}

async function sharedText(page, buttonName) {
  const download = page.waitForEvent('download');
  await button(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('acceptance 6: a starred poem of two verses is under Favourites after a restart', async ({
  page,
}) => {
  const [first, second] = MUTANABBI.verses;
  await page.goto('/');
  await button(page, 'قصائدي').click();
  await expect(shown(page, 'لا قصائد بعد')).toBeVisible();
  await button(page, 'قصيدة جديدة').click();
  await field(page, 'عنوان القصيدة').fill('الحدث');
  await sadr(page, 1).fill(first.sadr);
  await ajuz(page, 1).fill(first.ajuz);
  await button(page, 'أضف بيتًا').click();
  await sadr(page, 2).fill(second.sadr);
  await ajuz(page, 2).fill(second.ajuz);
  await page.getByRole('checkbox', { name: 'قصيدة مفضّلة' }).check();
  await button(page, 'رجوع').click();
  await expect(cards(page)).toHaveText([/الحدث.*بيتان.*اليوم/]);

  await page.goto('/poems');
  await page.getByRole('radio', { name: 'المفضّلة فقط' }).click();
  await button(page, 'الحدث').click();
  await expect(sadr(page, 1)).toHaveValue(first.sadr);
  await expect(ajuz(page, 2)).toHaveValue(second.ajuz);
});

test('Enter walks through the fields and starts the next verse', async ({ page }) => {
  await page.goto('/poems');
  await button(page, 'قصيدة جديدة').click();
  await sadr(page, 1).click();
  await page.keyboard.type('قفا  نبك\nبسقط اللوى\n');
  await expect(sadr(page, 2)).toBeFocused();
  await expect(sadr(page, 1)).toHaveValue('قفا  نبك');
  await expect(ajuz(page, 1)).toHaveValue('بسقط اللوى');
  await button(page, 'رجوع').click();
  await expect(cards(page)).toHaveText([/بيت واحد/]);
});

test('a pasted poem is copied and shared as text', async ({ page }) => {
  const lines = SHAFII.verses.map((verse) => `${verse.sadr}\n${verse.ajuz}`);
  const text = [`${SHAFII.title}\nشعر: ${SHAFII.poet}`, ...lines].join('\n\n');
  await page.goto('/poems');
  await button(page, 'قصيدة جديدة').click();
  await page.evaluate((copied) => navigator.clipboard.writeText(`${copied}\n`), text);
  await sadr(page, 1).press('ControlOrMeta+v');
  await expect(field(page, 'الشاعر')).toHaveValue(SHAFII.poet);
  await expect(ajuz(page, 2)).toHaveValue(SHAFII.verses[1].ajuz);
  await button(page, 'انسخ القصيدة').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  expect(await sharedText(page, 'شارك القصيدة')).toBe(text);

  await sadr(page, 1).fill('ب'.repeat(1e6));
  await expect(shown(page, 'أطول من أن يكون شطرًا')).toBeVisible();
  await expect(sadr(page, 1)).toHaveValue(SHAFII.verses[0].sadr);
});

test('verses are moved, deleted and brought back', async ({ page }) => {
  await seedPoems(page, [FLAWED]);
  await page.goto('/poems/poem-1');
  await chooseForVerse(page, 'البيت ١', 'أخّره');
  await expect(sadr(page, 2)).toHaveValue(FLAWED.verses[0].sadr);
  await chooseForVerse(page, 'البيت ١', 'احذف البيت');
  await expect(sadr(page, 1)).toHaveValue(FLAWED.verses[0].sadr);
  await button(page, 'تراجع').click();
  await button(page, 'خيارات البيت ١').click();
  await field(page, 'انقله إلى الموضع').fill('٤');
  await button(page, 'انقل').click();
  await expect(sadr(page, 4)).toHaveValue(FLAWED.verses[1].sadr);
});

test('search opens a long poem at its verse, and a new verse takes the focus', async ({ page }) => {
  const verses = Array(1000).fill(MUTANABBI.verses[0]).with(699, SHAFII.verses[1]);
  await seedPoems(page, [{ title: 'الألفية', verses }, FLAWED]);
  await page.goto('/poems');
  await field(page, 'ابحث').fill('لحادثه الليالى');
  await expect(cards(page)).toContainText([SHAFII.verses[1].sadr]);
  await button(page, 'الألفية').click();
  await expect(sadr(page, 700)).toBeInViewport();
  expect(await page.getByTestId('verse-row').count()).toBeLessThan(40);
  await button(page, 'أضف بيتًا').click();
  await expect(sadr(page, 1001)).toBeFocused();
  await expect(sadr(page, 1001)).toBeInViewport();
});

test('a poem that cannot be read stays listed, and says so when opened', async ({ page }) => {
  await seedRecords(page, {
    'poemIndex:0': Object.values(poemRecords([MUTANABBI])).map(summaryOf),
  });
  await seedRaw(page, { storage: { 'poem:poem-1': '{' } });
  await page.goto('/poems');
  await button(page, MUTANABBI.title).click();
  await expect(shown(page, 'تعذّر فتح القصيدة')).toBeVisible();
});

test('deleting a poem asks first', async ({ page }) => {
  await seedPoems(page, [MUTANABBI, SHAFII]);
  await page.goto('/poems');
  await button(page, SHAFII.title).click();
  await button(page, 'احذف القصيدة').click();
  await button(page, 'إلغاء').click();
  await button(page, 'احذف القصيدة').click();
  await button(page, 'احذفها نهائيًا').click();
  await expect(page).toHaveURL('/poems');
  await expect(cards(page)).toHaveCount(1);
  await page.reload();
  await expect(cards(page)).toHaveText([/المتنبي/]);
});

test('a full disk is reported, and the text is kept until it can be saved', async ({ page }) => {
  await seedPoems(page, [MUTANABBI]);
  await page.goto('/poems');
  await button(page, MUTANABBI.title).click();
  await setDiskFull(page, true);
  await sadr(page, 1).fill('صدر جديد');
  await expect(shown(page, 'تعذّر حفظ تعديلاتك')).toBeVisible();
  await button(page, 'رجوع').click();
  await expect(cards(page)).toHaveText([/صدر جديد/]);
  await setDiskFull(page, false);
  await button(page, 'أعد المحاولة').click();
  await expect(shown(page, 'تعذّر حفظ تعديلاتك')).toBeHidden();
  await page.goto('/poems/poem-1');
  await expect(sadr(page, 1)).toHaveValue('صدر جديد');
});

test('an exported dīwān reaches a new phone once', async ({ page, browser }) => {
  await seedPoems(page, [{ ...MUTANABBI, isFavourite: true }, SHAFII]);
  await page.goto('/about');
  const exported = await sharedText(page, 'صدّر القصائد');

  const newPhone = await browser.newPage();
  await newPhone.goto('/about');
  await importFile(newPhone, exported);
  await expect(shown(newPhone, 'أُضيفت قصيدتان')).toBeVisible();
  await importFile(newPhone, exported.replaceAll('\n', '\r\n'));
  await expect(shown(newPhone, 'لم نضف شيئًا')).toBeVisible();
  await newPhone.goto('/poems');
  await expect(cards(newPhone)).toHaveCount(2);
  await expect(newPhone.getByRole('checkbox', { name: MUTANABBI.title })).toBeChecked();
  await newPhone.close();
});

test('Meter saves a verse as a new poem, and the next one into it', async ({ page }) => {
  const [first, second] = SHAFII.verses;
  await page.goto('/meter');
  await scan(page, first.sadr, first.ajuz);
  await button(page, 'احفظ في قصيدة').click();
  await button(page, 'قصيدة جديدة').click();
  await expect(shown(page, 'حُفظ البيت')).toBeVisible();
  await scan(page, second.sadr, second.ajuz);
  await expectBalance(page, 76);
  await button(page, 'احفظ في قصيدة').click();
  await button(page, 'الوافر، بيت واحد').click();
  await expect(shown(page, 'حُفظ البيت في «دع')).toBeVisible();
  await button(page, 'افتحها').click();
  await expect(sadr(page, 2)).toHaveValue(second.sadr.normalize());
  await button(page, 'زِن القصيدة').click();
  await expect(page.getByTestId('scan-summary')).toContainText('موزون: ٢');
  await expectBalance(page, 76);
});
