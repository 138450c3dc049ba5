import { button, expect, expectBalance, field, shown, test } from './support/app';
import {
  BROKEN_AJUZ,
  NABATI,
  pinMeter,
  result,
  scan,
  scanButton,
  SOUND_AJUZ,
  SOUND_SADR,
} from './support/meter';
import { seedBalance } from './support/seed';

async function openMeter(page, balance = 80) {
  await seedBalance(page, balance);
  await page.goto('/');
  await button(page, 'وزن الشعر').click();
}

test('acceptance 2: a sound ṭawīl hemistich has confidence 1 and costs one', async ({ page }) => {
  await openMeter(page);
  await scan(page, SOUND_SADR);
  await expect(result(page)).toContainText('الطويل');
  await expect(result(page)).toContainText('موزون ١٠٠٪');
  await expect(page.getByTestId('sound-foot')).toHaveCount(4);
  await expect(page.getByTestId('broken-foot')).toHaveCount(0);
  await expectBalance(page, 79);
});

test('acceptance 4: Latin text is refused and not charged', async ({ page }) => {
  await openMeter(page, 50);
  await scan(page, 'To be or not to be');
  await expect(page.getByRole('alert')).toContainText('نص عربي فقط');
  await expectBalance(page, 50);
});

test('a break is red, names its word, and a double tap pays once', async ({ page }) => {
  await openMeter(page);
  await field(page, 'الصدر').fill(`${SOUND_SADR}\n${BROKEN_AJUZ}`);
  await expect(field(page, 'العجز')).toHaveValue(BROKEN_AJUZ);
  await scanButton(page).evaluate((element) => [element.click(), element.click()]);
  await expect(result(page, 'ajuz')).toContainText('مكسور ٧٥٪');
  await expect(result(page, 'ajuz')).toContainText('«الكرماء»');
  await expect(page.getByTestId('broken-foot')).toHaveCSS('border-color', 'rgb(179, 38, 30)');
  await expect(scanButton(page)).toBeDisabled();
  await expectBalance(page, 78);
});

test('prose is not recognised and costs nothing', async ({ page }) => {
  await openMeter(page);
  await scan(page, 'اجتمعت اللجنة الاقتصادية لمناقشة الاستثمارات والميزانيات الجديدة للمستشفيات');
  await expect(result(page)).toContainText('لم نتعرّف على البحر');
  await expect(result(page)).toContainText('أقرب البحور');
  await expectBalance(page, 80);
});

test('too low a balance opens the Store and keeps the verse', async ({ page }) => {
  await openMeter(page, 1);
  await scan(page, SOUND_SADR, SOUND_AJUZ);
  await expect(page.getByRole('heading', { name: 'المتجر' })).toBeVisible();
  await button(page, 'رجوع').click();
  await expect(field(page, 'العجز')).toHaveValue(SOUND_AJUZ);
  await expect(result(page)).toHaveCount(0);
  await expectBalance(page, 1);
});

test('another meter, another reading and a recent scan are free', async ({ page }) => {
  await openMeter(page);
  await scan(page, SOUND_SADR, SOUND_AJUZ);
  await expectBalance(page, 78);

  await pinMeter(page, 'البسيط');
  await expect(result(page)).toContainText('البسيط');
  await pinMeter(page, 'تلقائي');

  await result(page).getByRole('button', { name: 'قراءات «قدر»' }).click();
  await page.getByRole('dialog').getByRole('radio', { checked: false }).first().click();
  await expect(field(page, 'الصدر')).not.toHaveValue(SOUND_SADR);
  await expect(result(page)).toContainText('مكسور');

  await page.reload();
  await button(page, 'الطويل · مكسور').click();
  await expect(result(page, 'ajuz')).toContainText('موزون');
  await expectBalance(page, 78);
});

test('vernacular verse scanned as classical is offered the switch, free', async ({ page }) => {
  await openMeter(page);
  await scan(page, ...NABATI);
  const offer = button(page, 'انتقل إلى العامّي');
  await expect(offer).toBeVisible();
  const balance = await button(page, 'رصيدك').textContent();
  await offer.click();
  await expect(page.getByRole('radio', { name: 'عامّي' })).toBeChecked();
  await expect(result(page)).toContainText(/المسحوب.*موزون/);
  await expect(button(page, 'رصيدك')).toHaveText(balance);
});

test('leaving asks about unscanned text, and a recent verse typed again is free', async ({
  page,
}) => {
  await openMeter(page);
  await field(page, 'الصدر').fill(SOUND_SADR);
  await button(page, 'رجوع').click();
  await button(page, 'إلغاء').click();
  await scanButton(page).click();
  await expect(button(page, 'الطويل · موزون')).toBeVisible();
  await field(page, 'الصدر').fill(SOUND_AJUZ);
  await button(page, 'رجوع').click();
  await button(page, 'اتركه واخرج').click();

  await button(page, 'وزن الشعر').click();
  await field(page, 'الصدر').fill(SOUND_SADR);
  await button(page, /^زِن الشطر.*مجانًا/).click();
  await expect(result(page)).toContainText('الطويل');
  await expectBalance(page, 79);
});

test('vowel keys write at the caret', async ({ page }) => {
  await openMeter(page);
  const ajuz = field(page, 'العجز');
  await ajuz.pressSequentially('قد');
  await ajuz.press('Home');
  await ajuz.press('ArrowLeft');
  await button(page, 'فتحة').click();
  await expect(ajuz).toBeFocused();
  await page.keyboard.type('ص');
  await expect(ajuz).toHaveValue('قَصد');
});

test('a huge paste is refused as too long', async ({ page }) => {
  await openMeter(page);
  await scan(page, 'كلام '.repeat(200_000));
  await expect(shown(page, 'الشطر طويل')).toBeVisible();
  await expectBalance(page, 80);
});

test('a scan whose charge cannot be saved shows no result and costs nothing', async ({ page }) => {
  await openMeter(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('disk full');
    };
  });
  await scan(page, SOUND_SADR);
  await expect(page.getByRole('alert')).toContainText('لم يُخصم');
  await expect(result(page)).toHaveCount(0);
  await expectBalance(page, 80);
});
