import { expect, shown } from '../support/app';
import { hemistichs, PROSE, versify } from '../support/versify';

export const scenes = {
  async empty(page) {
    await page.goto('/versify');
    await expect(shown(page, 'من كلامك إلى بيت')).toBeVisible();
  },
  async result(page) {
    await page.goto('/versify');
    await versify(page, `${PROSE} في 11:30`);
    await expect(hemistichs(page).first()).toBeVisible();
  },
  async failed(page) {
    await scenes.result(page);
    await versify(page, 'قمر');
    await expect(shown(page, 'لم يستقم النظم')).toBeVisible();
  },
  async overlong(page) {
    await page.goto('/versify');
    await versify(page, `${PROSE} `.repeat(20));
    await expect(page.getByRole('alert')).toBeVisible();
  },
};
