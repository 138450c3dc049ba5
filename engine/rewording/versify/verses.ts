/** What makes hemistichs a poem: a full form, one kind of last foot, and a rhyme. */
import type { Foot, FormGraph } from '../../meter/automaton';
import { hashText, mix } from '../../meter/hash';
import type { Draft } from '../search/beam';
import { Next } from '../search/graph';
import { costAhead, type ClosingGuess } from '../search/outlook';
import { restart, type FootPrice, type Point } from '../search/track';
import { remembering } from '../work';

/** Feet that poets use this seldom, in nats, are lawful but ugly. */
const UGLY_FOOT = 4.8;
const PLAIN_FOOT = 1.6;
const RAREST_FOOT = 7.5;
/** An ugly foot is used only to save a part of the text. */
const HARSH_FOOT_COST = 13;
const UNRHYMED_OPENING_COST = 0.8;
const COUPLET_COST = 1;
const UNRHYMED_COST = 4;
const LIKELY_RHYME_COST = 2;
const OTHER_DARB_COST = 2.5;
/** The cost of stopping on a ṣadr's last word as on a rhyme, where the ʿajuz does not answer it. */
const UNANSWERED_PAUSE_COST = 4;
export const LONE_HEMISTICH_COST = 1.5;
/** Only to save a part of the text does a hemistich stand alone, or the meter change its form. */
const UNPAIRED_COST = 9;
const OTHER_FORM_COST = 15;
/**
 * The cost of ending a hemistich after a word, by how closely the next one belongs to it. No verse
 * ends on a particle.
 */
export const Pause = {
  sentence: 0,
  clause: 0.2,
  phrase: 0.7,
  word: 1.4,
  genitive: 2.4,
  particle: 7,
};

/** For each hemistich: short and rare forms fit more easily, and sound less like verse. */
const formCost = remembering(({ meter, form }: FormGraph) => {
  const ease = { rajaz: 0.5, mutadarik: 0.5, mudari: 1.5, muqtadab: 1.5 }[meter.id] ?? 0;
  return ease + ({ majzu: 0.5, manhuk: 2.5 }[form.id] ?? 0);
});

const has = ({ shape }: Foot, ...ids: string[]) =>
  shape.variations.some(({ id }) => ids.includes(id));

export const footPrice: FootPrice = (cost, foot, { meter, form }) => {
  // These short forms are so rare that a reader takes them for broken long ones.
  if (form.id === 'majzu' && ['basit', 'mutaqarib'].includes(meter.id)) return Infinity;
  // Mutadārik runs on فاعلن or, as khabab, on فعْلن. The ear does not take the two together.
  if (meter.id === 'mutadarik' && form.id !== 'khabab' && has(foot, 'tashith')) return Infinity;
  if (has(foot, 'kharm') || cost > RAREST_FOOT) return Infinity;
  // Four moving letters in a row pass only in rajaz and its kin.
  if (has(foot, 'khabl') && meter.id === 'basit') return Infinity;
  const isHarsh =
    has(foot, 'shakl', 'waqs', 'khazl', 'aql') || (has(foot, 'naqs') && form.id !== 'majzu');
  if (foot.position === form.hashw.length && !isHarsh) return Math.max(0, cost - 2.5) / 2;
  return isHarsh || cost > UGLY_FOOT ? HARSH_FOOT_COST : 1.4 * Math.max(0, cost - PLAIN_FOOT);
};

/** How a finished hemistich sounded, kept for the draft that ended it. */
interface Close {
  word: string;
  rhyme: string | undefined;
  darb: Point['darb'];
  /** What it costs if the ʿajuz does not rhyme with it. */
  unansweredCost: number;
  before: Close | undefined;
}

/** A word does not rhyme with itself. */
const rhymes = (one: Close, other: Close | undefined) =>
  !!one.rhyme && one.rhyme === other?.rhyme && one.word !== other.word;

function rhymeCost(ajuz: Close): number {
  const sadr = ajuz.before;
  const previous = sadr?.before;
  const unanswered = rhymes(ajuz, sadr) ? 0 : (sadr?.unansweredCost ?? 0);
  if (!previous) return rhymes(ajuz, sadr) ? 0 : UNRHYMED_OPENING_COST + unanswered;
  const darbCost =
    !previous.darb || previous.darb[0].beats === ajuz.darb?.[0].beats ? 0 : OTHER_DARB_COST;
  return (
    unanswered +
    darbCost +
    (rhymes(ajuz, previous) ? 0 : rhymes(ajuz, sadr) ? COUPLET_COST : UNRHYMED_COST)
  );
}

/** What the judge below will charge, without knowing the rhymes. */
export const guessClosing: ClosingGuess = (point, { next, pauseCost }, ahead) => {
  const isPausal = !(next & Next.caesura);
  const onParticle = pauseCost >= Pause.particle;
  const verseCost = 2 * pauseCost + (point.darb ? LIKELY_RHYME_COST : UNPAIRED_COST);
  const asVerse = onParticle ? Infinity : verseCost + costAhead(ahead, restart(point), 0);
  const unanswered = point.needsRhyme
    ? UNPAIRED_COST
    : isPausal
      ? UNANSWERED_PAUSE_COST + pauseCost
      : 0;
  const rest = point.darb || (onParticle && isPausal) ? Infinity : costAhead(ahead, point, 0);
  return (
    formCost(point.graph) +
    Math.min(asVerse, pauseCost + (rest ? unanswered + rest : LONE_HEMISTICH_COST))
  );
};

export function createVerseJudge(track: Point[]): (draft: Draft) => Draft[] {
  const closes = new WeakMap<Draft, Close>();
  const otherForms = remembering(({ graph }: Point) =>
    track.filter(
      (start) =>
        start.graph.meter === graph.meter &&
        start.graph !== graph &&
        graph.meter.id !== 'mutadarik',
    ),
  );

  function lastClose(draft: Draft | undefined): Close | undefined {
    while (draft && (draft.next || !draft.saying)) draft = draft.earlier;
    return draft && closes.get(draft);
  }

  return (draft) => {
    const { point, saying, step } = draft;
    if (!saying || !step) return [];
    const isPausal = !(saying.next & Next.caesura);
    const mayEndVerse = step.pauseCost < Pause.particle;
    const close: Close = {
      word: saying.text,
      rhyme: saying.rhyme,
      darb: point.darb,
      unansweredCost: point.needsRhyme
        ? Infinity
        : isPausal
          ? UNANSWERED_PAUSE_COST + step.pauseCost
          : 0,
      before: lastClose(draft.earlier),
    };
    const drafts: Draft[] = [];
    function goOn(from: Point, cost: number, signature: number): void {
      const next = {
        ...draft,
        point: from,
        cost: draft.cost + formCost(point.graph) + cost,
        signature,
      };
      closes.set(next, close);
      drafts.push(next);
    }

    if (!point.darb && (mayEndVerse || !isPausal)) {
      const { signature } = draft;
      goOn(
        point,
        step.pauseCost,
        close.unansweredCost ? mix(signature, hashText(saying.rhyme ?? '')) : signature,
      );
    }
    if (!mayEndVerse || saying.beats.endsWith('1')) return drafts;
    // A verse should end where its sense does, even more than a hemistich.
    const cost = 2 * step.pauseCost + (point.darb ? rhymeCost(close) : UNPAIRED_COST);
    const signature = point.darb ? hashText(saying.rhyme + point.darb[0].beats) : 1;
    const start = restart(point);
    goOn(start, cost, signature);
    for (const other of otherForms(start)) goOn(other, cost + OTHER_FORM_COST, 1);
    return drafts;
  };
}
