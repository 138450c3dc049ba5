/** Every small change to one hemistich. */
import { markingOf, parseWord } from '../../meter/words';
import { stripMarks } from '../../text/marks';
import { gluedTerm, link, nodeAt, type Node, type Term, type Wording } from '../search/graph';
import { vowelledTerm } from '../search/vowelledTerm';
import type { Change } from '../types';
import { changeOf, withoutConjunction, type Paraphrase } from '../wording/paraphrase';
import { remembering } from '../work';
import type { Leeway } from './leeway';
import type { Setting, TermReader } from './readTerms';

interface LineJob {
  words: string[];
  leeway: Leeway;
  reader: TermReader;
  /** How the hemistich may end, as bits of `Next`. */
  pauses: number;
  /** Whether new words come with all their vowels. */
  isVowelled: boolean;
}

const MISTYPED_ORDER = { cost: 3.2, doubt: 0.1 };
const LONGEST_MOVE = 6;

/** Lays the hemistich's wordings out from `start`, and gives the node at which they end. */
export function layLine(start: Node, { words, leeway, reader, pauses, isVowelled }: LineJob): Node {
  const parsed = words.map(parseWord);
  const anywhere: Setting = {
    before: undefined,
    after: undefined,
    marking: markingOf(parsed),
    pauses,
    vowellings: [],
  };
  const settingOf = (at: number, span: number, vowellings: string[] = []): Setting => ({
    ...anywhere,
    before: parsed[at - 1],
    after: parsed[at + span],
    pauses: at + span >= words.length - 1 ? pauses : 0,
    vowellings,
  });
  const displaced = words.map((word, at) =>
    reader.termOf(word, { ...anywhere, vowellings: leeway.words[at].vowellings }),
  );
  const lightTerm = remembering((text: string) => reader.termOf(text, anywhere));

  function termOf({ text, pronoun, isGlued, span }: Paraphrase, at: number): Term {
    if (isGlued) return gluedTerm(text);
    if (isVowelled) return vowelledTerm(text, pronoun);
    return span ? reader.termOf(text, settingOf(at, span)) : lightTerm(text);
  }

  function wordingOf(paraphrase: Paraphrase, at: number): Wording {
    const { kind, span, text, cost, isGlued, kept, doubt } = paraphrase;
    return {
      term: text ? termOf(paraphrase, at) : undefined,
      cost,
      isGlued,
      kept,
      changes: [changeOf(paraphrase, words.slice(at, at + span))],
      added: Number(kind === 'added' && !isGlued),
      lost: Number(!text),
      doubt,
    };
  }

  const gaps = [start, ...words.map((_, at) => nodeAt(start.progress + at + 1))];
  const filled = gaps.map((gap, at) => {
    const node = nodeAt(gap.progress);
    link(gap, node, [{ cost: 0 }, ...leeway.insertions[at].map((each) => wordingOf(each, at))]);
    return node;
  });

  function layMove(first: number, middle: number, end: number): void {
    const lawful = leeway.movingCost(first, middle, end);
    // Two neighbours may have been typed in the wrong order.
    const isDoubtful = lawful === Infinity;
    if (isDoubtful && end - first > 2) return;
    const indexes = [...words.keys()];
    const order = [...indexes.slice(middle, end), ...indexes.slice(first, middle)];
    const quote = (from: number, to: number) => stripMarks(words.slice(from, to).join(' '));
    const changes: Change[] = [
      { kind: 'moved', from: quote(first, middle), to: quote(middle, end) },
    ];
    const move = isDoubtful ? { ...MISTYPED_ORDER, changes } : { cost: lawful, changes };
    order.reduce((from, at, place) => {
      const to = place === order.length - 1 ? gaps[end] : nodeAt(from.progress + 1);
      link(from, to, [{ term: displaced[at], ...(place ? { cost: 0 } : move) }], at);
      return to;
    }, gaps[first]);
  }

  words.forEach((word, at) => {
    const { paraphrases, unjoiningCost, needsConjunction, vowellings } = leeway.words[at];
    const setting = settingOf(at, 1, vowellings);
    const wordings: Wording[] = [
      { term: reader.termOf(word, setting), cost: 0 },
      ...reader.remarkings(word, setting),
    ];
    if (unjoiningCost < Infinity) {
      wordings.push({
        term: reader.termOf(
          withoutConjunction(word),
          settingOf(at, 1, vowellings.map(withoutConjunction)),
        ),
        cost: unjoiningCost,
        changes: [{ kind: 'dropped', from: word[0], to: '' }],
        doubt: needsConjunction ? 0.5 : 0,
      });
    }
    link(filled[at], gaps[at + 1], wordings, at);
    // A light word is chosen for the word after it, so it does not outlive that word.
    for (const paraphrase of paraphrases.filter(({ span }) => at + span <= words.length))
      link(
        (paraphrase.text ? filled : gaps)[at],
        gaps[at + paraphrase.span],
        [wordingOf(paraphrase, at)],
        at,
      );
    for (let end = at + 2; end <= Math.min(words.length, at + LONGEST_MOVE); end++)
      for (let middle = at + 1; middle < end; middle++) layMove(at, middle, end);
  });
  return filled[words.length];
}
