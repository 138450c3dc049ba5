import type { Path } from '../../../engine/meter/aligner';
import {
  compileAutomaton,
  LAYOUTS,
  type Foot,
  type FormGraph,
} from '../../../engine/meter/automaton';
import { createMatcher } from '../../../engine/meter/matcher';
import type { Mode } from '../../../engine/meter/mode';
import { COST_UNIT } from '../../../engine/meter/pricing';
import { toCosts } from '../../../engine/meter/softmax';
import type { Weights } from '../../../engine/meter/weights';

const RATE = 0.12;
const PASSES = 2;
/** A line whose own meter is less likely than this is taken to be mislabelled. */
const LEAST_CHANCE = 0.01;

const formKey = ({ meter, form }: FormGraph) => `${meter.id} ${form.id}`;
const shapeKey = ({ shape }: Foot) => `${shape.baseName} ${shape.beats}`;
const keysOf = ({ graph, feet }: Path) => [formKey(graph), ...feet.map(shapeKey)];

/**
 * Shifts the counted costs of forms and shapes so that labelled lines beat their rival meters.
 * Counts alone charge twice for a rhythm that is rare in verse, as the reader finds it rare too.
 */
export function calibrate(
  mode: Mode,
  weights: Weights,
  lines: { sadr: string; meter?: string }[],
): Weights {
  const { matchSound } = createMatcher(mode, weights);
  const contests = lines.map(({ sadr, meter }) =>
    matchSound({ sadr }).paths.map((path) => ({
      cost: path.cost,
      keys: keysOf(path),
      isRight: path.graph.meter.id === meter,
    })),
  );
  const shifts = new Map<string, number>();
  const squares = new Map<string, number>();
  const shiftOf = (key: string) => shifts.get(key) ?? 0;

  for (const rivals of Array.from({ length: PASSES }, () => contests).flat()) {
    const scores = rivals.map(({ cost, keys }) =>
      keys.reduce((score, key) => score - shiftOf(key), -cost),
    );
    const chances = toCosts(scores).map((cost) => Math.exp(-cost));
    const right = chances.reduce((sum, chance, i) => sum + chance * Number(rivals[i].isRight), 0);
    if (right < LEAST_CHANCE) continue;
    const errors = new Map<string, number>();
    rivals.forEach(({ keys, isRight }, i) => {
      for (const key of keys)
        errors.set(key, (errors.get(key) ?? 0) + chances[i] * (1 - Number(isRight) / right));
    });
    for (const [key, error] of errors) {
      const square = (squares.get(key) ?? 1) + error * error;
      squares.set(key, square);
      shifts.set(key, shiftOf(key) + (RATE * error) / Math.sqrt(square));
    }
  }

  const tables = LAYOUTS.map((layout) => {
    const { feet, forms } = compileAutomaton(mode.meters, layout);
    const keys = [...feet.map(shapeKey), ...forms.map(formKey)];
    return [
      layout,
      Float32Array.from(weights[layout], (cost, i) => cost + shiftOf(keys[i]) / COST_UNIT),
    ];
  });
  return { ...weights, ...Object.fromEntries(tables) };
}
