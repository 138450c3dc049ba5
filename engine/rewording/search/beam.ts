/** The one search: the cheapest wordings of a text that walk a meter to the end of a hemistich. */
import { mix } from '../../meter/hash';
import { byCost } from '../../meter/reader';
import type { Work } from '../types';
import { ANY_WORD, inOrder, openingOf, type Node, type Saying, type Step } from './graph';
import { walk, type Point } from './track';

/** A wording of the text so far. */
export interface Draft {
  point: Point;
  /** How the next word may open; 0 where a hemistich has just ended. */
  next: number;
  cost: number;
  added: number;
  lost: number;
  stamps: number;
  /** Drafts at one point with one signature have one future, so only the cheaper is kept. */
  signature: number;
  step: Step | undefined;
  saying: Saying | undefined;
  earlier: Draft | undefined;
}

export interface Search {
  graph: Node;
  starts: { point: Point; cost: number }[];
  /** Drafts this far behind the best, or beyond this many at one node, are dropped. */
  beam: number;
  width: number;
  mostAdded: number;
  mostLost: number;
  /** The cost of each word lost beyond that. */
  excessCost: number;
  /** Keeps every wording apart, for a list of them rather than the best one. */
  listsAll: boolean;
  /** The ways to go on from a hemistich that a draft has just ended, each with its price. */
  endHemistich?(draft: Draft): Draft[];
}

const REPEATING_COST = 4;
const ADVANCE = 3;

/** The drafts that reach the graph's end at the end of a hemistich, cheapest first. */
export function* search(job: Search): Work<Draft[]> {
  const { beam, width, mostAdded, mostLost, excessCost, listsAll, endHemistich } = job;
  const nodes = inOrder(job.graph);
  const end = nodes[nodes.length - 1];
  const best = new Array<number>(end.progress + 1).fill(Infinity);
  // A draft that has just ended a hemistich can always finish, so those are pruned apart.
  const bestAtRest = [...best];
  const waiting = new Map<Node, Map<number, Draft>>();
  let serial = 0;

  // A long text may not spend at its start what its end will need.
  const allowanceAt = ({ progress }: Node) =>
    Math.min(mostAdded, (mostAdded * progress) / end.progress + ADVANCE) + 1e-6;

  function seat(draft: Draft, node: Node): void {
    let seats = waiting.get(node);
    if (!seats) waiting.set(node, (seats = new Map()));
    const state = (draft.point.id << 2) | draft.next;
    // A count tells two drafts apart only when it nears its limit.
    const room =
      4 * Math.min(Math.floor(allowanceAt(node) - draft.added), 2) +
      Math.max(0, Math.min(mostLost - draft.lost, 3));
    const key = listsAll ? serial++ : mix(draft.signature, (state << 4) | room);
    const rival = seats.get(key);
    if (rival && rival.cost <= draft.cost) return;
    seats.set(key, draft);
    if (draft.cost < best[node.progress]) best[node.progress] = draft.cost;
    if (!draft.next && draft.cost < bestAtRest[node.progress])
      bestAtRest[node.progress] = draft.cost;
  }

  const lossCost = (before: number, lost: number) =>
    before + lost > mostLost && lost ? excessCost * Math.min(lost, before + lost - mostLost) : 0;

  function say(drafts: Draft[], step: Step, saying: Saying): void {
    const { wording, to } = step;
    const { added = 0, lost = 0, stamp = 0 } = wording;
    const opening = openingOf(saying);
    const allowance = allowanceAt(to);
    const price = wording.cost + saying.cost;
    const limit = best[to.progress] + beam;
    for (let i = 0; i < drafts.length; i++) {
      const earlier = drafts[i];
      if (earlier.cost + price > limit) return;
      if (earlier.next && !(earlier.next & opening)) continue;
      const landings = walk(earlier.point, saying.beats);
      if (!landings.length || earlier.added + added > allowance) continue;
      const surcharge =
        (lost && lossCost(earlier.lost, lost)) + (earlier.stamps & stamp ? REPEATING_COST : 0);
      for (let j = 0; j < landings.length; j++) {
        const { point, cost, crossesCaesura } = landings[j];
        const next = point.next & saying.next;
        if (!next || (crossesCaesura && !saying.mayStraddle)) continue;
        if (to === end && next & ANY_WORD) continue;
        const draft: Draft = {
          point,
          next: next & ANY_WORD,
          cost: earlier.cost + price + cost + surcharge,
          added: earlier.added + added,
          lost: earlier.lost + lost,
          stamps: earlier.stamps | stamp,
          signature: earlier.signature,
          step,
          saying,
          earlier,
        };
        if (draft.cost >= limit) continue;
        if (draft.next || !endHemistich) seat(draft, to);
        else for (const ended of endHemistich(draft)) if (ended.cost < limit) seat(ended, to);
      }
    }
  }

  function pass(drafts: Draft[], step: Step): void {
    const { wording, to } = step;
    for (const earlier of drafts) {
      const { point, next, stamps, signature } = earlier;
      const added = earlier.added + (wording.added ?? 0);
      if (added > allowanceAt(to)) continue;
      const cost =
        earlier.cost +
        wording.cost +
        (next && (wording.midlineCost ?? 0)) +
        lossCost(earlier.lost, wording.lost ?? 0);
      const lost = earlier.lost + (wording.lost ?? 0);
      if (cost >= (next ? best : bestAtRest)[to.progress] + beam || (to === end && next)) continue;
      seat(
        { point, next, cost, added, lost, stamps, signature, step, saying: undefined, earlier },
        to,
      );
    }
  }

  const draftsAt = (node: Node) => [...(waiting.get(node)?.values() ?? [])].sort(byCost);

  for (const { point, cost } of job.starts) {
    const blank = { step: undefined, saying: undefined, earlier: undefined };
    seat({ point, next: 0, cost, added: 0, lost: 0, stamps: 0, signature: 0, ...blank }, job.graph);
  }
  for (const node of nodes.slice(0, -1)) {
    const limit = best[node.progress] + beam;
    const all = draftsAt(node);
    const atRest = all.find(({ next }) => !next);
    const drafts = all.filter(
      (draft, rank) => (rank < width && draft.cost <= limit) || draft === atRest,
    );
    waiting.delete(node);
    if (!drafts.length) continue;
    const opening = drafts.filter(({ next }) => !next);
    const midway = drafts.filter(({ next }) => next);
    for (const step of node.steps) {
      const { term } = step.wording;
      if (!term) pass(drafts, step);
      if (term && opening.length) for (const saying of term(true)) say(opening, step, saying);
      if (term && midway.length) for (const saying of term(false)) say(midway, step, saying);
    }
    yield node.progress / end.progress;
  }
  return draftsAt(end);
}
