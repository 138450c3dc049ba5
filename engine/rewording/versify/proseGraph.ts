/** Every wording of a parsed text: its phrases in each lawful order, and each word's stand-ins. */
import { foldSpelling } from '../../text/fold';
import { stripMarks } from '../../text/marks';
import type { Language } from '../lexicon/language';
import { ANY_WORD, link, nodeAt, type Node, type Wording } from '../search/graph';
import { vowelledTerm } from '../search/vowelledTerm';
import type { ParsedWord } from '../syntax/parse';
import type { Work } from '../types';
import { asides, beforeVerb, openers, stressedSubjects } from '../wording/lightWords';
import { spoken, type Paraphrase } from '../wording/paraphrase';
import { paraphrasesOf } from '../wording/rules';
import { remembering } from '../work';
import { detachConjunction, joints } from './joints';
import { omissions, omittingCost } from './omissions';
import { overtakingCost, runsOf, type Phrase, type Run } from './phrases';
import { shapesOf } from './shapes';

/** The cost of ending a hemistich after a word, by how closely the next one belongs to it. */
const Pause = { sentence: 0, clause: 0.2, phrase: 0.8, word: 1.6, genitive: 2.6, particle: 4 };

const wordCount = (text: string) => (text ? text.split(' ').length : 0);
const coreOf = (text: string) => foldSpelling(text).replace(/^[وف]?(?:[بك]?ال|لل)?/, '');

function toWording(paraphrase: Paraphrase, replaced: ParsedWord[]): Wording {
  const { kind, span, text, cost, pronoun, isGlued } = paraphrase;
  const from = replaced.map((word) => stripMarks(word.text)).join(' ');
  const folded = foldSpelling(text);
  const cores = replaced.map((word) => coreOf(word.text)).filter((core) => core.length > 2);
  const glued = [{ text, beats: '1'.repeat(folded.length), next: ANY_WORD, cost: 0 }];
  return {
    term: isGlued ? () => glued : text ? vowelledTerm(text, pronoun) : undefined,
    cost,
    isGlued,
    changes: foldSpelling(from) === folded ? [] : [{ kind, from, to: stripMarks(text) }],
    added: isGlued || span ? 0 : wordCount(text),
    lost: cores.filter((core) => !folded.includes(core.slice(0, 3))).length,
  };
}

export function* proseGraph(parsed: ParsedWord[], language: Language): Work<Node> {
  const all = parsed.map((word) => detachConjunction(word, parsed));
  const additions = remembering((paraphrase: Paraphrase) => toWording(paraphrase, []));

  const wordingsOf = remembering((word: ParsedWord) => {
    const { text, pronoun } = spoken(word.sense.reading);
    const others = [...paraphrasesOf({ word, words: all, language }), ...omissions(word, all)].map(
      (other) => ({
        span: other.span,
        wording: toWording(other, all.slice(word.index, word.index + other.span)),
      }),
    );
    return text
      ? [{ span: 1, wording: { term: vowelledTerm(text, pronoun), cost: 0 } }, ...others]
      : others;
  });

  /** Lays a phrase's words between two nodes. */
  function lay(words: ParsedWord[], from: Node, to: Node, lastPause: number): void {
    const nodes = [from, ...words.slice(1).map((_, at) => nodeAt(from.progress + at + 1)), to];
    words.forEach((word, at) => {
      for (const { span, wording } of wordingsOf(word)) {
        const last: ParsedWord | undefined = words[at + span - 1];
        if (!last) continue;
        const isParticle = last.sense.job !== 'noun' && (last.leansOnNext || last.role === 'lead');
        const inside = last.leansOnNext
          ? Pause.genitive
          : at + span < words.length
            ? Pause.word
            : lastPause;
        link(
          nodes[at],
          nodes[at + span],
          [wording],
          word.index,
          isParticle ? Pause.particle : inside,
        );
      }
    });
  }

  /** A node that `from` leads to directly, or through one of some light words. */
  function through(from: Node, light: Paraphrase[], pause: number, directCost = 0): Node {
    if (!light.length && !directCost) return from;
    const to = nodeAt(from.progress);
    if (directCost < Infinity) link(from, to, [{ cost: directCost }]);
    link(from, to, light.map(additions), -1, pause);
    return to;
  }

  function layRun(run: Run, start: Node, end: Node): void {
    const { phrases, tone } = run;
    const following: ParsedWord | undefined = all[run.words[run.words.length - 1].index + 1];
    const endPause = run.isHeld
      ? Pause.phrase
      : following && following.pause !== 'stop'
        ? Pause.clause
        : Pause.sentence;
    const everything = (1 << phrases.length) - 1;
    const nodes = new Map([[0, start]]);
    for (let said = 0; said < everything; said++) {
      const node = nodes.get(said);
      if (!node) continue;
      const isSaid = (_: Phrase, at: number) => !!(said & (1 << at));
      const before = phrases.filter(isSaid);
      const isUnderWay = before.some(({ role }) => role !== 'lead');
      const from = through(node, isUnderWay ? asides(tone) : [], Pause.phrase);
      phrases.forEach((phrase, at) => {
        const next = said | (1 << at);
        if (next === said || (run.isHeld && at === phrases.length - 1 && next !== everything))
          return;
        const passed = phrases.filter((other, place) => place < at && !isSaid(other, place));
        const cost = passed.reduce((sum, other) => sum + overtakingCost(phrase, other, run), 0);
        if (cost > 3) return;
        const to = nodes.get(next) ?? nodeAt(node.progress + phrase.words.length);
        nodes.set(next, to);
        const pause = next === everything ? endPause : Pause.phrase;
        const entry = through(from, [], 0, cost);
        for (const { particles, words } of shapesOf(phrase, before, run, language)) {
          const opens = !before.some(({ words: [{ sense }] }) => sense.job !== 'calling');
          const light =
            phrase.role === 'verb' ? beforeVerb(tone, opens, words[words.length - 2]) : [];
          lay(
            words,
            particles
              ? through(entry, particles, Pause.particle, Infinity)
              : through(entry, light, Pause.particle),
            to,
            pause,
          );
        }
        const omitting = passed.length ? Infinity : omittingCost(phrase, run);
        if (omitting < Infinity) link(node, to, [omission(phrase.words, omitting)]);
      });
    }
    const last = nodes.get(everything) as Node;
    link(through(last, run.isHeld ? [] : asides(tone), endPause), end, [{ cost: 0 }]);
  }

  const omission = (words: ParsedWord[], cost: number) =>
    toWording({ kind: 'dropped', span: words.length, text: '', cost }, words);

  const start = nodeAt(0);
  let from = start;
  for (const run of runsOf(all)) {
    const [first] = run.words;
    for (const word of run.words) {
      wordingsOf(word);
      yield word.index / all.length;
    }
    const end = nodeAt(from.progress + run.words.length);
    const joined = nodeAt(from.progress);
    link(from, joined, joints(parsed[first.index], run, parsed), -1, Pause.particle);
    if (!first.index) link(from, joined, openers(run.tone).map(additions), -1, Pause.particle);
    layRun(run, joined, end);
    const stressed =
      run.opensClause && run.phrases[0].role !== 'lead' ? stressedSubjects(run.tone) : [];
    if (stressed.length)
      layRun(
        { ...run, tone: { ...run.tone, hasLead: true, hasTopic: true } },
        through(joined, stressed, Pause.word, Infinity),
        end,
      );
    const omitting = omittingCost(undefined, run);
    if (omitting < Infinity) link(from, end, [omission(run.words, omitting)]);
    from = end;
  }
  return start;
}
