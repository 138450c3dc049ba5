import type { Path } from '../../../engine/meter/aligner';
import {
  compileAutomaton,
  type Foot,
  type FormGraph,
  type Gate,
  type Layout,
} from '../../../engine/meter/automaton';
import { closingOf, CLOSINGS, FETTERED, OPEN, UNRHYMED } from '../../../engine/meter/closing';
import { COST_UNIT } from '../../../engine/meter/pricing';
import type { Meter } from '../../../engine/meter/table';

const SMOOTHING = 0.5;
const BORROWED_COUNT = 30;
/** How often an ʿajuz is typed alone, for each ṣadr that is. */
const LONE_AJUZ_SHARE = 0.15;
/** However rare a lawful variation, form or closing is, it stays within reach. */
const MAX_COST = 7.5;
const MAX_CLOSING_COST = 5;
/** Meters with this share of the commonest one's verses count as equally likely. */
const COMMON_SHARE = 0.15;
/** Below 1, a rarer meter is likelier than the corpus has it. */
const RARITY_WEIGHT = 0.6;

const formKey = ({ meter, form }: FormGraph) => `${meter.id} ${form.id}`;

const isHashw = ({ form }: FormGraph, { position }: Foot) => position < form.hashw.length;

/** The ḥashw varies alike in every layout, so its counts are pooled. */
function footKey(graph: FormGraph, layout: Layout, foot: Foot): string {
  const { half, position, shape, index } = foot;
  if (isHashw(graph, foot)) return `${formKey(graph)} ${half} ${position} ${shape.beats}`;
  return layout === 'line' ? `${formKey(graph)} ${shape.beats}` : `${layout} ${index}`;
}

const shapeKey = ({ shape }: Foot) => `${shape.baseName} ${shape.beats}`;

function gatesOf(gate: Gate, found = new Set<Gate>()): Set<Gate> {
  if (!found.has(gate)) for (const { next } of gate.feet) gatesOf(next, found.add(gate));
  return found;
}

/** Counts the forms and variations of aligned verses, and turns the counts into costs. */
export function createFootCounter(meters: Meter[]) {
  const counts = new Map<string, number>();
  const add = (key: string, amount = 1) => counts.set(key, (counts.get(key) ?? 0) + amount);
  const countOf = (key: string, prior = SMOOTHING) => (counts.get(key) ?? 0) + prior;
  const toCost = (odds: number) => Math.max(0, Math.min(MAX_COST, Math.log(odds))) / COST_UNIT;
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

  function countLast(layout: Layout, path: Path, half: number, amount = 1): void {
    const foot = path.feet.findLast((each) => each.half === half) as Foot;
    const ends = path.arcs
      .map(({ readings }) => readings[0])
      .filter(({ place }) => place.follower === 'rhyme' || place.follower === 'caesura');
    // In tadwīr the ṣadr has no last word of its own.
    const isRunOn = !half && foot.next.feet.length > 0 && ends.length < 2;
    const closing = isRunOn ? UNRHYMED : closingOf(ends[half ? ends.length - 1 : 0]);
    const key = footKey(path.graph, layout, foot);
    add(key, amount);
    add(`${key} closes ${closing}`, amount);
    add(`${layout} ${layout === 'line' ? 0 : half} all closes ${closing}`, amount);
  }

  function count(layout: Layout, path: Path, hasTadwir: boolean): void {
    const { graph } = path;
    add(graph.meter.id);
    add(`line ${formKey(graph)}`);
    for (const foot of path.feet) {
      if (isHashw(graph, foot)) add(footKey(graph, layout, foot));
      add(shapeKey(foot));
    }
    countLast('line', path, 0);
    if (layout === 'line') return;
    add(`${layout} ${formKey(graph)}`);
    add(`${hasTadwir ? 'tadwir' : 'pause'} ${formKey(graph)}`);
    countLast('line', path, 1, LONE_AJUZ_SHARE);
    countLast(layout, path, 0);
    countLast(layout, path, 1);
  }

  /** The reader already prices an open rhyme against a fettered one, so that part is taken out. */
  function closingCosts(graph: FormGraph, layout: Layout, foot: Foot): number[] {
    if (isHashw(graph, foot)) return CLOSINGS.map(() => 0);
    const usual = CLOSINGS.map((closing) =>
      countOf(`${layout} ${foot.half} all closes ${closing}`),
    );
    const seen = CLOSINGS.map((closing) =>
      countOf(`${footKey(graph, layout, foot)} closes ${closing}`, usual[closing] / sum(usual)),
    );
    return CLOSINGS.map((closing) => {
      const priced = closing === UNRHYMED ? 1 : usual[closing] / (usual[OPEN] + usual[FETTERED]);
      return Math.min(MAX_CLOSING_COST, Math.log((priced * sum(seen)) / seen[closing])) / COST_UNIT;
    });
  }

  /** A form that was hardly seen varies as its feet do elsewhere. */
  function countsAt(graph: FormGraph, layout: Layout, { feet }: Gate): number[] {
    const elsewhere = feet.map((foot) => countOf(shapeKey(foot)));
    return feet.map((foot, i) =>
      countOf(
        footKey(graph, layout, foot),
        foot.shape.priorCount ?? SMOOTHING + (BORROWED_COUNT * elsewhere[i]) / sum(elsewhere),
      ),
    );
  }

  function costsOf(layout: Layout): Float32Array {
    const { forms, feet } = compileAutomaton(meters, layout);
    const footCosts = new Array<number>(feet.length);
    const closings = new Array<number[]>(feet.length);
    for (const graph of forms) {
      for (const gate of gatesOf(graph.start)) {
        const seen = countsAt(graph, layout, gate);
        gate.feet.forEach((foot, i) => {
          footCosts[foot.index] = toCost(sum(seen) / seen[i]);
          closings[foot.index] = closingCosts(graph, layout, foot);
        });
      }
    }
    const common = COMMON_SHARE * Math.max(...meters.map(({ id }) => countOf(id)));
    const shares = forms.map((graph) => {
      const verses = countOf(graph.meter.id);
      return (
        (countOf(`${layout} ${formKey(graph)}`) / verses) *
        Math.min(verses, common) ** RARITY_WEIGHT
      );
    });
    const formCosts = shares.map((share) => toCost(Math.max(...shares) / share));
    const tadwirCosts = forms.map((graph) =>
      toCost(countOf(`pause ${formKey(graph)}`) / countOf(`tadwir ${formKey(graph)}`)),
    );
    return Float32Array.from([...footCosts, ...formCosts, ...tadwirCosts, ...closings.flat()]);
  }

  return { count, costsOf };
}
