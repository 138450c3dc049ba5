import { button, expect, expectBalance, shown } from '../support/app';
import { analyse } from '../support/morphology';

const after =
  (...words) =>
  async (page) => {
    await page.goto('/morphology');
    for (const [index, word] of words.entries()) {
      await analyse(page, word);
      await expectBalance(page, 79 - index);
    }
    await expect(page.getByTestId('analysed-word')).toBeVisible();
  };

export const scenes = {
  async empty(page) {
    await page.goto('/morphology');
    await expectBalance(page, 80);
  },
  verb: after('واستغفروا'),
  ambiguous: after('اضطرب', 'فهم'),
  particle: after('عليهم'),
  long: after('أفبمستنقعاتهما'),
  async recents(page) {
    await after('المكارم', 'يدعون', 'لعل')(page);
    await page.reload();
    await expect(shown(page, 'تُفتح مجانًا')).toBeVisible();
  },
  async unknown(page) {
    await page.goto('/morphology');
    await analyse(page, 'ضصثقث');
    await expect(shown(page, 'لم نعرف هذه الكلمة')).toBeVisible();
  },
  async busy(page) {
    await page.route(/words\..*bin/, () => {});
    await page.goto('/morphology');
    await analyse(page, 'استغفر');
    await expect(button(page, 'حلّل')).toBeDisabled();
  },
};
