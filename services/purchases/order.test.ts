import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { PACK_SIZES } from './catalogue';
import { planOrder } from './order';

const packsOf = (sizes) => sizes.map((quantity) => ({ quantity, price: 1.5, currency: 'SAR' }));
const ALL_PACKS = packsOf(PACK_SIZES);
const partsOf = (order) => order.parts.map(({ pack, count }) => [pack.quantity, count]);

test('37 is one payment', () => {
  expect(partsOf(planOrder(37, ALL_PACKS))).toEqual([[37, 1]]);
});

test('a large order is split largest first, and priced by its parts', () => {
  const order = planOrder(22_537, ALL_PACKS);
  expect(partsOf(order).join(' ')).toBe('10000,2 2000,1 500,1 37,1');
  expect(order).toMatchObject({ payments: 5, price: 7.5, currency: 'SAR' });
});

test('nothing up to 10,999 takes more than three payments', () => {
  const orders = Array.from({ length: 10_999 }, (_, index) => planOrder(index + 1, ALL_PACKS));
  expect(Math.max(...orders.map(({ payments }) => payments))).toBe(3);
});

test('the parts add up exactly, for any quantity and any catalogue that holds 1', () => {
  const quantities = fc.integer({ min: 1, max: Number.MAX_SAFE_INTEGER });
  fc.assert(
    fc.property(quantities, fc.shuffledSubarray(PACK_SIZES), (quantity, sizes) => {
      const parts = partsOf(planOrder(quantity, packsOf([1, ...sizes])));
      return parts.reduce((sum, [size, count]) => sum + size * count, 0) === quantity;
    }),
    { seed: 5 },
  );
});

test('a quantity that the packs cannot make up has no order', () => {
  expect(planOrder(137, packsOf([100]))).toBeNull();
});
