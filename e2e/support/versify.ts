import { VERSIFY } from '../../constants/strings/rewording';
import { SENTENCES } from '../../scripts/bench/sampleProse';
import { button, field } from './app';

export const [PROSE] = VERSIFY.examples;
export const LONG_PROSE = SENTENCES.join('. ');

export const hemistichs = (page) => page.getByTestId('hemistich');

export async function versify(page, text) {
  await field(page, 'كلامك').fill(text);
  await button(page, 'انظِمه شعرًا').click();
}
