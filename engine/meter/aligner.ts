import {
  AT_CAESURA,
  IN_AJUZ,
  IN_SADR,
  type Automaton,
  type Foot,
  type FormGraph,
  type Gate,
} from './automaton';
import { toBits, type Arc, type Lattice, type Node } from './lattice';
import type { Table } from './weights';

/** A reading of the whole verse laid over the feet of one form. */
export interface Path {
  graph: FormGraph;
  cost: number;
  arcs: Arc[];
  feet: Foot[];
}

/** The best path of each form that costs no more than `bound`, cheapest first. */
export type Aligner = (lattice: Lattice, graphs: FormGraph[], bound: number) => Path[];

/** A layout's table holds each foot's cost, then each form's, then each form's cost of tadwīr. */
export const COST_UNIT = 1 / 10;

interface Trail {
  foot: Foot;
  earlier: Trail | undefined;
}

/** The cheapest way found to one state after some words. */
interface Token {
  formIndex: number;
  /** The gate that it has reached, or will once the `owed` beats of its foot are heard. */
  gate: Gate;
  owedBits: number;
  owed: number;
  cost: number;
  /** `cost` and a guess, never too high, at what the rest of the verse will add. */
  score: number;
  trail: Trail | undefined;
  arc: Arc | undefined;
  earlier: Token | undefined;
}

/** After each word, tokens this far behind the best, or beyond this many, are dropped. */
const BEAM = 19;
const MAX_TOKENS = 160;
/** Only the best tokens try a break. */
const MAX_BREAKING = 24;

const byScore = (a: Token, b: Token) => a.score - b.score;

/** A beam search for the cheapest paths through a lattice and an automaton together. */
export function createAligner(automaton: Automaton, costs: Table): Aligner {
  const { forms, feet, gates } = automaton;
  const footBits = feet.map(({ shape }) => toBits(shape.beats));
  const footCosts = feet.map(({ index }) => costs[index] * COST_UNIT);
  const formCosts = forms.map((_, index) => costs[feet.length + index] * COST_UNIT);
  const tadwirCosts = forms.map(
    (_, index) => costs[feet.length + forms.length + index] * COST_UNIT,
  );
  const costLeft = new Array<number>(automaton.stateCount).fill(0);
  for (const gate of gates.filter((each) => each.feet.length)) {
    costLeft[gate.state] = Math.min(
      ...gate.feet.map(({ index, next }) => footCosts[index] + costLeft[next.state]),
    );
  }
  const seats = new Int32Array(automaton.stateCount);

  /** The tokens that reach a node by any of its arcs. */
  function advance(node: Node, tokensAt: Token[][], bound: number): Token[] {
    const tokens: Token[] = [];
    const states: number[] = [];
    const { restCost, zones } = node;
    let limit = bound - restCost;
    let earlier: Token;
    let arc: Arc;

    function land(
      state: number,
      gate: Gate,
      owedBits: number,
      owed: number,
      cost: number,
      trail: Trail | undefined,
    ): void {
      const score = cost + costLeft[gate.state];
      if (score > limit) return;
      const isSeated = states[seats[state]] === state;
      if (isSeated && tokens[seats[state]].cost <= cost) return;
      if (!isSeated) seats[state] = states.push(state) - 1;
      tokens[seats[state]] = {
        formIndex: earlier.formIndex,
        gate,
        owedBits,
        owed,
        cost,
        score,
        trail,
        arc,
        earlier,
      };
      if (score + BEAM < limit) limit = score + BEAM;
    }

    function enter(
      gate: Gate,
      bits: number,
      known: number,
      length: number,
      cost: number,
      trail: Trail | undefined,
    ): void {
      if (!length) {
        if (gate.zone & zones) land(gate.state, gate, 0, 0, cost, trail);
        return;
      }
      if (gate.zone === AT_CAESURA) {
        if (zones < IN_AJUZ) return;
        if (length < arc.length) cost += tadwirCosts[earlier.formIndex];
      }
      for (let i = 0; i < gate.feet.length; i++) {
        const foot = gate.feet[i];
        const size = foot.shape.beats.length;
        const heard = length < size ? length : size;
        if ((footBits[foot.index] ^ bits) & known & ((1 << heard) - 1)) continue;
        const total = cost + footCosts[foot.index];
        if (total + costLeft[foot.next.state] > limit) continue;
        if (heard === size) {
          enter(foot.next, bits >> size, known >> size, length - size, total, {
            foot,
            earlier: trail,
          });
        } else if (zones & (foot.half ? IN_AJUZ : IN_SADR)) {
          land(
            foot.firstState + heard,
            foot.next,
            footBits[foot.index] >> heard,
            size - heard,
            total,
            { foot, earlier: trail },
          );
        }
      }
    }

    for (arc of node.arcs) {
      const { bits, known, length, cost } = arc;
      const sources = tokensAt[arc.from.index];
      const count = arc.breakKind && sources.length > MAX_BREAKING ? MAX_BREAKING : sources.length;
      for (let i = 0; i < count; i++) {
        earlier = sources[i];
        if (earlier.score + cost > limit) break;
        const { owed, owedBits } = earlier;
        if ((owedBits ^ bits) & known & ((1 << (length < owed ? length : owed)) - 1)) continue;
        const { gate, trail } = earlier;
        if (length >= owed) {
          enter(gate, bits >> owed, known >> owed, length - owed, earlier.cost + cost, trail);
        } else if (trail && zones & (trail.foot.half ? IN_AJUZ : IN_SADR)) {
          const state = trail.foot.firstState + trail.foot.shape.beats.length - owed + length;
          land(state, gate, owedBits >> length, owed - length, earlier.cost + cost, trail);
        }
      }
    }
    return tokens
      .filter(({ score }) => score <= limit)
      .sort(byScore)
      .slice(0, MAX_TOKENS);
  }

  function startOf(graph: FormGraph): Token {
    const formIndex = forms.indexOf(graph);
    const cost = formCosts[formIndex];
    return {
      formIndex,
      gate: graph.start,
      owedBits: 0,
      owed: 0,
      cost,
      score: cost + costLeft[graph.start.state],
      trail: undefined,
      arc: undefined,
      earlier: undefined,
    };
  }

  function pathOf(last: Token): Path {
    const path: Path = { graph: forms[last.formIndex], cost: last.cost, arcs: [], feet: [] };
    for (let token: Token | undefined = last; token?.arc; token = token.earlier)
      path.arcs.unshift(token.arc);
    for (let trail = last.trail; trail; trail = trail.earlier) path.feet.unshift(trail.foot);
    return path;
  }

  return ({ nodes, starts }, graphs, bound) => {
    const tokensAt = new Array<Token[]>(nodes.length);
    for (let i = nodes.length - 1; i >= 0; i--) {
      tokensAt[i] = starts.includes(nodes[i])
        ? graphs.map(startOf).sort(byScore)
        : advance(nodes[i], tokensAt, bound);
    }
    return tokensAt[0].map(pathOf);
  };
}
