import { shown } from '../support/app';
import { scan, SOUND_SADR } from '../support/meter';

export const scenes = {
  async list(page) {
    await page.goto('/meter');
    // al-Mutanabbī's verse, with one word changed.
    await scan(page, 'أعز مكان في الدنى سرج سابح', 'وخير جليس في الدهر كتاب');
    await page.getByTestId('suggestion').last().scrollIntoViewIfNeeded();
  },
  async none(page) {
    await page.goto('/meter');
    await scan(page, SOUND_SADR, 'وتأتي على قدر الكرام الاستثمارات');
    await shown(page, 'يطلب البحر إيقاع').scrollIntoViewIfNeeded();
  },
};
