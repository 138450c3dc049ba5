import { button, field } from './app';

// al-Mutanabbī, and his verse with one word changed.
export const SOUND_SADR = 'على قدر أهل العزم تأتي العزائم';
export const SOUND_AJUZ = 'وتأتي على قدر الكرام المكارم';
export const BROKEN_AJUZ = 'وتأتي على قدر الكرماء المكارم';

export const scanButton = (page) => button(page, /^زِن (البيت|الشطر)/);
export const result = (page, half = 'sadr') => page.getByTestId(`${half}-result`);

export async function scan(page, sadr, ajuz = '') {
  await field(page, 'الصدر').fill(sadr);
  await field(page, 'العجز').fill(ajuz);
  await scanButton(page).click();
}

/** A model-written masḥūb verse. */
export const NABATI = ['يا صاحبي وش فيك ما عاد تسأل', 'وانا اللي ابغى شوفتك كل ليله'];

export async function pinMeter(page, name) {
  await button(page, /^البحر/).click();
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}
