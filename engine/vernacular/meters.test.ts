import { expect, it } from 'vitest';

import { readAsset } from '../../scripts/dataFiles';
import { compileAutomaton, LAYOUTS } from '../meter/automaton';
import { usualFeet } from '../meter/table';
import { openWeights, packWeights } from '../meter/weights';
import { stripMarks } from '../text/marks';
import { DIALECT_BYTES } from './dialect';
import { VERNACULAR_METERS } from './meters';

const bytes = readAsset('engine/vernacular.bin');
const find = (id) => VERNACULAR_METERS.find((each) => each.id === id || each.aliases?.includes(id));
const feetOf = (meter) => stripMarks(usualFeet(meter).join(' '));

it.each([
  ['mashub', 'مستفعلن مستفعلن فاعلاتن'],
  ['hilali', 'فعولن مفاعيلن فعولن مفاعلن'],
  ['abudhiyya', 'مفاعيلن مفاعيلن فعولن'],
  ['zuhayri', 'مستفعلن فاعلن مستفعلن فعلن'],
  ['muanna', 'مستفعلن مستفعلن مستفعلن'],
  ['darmi', 'مستفعلن فعلان مستفعلاتن'],
  ['wanna', 'مستفعلن مفعولن'],
  ['qarradi', ''],
])('shows the feet of %s', (id, feet) => {
  expect(feetOf(find(id))).toBe(feet);
});

it.each([
  ['feet', feetOf],
  ['ids and aliases', ({ id, aliases = [] }) => [id, ...aliases]],
  ['names', ({ forms }) => forms.map(({ name }) => stripMarks(name))],
])('gives no two meters the same %s', (_, valuesOf) => {
  const values = VERNACULAR_METERS.flatMap(valuesOf);
  expect(values).toEqual([...new Set(values)]);
});

it.each(['hijayni_long', 'hida', 'rajaz4', 'darmi'])('says that %s is disputed', (id) => {
  expect(find(id).note).toContain('خلاف');
});

it.each(LAYOUTS)('ships costs that were trained on this table, for the %s layout', (layout) => {
  const automaton = compileAutomaton(VERNACULAR_METERS, layout);
  expect(openWeights(bytes)[layout]).toHaveLength(
    4 * automaton.feet.length + 2 * automaton.forms.length,
  );
});

it('ships the dialect classifier right after the weights', () => {
  expect(bytes).toHaveLength(packWeights(openWeights(bytes)).length + DIALECT_BYTES);
});
