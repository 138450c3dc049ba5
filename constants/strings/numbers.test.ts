import { expect, test } from 'vitest';

import { arabicDigits, COMMANDS, counted, countedOblique, westernDigits } from './numbers';

test.each([
  [1, 'أمر واحد'],
  [2, 'أمران'],
  [3, '٣ أوامر'],
  [10, '١٠ أوامر'],
  [11, '١١ أمرًا'],
  [80, '٨٠ أمرًا'],
  [100, '١٠٠ أمر'],
  [103, '١٠٣ أوامر'],
  [2000, '٢٠٠٠ أمر'],
])('%i commands read as %s', (count, text) => {
  expect(counted(count, COMMANDS)).toBe(text);
});

test('the dual declines', () => {
  expect(countedOblique(2, COMMANDS)).toBe('أمرين');
});

test('digits convert both ways', () => {
  expect(arabicDigits('10:45')).toBe('١٠:٤٥');
  expect(westernDigits('٣٧ ۴۵۶ 89')).toBe('37 456 89');
});
