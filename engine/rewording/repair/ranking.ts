/** Orders the wordings that fit the meter by how little they change and how well they read. */
import { markingOf, parseWord } from '../../meter/words';
import { stripMarks } from '../../text/marks';
import { CAESURA, VERSE_EDGE } from '../lexicon/fluency';
import type { Language } from '../lexicon/language';
import type { Draft } from '../search/beam';
import { keepsRhyme } from '../search/rhyme';
import {
  historyOf,
  textOf,
  transcribe,
  type Transcript,
  type WrittenWord,
} from '../search/transcript';
import type { Change, Work } from '../types';
import { within } from '../work';
import { ESSENTIAL_WORD_COST, type Leeway, type Line } from './leeway';

export interface Candidate {
  words: WrittenWord[];
  changes: Change[];
  cost: number;
  /** Its cost before anyone has read it. */
  plainCost: number;
  /** How much better it reads than the line as typed. */
  gain: number;
  /** The gain that its changes call for. */
  doubt: number;
}

const MOST_DRAFTS = 150;
const MOST_PARSED = 18;
const GRAMMAR_WEIGHT = 0.35;
const WORST_FLUENCY_LOSS = 2;
const BEST_GRAMMAR_GAIN = 4;
const FLUENCY_WEIGHT = 0.5;
const COST_PER_FURTHER_CHANGE = 1.5;
const FULLY_MARKED = 3;
const DOUBT_WEIGHT = 1.5;
const MOST_UNANSWERED = 2.2;
const ODD_PAIR = -0.3;
const MOST_UNAVOIDABLE = 3;
const PATCHING_COST = 3;
const MOST_CHANGES = 3;
/** Beyond this a wording is no longer the poet's line. */
const WORST_COST = 13;

function fluencyOf(text: string, { before, after }: Line, { affinity, profile }: Language): number {
  const profiles = text.split(' ').map(profile);
  const [first, last] = [profiles[0], profiles[profiles.length - 1]];
  const asSadr = affinity(VERSE_EDGE, first) + affinity(last, CAESURA);
  const asAjuz = affinity(CAESURA, first) + affinity(last, VERSE_EDGE);
  const edges = before.length ? asAjuz : after.length ? asSadr : Math.max(asSadr, asAjuz);
  return profiles.slice(1).reduce((sum, word, at) => sum + affinity(profiles[at], word), edges);
}

const isOneMark = ({ changes }: Candidate) => changes.length === 1 && changes[0].kind === 'mark';

interface RankJob {
  line: Line;
  leeway: Leeway;
  language: Language;
  /** The cost of ending the line on another rhyme. */
  rhymeCost: number;
}

/** To drop a word of the poet's and pad its place is a last resort. */
const isPatched = ({ doubt, changes }: Candidate) =>
  doubt > 0 &&
  changes.some(({ kind }) => kind === 'dropped') &&
  changes.some(({ kind }) => kind === 'added');

const standing = (candidate: Candidate) =>
  candidate.cost +
  COST_PER_FURTHER_CHANGE * candidate.changes.length +
  (isPatched(candidate) ? PATCHING_COST : 0);
const bestFirst = (a: Candidate, b: Candidate) =>
  Number(isOneMark(b)) - Number(isOneMark(a)) || standing(a) - standing(b);

const CASE_ENDING = /[\u064C-\u0650](?=ّ?(?:[هك][َُِ](?:ا|مْ|مَا)?|نَا)?$)/g;
const EVIDENT_MARK = /ْ|َ(?=ّ?[اىة])|ِ(?=ي(?![َُِ]))|ُ(?=و(?![َُِ]))/g;

/** The marks that a reader needs: none on a particle, and no ending unless it tells the word. */
const lightlyMarked = (word: string) =>
  /^(?:صَاحِ|أَجَلْ)$/.test(word)
    ? word
    : stripMarks(word).length < 3
      ? stripMarks(word)
      : word.replace(CASE_ENDING, '').replace(EVIDENT_MARK, '');

/** New words are marked as fully as the poet marks his own. */
function inPoetsHand({ hemistichs, changes }: Transcript, { words: typed }: Line): WrittenWord[] {
  return hemistichs.flat().map((word) => {
    const { text, isChanged, source } = word;
    const own = typed[source] ?? '';
    if (!isChanged && stripMarks(own) === stripMarks(text)) return { ...word, text: own };
    const isTyped =
      own.endsWith(text) || changes.some(({ kind, to }) => kind === 'mark' && to === text);
    const isBare = markingOf((own ? [own] : typed).map(parseWord)) < FULLY_MARKED;
    return isBare && !isTyped ? { ...word, text: lightlyMarked(text) } : word;
  });
}

/** What a draft pays for rare readings and feet, as against for its changes. */
const soundCost = (draft: Draft) =>
  historyOf(draft).reduce((cost, { step }) => cost - (step?.wording.cost ?? 0), draft.cost);

function doubtOf(draft: Draft, changes: Change[]): number {
  const doubtful = historyOf(draft).flatMap(({ step }) =>
    step?.wording.doubt ? step.wording : [],
  );
  if (doubtful.filter(({ lost }) => lost).length > (changes.length < MOST_CHANGES ? 1 : 0))
    return Infinity;
  if (doubtful.length && changes.some(({ kind }) => kind === 'form')) return Infinity;
  const guessesWord = doubtful.some((wording) => wording.changes?.[0].kind === 'synonym');
  if (guessesWord && changes.length > 1) return Infinity;
  const doubt = Math.max(0, ...doubtful.map((wording) => wording.doubt ?? 0));
  // An aside in the place of a word that carried meaning says less than the broken line did.
  const isHollowed =
    historyOf(draft).some(
      ({ step }) => step?.wording.lost && step.wording.cost >= ESSENTIAL_WORD_COST,
    ) && historyOf(draft).some(({ step }) => step?.wording.added && !step.wording.doubt);
  return isHollowed ? Infinity : ((changes.length + 2) / 3) * doubt;
}

/** A doubtful change pays for as much of its doubt as the gain leaves unanswered. */
function priced(candidate: Candidate, gain: number, mostUnanswered: number): Candidate {
  const { plainCost, doubt } = candidate;
  const unanswered = doubt && Math.max(0, doubt - gain);
  return {
    ...candidate,
    cost: unanswered > mostUnanswered ? Infinity : plainCost - gain + DOUBT_WEIGHT * unanswered,
  };
}

function* byFluency(drafts: Draft[], { line, language, rhymeCost }: RankJob): Work<Candidate[]> {
  const original = fluencyOf(line.words.join(' '), line, language);
  // Every wording pays for the odd words that the poet chose, and none is to blame for them.
  const unavoidable = Math.min(MOST_UNAVOIDABLE, ...drafts.map(soundCost));
  const candidates = new Map<string, Candidate>();
  for (const [index, draft] of drafts.entries()) {
    const transcript = transcribe(draft);
    const { changes } = transcript;
    const text = textOf(transcript.hemistichs.flat());
    const key = changes.some(({ kind }) => kind === 'mark') ? text : stripMarks(text);
    if (!text || !changes.length || changes.length > MOST_CHANGES || candidates.has(key)) continue;
    const rhymes = keepsRhyme(
      text.slice(text.lastIndexOf(' ') + 1),
      line.words[line.words.length - 1],
    );
    const plainCost =
      draft.cost -
      unavoidable +
      COST_PER_FURTHER_CHANGE * (changes.length - 1) +
      (rhymes ? 0 : rhymeCost);
    if (plainCost === Infinity) continue;
    // The model knows famous lines by heart, so any change to one reads far worse than it is.
    const gain = Math.max(
      -WORST_FLUENCY_LOSS * changes.length,
      FLUENCY_WEIGHT * (fluencyOf(text, line, language) - original),
    );
    const words = inPoetsHand(transcript, line);
    candidates.set(key, {
      words,
      changes,
      plainCost,
      cost: plainCost - gain,
      gain,
      doubt: doubtOf(draft, changes),
    });
    yield index / drafts.length;
  }
  return [...candidates.values()]
    .filter(({ doubt, gain }) => gain + BEST_GRAMMAR_GAIN > doubt || !doubt)
    .sort(bestFirst);
}

/** Two neighbours that seldom meet suggest a slip, and so give a doubtful change the benefit. */
function hasOddPair({ line: { words }, language: { affinity, profile } }: RankJob): boolean {
  return words.some(
    (word, at) => at > 0 && affinity(profile(words[at - 1]), profile(word)) < ODD_PAIR,
  );
}

const isSame = (a: Change, b: Change) => a.kind === b.kind && a.from === b.from && a.to === b.to;

/** Whether a wording makes all of another's changes, and more that the meter did not need. */
const goesBeyond = ({ changes }: Candidate, other: Candidate) =>
  changes.length > other.changes.length &&
  other.changes.every((one) => changes.some((own) => isSame(one, own)));

export function* rank(drafts: Draft[], job: RankJob): Work<Candidate[]> {
  const { strainOf } = job.leeway;
  const fluent = yield* within(0, 0.5, byFluency(drafts.slice(0, MOST_DRAFTS), job));
  const original = strainOf(job.line.words);
  const mostUnanswered = hasOddPair(job) ? MOST_UNANSWERED : 0;
  const candidates: Candidate[] = [];
  for (const candidate of fluent.slice(0, MOST_PARSED)) {
    const ease = GRAMMAR_WEIGHT * (original - strainOf(candidate.words.map(({ text }) => text)));
    candidates.push(
      priced(candidate, candidate.gain + Math.min(ease, BEST_GRAMMAR_GAIN), mostUnanswered),
    );
    yield 0.5 + candidates.length / MOST_PARSED / 2;
  }
  const good = candidates.filter(({ cost }) => cost <= WORST_COST);
  return good
    .filter((candidate) => !good.some((other) => goesBeyond(candidate, other)))
    .sort(bestFirst);
}
