import { button, expect, shown } from '../support/app';

export const scenes = {
  async top(page) {
    await page.goto('/about');
    await expect(shown(page, 'الخصوصية')).toBeVisible();
  },
  async credits(page) {
    await page.goto('/about');
    await button(page, 'مصادر الشعر').click();
    await expect(page.getByRole('dialog')).toBeVisible();
  },
};
