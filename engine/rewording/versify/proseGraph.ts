/** Every wording of a parsed text: its phrases in each lawful order, and each word's stand-ins. */
import { stripMarks } from '../../text/marks';
import type { Language } from '../lexicon/language';
import { link, nodeAt, type Node, type Wording } from '../search/graph';
import { vowelledTerm } from '../search/vowelledTerm';
import type { ParsedWord } from '../syntax/parse';
import type { Work } from '../types';
import { restated } from '../wording/echoes';
import { asides, beforeVerb, openers, stressedSubjects } from '../wording/lightWords';
import { spoken, type Paraphrase } from '../wording/paraphrase';
import { paraphrasesOf } from '../wording/rules';
import { kindOfSwap } from '../wording/swaps';
import { remembering } from '../work';
import { detachConjunction, joints } from './joints';
import { omissions, spareClauses, sparePhraseCost } from './omissions';
import { overtakingCost, runsOf, type Phrase, type Run } from '../syntax/phrases';
import { recastsOf } from './recasts';
import { shapesOf } from './shapes';
import { PARTICLE_PAUSE_COST } from './verses';
import { omission, toWording } from './wordings';

/** The cost of ending a hemistich after a word, by how closely the next one belongs to it. */
const Pause = {
  sentence: 0,
  clause: 0.2,
  phrase: 0.7,
  word: 1.4,
  genitive: 2.4,
  particle: PARTICLE_PAUSE_COST,
};
const WORST_ORDER = 4.6;

export function* proseGraph(parsed: ParsedWord[], language: Language): Work<Node> {
  const all = parsed.map((word) => detachConjunction(word, parsed));
  const addition = remembering((paraphrase: Paraphrase) => toWording(paraphrase, []));
  const known = new Map<
    ParsedWord,
    Map<ParsedWord | undefined, { span: number; wording: Wording }[]>
  >();

  /** A paraphrase may take in the next word, so it depends on that word's shape too. */
  function wordingsOf(word: ParsedWord, next: ParsedWord | undefined) {
    const byNext = known.get(word) ?? new Map();
    known.set(word, byNext);
    if (!byNext.has(next)) {
      const words = all.map((each) => (each.index === next?.index ? next : each));
      const itself = spoken(word.sense.reading);
      const isReshaped = stripMarks(itself.text) !== stripMarks(all[word.index].sense.reading.text);
      const wording = isReshaped
        ? toWording(
            {
              ...itself,
              kind: kindOfSwap(all[word.index].sense.reading, word.sense.reading),
              span: 1,
              cost: 0,
            },
            [word],
          )
        : { term: vowelledTerm(itself.text, itself.pronoun), cost: 0 };
      const others = [...paraphrasesOf({ word, words, language }), ...omissions(word, all)]
        .filter(({ span }) => span === 1 || next?.index === word.index + 1)
        .map((other) => ({
          span: other.span,
          wording: toWording(other, all.slice(word.index, word.index + other.span)),
        }));
      byNext.set(next, itself.text ? [{ span: 1, wording }, ...others] : others);
    }
    return known.get(word)?.get(next) ?? [];
  }

  /** Lays a phrase's words between two nodes. */
  function lay(words: ParsedWord[], { tone }: Run, from: Node, to: Node, lastPause: number): void {
    const nodes = [from, ...words.slice(1).map((_, at) => nodeAt(from.progress + at + 1)), to];
    words.forEach((word, at) => {
      const entry = through(
        nodes[at],
        at && word.sense.conjunction ? asides(tone) : [],
        Pause.word,
      );
      for (const { span, wording } of wordingsOf(word, words[at + 1])) {
        const last: ParsedWord | undefined = words[at + span - 1];
        if (!last) continue;
        const isParticle =
          last.sense.job !== 'noun' &&
          !last.sense.pronoun &&
          (last.leansOnNext || last.role === 'lead');
        const inside = last.leansOnNext
          ? Pause.genitive
          : at + span < words.length
            ? Pause.word
            : lastPause;
        link(entry, nodes[at + span], [wording], word.index, isParticle ? Pause.particle : inside);
      }
    });
  }

  /** A node that `from` leads to directly, or through one of some light words. */
  function through(
    from: Node,
    light: Paraphrase[],
    pause: number,
    direct: Wording[] = [{ cost: 0 }],
  ): Node {
    if (!light.length && !direct[0].cost) return from;
    const to = nodeAt(from.progress);
    link(from, to, [...direct, ...light.map(addition)], -1, pause);
    return to;
  }

  function layPhrase(
    phrase: Phrase,
    before: Phrase[],
    run: Run,
    [from, to]: Node[],
    cost: number,
    pause: number,
  ): void {
    const opens = before.every(({ role }) => role === 'calling');
    for (const shape of shapesOf({ phrase, before, run, language })) {
      const { words, particles } = shape;
      const total = cost + (shape.cost ?? 0);
      const unsaid = phrase.words.slice(0, phrase.words.length - words.length);
      const entry = through(from, [], 0, [
        unsaid.length ? omission(unsaid, total, 'dropped') : { cost: total },
      ]);
      const light =
        phrase.role === 'verb' ? beforeVerb(run.tone, opens, words[words.length - 2]) : [];
      lay(
        words,
        run,
        through(entry, particles ?? light, Pause.particle, particles && []),
        to,
        pause,
      );
    }
  }

  /** Each node stands for the set of the run's phrases that have been said. */
  function layRun(run: Run, start: Node, end: Node, endPause: number): void {
    const { phrases } = run;
    const everything = (1 << phrases.length) - 1;
    const nodes = new Map([
      [0, start],
      [everything, end],
    ]);
    for (let said = 0; said < everything; said++) {
      const node = nodes.get(said);
      if (!node) continue;
      const before = phrases.filter((_, at) => said & (1 << at));
      const isUnderWay = before.some(
        ({ role, words }) => role !== 'lead' || words[0].sense.pronoun,
      );
      const from = through(
        node,
        isUnderWay ? asides(run.tone) : before.length || !run.opensClause ? [] : openers(run.tone),
        Pause.phrase,
      );
      phrases.forEach((phrase, at) => {
        const next = said | (1 << at);
        if (next === said || (run.isHeld && at === phrases.length - 1 && next !== everything))
          return;
        const passed = phrases.slice(0, at).filter((other) => !before.includes(other));
        const cost = passed.reduce((sum, other) => sum + overtakingCost(phrase, other, run), 0);
        if (cost > WORST_ORDER) return;
        const to = nodes.get(next) ?? nodeAt(node.progress + phrase.words.length);
        nodes.set(next, to);
        layPhrase(
          phrase,
          before,
          run,
          [from, to],
          cost,
          next === everything ? endPause : Pause.phrase,
        );
        const omitting = passed.length ? Infinity : sparePhraseCost(phrase, run);
        if (omitting < Infinity) link(node, to, [omission(phrase.words, omitting)]);
      });
    }
  }

  /** A run as it stands, and after each pronoun that may stress its subject. */
  function layClause(run: Run, start: Node, end: Node, pause: number): void {
    layRun(run, start, end, pause);
    const stressed =
      run.opensClause && run.phrases[0].role !== 'lead' ? stressedSubjects(run.tone) : [];
    for (const isStressed of [false, true]) {
      const subjects = stressed.filter(({ text }) => text.startsWith('إِ') === isStressed);
      const tone = { ...run.tone, hasLead: true, hasTopic: true, isStressed };
      if (subjects.length)
        layRun({ ...run, tone }, through(start, subjects, Pause.word, []), end, pause);
    }
  }

  const between = Array.from({ length: all.length + 1 }, (_, index) => nodeAt(index));
  for (const run of runsOf(all)) {
    const [first] = run.words;
    const following = first.index + run.words.length;
    const endsSentence = following === all.length || all[following].pause === 'stop';
    const pause = run.isHeld ? Pause.phrase : endsSentence ? Pause.sentence : Pause.clause;
    const [joined, said] = [nodeAt(first.index), nodeAt(following)];
    link(
      between[first.index],
      joined,
      joints(parsed[first.index], run, parsed),
      -1,
      Pause.particle,
    );
    for (const { words } of run.phrases) {
      for (const [at, word] of words.entries()) {
        wordingsOf(word, words[at + 1]);
        yield word.index / all.length;
      }
    }
    const { verb } = run.tone;
    const endsClause =
      verb && run.words.includes(verb) && (all[following]?.clause.link ?? 'main') === 'main';
    const echoes = endsClause ? restated({ word: verb, words: all, language }) : [];
    layClause(run, joined, said, pause);
    for (const recast of recastsOf(run, all, language)) {
      const { unsaid, cost } = recast;
      const entry = through(joined, [], 0, [
        unsaid.length ? omission(unsaid, cost, 'dropped') : { cost },
      ]);
      layClause(recast.run, entry, said, pause);
    }
    link(
      said,
      between[following],
      [{ cost: 0 }, ...(run.isHeld ? [] : [...asides(run.tone), ...echoes].map(addition))],
      -1,
      pause,
    );
  }
  for (const { first, end, cost } of spareClauses(all))
    link(between[first], between[end], [omission(parsed.slice(first, end), cost)]);
  return between[0];
}
