/** Every small change to one hemistich. */
import { markingOf, parseWord } from '../../meter/words';
import { stripMarks } from '../../text/marks';
import { ANY_WORD, link, nodeAt, type Node, type Term, type Wording } from '../search/graph';
import { vowelledTerm } from '../search/vowelledTerm';
import type { Change } from '../types';
import { withoutConjunction, type Paraphrase } from '../wording/paraphrase';
import type { Leeway } from './leeway';
import type { Setting, TermReader } from './readTerms';

export interface LineJob {
  words: string[];
  leeway: Leeway;
  reader: TermReader;
  /** How the hemistich may end, as bits of `Next`. */
  pauses: number;
  /** Whether new words come with all their vowels. */
  isVowelled: boolean;
}

const MOVING_COST = 1.8;
const COST_PER_FURTHER_WORD = 0.9;
const LONGEST_MOVE = 4;

/** Lays the hemistich's wordings out from `start`, and gives the node at which they end. */
export function layLine(start: Node, { words, leeway, reader, pauses, isVowelled }: LineJob): Node {
  const parsed = words.map(parseWord);
  const marking = markingOf(parsed);
  const settingOf = (at: number, span: number): Setting => ({
    before: parsed[at - 1],
    after: parsed[at + span],
    marking,
    pauses: at + span >= words.length - 1 ? pauses : 0,
  });
  const anywhere: Setting = { before: undefined, after: undefined, marking, pauses };
  const loose = words.map((word) => reader.termOf(word, anywhere));

  function termOf({ text, pronoun, isGlued, span }: Paraphrase, at: number): Term | undefined {
    if (isGlued)
      return () => [{ text, beats: '1'.repeat(stripMarks(text).length), next: ANY_WORD, cost: 0 }];
    if (!text) return undefined;
    return isVowelled
      ? vowelledTerm(text, pronoun)
      : span
        ? reader.termOf(text, settingOf(at, span))
        : lightTerm(text);
  }
  const lightTerms = new Map<string, Term>();
  const lightTerm = (text: string) =>
    lightTerms.get(text) ?? (lightTerms.set(text, reader.termOf(text, anywhere)).get(text) as Term);

  function wordingOf(paraphrase: Paraphrase, at: number): Wording {
    const { kind, span, text, cost, isGlued } = paraphrase;
    const from = stripMarks(words.slice(at, at + span).join(' '));
    const changes = [{ kind, from, to: stripMarks(text) }];
    return {
      term: termOf(paraphrase, at),
      cost,
      isGlued,
      changes,
      added: Number(!span && !isGlued),
      lost: Number(!text),
    };
  }

  const gaps = [start, ...words.map((_, at) => nodeAt(start.progress + at + 1))];
  const filled = gaps.map((gap, at) => {
    const node = nodeAt(gap.progress);
    link(gap, node, [{ cost: 0 }, ...leeway.insertions[at].map((each) => wordingOf(each, at))]);
    return node;
  });

  /** Says the words from `middle` up to `end` before those from `first` up to `middle`. */
  function layMove(first: number, middle: number, end: number): void {
    const cuts = [first, middle, end].reduce(
      (sum, at) => sum + (at ? (leeway.words[at]?.cutCost ?? 0) : 0),
      0,
    );
    const cost = MOVING_COST + COST_PER_FURTHER_WORD * (end - first - 2) + cuts / 2;
    const indexes = [...words.keys()];
    const order = [...indexes.slice(middle, end), ...indexes.slice(first, middle)];
    const quote = (from: number, to: number) => stripMarks(words.slice(from, to).join(' '));
    const changes: Change[] = [
      { kind: 'moved', from: quote(first, middle), to: quote(middle, end) },
    ];
    order.reduce((from, at, place) => {
      const to = place === order.length - 1 ? gaps[end] : nodeAt(from.progress + 1);
      link(
        from,
        to,
        [place ? { term: loose[at], cost: 0 } : { term: loose[at], cost, changes }],
        at,
      );
      return to;
    }, filled[first]);
  }

  words.forEach((word, at) => {
    const { paraphrases, unjoiningCost } = leeway.words[at];
    const setting = settingOf(at, 1);
    const wordings: Wording[] = [
      { term: reader.termOf(word, setting), cost: 0 },
      ...reader.remarkings(word, setting),
    ];
    if (unjoiningCost < Infinity) {
      const changes: Change[] = [{ kind: 'dropped', from: word[0], to: '' }];
      wordings.push({
        term: reader.termOf(withoutConjunction(word), setting),
        cost: unjoiningCost,
        changes,
      });
    }
    link(filled[at], gaps[at + 1], wordings, at);
    for (const paraphrase of paraphrases.filter(({ span }) => at + span <= words.length))
      link(filled[at], gaps[at + paraphrase.span], [wordingOf(paraphrase, at)], at);
    for (let end = at + 2; end <= Math.min(words.length, at + LONGEST_MOVE); end++)
      for (let middle = at + 1; middle < end; middle++) layMove(at, middle, end);
  });
  return filled[words.length];
}
