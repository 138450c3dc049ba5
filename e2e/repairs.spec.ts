import { button, expect, expectBalance, field, test } from './support/app';
import { BROKEN_AJUZ, result, scan, scanButton, SOUND_SADR } from './support/meter';

test('acceptance 3: a broken foot is red, and a suggestion scans with no break', async ({
  page,
}) => {
  await page.goto('/meter');
  await scan(page, BROKEN_AJUZ);
  await expect(page.getByTestId('broken-foot')).toHaveCSS('border-color', 'rgb(179, 38, 30)');
  await page.getByTestId('suggestion').first().click();
  await expectBalance(page, 79);
  await scanButton(page).click();
  await expect(result(page)).toContainText('موزون ١٠٠٪');
  await expect(page.getByTestId('broken-foot')).toHaveCount(0);
  await expect(page.getByTestId('suggestion')).toHaveCount(0);
});

test('a suggestion names and highlights its change, and can be undone', async ({ page }) => {
  await page.goto('/meter');
  await scan(page, SOUND_SADR, BROKEN_AJUZ);
  const first = result(page, 'ajuz').getByTestId('suggestion').first();
  await expect(first.getByTestId('changed-word')).toHaveText('الكِرام');
  await expect(first).toContainText('«الكرام» بدل «الكرماء»');
  await first.click();
  await expect(field(page, 'العجز')).toHaveValue('وتأتي على قدر الكِرام المكارم');
  await button(page, 'تراجع').click();
  await expect(field(page, 'العجز')).toHaveValue(BROKEN_AJUZ);
});

test('with no good repair, the rhythm that is needed is shown', async ({ page }) => {
  await page.goto('/meter');
  await scan(page, SOUND_SADR, 'وتأتي على قدر الكرام الاستثمارات');
  await expect(result(page, 'ajuz')).toContainText('يطلب البحر إيقاع');
  await expect(page.getByTestId('suggestion')).toHaveCount(0);
});
