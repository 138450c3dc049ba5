import type { Match, Matcher } from '../../../engine/meter/matcher';
import type { Poem } from './corpus';

/** A verse that is sound only at a higher cost says nothing for that meter. */
const UNFIT_COST = 18;
/** The vote ends once a meter is this many nats ahead, and is void if none ends half as far ahead. */
const DECISIVE_LEAD = 16;
const MOST_VOTERS = 8;

function addSupport(support: Map<string, number>, { paths, freeCost }: Match): void {
  const seen = new Set<string>();
  for (const { graph, cost } of paths) {
    const { id } = graph.meter;
    if (seen.has(id)) continue;
    seen.add(id);
    support.set(id, (support.get(id) ?? 0) + Math.max(0, UNFIT_COST - (cost - freeCost)));
  }
}

/** The meter that a poem's verses agree on, if they do. */
export function voteOn(poem: Poem, matcher: Matcher): string | undefined {
  const support = new Map<string, number>();
  let leader = { meter: '', lead: 0 };
  for (const verse of poem.slice(0, MOST_VOTERS)) {
    addSupport(support, matcher.matchSound(verse));
    const [first, second] = [...support].sort((a, b) => b[1] - a[1]);
    if (first) leader = { meter: first[0], lead: first[1] - (second?.[1] ?? 0) };
    if (leader.lead >= DECISIVE_LEAD) break;
  }
  return leader.lead >= DECISIVE_LEAD / 2 ? leader.meter : undefined;
}
