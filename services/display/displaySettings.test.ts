import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseInterval, poemOnShow } from './displaySettings';

test('an interval is a whole number from 1 to 120, in either kind of digit', () => {
  expect(['1', '١٢٠', ' ۳۷\u200F', '007'].map(parseInterval)).toEqual([1, 120, 37, 7]);
  for (const typed of ['0', '121', '1.5', '-3', '1e1', '', 'خمس', '1'.repeat(1_000_000)]) {
    expect(parseInterval(typed)).toBeNull();
  }
  const isInRange = (typed) =>
    (parseInterval(typed) ?? 1) >= 1 && (parseInterval(typed) ?? 1) <= 120;
  fc.assert(fc.property(fc.string({ unit: 'binary' }), isInRange), { seed: 3 });
});

test('a deleted poem gives way to the last one written in', () => {
  const shelf = [
    { id: 'blank', verseCount: 0, updatedAt: '2026-03' },
    { id: 'old', verseCount: 2, updatedAt: '2026-01' },
    { id: 'new', verseCount: 2, updatedAt: '2026-02' },
  ];
  expect(poemOnShow(shelf, 'old').id).toBe('old');
  expect(poemOnShow(shelf, 'deleted').id).toBe('new');
  expect(poemOnShow([], 'deleted')).toBeNull();
});
