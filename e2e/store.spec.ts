import { PENDING_MS } from '../dev/testCards';
import { button, expect, expectBalance, shown, test } from './support/app';
import {
  buy,
  expect37Bought,
  expectStoreBalance,
  openEmptyStore,
  PENDING_CARD,
  quantityField,
  REFUSED_CARD,
  reviewOrder,
  STALLING_CARD,
  TEST_CARD,
} from './support/store';

const CONNECTION_NEEDED = 'يلزم الاتصال بالإنترنت لشراء الأوامر';

test('acceptance 10: buying a custom 37 gives 37 commands and a ledger entry', async ({ page }) => {
  await openEmptyStore(page);
  await buy(page, '37', TEST_CARD);
  await expect37Bought(page);
});

test('acceptance 11: buying offline asks for a connection and changes nothing', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expectBalance(page, 80);
  await context.setOffline(true);
  await button(page, 'افتح المتجر').click();
  await button(page, /^اشترِ/).click();
  await expect(shown(page, CONNECTION_NEEDED)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectStoreBalance(page, '٨٠');

  await context.setOffline(false);
  await expect(button(page, /^اشترِ.*ر\.س/)).toBeVisible();
  await expect(shown(page, CONNECTION_NEEDED)).toBeHidden();
});

test('losing the connection just before paying opens no payment sheet', async ({
  page,
  context,
}) => {
  await openEmptyStore(page);
  await reviewOrder(page, '37');
  await context.setOffline(true);
  await button(page, 'تابع إلى الدفع').click();
  await expect(shown(page, CONNECTION_NEEDED)).toBeVisible();
  await expect(button(page, TEST_CARD)).toBeHidden();
});

test('a split order shows its terms and payments first, and can be finished after a cancel', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openEmptyStore(page);
  await reviewOrder(page, '١٣٧');
  const review = page.getByRole('dialog');
  await expect(review.getByText(/لا تُستردّ.*جهاز آخر.*حذفت التطبيق/)).toBeInViewport();
  await expect(review.getByText('يُدفع على دفعتين')).toBeInViewport();
  await button(page, /تابع إلى الدفع.*١١٫٩٨/).click();
  await button(page, TEST_CARD).click();
  await button(page, 'إلغاء').click();
  await expect(shown(page, 'تمّ جزء من طلبك')).toBeVisible();
  await expectStoreBalance(page, '١٠٠');

  await button(page, 'اشترِ الباقي: ٣٧ أمرًا').click();
  await button(page, 'تابع إلى الدفع').click();
  await button(page, TEST_CARD).click();
  await expectStoreBalance(page, '١٣٧');
});

test('a quantity that cannot be bought gets its own message', async ({ page }) => {
  await openEmptyStore(page);
  for (const [typed, message] of [
    ['٠', 'أقلّ ما يُشترى أمر واحد'],
    ['2.5', 'بلا كسور'],
    ['عشرة', 'بالأرقام فقط'],
    ['9'.repeat(1_000_000), 'أطول من أن يُحسب'],
  ]) {
    await quantityField(page).fill(typed);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(button(page, /^اشترِ/)).toBeDisabled();
  }
});

test('a refused payment shows its reason and credits nothing', async ({ page }) => {
  await openEmptyStore(page);
  await buy(page, '37', REFUSED_CARD);
  await expect(shown(page, 'أُلغيت هذه الدفعة أو رُدّ ثمنها')).toBeVisible();
  await button(page, 'العودة إلى المتجر').click();
  await expectStoreBalance(page, 'صفر');
  await expect(quantityField(page)).toHaveValue('37');
});

test('a payment that times out waits, and is credited at the next launch', async ({ page }) => {
  await page.clock.install();
  await openEmptyStore(page);
  await buy(page, '37', STALLING_CARD);
  await expect(shown(page, 'نتحقّق من دفعتك')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(shown(page, 'دفعتك في انتظار التأكيد')).toBeVisible();

  await page.goto('/');
  await expect(shown(page, 'أضفنا ٣٧ أمرًا إلى رصيدك')).toBeVisible();
  await page.reload();
  await expectBalance(page, 37);
});

test('a pending payment is credited on returning to the app', async ({ page }) => {
  await page.clock.install();
  await openEmptyStore(page);
  await buy(page, '37', PENDING_CARD);
  await expect(shown(page, 'لديك دفعة لم تكتمل')).toBeVisible();
  await expectStoreBalance(page, 'صفر');

  await page.clock.fastForward(PENDING_MS);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect37Bought(page);
});
