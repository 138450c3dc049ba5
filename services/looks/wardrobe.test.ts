import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEFAULT_LOOK } from './readyLooks';
import {
  EMPTY_WARDROBE,
  nameFault,
  tidyName,
  wardrobeSchema,
  withLook,
  withRecentColor,
} from './wardrobe';

test('a name must be there, short, and not another look’s', () => {
  const wardrobe = withLook(EMPTY_WARDROBE, 'مجلس', DEFAULT_LOOK);
  expect(nameFault(wardrobe, tidyName(' \u200F\n'))).toBe('empty');
  expect(nameFault(wardrobe, tidyName('م'.repeat(1_000_000)))).toBe('tooLong');
  expect(nameFault(wardrobe, tidyName(' مجلس\u200F'))).toBe('taken');
  expect(nameFault(wardrobe, 'مجلس', 'مجلس')).toBeNull();
});

test('any name that is accepted can be stored', () => {
  const isStorable = (typed) => {
    const name = tidyName(typed);
    return (
      nameFault(EMPTY_WARDROBE, name) !== null ||
      wardrobeSchema.safeParse(withLook(EMPTY_WARDROBE, name, DEFAULT_LOOK)).success
    );
  };
  fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 30 }), isStorable), { seed: 3 });
});

test('refining a color leaves one recent color, and the list stays short', () => {
  let wardrobe = withRecentColor(EMPTY_WARDROBE, '#111111', null);
  wardrobe = withRecentColor(wardrobe, '#222222', '#111111');
  expect(wardrobe.recentColors).toEqual(['#222222']);
  for (let n = 10; n < 30; n++) wardrobe = withRecentColor(wardrobe, `#0000${n}`, null);
  expect(wardrobe.recentColors).toHaveLength(6);
  expect(wardrobe.recentColors[0]).toBe('#000029');
});
