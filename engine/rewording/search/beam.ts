/** The one search: the cheapest wordings of a text that walk a meter to the end of a hemistich. */
import { mix } from '../../meter/hash';
import { byCost } from '../../meter/reader';
import type { Work } from '../types';
import { ANY_WORD, inOrder, openingOf, type Node, type Saying, type Step } from './graph';
import type { Point, Track } from './track';

/** A wording of the text so far. */
export interface Draft {
  point: Point;
  /** How the next word may open; 0 where a hemistich has just ended. */
  next: number;
  cost: number;
  added: number;
  lost: number;
  /** Drafts at one point with one signature have one future, so only the cheaper is kept. */
  signature: number;
  step: Step | undefined;
  saying: Saying | undefined;
  earlier: Draft | undefined;
}

export interface Search {
  graph: Node;
  track: Track;
  starts: { point: Point; cost: number }[];
  /** Drafts this far behind the best, or beyond this many at one node, are dropped. */
  beam: number;
  width: number;
  mostAdded: number;
  mostLost: number;
  /** Keeps every wording apart, for a list of them rather than the best one. */
  listsAll: boolean;
  /** Prices the hemistich that a draft has just ended, and sets the draft to go on. */
  endHemistich?(draft: Draft): void;
}

/** The drafts that reach the graph's end at the end of a hemistich, cheapest first. */
export function* search(job: Search): Work<Draft[]> {
  const { track, beam, width, mostAdded, mostLost, listsAll, endHemistich } = job;
  const nodes = inOrder(job.graph);
  const end = nodes[nodes.length - 1];
  const best = new Array<number>(end.progress + 1).fill(Infinity);
  const waiting = new Map<Node, Map<number, Draft>>();
  let serial = 0;

  function seat(draft: Draft, node: Node): void {
    let seats = waiting.get(node);
    if (!seats) waiting.set(node, (seats = new Map()));
    const state = (draft.point.id << 2) | draft.next;
    // A count tells two drafts apart only when it nears its limit.
    const room = 4 * Math.min(mostAdded - draft.added, 3) + Math.min(mostLost - draft.lost, 3);
    const key = listsAll ? serial++ : mix(draft.signature, (state << 4) | room);
    const rival = seats.get(key);
    if (rival && rival.cost <= draft.cost) return;
    seats.set(key, draft);
    if (draft.cost < best[node.progress]) best[node.progress] = draft.cost;
  }

  function say(drafts: Draft[], step: Step, saying: Saying): void {
    const { wording, to } = step;
    const { added = 0, lost = 0 } = wording;
    const opening = openingOf(saying);
    const price = wording.cost + saying.cost;
    const limit = best[to.progress] + beam;
    for (let i = 0; i < drafts.length; i++) {
      const earlier = drafts[i];
      if (earlier.cost + price > limit) return;
      if (earlier.next && !(earlier.next & opening)) continue;
      const landings = track.walk(earlier.point, saying.beats);
      if (!landings.length || earlier.added + added > mostAdded || earlier.lost + lost > mostLost)
        continue;
      for (let j = 0; j < landings.length; j++) {
        const { point, cost, crossesCaesura } = landings[j];
        const next = point.next & saying.next;
        if (!next || (crossesCaesura && !saying.mayStraddle)) continue;
        if (to === end && next & ANY_WORD) continue;
        const draft: Draft = {
          point,
          next: next & ANY_WORD,
          cost: earlier.cost + price + cost,
          added: earlier.added + added,
          lost: earlier.lost + lost,
          signature: earlier.signature,
          step,
          saying,
          earlier,
        };
        if (!draft.next) {
          draft.cost += step.pauseCost;
          endHemistich?.(draft);
        }
        if (draft.cost < limit) seat(draft, to);
      }
    }
  }

  function pass(drafts: Draft[], step: Step): void {
    const { wording, to } = step;
    for (const earlier of drafts) {
      const { point, next, signature } = earlier;
      const cost = earlier.cost + wording.cost;
      const lost = earlier.lost + (wording.lost ?? 0);
      if (cost > best[to.progress] + beam) return;
      if (lost > mostLost || (to === end && next)) continue;
      const { added } = earlier;
      seat({ point, next, cost, added, lost, signature, step, saying: undefined, earlier }, to);
    }
  }

  const draftsAt = (node: Node) => [...(waiting.get(node)?.values() ?? [])].sort(byCost);

  for (const { point, cost } of job.starts) {
    const blank = { step: undefined, saying: undefined, earlier: undefined };
    seat({ point, next: 0, cost, added: 0, lost: 0, signature: 0, ...blank }, job.graph);
  }
  for (const node of nodes.slice(0, -1)) {
    const limit = best[node.progress] + beam;
    const drafts = draftsAt(node).filter(({ cost }, rank) => rank < width && cost <= limit);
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
