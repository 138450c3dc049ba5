/** The one search: the cheapest wordings of a text that walk a meter to the end of a hemistich. */
import type { Work } from '../types';
import {
  ANY_ASIDE,
  ANY_WORD,
  inOrder,
  openingOf,
  type Node,
  type Saying,
  type Step,
} from './graph';
import { costAhead, type Outlook } from './outlook';
import { walk, type Landing, type Point } from './track';

/** A wording of the text so far. */
export interface Draft {
  point: Point;
  /** How the next word may open; 0 where a hemistich has just ended. */
  next: number;
  cost: number;
  /** `cost` and a guess at what the rest of the text will add. */
  score: number;
  added: number;
  lost: number;
  stamps: number;
  /** Drafts at one point with one signature have one future, so only the cheaper is kept. */
  signature: number;
  step: Step | undefined;
  saying: Saying | undefined;
  earlier: Draft | undefined;
}

interface Search {
  graph: Node;
  starts: { point: Point; cost: number }[];
  /** No wording may cost this much. */
  bound: number;
  /** Drafts this far behind the best, or beyond this many at one node, are dropped. */
  beam: number;
  width: number;
  mostAdded: number;
  mostLost: number;
  /** The cost of each word lost beyond that. */
  excessCost: number;
  /** Keeps every wording apart, for a list of them rather than the best one. */
  listsAll: boolean;
  outlook?: Outlook;
  /** The ways to go on from a hemistich that a draft has just ended, each with its price. */
  endHemistich?(draft: Draft): Draft[];
}

/** A draft that some rhythm can follow, and where that leads it. */
interface Fit {
  earlier: Draft;
  landing: Landing;
}

const REPEATING_COST = 4;
/** A long text may run only this far ahead of its share of added words, as its end needs some. */
const ADVANCE = 3;
const MOST_AT_ONE_POINT = 9;

function fitsOf(drafts: Draft[], saying: Saying): Fit[] {
  const opening = openingOf(saying);
  const fits: Fit[] = [];
  for (let i = 0; i < drafts.length; i++) {
    const earlier = drafts[i];
    if (earlier.next && !(earlier.next & opening)) continue;
    const landings = walk(earlier.point, saying.beats);
    for (let j = 0; j < landings.length; j++) fits.push({ earlier, landing: landings[j] });
  }
  return fits;
}

/** An added word reads as padding when it is said again, is a second aside, or follows another. */
function paddingCost(draft: Draft, stamp: number): number {
  let last: Draft | undefined = draft;
  while (last && (!last.saying || last.step?.wording.isGlued)) last = last.earlier;
  const shared = draft.stamps & stamp;
  const faults =
    (shared & ANY_ASIDE) + Number(shared > ANY_ASIDE) + Number(!!last?.step?.wording.stamp);
  return REPEATING_COST * faults;
}

const stateOf = ({ point, next }: Draft) => (point.id << 2) | next;

/** The drafts that reach the graph's end at the end of a hemistich, cheapest first. */
export function* search(job: Search): Work<Draft[]> {
  const { bound, beam, width, mostAdded, mostLost, excessCost, listsAll, outlook, endHemistich } =
    job;
  const nodes = inOrder(job.graph);
  const end = nodes[nodes.length - 1];
  const limits = new Array<number>(end.progress + 1).fill(bound);
  const allowances = limits.map(
    (_, progress) => Math.min(mostAdded, (mostAdded * progress) / end.progress + ADVANCE) + 1e-6,
  );
  const waiting = new Map(nodes.map((node) => [node, new Map<number, Draft>()]));
  let serial = 0;

  function seat(draft: Draft, node: Node): void {
    const { progress } = node;
    const ahead = outlook?.get(node);
    draft.score = ahead ? draft.cost + costAhead(ahead, draft.point, draft.next) : draft.cost;
    if (draft.score >= limits[progress]) return;
    const seats = waiting.get(node);
    // A count tells two drafts apart only when it nears its limit.
    const room =
      4 * Math.min((allowances[progress] - draft.added) | 0, 2) +
      Math.max(0, Math.min(mostLost - draft.lost, 2));
    const key = listsAll ? serial++ : draft.signature ^ ((stateOf(draft) << 4) | room);
    const rival = seats?.get(key);
    if (rival && rival.cost <= draft.cost) return;
    seats?.set(key, draft);
    if (draft.score + beam < limits[progress]) limits[progress] = draft.score + beam;
  }

  const lossCost = (before: number, lost: number) =>
    before + lost > mostLost && lost ? excessCost * Math.min(lost, before + lost - mostLost) : 0;

  function say(fits: Fit[], step: Step, saying: Saying): void {
    const { wording, to } = step;
    const { added = 0, lost = 0, stamp = 0 } = wording;
    const price = wording.cost + saying.cost;
    const limit = limits[to.progress];
    for (let i = 0; i < fits.length; i++) {
      const { earlier, landing } = fits[i];
      if (earlier.cost + price > limit) return;
      const next = landing.point.next & saying.next;
      if (!next || (landing.crossesCaesura && !saying.mayStraddle)) continue;
      if ((to === end && next & ANY_WORD) || earlier.added + added > allowances[to.progress])
        continue;
      const surcharge =
        (lost && lossCost(earlier.lost, lost)) + (stamp && paddingCost(earlier, stamp));
      const cost = earlier.cost + price + landing.cost + surcharge;
      if (cost >= limit) continue;
      const draft: Draft = {
        point: landing.point,
        next: next & ANY_WORD,
        cost,
        score: cost,
        added: earlier.added + added,
        lost: earlier.lost + lost,
        stamps: earlier.stamps | stamp,
        signature: earlier.signature,
        step,
        saying,
        earlier,
      };
      if (draft.next || !endHemistich) seat(draft, to);
      else for (const ended of endHemistich(draft)) seat(ended, to);
    }
  }

  function pass(drafts: Draft[], step: Step): void {
    const { wording, to } = step;
    for (const earlier of drafts) {
      const { point, next, stamps, signature } = earlier;
      const added = earlier.added + (wording.added ?? 0);
      const lost = earlier.lost + (wording.lost ?? 0);
      const cost =
        earlier.cost +
        wording.cost +
        (next && (wording.midlineCost ?? 0)) +
        lossCost(earlier.lost, wording.lost ?? 0);
      if (added > allowances[to.progress]) continue;
      if (to !== end || !next)
        seat(
          {
            point,
            next,
            cost,
            score: cost,
            added,
            lost,
            stamps,
            signature,
            step,
            saying: undefined,
            earlier,
          },
          to,
        );
    }
  }

  const draftsAt = (node: Node) =>
    [...(waiting.get(node)?.values() ?? [])].sort((a, b) => a.score - b.score);

  function survivors(node: Node): Draft[] {
    const counts = new Map<number, number>();
    let kept = 0;
    return draftsAt(node).filter((draft) => {
      if (kept >= width || draft.score > limits[node.progress]) return false;
      const count = listsAll ? 0 : (counts.get(stateOf(draft)) ?? 0);
      counts.set(stateOf(draft), count + 1);
      return count < MOST_AT_ONE_POINT && ++kept;
    });
  }

  /** Many sayings share a rhythm, so each rhythm is walked once. */
  function sayAll({ steps }: Node, drafts: Draft[], opensLine: boolean): void {
    const byRhythm = new Map<string, Fit[]>();
    for (const step of drafts.length ? steps : []) {
      if (drafts[0].cost + step.wording.cost > limits[step.to.progress]) continue;
      for (const saying of step.wording.term?.(opensLine) ?? []) {
        let fits = byRhythm.get(saying.beats);
        if (!fits) byRhythm.set(saying.beats, (fits = fitsOf(drafts, saying)));
        if (fits.length) say(fits, step, saying);
      }
    }
  }

  for (const { point, cost } of job.starts) {
    const blank = { step: undefined, saying: undefined, earlier: undefined };
    seat(
      { point, next: 0, cost, score: cost, added: 0, lost: 0, stamps: 0, signature: 0, ...blank },
      job.graph,
    );
  }
  for (const node of nodes.slice(0, -1)) {
    const drafts = survivors(node);
    waiting.delete(node);
    if (!drafts.length) continue;
    for (const step of node.steps) if (!step.wording.term) pass(drafts, step);
    for (const opensLine of [true, false])
      sayAll(
        node,
        drafts.filter(({ next }) => !next === opensLine),
        opensLine,
      );
    yield node.progress / end.progress;
  }
  return draftsAt(end);
}
