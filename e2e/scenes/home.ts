import { expect, expectBalance, shown } from '../support/app';
import { seedRaw } from '../support/seed';

export const scenes = {
  async fresh(page) {
    await page.goto('/');
    await expectBalance(page, 80);
  },
  async unreadable(page) {
    await seedRaw(page, { storage: { theme: '{' }, vault: { wallet: '{' } });
    await page.goto('/');
    await expect(shown(page, 'تعذّرت قراءة رصيدك')).toBeVisible();
  },
  async 'not-found'(page) {
    await page.goto('/nowhere');
    await expect(shown(page, 'لم نجد هذه الصفحة')).toBeVisible();
  },
};
