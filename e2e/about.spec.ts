import { button, expect, test } from './support/app';

test('a chosen theme outlives a restart', async ({ page }) => {
  await page.goto('/');
  await button(page, 'عن وَتَد').click();
  await page.getByRole('radio', { name: 'داكن' }).click();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(23, 19, 15)');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'داكن' })).toBeChecked();
});
