import { button, expect, field } from './app';
import { seedBalance } from './seed';

export const TEST_CARD = 'ادفع بالبطاقة التجريبية';
export const REFUSED_CARD = 'دفعة يرفضها الخادم';
export const STALLING_CARD = 'دفعة يتأخّر تأكيدها';
export const PENDING_CARD = 'دفعة معلّقة نصف دقيقة';

export const quantityField = (page) => field(page, 'أو اكتب العدد الذي تريد');

export const expectStoreBalance = (page, text) =>
  expect(page.getByTestId('store-balance')).toHaveText(text);

export async function openEmptyStore(page) {
  await seedBalance(page, 0);
  await page.goto('/store');
  await expectStoreBalance(page, 'صفر');
}

export async function reviewOrder(page, quantity) {
  await quantityField(page).fill(quantity);
  await button(page, /^اشترِ/).click();
  await expect(button(page, 'تابع إلى الدفع')).toBeVisible();
}

/** Orders a quantity, then presses these buttons on the payment sheets that follow. */
export async function buy(page, quantity, ...sheetButtons) {
  await reviewOrder(page, quantity);
  await button(page, 'تابع إلى الدفع').click();
  for (const name of sheetButtons) await button(page, name).click();
}

/** Checks the success screen and the Ledger, and returns the reference shown there. */
export async function expect37Bought(page) {
  await expect(page.getByRole('heading', { name: 'تمّ الشراء' })).toBeVisible();
  await expectStoreBalance(page, '٣٧');
  await button(page, 'سجلّ الأوامر').click();
  const purchases = page.getByTestId('ledger-entry').filter({ hasText: 'شراء أوامر' });
  await expect(purchases).toHaveText([/\+٣٧.*google:test/]);
  return purchases.getByText(/^google:/).textContent();
}
