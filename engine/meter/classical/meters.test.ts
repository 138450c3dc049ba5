import { expect, it } from 'vitest';

import { readAsset } from '../../../scripts/dataFiles';
import { stripMarks } from '../../text/marks';
import { compileAutomaton, LAYOUTS } from '../automaton';
import { shape, usualFeet } from '../table';
import { openWeights } from '../weights';
import { CLASSICAL_METERS } from './meters';

it('takes the beats of a foot from its name', () => {
  expect(['فَعُولُ', 'مُسْتَفْعِ لُنْ', 'فَاعِلَانْ'].map((name) => shape(name).beats)).toEqual([
    '1101',
    '1010110',
    '101100',
  ]);
});

it('lists sixteen meters, each with feet of its own', () => {
  const feet = CLASSICAL_METERS.map((meter) => stripMarks(usualFeet(meter).join(' ')));
  expect(new Set(feet).size).toBe(16);
  expect(feet[0]).toBe('فعولن مفاعيلن فعولن مفاعلن');
});

it.each(LAYOUTS)('ships costs that were trained on these tables, for the %s layout', (layout) => {
  const { feet, forms } = compileAutomaton(CLASSICAL_METERS, layout);
  expect(openWeights(readAsset('engine/classical.bin'))[layout].length).toBe(
    4 * feet.length + 2 * forms.length,
  );
});
