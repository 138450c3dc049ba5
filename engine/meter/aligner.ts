import { AT_CAESURA, type Foot, type FormGraph } from './automaton';
import type { Arc, Lattice } from './lattice';
import { COST_UNIT, type PricedForm } from './pricing';
import { advance, seed, type Effort, type Token } from './tokens';

/** A reading of the whole verse laid over the feet of one form. */
export interface Path {
  graph: FormGraph;
  cost: number;
  arcs: Arc[];
  /** What it has cost by the end of each arc. */
  runningCosts: number[];
  feet: Foot[];
}

/** A form counts as fitting a hemistich when it is this close to the one that fits best. */
const HALF_BEAM = 7 / COST_UNIT;

function pathOf(last: Token): Path {
  const path: Path = {
    graph: last.form.graph,
    cost: last.cost * COST_UNIT,
    arcs: [],
    runningCosts: [],
    feet: [],
  };
  for (let token: Token | undefined = last; token?.arc; token = token.earlier) {
    path.arcs.unshift(token.arc);
    path.runningCosts.unshift(token.cost * COST_UNIT);
  }
  for (let trail = last.trail; trail; trail = trail.earlier) path.feet.unshift(trail.last.foot);
  return path;
}

function tokensOf(
  { nodes, starts }: Lattice,
  index: number,
  tokensAt: Token[][],
  forms: PricedForm[],
  effort: Effort,
): Token[] {
  const node = nodes[index];
  return starts.includes(node)
    ? seed(forms, ({ start }) => [start], node)
    : advance(node, tokensAt, effort);
}

/** A beam search through a lattice and the forms together: each form's best path, cheapest first. */
export function align(lattice: Lattice, forms: PricedForm[], effort: Effort): Path[] {
  const tokensAt = new Array<Token[]>(lattice.nodes.length);
  for (let i = tokensAt.length - 1; i >= 0; i--)
    tokensAt[i] = tokensOf(lattice, i, tokensAt, forms, effort);
  return tokensAt[0].map(pathOf);
}

/** The forms that fit the ṣadr or the ʿajuz, whatever the other one holds. */
export function formsFittingHalf(
  lattice: Lattice,
  forms: PricedForm[],
  effort: Effort,
): Set<PricedForm> {
  const fitting = new Set<PricedForm>();
  const tokensAt = new Array<Token[]>(lattice.nodes.length);
  for (let i = tokensAt.length - 1; i >= 0; i--) {
    const node = lattice.nodes[i];
    const tokens = tokensOf(lattice, i, tokensAt, forms, effort);
    const isCaesura = node.zones === AT_CAESURA;
    for (const { form, cost } of isCaesura || !i ? tokens : []) {
      if (cost <= tokens[0].cost + HALF_BEAM) fitting.add(form);
    }
    tokensAt[i] = isCaesura ? seed(forms, ({ caesuras }) => caesuras, node) : tokens;
  }
  return fitting;
}
