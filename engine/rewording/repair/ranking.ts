/** Orders the wordings that fit the meter by how little they change and how well they read. */
import { byCost } from '../../meter/reader';
import { stripMarks } from '../../text/marks';
import { CAESURA, VERSE_EDGE } from '../lexicon/fluency';
import type { Language } from '../lexicon/language';
import type { Draft } from '../search/beam';
import { keepsRhyme } from '../search/rhyme';
import { textOf, transcribe, type WrittenWord } from '../search/transcript';
import type { Change, Work } from '../types';
import type { Line } from './leeway';

export interface Candidate {
  words: WrittenWord[];
  changes: Change[];
  cost: number;
}

const MOST_DRAFTS = 250;
const FLUENCY_WEIGHT = 0.5;
const COST_PER_FURTHER_CHANGE = 1.5;
const MOST_CHANGES = 3;
/** Beyond this a wording is no longer the poet's line. */
const WORST_COST = 12;

function fluencyOf(text: string, { before, after }: Line, { affinity, profile }: Language): number {
  const profiles = text.split(' ').map(profile);
  const [first, last] = [profiles[0], profiles[profiles.length - 1]];
  const asSadr = affinity(VERSE_EDGE, first) + affinity(last, CAESURA);
  const asAjuz = affinity(CAESURA, first) + affinity(last, VERSE_EDGE);
  const edges = before.length ? asAjuz : after.length ? asSadr : Math.max(asSadr, asAjuz);
  return profiles.slice(1).reduce((sum, word, at) => sum + affinity(profiles[at], word), edges);
}

const isOneMark = ({ changes }: Candidate) => changes.length === 1 && changes[0].kind === 'mark';

/** `rhymeCost` is that of ending the line on another rhyme. */
export function* rank(
  drafts: Draft[],
  line: Line,
  rhymeCost: number,
  language: Language,
): Work<Candidate[]> {
  const original = fluencyOf(line.words.join(' '), line, language);
  const lastWord = line.words[line.words.length - 1];
  const candidates = new Map<string, Candidate>();
  for (const [index, draft] of drafts.slice(0, MOST_DRAFTS).entries()) {
    const { hemistichs, changes } = transcribe(draft);
    const words = hemistichs.flat();
    const text = textOf(words);
    const key = changes.some(({ kind }) => kind === 'mark') ? text : stripMarks(text);
    if (!words.length || !changes.length || changes.length > MOST_CHANGES || candidates.has(key))
      continue;
    const cost =
      draft.cost +
      COST_PER_FURTHER_CHANGE * (changes.length - 1) +
      FLUENCY_WEIGHT * (original - fluencyOf(text, line, language)) +
      (keepsRhyme(text.slice(text.lastIndexOf(' ') + 1), lastWord) ? 0 : rhymeCost);
    candidates.set(key, { words, changes, cost });
    yield index / Math.min(drafts.length, MOST_DRAFTS);
  }
  return [...candidates.values()]
    .filter(({ cost }) => cost <= WORST_COST)
    .sort((a, b) => Number(isOneMark(b)) - Number(isOneMark(a)) || byCost(a, b));
}
