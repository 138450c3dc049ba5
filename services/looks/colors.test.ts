import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { GROUND_COLORS, READY_GRADIENTS } from '../../constants/palettes';
import {
  blend,
  inksOf,
  isHardToRead,
  mendedTextColor,
  parseHex,
  tonesOf,
  worstContrast,
} from './colors';
import { lookKey } from './look';
import { DEFAULT_LOOK, READY_LOOKS } from './readyLooks';

const RUNS = { seed: 3, numRuns: 300 };
const hex = fc
  .integer({ min: 0, max: 0xffffff })
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`);
const anyBackground = fc.oneof(
  fc.record({ type: fc.constant('color'), color: hex }),
  fc.record({ type: fc.constant('gradient'), from: hex, to: hex }),
  fc.record({
    type: fc.constant('photo'),
    shadow: hex,
    highlight: hex,
    dim: fc.constantFrom(0, 0.4),
  }),
);

test('automatic text reads on any background, through a veil if it must', () => {
  const reads = (background, tint) => {
    const { text, veil } = inksOf({ ...DEFAULT_LOOK, background, tint });
    const seen = tonesOf(background).map((tone) =>
      veil ? blend(tone, veil.color, veil.opacity) : tone,
    );
    return worstContrast(text, seen) >= 4.5;
  };
  fc.assert(fc.property(anyBackground, hex, reads), RUNS);
  expect(reads({ type: 'gradient', from: '#000000', to: '#FFFFFF' }, '#808080')).toBe(true);
});

test('nothing ready-made needs a veil', () => {
  const backgrounds = [
    ...GROUND_COLORS.map(({ color }) => ({ type: 'color', color })),
    ...READY_GRADIENTS.map(({ gradient }) => gradient),
  ];
  for (const { look } of READY_LOOKS) {
    for (const background of [look.background, ...backgrounds]) {
      expect(inksOf({ ...look, background }).veil).toBeNull();
    }
  }
});

test('the ready looks are valid and all differ', () => {
  expect(new Set(READY_LOOKS.map(({ look }) => lookKey(look))).size).toBe(READY_LOOKS.length);
});

test('one mend makes any poor choice readable', () => {
  const isMended = (background, textColor) => {
    const look = { ...DEFAULT_LOOK, background, textColor };
    return !isHardToRead({ ...look, textColor: mendedTextColor(look) });
  };
  fc.assert(fc.property(anyBackground, hex, isMended), RUNS);
  expect(isHardToRead({ ...DEFAULT_LOOK, textColor: '#1B3A78' })).toBe(true);
});

test.each([
  ['c9a02a', '#C9A02A'],
  [' #C9A02A\u200F', '#C9A02A'],
  ['١٢٣٤٥٦', '#123456'],
  ['#f80', '#FF8800'],
  ['C9A0', null],
  ['red', null],
  ['', null],
])('the code "%s" gives %s', (typed, color) => expect(parseHex(typed)).toBe(color));

test('any text gives a whole color or none', () => {
  const isSafe = (typed) => /^(#[0-9A-F]{6}|null)$/.test(String(parseHex(typed)));
  fc.assert(fc.property(fc.string({ unit: 'binary' }), isSafe), RUNS);
  expect(parseHex('a'.repeat(1_000_000))).toBeNull();
});
