import { button, expect, expectBalance, field, shown, test } from './support/app';
import { seedBalance } from './support/seed';
import { hemistichs, LONG_PROSE, PROSE, versify } from './support/versify';

const firstLine = (page) => hemistichs(page).first().locator('> :first-child').innerText();

test('prose becomes a saved poem for one command', async ({ page }) => {
  await page.goto('/');
  await button(page, 'نظم النثر').click();
  await field(page, 'كلامك').fill(PROSE);
  await button(page, 'انظِمه شعرًا').evaluate((element) => [element.click(), element.click()]);
  const line = await firstLine(page);
  await expectBalance(page, 79);
  await button(page, 'احفظه قصيدة').evaluate((element) => [element.click(), element.click()]);
  await button(page, 'افتح القصيدة').click();
  await expect(page).toHaveURL(/poems\/./);
  await page.goto('/');
  await expect(button(page, 'قصيدة واحدة')).toBeVisible();
  await expectBalance(page, 79);
  await button(page, 'قصائدي').click();
  await expect(shown(page, line).first()).toBeVisible();
});

test('each hemistich is labelled with the chosen meter, and a version can be copied', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/versify');
  await button(page, 'البحر').click();
  await page.getByRole('radio', { name: 'الرجز' }).click();
  await versify(page, PROSE);
  const first = await firstLine(page);
  await page.getByRole('tab', { name: 'الثانية' }).click();
  for (const hemistich of await hemistichs(page).all())
    await expect(hemistich).toContainText('الرجز');
  await page.getByRole('tab', { name: 'الأولى' }).click();
  await button(page, 'انسخ').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(first);
});

test('a generation reopens free after a restart', async ({ page }) => {
  await page.goto('/versify');
  await versify(page, PROSE);
  const line = await firstLine(page);
  await versify(page, 'قمر');
  await expect(button(page, line)).toBeVisible();
  await page.reload();
  await button(page, line).click();
  await expect(field(page, 'كلامك')).toHaveValue(PROSE);
  await expect(button(page, 'انظِمه شعرًا')).toBeDisabled();
  await page.reload();
  await field(page, 'كلامك').fill(PROSE);
  await button(page, /انظِمه شعرًا\s*مجانًا/).click();
  expect(await firstLine(page)).toBe(line);
  await expectBalance(page, 79);
});

test('refused, failed and cancelled work is free', async ({ page }) => {
  await page.goto('/versify');
  await versify(page, 'good morning');
  await expect(page.getByRole('alert')).toContainText('نص عربي فقط');
  await versify(page, 'كلام '.repeat(20_000));
  await expect(page.getByRole('alert')).toContainText('النص طويل');
  await versify(page, 'قمر');
  await expect(shown(page, 'زِد عليه بضع كلمات')).toBeVisible();
  await versify(page, LONG_PROSE);
  await button(page, 'إلغاء').dispatchEvent('click');
  await expect(button(page, 'انظِمه شعرًا')).toBeEnabled();
  await expect(hemistichs(page)).toHaveCount(0);
  await expectBalance(page, 80);
});

test('with no commands left the Store opens', async ({ page }) => {
  await seedBalance(page, 0);
  await page.goto('/versify');
  await versify(page, PROSE);
  await expect(page).toHaveURL(/store/);
});

test('prose that was never made into verse is not lost without a question', async ({ page }) => {
  await page.goto('/');
  await button(page, 'نظم النثر').click();
  await field(page, 'كلامك').fill(PROSE);
  await button(page, 'رجوع').click();
  await button(page, 'اتركه واخرج').click();
  await expect(page).toHaveURL('/');
  await button(page, 'نظم النثر').click();
  await versify(page, PROSE);
  await expectBalance(page, 79);
  await expect(hemistichs(page).first()).toBeInViewport();
  await button(page, 'رجوع').click();
  await expect(page).toHaveURL('/');
});
