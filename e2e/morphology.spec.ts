import { stripMarks } from '../engine/text/marks';
import { button, expect, expectBalance, field, shown, test } from './support/app';
import { analyse } from './support/morphology';
import { seedBalance } from './support/seed';

const chips = (page, part) => page.getByTestId(`${part}-chip`);

test('acceptance 5: استغفر gives its root, pattern and augments for one command', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'الصرف').click();
  await analyse(page, 'استغفر');
  await expect(chips(page, 'stem')).toHaveText(['غ', 'ف', 'ر']);
  expect(stripMarks(await page.getByTestId('word-pattern').innerText())).toBe('استفعل');
  await expect(chips(page, 'augment')).toHaveText([/^ا/, 'س', 'ت']);
  await expectBalance(page, 79);
});

for (const [state, word] of [
  ['a word', 'استغفر'],
  ['nothing', ''],
]) {
  test(`acceptance 9: with no commands and ${state} typed, Analyse opens the Store`, async ({
    page,
  }) => {
    await seedBalance(page, 0);
    await page.goto('/morphology');
    await analyse(page, word);
    await expect(page).toHaveURL(/\/store/);
    await page.goBack();
    await expect(chips(page, 'stem')).toHaveCount(0);
    await expectBalance(page, 0);
  });
}

test('an ambiguous word has a tab for each reading', async ({ page }) => {
  await page.goto('/morphology');
  await analyse(page, 'فهم');
  await page.getByRole('tab', { name: 'ضمير منفصل' }).click();
  await expect(shown(page, 'لا جذر لها')).toBeVisible();
  await expect(chips(page, 'prefix')).toHaveText([/^ف/]);
  await page.getByRole('tab', { name: 'مصدر' }).first().click();
  await expect(chips(page, 'stem')).toHaveText(['ف', 'ه', 'م']);
  await expectBalance(page, 79);
});

test('a refused word says why and costs nothing', async ({ page }) => {
  await page.goto('/morphology');
  const refusals = [
    ['poem', 'نص عربي فقط'],
    ['بيت الشعر', 'كلمة واحدة فقط'],
    ['ق', 'أقلّها حرفان'],
    ['كلام'.repeat(5), 'أكثرها ١٥ حرفًا'],
    ['ضصثقث', 'لم نعرف هذه الكلمة'],
    ['كِتُبِ', 'بهذا التشكيل'],
  ];
  for (const [word, message] of refusals) {
    await analyse(page, word);
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await expectBalance(page, 80);
});

test('a recent analysis reopens free, after a restart and with no commands left', async ({
  page,
}) => {
  await seedBalance(page, 1);
  await page.goto('/morphology');
  await analyse(page, 'اضطرب');
  await expectBalance(page, 0);
  await analyse(page, 'x');
  await field(page, 'الكلمة').fill('اضطرب');
  await expect(button(page, 'مجانًا')).toBeVisible();
  await page.reload();
  await button(page, 'ض ر ب').click();
  await expect(shown(page, 'أُبدلت تاء الافتعال طاءً')).toBeVisible();
  await analyse(page, ' اضـطرب ');
  await expect(page).toHaveURL(/\/morphology/);
  await expectBalance(page, 0);
});

test('data that fails to load costs nothing, and the next tap loads it', async ({ page }) => {
  await page.route(/words\..*bin/, (route) => route.abort());
  await page.goto('/morphology');
  await analyse(page, 'كاتب');
  await expect(page.getByRole('alert')).toContainText('لم يُخصم');
  await expectBalance(page, 80);
  await page.unrouteAll();
  await button(page, 'حلّل').click();
  await expect(chips(page, 'stem')).toHaveText(['ك', 'ت', 'ب']);
});
