/**
 * What the rest of a text will cost from each point of a meter, worked out from the end backwards.
 * Most wordings fit for a while and then find no way on. With this the search never tries them.
 */
import type { Work } from '../types';
import { ANY_PAUSE, inOrder, Next, type Node } from './graph';
import type { Terrain } from './terrain';
import type { Point } from './track';

/** For each node, two costs a point: where the next word opens moving, and where it opens still. */
export type Outlook = Map<Node, Float32Array>;

/** The cheapest of the sayings that share a rhythm between two nodes. */
interface Edge {
  to: Node;
  /** Empty where nothing is said. */
  beats: string;
  opensLine: boolean;
  next: number;
  cost: number;
  midlineCost: number;
  pauseCost: number;
}

/** A graph reduced to rhythms and costs, from its end back to its start. */
type Outline = { node: Node; edges: Edge[] }[];

/** A guess at the cost of ending a hemistich at a point, and going on with these costs ahead. */
export type ClosingGuess = (
  point: Point,
  edge: Pick<Edge, 'next' | 'pauseCost'>,
  ahead: Float32Array,
) => number;

export function costAhead(ahead: Float32Array, { seat }: Point, next: number): number {
  if (next === Next.still) return ahead[2 * seat + 1];
  const moving = ahead[2 * seat];
  return next === Next.moving || moving < ahead[2 * seat + 1] ? moving : ahead[2 * seat + 1];
}

function edgesOf({ steps }: Node): Edge[] {
  const targets: Node[] = [];
  const edges = new Map<string, Edge>();
  for (const { wording, to, pauseCost } of steps) {
    const { term, midlineCost = 0 } = wording;
    const target = targets.includes(to) ? targets.indexOf(to) : targets.push(to) - 1;
    for (const opensLine of term ? [false, true] : [false]) {
      for (const { beats, next, cost } of term?.(opensLine) ?? [{ beats: '', next: 0, cost: 0 }]) {
        const key = beats + (opensLine ? '^' : ' ') + (16 * target + next);
        if ((edges.get(key)?.cost ?? Infinity) > wording.cost + cost)
          edges.set(key, {
            to,
            beats,
            opensLine,
            next,
            cost: wording.cost + cost,
            midlineCost,
            pauseCost,
          });
      }
    }
  }
  return [...edges.values()];
}

export function* outlineOf(graph: Node): Work<Outline> {
  const nodes = inOrder(graph).reverse();
  const outline: Outline = [];
  for (const node of nodes) {
    outline.push({ node, edges: edgesOf(node) });
    yield outline.length / nodes.length;
  }
  return outline;
}

export function* lookAhead(
  outline: Outline,
  { points, openings, stridesOf }: Terrain,
  guessClosing: ClosingGuess,
): Work<Outlook> {
  const outlook: Outlook = new Map();

  function carry(costs: Float32Array, ahead: Float32Array, { cost, midlineCost }: Edge): void {
    const price = cost + midlineCost;
    for (let at = 0; at < costs.length; at++)
      if (ahead[at] + price < costs[at]) costs[at] = ahead[at] + price;
    if (midlineCost)
      for (const { seat } of openings)
        costs[2 * seat] = Math.min(costs[2 * seat], ahead[2 * seat] + cost);
  }

  function say(costs: Float32Array, ahead: Float32Array, edge: Edge): void {
    const { beats, next, cost } = edge;
    const { onward, closing } = stridesOf(beats, edge.opensLine);
    const opening = beats[0] === '0' ? 1 : 0;
    for (let follower = 0; follower < 2; follower++) {
      if (!(next & (1 << follower))) continue;
      for (let i = 0; i < onward.length; i++) {
        const stride = onward[i];
        const total = ahead[2 * stride.to.seat + follower] + stride.cost + cost;
        if (total < costs[2 * stride.from + opening]) costs[2 * stride.from + opening] = total;
      }
    }
    for (let i = 0; next & ANY_PAUSE && i < closing.length; i++) {
      const stride = closing[i];
      const total =
        stride.to.next & next
          ? guessClosing(stride.to, edge, ahead) + stride.cost + cost
          : Infinity;
      if (total < costs[2 * stride.from + opening]) costs[2 * stride.from + opening] = total;
    }
  }

  for (const { node, edges } of outline) {
    const costs = new Float32Array(2 * points.length).fill(Infinity);
    if (!outlook.size) for (const { seat } of openings) costs[2 * seat] = 0;
    for (const edge of edges)
      (edge.beats ? say : carry)(costs, outlook.get(edge.to) as Float32Array, edge);
    outlook.set(node, costs);
    yield outlook.size / outline.length;
  }
  return outlook;
}
