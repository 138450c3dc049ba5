import { COMPOSER } from '../../constants/strings/composer';
import { LOOKS } from '../../constants/strings/looks';
import { button, expect, shown } from '../support/app';
import {
  denyGallery,
  dragAcross,
  lookNamed,
  openComposer,
  painting,
  render,
  stillness,
  tab,
} from '../support/looks';
import { seedPoems, SHAFII } from '../support/poems';

const FLOURISH = [
  [0.8, 0.84],
  [0.7, 0.9],
  [0.55, 0.86],
  [0.5, 0.8],
  [0.56, 0.8],
  [0.5, 0.9],
  [0.35, 0.91],
  [0.2, 0.82],
];

export const scenes = {
  async verses(page) {
    await openComposer(page, { look: lookNamed('تذهيب'), showsTitle: true });
    await stillness(page);
  },
  async drawing(page) {
    await openComposer(page, {
      look: lookNamed('مخطوطة'),
      brush: { pen: 'nib', color: '#B3261E', width: 10 },
    });
    await tab(page, COMPOSER.tabs.draw).click();
    await dragAcross(page, painting(page), FLOURISH, 1);
    await stillness(page);
  },
  async 'too-many'(page) {
    await openComposer(page, {}, { ...SHAFII, verses: Array(15).fill(SHAFII.verses).flat() });
    await page.getByRole('checkbox', { name: COMPOSER.allVerses }).click();
    await expect(shown(page, COMPOSER.tooMany)).toBeVisible();
    await stillness(page);
  },
  async 'save-denied'(page) {
    await openComposer(page, { look: lookNamed('محراب'), shape: 'story' });
    await tab(page, LOOKS.tabs.looks).click();
    await denyGallery(page, 'write');
    await render(page);
    await button(page, COMPOSER.save).click();
    await expect(shown(page, COMPOSER.rendered)).toBeHidden();
    await stillness(page);
  },
  async 'no-verses'(page) {
    await seedPoems(page, [{ title: 'مطلع', verses: [] }]);
    await page.goto('/compose/poem-1');
    await expect(shown(page, COMPOSER.empty.title)).toBeVisible();
  },
  async gone(page) {
    await page.goto('/compose/poem-1');
    await expect(shown(page, COMPOSER.gone.title)).toBeVisible();
  },
};
