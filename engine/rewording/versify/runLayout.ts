/** Lays one run out as a graph: its phrases in each lawful order and shape, with light words. */
import type { Language } from '../lexicon/language';
import { link, nodeAt, type Node, type Wording } from '../search/graph';
import type { ParsedWord } from '../syntax/parse';
import { overtakingCost, type Run } from '../syntax/phrases';
import { isPlainNoun } from '../syntax/wordClasses';
import { asides, beforeVerb, openers, stressedSubjects } from '../wording/lightWords';
import type { Paraphrase } from '../wording/paraphrase';
import { remembering } from '../work';
import { sparePhraseCost } from './omissions';
import type { Options } from './options';
import type { Place } from './reshape';
import { shapesOf } from './shapes';
import { Pause } from './verses';
import { omission, toWording } from './wordings';

/** Two nodes to lay words between, and the cost of ending a hemistich at the second. */
interface Stretch {
  from: Node;
  to: Node;
  pause: number;
}

const WORST_ORDER = 4.6;
const MOST_REACH = 6;

function pauseAfter({ sense, role, leansOnNext }: ParsedWord, otherwise: number): number {
  const isParticle = leansOnNext
    ? !isPlainNoun(sense.reading)
    : role === 'lead' && sense.job !== 'noun' && !sense.pronoun;
  return isParticle ? Pause.particle : leansOnNext ? Pause.genitive : otherwise;
}

/** A node that `from` leads to by each of some wordings. */
export function through(from: Node, wordings: Wording[], pause = 0): Node {
  if (wordings.length === 1 && !wordings[0].cost) return from;
  const to = nodeAt(from.progress);
  link(from, to, wordings, -1, pause);
  return to;
}

export function createRunLayout(optionsOf: Options, language: Language) {
  const addition = remembering((paraphrase: Paraphrase) => toWording(paraphrase, []));
  const optional = (light: Paraphrase[]): Wording[] => [{ cost: 0 }, ...light.map(addition)];

  function layWords(
    words: ParsedWord[],
    { tone }: Run,
    opensClause: boolean,
    { from, to, pause }: Stretch,
  ): void {
    const nodes = [from, ...words.slice(1).map((_, at) => nodeAt(from.progress + at + 1)), to];
    words.forEach((word, at) => {
      const entry = through(
        nodes[at],
        optional(at && word.sense.conjunction ? asides(tone) : []),
        Pause.word,
      );
      for (const { span, wording, mustOpen } of optionsOf(word, words[at + 1])) {
        const end = at + span;
        if (end > words.length || (mustOpen && !opensClause)) continue;
        link(
          entry,
          nodes[end],
          [wording],
          word.index,
          pauseAfter(words[end - 1], end < words.length ? Pause.word : pause),
        );
      }
    });
  }

  function layPhrase(place: Place, orderCost: number, stretch: Stretch): void {
    const { phrase, before, run } = place;
    const opens = before.every(({ role }) => role === 'calling');
    for (const { words, particles, cost = 0 } of shapesOf(place)) {
      const total = orderCost + cost;
      const unsaid = phrase.words.slice(0, phrase.words.length - words.length);
      const entry = through(stretch.from, [
        unsaid.length ? omission(unsaid, total, 'dropped') : { cost: total },
      ]);
      const light =
        phrase.role === 'verb' ? beforeVerb(run.tone, opens, words[words.length - 2]) : [];
      const from = through(entry, particles?.map(addition) ?? optional(light), Pause.particle);
      layWords(words, run, opens && !run.tone.hasLead && !particles, { ...stretch, from });
    }
  }

  /** Each node stands for the set of the run's phrases that have been said. Some may be `laid` already. */
  function layOrders(
    run: Run,
    stretch: Stretch,
    laid = new Map<number, Node>(),
  ): Map<number, Node> {
    const { phrases, tone } = run;
    const everything = (1 << phrases.length) - 1;
    const nodes = new Map(laid).set(0, stretch.from).set(everything, stretch.to);
    for (let said = 0; said < everything; said++) {
      const node = nodes.get(said);
      if (!node || laid.has(said)) continue;
      const before = phrases.filter((_, at) => said & (1 << at));
      const isUnderWay = before.some(
        ({ role, words }) => role !== 'lead' || words[0].sense.pronoun,
      );
      const light = isUnderWay ? asides(tone) : !said && run.opensClause ? openers(tone) : [];
      const from = through(node, optional(light), Pause.phrase);
      phrases.forEach((phrase, at) => {
        const next = said | (1 << at);
        if (next === said || (run.isHeld && at === phrases.length - 1 && next !== everything))
          return;
        const passed = phrases.slice(0, at).filter((other) => !before.includes(other));
        const cost = passed.reduce((sum, other) => sum + overtakingCost(phrase, other, run), 0);
        // A long run has orders enough without the far-fetched ones.
        if (cost > WORST_ORDER || passed.length + phrases.length > MOST_REACH) return;
        const to = nodes.get(next) ?? nodeAt(node.progress + phrase.words.length);
        nodes.set(next, to);
        layPhrase({ phrase, before, run, language }, cost, {
          from,
          to,
          pause: next === everything ? stretch.pause : Pause.phrase,
        });
        const omitting = passed.length ? Infinity : sparePhraseCost(phrase, run);
        if (omitting < Infinity) link(node, to, [omission(phrase.words, omitting)]);
      });
    }
    return nodes;
  }

  /** A run as it stands, and after each pronoun that may stress its subject. */
  function layRun(run: Run, stretch: Stretch): void {
    // Once the verb is said, it no longer matters how the clause opened.
    const verbBit = 1 << run.phrases.findIndex((phrase) => phrase.role === 'verb');
    const shared = new Map([...layOrders(run, stretch)].filter(([said]) => said & verbBit));
    const [{ role, words }] = run.phrases;
    if (
      !run.opensClause ||
      role === 'lead' ||
      words[0].sense.reading.proclitics.includes('emphasis')
    )
      return;
    for (const isStressed of [false, true]) {
      const subjects = stressedSubjects(run.tone).filter(
        ({ text }) => text.startsWith('إِ') === isStressed,
      );
      if (!subjects.length) continue;
      const tone = { ...run.tone, hasLead: true, hasTopic: true, isStressed };
      layOrders(
        { ...run, tone },
        { ...stretch, from: through(stretch.from, subjects.map(addition), Pause.word) },
        shared,
      );
    }
  }

  return { layRun, optional };
}
