import { button, expect, expectBalance, field, shown, test } from './support/app';
import {
  ajuz,
  COLLOQUIAL,
  FLAWED,
  MUTANABBI,
  scanWholePoem,
  seedPoems,
  startScan,
} from './support/poems';
import { seedBalance } from './support/seed';

const FIXED_AJUZ = 'علي بأنواع الهموم ليبتلي';

const summary = (page) => page.getByTestId('scan-summary');

async function openScanned(page) {
  await seedPoems(page, [FLAWED]);
  await page.goto('/poems/poem-1');
  await scanWholePoem(page);
  await expectBalance(page, 72);
}

test('marks outlive a restart, and only a changed verse is charged again', async ({ page }) => {
  await openScanned(page);
  await page.reload();
  await expect(summary(page)).toHaveText(/الطويل.*اللام.*موزون: ٣.*مكسور: ١/);
  await button(page, 'خالف الرويّ: ١').click();
  await expect(shown(page, 'رويّه الدال، ورويّ القصيدة اللام')).toBeInViewport();

  await ajuz(page, 3).fill(FIXED_AJUZ);
  await button(page, 'زِن ما تغيّر').click();
  await button(page, 'ابدأ (أمران)').click();
  await expect(summary(page)).toContainText('موزون: ٤');
  await expectBalance(page, 70);
});

test('a marked verse opens in Meter free, and its fix comes back marked', async ({ page }) => {
  await openScanned(page);
  await button(page, 'مكسور: ١').click();
  await button(page, 'مكسور: افتح تقطيع البيت ٣').click();
  await expect(shown(page, /مكسور .*٪/)).toBeVisible();
  await expectBalance(page, 72);

  await field(page, 'العجز').fill(FIXED_AJUZ);
  await button(page, 'زِن البيت').click();
  await expectBalance(page, 70);
  await button(page, 'اعتمد التعديل').click();
  await expect(shown(page, 'عُدِّل البيت')).toBeVisible();
  await button(page, 'رجوع').click();
  await expect(ajuz(page, 3)).toHaveValue(FIXED_AJUZ);
  await expect(summary(page)).toContainText('موزون: ٤');
});

test('a Nabaṭī poem scanned as fuṣḥā is offered the other mode', async ({ page }) => {
  await seedPoems(page, [COLLOQUIAL]);
  await page.goto('/poems/poem-1');
  await startScan(page);
  await button(page, 'زِنه عامّيًا').click();
  // Hemistichs that went unrecognised, and so unpaid, are asked for now.
  const sadrRhyme = shown(page, 'رويّ صدورها الراء');
  await sadrRhyme.or(button(page, 'ابدأ')).click();
  await expect(sadrRhyme).toBeVisible();
  await expectBalance(page, 76);
});

test('a scan that costs more than the balance opens the Store', async ({ page }) => {
  await seedBalance(page, 5);
  await seedPoems(page, [MUTANABBI]);
  await page.goto('/poems/poem-1');
  await button(page, 'زِن القصيدة').click();
  await button(page, 'ابدأ (٦ أوامر)').click();
  await expect(page).toHaveURL(/store\?needed=6/);
});

test('a cancelled scan costs nothing', async ({ page }) => {
  await seedBalance(page, 4000);
  await seedPoems(page, [{ verses: Array(2000).fill(FLAWED.verses[2]) }]);
  await page.goto('/poems/poem-1');
  await startScan(page);
  await expect(page.getByRole('progressbar', { name: 'نزن الأبيات' })).toBeVisible();
  await button(page, 'إلغاء').dispatchEvent('click');
  await expect(shown(page, 'أُلغي الوزن')).toBeVisible();
  await expectBalance(page, 4000);
  await expect(summary(page)).toBeHidden();
});
