import { AT_CAESURA, IN_AJUZ, IN_SADR, type Foot } from './automaton';
import { closingOf } from './closing';
import { endsLine, type Arc, type Node } from './lattice';
import { COST_UNIT, type PricedFoot, type PricedForm, type PricedGate } from './pricing';

/** How hard to search. */
export interface Effort {
  /** Paths that cost more than this, in nats, are of no interest. */
  bound: number;
  /** How many partial paths are kept after each word, and how many of those try a break. */
  kept: number;
  breaking: number;
}

interface Trail {
  last: PricedFoot;
  earlier: Trail | undefined;
}

/** The cheapest way found to one state after some words. Its costs are in `COST_UNIT`s. */
export interface Token {
  form: PricedForm;
  state: number;
  /** The gate that it has reached, or will once the `owed` beats of its foot are heard. */
  gate: PricedGate;
  owedBits: number;
  owed: number;
  cost: number;
  /** `cost` and a low guess at what the rest of the verse will add. */
  score: number;
  trail: Trail | undefined;
  arc: Arc | undefined;
  earlier: Token | undefined;
}

/** After each word, tokens this far behind the best are dropped. */
const BEAM = Math.round(16 / COST_UNIT);
/** About the least that it costs to make the later words a beat longer or shorter. */
const COST_OF_STRETCH = Math.round(0.6 / COST_UNIT);

const byScore = (a: Token, b: Token) => a.score - b.score;
const zoneOf = ({ half }: Foot) => (half ? IN_AJUZ : IN_SADR);

/** A low guess at the cost from a gate to the end, when so many beats are still to be heard. */
function guessRest({ costLeft, fewestLeft, mostLeft }: PricedGate, beats: number): number {
  if (beats < fewestLeft) return costLeft + (fewestLeft - beats - 1) * COST_OF_STRETCH;
  return beats > mostLeft ? costLeft + (beats - mostLeft - 1) * COST_OF_STRETCH : costLeft;
}

/** The tokens that reach a node by any of its arcs. */
export function advance(node: Node, tokensAt: Token[][], effort: Effort): Token[] {
  const { restBeats, zones } = node;
  const isLineEnd = endsLine(node);
  const tokens = new Map<number, Token>();
  let limit = Math.round((Math.min(effort.bound, 1e6) - node.restCost) / COST_UNIT);
  let earlier: Token;
  let arc: Arc;

  function land(
    state: number,
    gate: PricedGate,
    owedBits: number,
    owed: number,
    cost: number,
    trail?: Trail,
  ): void {
    const score = cost + guessRest(gate, restBeats - owed);
    if (score > limit || (tokens.get(state)?.cost ?? Infinity) <= cost) return;
    tokens.set(state, {
      form: earlier.form,
      state,
      gate,
      owedBits,
      owed,
      cost,
      score,
      trail,
      arc,
      earlier,
    });
    if (score + BEAM < limit) limit = score + BEAM;
  }

  function enter(
    gate: PricedGate,
    bits: number,
    known: number,
    length: number,
    cost: number,
    trail?: Trail,
  ): void {
    if (!length) {
      if (!(gate.zone & zones)) return;
      if (isLineEnd && trail)
        cost += trail.last.closingCosts[closingOf(arc.readings[arc.readings.length - 1])];
      return land(gate.state, gate, 0, 0, cost, trail);
    }
    if (gate.zone === AT_CAESURA) {
      if (zones < IN_AJUZ) return;
      if (length < arc.length) cost += earlier.form.tadwirCost;
    }
    const { feet } = gate;
    const heardMask = length < 30 ? known & ((1 << length) - 1) : known;
    for (let i = 0; i < feet.length; i++) {
      const { size, bits: footBits } = feet[i];
      if ((footBits ^ bits) & heardMask & ((1 << size) - 1)) continue;
      const { foot, next, cost: footCost } = feet[i];
      const total = cost + footCost;
      if (total + next.costLeft > limit) continue;
      const longer = { last: feet[i], earlier: trail };
      if (length >= size) enter(next, bits >> size, known >> size, length - size, total, longer);
      else if (zones & zoneOf(foot))
        land(foot.firstState + length, next, footBits >> length, size - length, total, longer);
    }
  }

  for (const from of new Set(node.arcs.map((each) => each.from))) {
    const arcs = node.arcs.filter((each) => each.from === from);
    const arcCosts = arcs.map(({ cost }) => Math.round(cost / COST_UNIT));
    tokensAt[from.index].forEach((token, rank) => {
      earlier = token;
      const { gate, owed, owedBits, trail } = token;
      for (let i = 0; i < arcs.length; i++) {
        const cost = token.cost + arcCosts[i];
        if (cost + gate.costLeft > limit) break;
        arc = arcs[i];
        if (arc.breakKind && rank >= effort.breaking) break;
        const { bits, known, length } = arc;
        if ((owedBits ^ bits) & known & ((1 << (length < owed ? length : owed)) - 1)) continue;
        if (cost + guessRest(gate, restBeats + length - owed) > limit) continue;
        if (length >= owed) enter(gate, bits >> owed, known >> owed, length - owed, cost, trail);
        else if (trail && zones & zoneOf(trail.last.foot))
          land(token.state + length, gate, owedBits >> length, owed - length, cost, trail);
      }
    });
  }
  return [...tokens.values()]
    .filter(({ score }) => score <= limit)
    .sort(byScore)
    .slice(0, effort.kept);
}

/** A token at each of some gates of each form, where no word has been read yet. */
export function seed(
  forms: PricedForm[],
  gatesOf: (form: PricedForm) => PricedGate[],
  { restBeats }: Node,
): Token[] {
  const tokenAt = (form: PricedForm, gate: PricedGate): Token => ({
    form,
    state: gate.state,
    gate,
    owedBits: 0,
    owed: 0,
    cost: form.cost,
    score: form.cost + guessRest(gate, restBeats),
    trail: undefined,
    arc: undefined,
    earlier: undefined,
  });
  return forms.flatMap((form) => gatesOf(form).map((gate) => tokenAt(form, gate))).sort(byScore);
}
