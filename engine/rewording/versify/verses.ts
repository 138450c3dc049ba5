/** What makes hemistichs a poem: a full form, one kind of last foot, and a rhyme. */
import { hashText, mix } from '../../meter/hash';
import type { Draft } from '../search/beam';
import { Next } from '../search/graph';
import type { FootPrice, Point, Track } from '../search/track';

/** Feet that poets use this seldom, in nats, are lawful but ugly. */
const UGLY_FOOT = 3.4;
const PLAIN_FOOT = 1.6;
const UNRHYMED_OPENING_COST = 0.8;
const COUPLET_COST = 1;
const UNRHYMED_COST = 3;
const OTHER_DARB_COST = 2.5;
export const LONE_HEMISTICH_COST = 1.5;
const FORM_COSTS: Record<string, number> = { majzu: 0.5, manhuk: 1.5 };

export const footPrice: FootPrice = (cost, { next, shape }) => {
  if (
    shape.variations.some(({ id }) =>
      ['kharm', 'khabl', 'shakl', 'waqs', 'khazl', 'aql', 'naqs'].includes(id),
    )
  )
    return Infinity;
  const isLast = next.feet[0]?.position !== undefined ? next.feet[0].position === 0 : true;
  if (isLast) return cost > 5 ? Infinity : Math.max(0, cost - 2.5) / 2;
  return cost > UGLY_FOOT ? Infinity : Math.max(0, cost - PLAIN_FOOT);
};

/** How a finished hemistich sounded, kept for the draft that ended it. */
interface Close {
  word: string;
  rhyme: string | undefined;
  darb: Point['darb'];
  needsRhyme: boolean;
  before: Close | undefined;
}

/** A word does not rhyme with itself. */
const rhymes = (one: Close, other: Close | undefined) =>
  !!one.rhyme && one.rhyme === other?.rhyme && one.word !== other.word;

export function createVerseJudge({ starts }: Track): (draft: Draft) => void {
  const closes = new WeakMap<Draft, Close>();
  const startOf = new Map(starts.map((start) => [start.graph, start]));

  function lastClose(draft: Draft | undefined): Close | undefined {
    while (draft && (draft.next || !draft.saying)) draft = draft.earlier;
    return draft && closes.get(draft);
  }

  function rhymeCost(ajuz: Close): number {
    const sadr = ajuz.before;
    const previous = sadr?.before;
    if (sadr?.needsRhyme && !rhymes(ajuz, sadr)) return Infinity;
    if (!previous) return rhymes(ajuz, sadr) ? 0 : UNRHYMED_OPENING_COST;
    const darbCost = previous.darb?.[0].beats === ajuz.darb?.[0].beats ? 0 : OTHER_DARB_COST;
    return (
      darbCost + (rhymes(ajuz, previous) ? 0 : rhymes(ajuz, sadr) ? COUPLET_COST : UNRHYMED_COST)
    );
  }

  return (draft) => {
    const { point, saying, step } = draft;
    if (!saying || !step) return;
    const { darb, graph } = point;
    const needsRhyme = point.needsRhyme || !(saying.next & Next.caesura);
    const close = {
      word: saying.text,
      rhyme: saying.rhyme,
      darb,
      needsRhyme,
      before: lastClose(draft.earlier),
    };
    closes.set(draft, close);
    draft.cost += FORM_COSTS[graph.form.id] ?? 0;
    if (!darb) {
      if (needsRhyme) draft.signature = mix(draft.signature, hashText(saying.rhyme ?? ''));
      return;
    }
    // A verse should end where its sense does, even more than a hemistich.
    draft.cost += rhymeCost(close) + step.pauseCost;
    draft.signature = hashText(`${saying.rhyme}${darb[0].beats}`);
    draft.point = startOf.get(graph) as Point;
  };
}
