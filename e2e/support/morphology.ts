import { button, field } from './app';

export async function analyse(page, word) {
  await field(page, 'الكلمة').fill(word);
  await button(page, 'حلّل').click();
}
