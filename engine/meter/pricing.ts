import type { Automaton, Foot, FormGraph, Gate } from './automaton';
import { CLOSINGS } from './closing';
import { toBits } from './lattice';
import type { Table } from './weights';

/** What one step of a layout's table is worth, in nats. The search adds whole steps. */
export const COST_UNIT = 1 / 10;

export interface PricedFoot {
  foot: Foot;
  bits: number;
  size: number;
  cost: number;
  /** What each of `CLOSINGS` adds when this foot ends a hemistich. */
  closingCosts: number[];
  next: PricedGate;
}

export interface PricedGate extends Pick<Gate, 'state' | 'zone'> {
  feet: PricedFoot[];
  /** The least that the feet from here to the end can cost. */
  costLeft: number;
  /** How many beats the usual feet take from here to the end. */
  fewestLeft: number;
  mostLeft: number;
}

export interface PricedForm {
  graph: FormGraph;
  start: PricedGate;
  caesuras: PricedGate[];
  cost: number;
  tadwirCost: number;
}

const USUAL_COST = 3 / COST_UNIT;

/**
 * Joins an automaton with its table, which holds the costs of each foot, of each form, of tadwīr
 * in each form, and of each foot's closings.
 */
export function priceForms({ forms, feet, gates }: Automaton, costs: Table): PricedForm[] {
  const priced = new Map<Gate, PricedGate>();
  const pricedGate = (gate: Gate) => priced.get(gate) as PricedGate;

  function priceFoot(foot: Foot): PricedFoot {
    const {
      index,
      shape: { beats },
    } = foot;
    const start = feet.length + 2 * forms.length + CLOSINGS.length * index;
    const closings = CLOSINGS.map((closing) => Math.round(costs[start + closing]));
    // A closing may be a bonus. The foot takes it in advance, so that costs never fall later.
    const least = Math.min(...closings);
    return {
      foot,
      bits: toBits(beats),
      size: beats.length,
      cost: Math.round(costs[index]) + least,
      closingCosts: closings.map((cost) => cost - least),
      next: pricedGate(foot.next),
    };
  }

  for (const gate of gates) {
    const own = gate.feet.map(priceFoot);
    const cheapest = Math.min(...own.map(({ cost }) => cost));
    const usual = own.filter(({ cost }) => cost <= cheapest + USUAL_COST);
    priced.set(gate, {
      state: gate.state,
      zone: gate.zone,
      feet: own,
      costLeft: own.length && Math.min(...own.map(({ cost, next }) => cost + next.costLeft)),
      fewestLeft: own.length && Math.min(...usual.map(({ size, next }) => size + next.fewestLeft)),
      mostLeft: own.length && Math.max(...usual.map(({ size, next }) => size + next.mostLeft)),
    });
  }
  return forms.map((graph, index) => ({
    graph,
    start: pricedGate(graph.start),
    caesuras: graph.caesuras.map(pricedGate),
    cost: Math.round(costs[feet.length + index]),
    tadwirCost: Math.round(costs[feet.length + forms.length + index]),
  }));
}
