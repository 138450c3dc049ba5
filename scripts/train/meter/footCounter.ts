import type { Path } from '../../../engine/meter/aligner';
import {
  compileAutomaton,
  type Foot,
  type FormGraph,
  type Gate,
  type Layout,
} from '../../../engine/meter/automaton';
import { COST_UNIT } from '../../../engine/meter/pricing';
import type { Meter } from '../../../engine/meter/table';

const SMOOTHING = 0.5;
/** However rare a lawful variation or form is, it stays cheaper than a break. */
const MAX_COST = 7.5;
/** 0 would make all meters equally likely, and 1 as likely as they are in the corpus. */
const METER_WEIGHT = 0.35;

const formKey = ({ meter, form }: FormGraph) => `${meter.id} ${form.id}`;

/** The ḥashw varies alike in every layout, so its counts are pooled. */
function footKey({ meter, form }: FormGraph, layout: Layout, foot: Foot): string {
  return foot.position < form.hashw.length
    ? `${meter.id} ${form.hashw.length} ${foot.half} ${foot.position} ${foot.shape.beats}`
    : `${layout} ${foot.index}`;
}

function gatesOf(gate: Gate, found = new Set<Gate>()): Set<Gate> {
  if (!found.has(gate)) for (const { next } of gate.feet) gatesOf(next, found.add(gate));
  return found;
}

/** Counts the forms and variations of aligned verses, and turns the counts into costs. */
export function createFootCounter(meters: Meter[]) {
  const counts = new Map<string, number>();
  const add = (key: string) => counts.set(key, (counts.get(key) ?? 0) + 1);
  const countOf = (key: string, prior = SMOOTHING) => (counts.get(key) ?? 0) + prior;
  const toCost = (odds: number) => Math.max(0, Math.min(MAX_COST, Math.log(odds))) / COST_UNIT;
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

  function count(layout: Layout, { graph, feet }: Path, hasTadwir: boolean): void {
    add(`${layout} ${formKey(graph)}`);
    add(graph.meter.id);
    if (layout !== 'line') add(`${hasTadwir ? 'tadwir' : 'pause'} ${formKey(graph)}`);
    for (const foot of feet) add(footKey(graph, layout, foot));
  }

  function costsOf(layout: Layout): Float32Array {
    const { forms, feet } = compileAutomaton(meters, layout);
    const footCosts = new Array<number>(feet.length);
    for (const graph of forms) {
      for (const gate of gatesOf(graph.start)) {
        const seen = gate.feet.map((foot) =>
          countOf(footKey(graph, layout, foot), foot.shape.priorCount),
        );
        gate.feet.forEach(({ index }, i) => (footCosts[index] = toCost(sum(seen) / seen[i])));
      }
    }
    const shares = forms.map(
      (graph) =>
        countOf(`${layout} ${formKey(graph)}`) / countOf(graph.meter.id) ** (1 - METER_WEIGHT),
    );
    const formCosts = shares.map((share) => toCost(Math.max(...shares) / share));
    const tadwirCosts = forms.map((graph) =>
      toCost(countOf(`pause ${formKey(graph)}`) / countOf(`tadwir ${formKey(graph)}`)),
    );
    return Float32Array.from([...footCosts, ...formCosts, ...tadwirCosts]);
  }

  return { count, costsOf };
}
