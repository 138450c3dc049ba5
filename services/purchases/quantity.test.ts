import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseQuantity } from './quantity';

test.each([
  ['1', 1],
  ['٣٧', 37],
  ['۳۷', 37],
  ['3٧', 37],
  ['３７', 37],
  ['\u200F 037\n', 37],
  ['2,000', 2000],
  ['٢٬٠٠٠', 2000],
  ['1\u00A0000\u00A0000', 1_000_000],
  ['9007199254740991', Number.MAX_SAFE_INTEGER],
])('reads %j as %i', (typed, quantity) => {
  expect(parseQuantity(typed)).toEqual({ quantity });
});

test.each([
  ['belowOne', ['0', '٠٠', '-5']],
  ['fraction', ['1.5', '١٫٥', '1,5', '0,500', '2.000', '½']],
  ['notNumber', ['عشرة', '1e3', '0x10', '3 7', 'Infinity', '']],
  ['tooLong', ['9007199254740993', '9'.repeat(1_000_000)]],
])('names the fault %s', (fault, texts) => {
  expect(texts.map(parseQuantity)).toEqual(texts.map(() => ({ fault })));
});

test('any text gives a fault or a whole number from one', () => {
  const numberLike = fc.string({ unit: fc.constantFrom(...'019٠٧۳,.٬ -e') });
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), numberLike), (text) => {
      const { quantity, fault } = parseQuantity(text);
      return fault ? quantity === undefined : Number.isSafeInteger(quantity) && quantity >= 1;
    }),
    { seed: 5, numRuns: 2000 },
  );
});
