import { button, expect, shown } from '../support/app';
import { BROKEN_AJUZ, NABATI, pinMeter, result, scan, SOUND_SADR } from '../support/meter';

async function scanned(page, ...verse) {
  await page.goto('/meter');
  await scan(page, ...verse);
  await expect(result(page)).toBeVisible();
}

export const scenes = {
  async empty(page) {
    await page.goto('/meter');
    await expect(button(page, 'جرّب هذا البيت')).toBeVisible();
  },
  broken: (page) => scanned(page, SOUND_SADR, BROKEN_AJUZ),
  async explained(page) {
    // ʿAntara
    await scanned(page, 'هل غادر الشعراء من متردم', 'أم هل عرفت الدار بعد توهم');
    await page.getByTestId('sound-foot').first().click();
  },
  async readings(page) {
    await scanned(page, SOUND_SADR);
    await button(page, 'قراءات «قدر»').click();
    await expect(page.getByRole('dialog')).toBeVisible();
  },
  async picker(page) {
    await page.goto('/meter');
    await button(page, 'البحر').click();
    await expect(page.getByRole('dialog')).toBeVisible();
  },
  unrecognised: (page) =>
    scanned(page, 'اجتمعت اللجنة الاقتصادية لمناقشة الاستثمارات والميزانيات الجديدة للمستشفيات'),
  async 'other-mode'(page) {
    await scanned(page, ...NABATI);
    await expect(button(page, 'انتقل إلى العامّي')).toBeVisible();
  },
  async vernacular(page) {
    await scenes['other-mode'](page);
    await button(page, 'انتقل إلى العامّي').click();
    await expect(result(page)).toContainText('المسحوب');
  },
  async qarradi(page) {
    await page.goto('/meter');
    await page.getByRole('radio', { name: 'عامّي' }).click();
    await pinMeter(page, 'القرّادي');
    await scan(page, 'يا حلوه طلي علينا');
    await expect(result(page)).toContainText('عدد مقاطعه');
  },
  async invalid(page) {
    await page.goto('/meter');
    await scan(page, 'hello');
    await expect(shown(page, 'نص عربي فقط')).toBeVisible();
  },
};
