import { button, expect, expectBalance, shown, test } from './support/app';
import { seedLongLedger } from './support/seed';

test('acceptance 1: a fresh install has 80 commands from one grant', async ({ page }) => {
  await page.goto('/');
  await expectBalance(page, 80);
  await page.reload();
  await button(page, '٨٠ أمرًا').click();
  await button(page, 'سجلّ الأوامر').click();
  await expect(page.getByTestId('ledger-entry')).toHaveText([/هدية البداية.*\+٨٠/]);
});

test('a long ledger scrolls back to its grant', async ({ page }) => {
  await seedLongLedger(page, 450);
  await page.goto('/ledger');
  await page.getByTestId('ledger-entry').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(shown(page, 'هدية البداية')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  expect(await page.getByTestId('ledger-entry').count()).toBeLessThan(60);
});
