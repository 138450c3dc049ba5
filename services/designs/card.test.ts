import { expect, test } from 'vitest';

import { memoryServices } from '../../test/support/memoryServices';
import { createRecords } from '../storage/records';
import { decodeRecord, encodeRecord } from '../storage/schema';
import { cardPrint, newDesign, paidFile, passageOf, reshaped } from './card';
import { CARD_SIZES } from './design';
import { extended, hasRoomToDraw, toCardPoint } from './strokes';

const POEM = {
  id: 'p',
  title: 'عنوان',
  poet: 'شاعر',
  verses: ['أول', 'ثان', 'ثالث'].map((sadr, index) => ({
    id: String(index + 1),
    sadr,
    ajuz: null,
  })),
};
const stroke = (points) => ({ points, width: 20, color: '#FF0000', pen: 'round' });
const DRAWN = { ...newDesign(POEM), strokes: [stroke([[10, 20]])] };
const PAID = { ...DRAWN, rendered: { file: 'paid', of: cardPrint(DRAWN, passageOf(POEM, DRAWN)) } };
const fileOf = (design, poem = POEM) => paidFile(design, passageOf(poem, design));

test('verses stand in the poem’s order, and deleted ones drop out', () => {
  const { verses } = passageOf(POEM, { ...DRAWN, verseIds: ['3', '9', '1'] });
  expect(verses.map(({ sadr }) => sadr)).toEqual(['أول', 'ثالث']);
});

test('the paid image outlives storage, and changes that do not show', () => {
  expect(fileOf(decodeRecord('design', encodeRecord('design', PAID)))).toBe('paid');
  expect(fileOf({ ...PAID, brush: { ...PAID.brush, width: 9 } })).toBe('paid');
  expect(fileOf(PAID, { ...POEM, title: 'عنوان لا يظهر' })).toBe('paid');
  expect(fileOf(reshaped(reshaped(PAID, 'portrait'), 'square'))).toBe('paid');
});

test('any change that shows needs a new image', () => {
  expect(fileOf({ ...PAID, strokes: [] })).toBeNull();
  expect(fileOf({ ...PAID, showsTitle: true })).toBeNull();
  expect(fileOf({ ...PAID, look: { ...PAID.look, fontId: 'kufi' } })).toBeNull();
  expect(fileOf(reshaped(PAID, 'story'))).toBeNull();
  expect(fileOf(PAID, { ...POEM, verses: POEM.verses.slice(1) })).toBeNull();
});

test('a touch becomes card units measured from the left, and tremor is dropped', () => {
  expect(toCardPoint({ x: 27, y: 135 }, { width: 270, height: 270 }, CARD_SIZES.square)).toEqual([
    108, 540,
  ]);
  expect(
    [
      [0, 0],
      [2, 1],
      [9, 0],
    ].reduce(extended, []),
  ).toEqual([
    [0, 0],
    [9, 0],
  ]);
});

test.each([1, 28, 80, 5000])(
  'a drawing filled with %i-point strokes can still be stored',
  async (length) => {
    const zigzag = Array.from({ length }, (_, index) => [1000 + (index % 2) * 70, 1900]).reduce(
      extended,
      [],
    );
    const strokes = [];
    while (hasRoomToDraw(strokes)) strokes.push(stroke(zigzag));
    const records = createRecords(memoryServices());
    await records.write('design', { ...DRAWN, strokes }, 'p');
    expect((await records.read('design', 'p')).strokes).toHaveLength(strokes.length);
    if (length <= 80) expect(strokes.length).toBeGreaterThanOrEqual(500);
  },
);
