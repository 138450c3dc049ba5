import { DISPLAY } from '../../constants/strings/display';
import { LOOKS } from '../../constants/strings/looks';
import { button, expect, field, shown } from '../support/app';
import {
  askForPhoto,
  choice,
  denyGallery,
  lookNamed,
  openDisplay,
  painting,
  pickPhoto,
  stillness,
  tab,
} from '../support/looks';
import { SHAFII } from '../support/poems';

const setup =
  (lookName, tabs = [], act = async () => {}) =>
  async (page) => {
    await openDisplay(page, '/display-setup', { look: lookNamed(lookName) }, [SHAFII]);
    for (const name of tabs) await tab(page, name).click();
    await act(page);
    await stillness(page);
  };

async function running(page) {
  await openDisplay(page, '/display', { look: lookNamed('محراب') }, [SHAFII]);
  await expect(shown(page, DISPLAY.tapHint)).toBeHidden();
  await stillness(page);
}

export const scenes = {
  looks: setup('لازَوَرد'),
  source: setup('كثبان', [DISPLAY.tabs.verses]),
  font: setup('مخطوطة', [LOOKS.tabs.font]),
  'faint-color': setup('سَدو', [LOOKS.tabs.color], (page) => choice(page, 'نيلي').click()),
  mixer: setup('شمسة', [LOOKS.tabs.color], async (page) => {
    await page.getByRole('checkbox', { name: LOOKS.mix }).click();
    await field(page, LOOKS.hex).fill('7FD6C2');
  }),
  gradient: setup('بحر', [LOOKS.tabs.background]),
  photo: setup('دانة', [], pickPhoto),
  'photos-denied': setup('أندلس', [], async (page) => {
    await denyGallery(page, 'read');
    await askForPhoto(page);
  }),
  ornament: setup('محراب', [LOOKS.tabs.ornament]),
  frame: setup('تذهيب', [LOOKS.tabs.ornament, LOOKS.ornamentParts.frame]),
  interval: setup('سَمَر', [DISPLAY.tabs.interval]),
  naming: setup('نجد', [], (page) => button(page, LOOKS.saveOwn).click()),
  'own-look': setup('إبرو', [], async (page) => {
    await button(page, LOOKS.saveOwn).click();
    await field(page, LOOKS.name).fill('مجلس الجمعة');
    await page.keyboard.press('Enter');
    await expect(choice(page, 'مجلس الجمعة')).toBeVisible();
    await expect(shown(page, LOOKS.saved)).toBeHidden();
  }),
  async 'no-poems'(page) {
    await page.goto('/display-setup');
    await expect(painting(page)).toBeVisible();
    await stillness(page);
  },
  async 'nothing-to-show'(page) {
    await page.goto('/display');
    await expect(shown(page, DISPLAY.noVerses)).toBeVisible();
  },
  running,
  async paused(page) {
    await running(page);
    await button(page, DISPLAY.pause).click();
    await expect(button(page, DISPLAY.exit)).toBeVisible();
  },
};
