import type { Language } from '../lexicon/language';
import { link, nodeAt, type Node } from '../search/graph';
import type { ParsedWord } from '../syntax/parse';
import { runsOf } from '../syntax/phrases';
import type { Work } from '../types';
import { restated } from '../wording/echoes';
import { asides } from '../wording/lightWords';
import { detachConjunction, joints } from './joints';
import { spareClauses } from './omissions';
import { createOptions } from './options';
import { recastsOf } from './recasts';
import { createRunLayout, through } from './runLayout';
import { Pause } from './verses';
import { omission } from './wordings';

/** Every wording of a parsed text. */
export function* proseGraph(parsed: ParsedWord[], language: Language): Work<Node> {
  const all = parsed.map((word) => detachConjunction(word, parsed));
  const optionsOf = createOptions(all, language);
  const { layRun, optional } = createRunLayout(optionsOf, language);
  const gaps = Array.from({ length: all.length + 1 }, (_, index) => nodeAt(index));

  for (const run of runsOf(all)) {
    for (const { words } of run.phrases) {
      for (const [at, word] of words.entries()) {
        optionsOf(word, words[at + 1]);
        yield word.index / all.length;
      }
    }
    const first = run.words[0].index;
    const end = first + run.words.length;
    const following: ParsedWord | undefined = all[end];
    const endsSentence = !following || following.pause === 'stop';
    const pause = run.isHeld ? Pause.phrase : endsSentence ? Pause.sentence : Pause.clause;
    const [from, to] = [nodeAt(first), nodeAt(end)];
    link(gaps[first], from, joints(parsed[first], run, parsed), -1, Pause.particle);
    layRun(run, { from, to, pause });
    for (const { unsaid, cost, run: recast } of recastsOf(run, all, language)) {
      const entry = unsaid.length ? omission(unsaid, cost, 'dropped') : { cost };
      layRun(recast, { from: through(from, [entry]), to, pause });
    }
    const { verb } = run.tone;
    const endsClause =
      verb && run.words.includes(verb) && (following?.clause.link ?? 'main') === 'main';
    const echoes = endsClause ? restated({ word: verb, words: all, language }) : [];
    link(to, gaps[end], optional(run.isHeld ? [] : [...asides(run.tone), ...echoes]), -1, pause);
  }
  for (const { first, end, cost } of spareClauses(all))
    link(gaps[first], gaps[end], [omission(parsed.slice(first, end), cost)]);
  return gaps[0];
}
