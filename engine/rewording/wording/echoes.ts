/** Words added beside one of the user's that only say it again, or point at it. */
import { stripMarks } from '../../text/marks';
import type { Reading } from '../../words/types';
import { wordSet } from '../lexicon/wordSet';
import type { Agreement } from '../syntax/functionWords';
import { isElative } from '../syntax/senses';
import { isAbstract, isCollective, isPlace, isPlainNoun } from '../syntax/wordClasses';
import { listed, spoken, type Paraphrase, type Rule } from './paraphrase';
import { describes, withSwaps } from './swaps';

const isPointedAt = wordSet('حَيَاة لَيْل عُمْر زَمَان زَمَن كَوْن');
const IS_REPEATED = /^(?:كثيرا|طويلا|أبدا|جدا|شكرا|قليلا|بعيدا|قريبا|سريعا|وداعا|مهلا|أهلا|هيا)$/;
const REPEATING_COST = 2.8;

const POINTERS: Record<string, Partial<Record<Agreement, string>>> = {
  near: { '3ms': 'هَذَا 1.8, ذَا 4.5', '3fs': 'هَذِي 1.8, هَذِهِ 1.8' },
  far: { '3ms': 'ذَاكَ 2.2, ذَلِكَ 2.2', '3fs': 'تِلْكَ 2.2' },
};

export const doubled: Rule = (spot) => {
  const { word, words, language } = spot;
  const { reading, isOpen, job } = word.sense;
  const next = words[word.index + 1];
  const [before, isFollowed] = [
    words[word.index - 1],
    ['adjective', 'conjunct', 'governed'].includes(next?.role),
  ];
  if (isOpen || isFollowed || before?.role === 'preverb') return [];
  const followedBy = (echo: Reading | undefined, joint: string, cost: number): Paraphrase[] =>
    echo
      ? [
          {
            ...spoken(echo),
            kind: 'added',
            span: 1,
            kept: 0,
            text: `${reading.text} ${joint}${echo.text}`,
            cost,
          },
        ]
      : [];
  if (IS_REPEATED.test(stripMarks(reading.text))) return followedBy(reading, '', 2);
  const { tense } = reading.features;
  const isQuality = job === 'noun' && describes(word) && !isElative(word.sense);
  const isFeeling =
    reading.lemma !== 'خَيْر' &&
    (isAbstract(reading.lemma) || (isPlace(reading.lemma) && !!word.sense.pronoun)) &&
    !['subject', 'topic', 'apposition'].includes(word.role);
  const isAct = job === 'verb' && word.sense.transitivity < 0.1 && word.sense.agreement[0] !== '3';
  if (reading.enclitics.includes('hu') || !(isQuality || isFeeling || isAct)) return [];
  const bare = language.reinflect(reading, {
    proclitics: reading.proclitics.filter((each) => each === 'al'),
  });
  return withSwaps(spot, bare).flatMap(({ reading: echo, cost }) => {
    if (!cost)
      return (isQuality && !word.sense.isDefinite) || tense === 'imperative'
        ? followedBy(echo, '', REPEATING_COST)
        : [];
    return echo.root === reading.root ? [] : followedBy(echo, isQuality ? '' : 'وَ', cost + 0.4);
  });
};

/** The word with each of some words before it or, where `kept` is 0, after it. */
const beside = ({ text }: Reading, list: string, kept: number, extraCost = 0): Paraphrase[] =>
  listed('added', 1, list).map((other) => ({
    ...other,
    kept,
    text: kept ? `${other.text} ${text}` : `${text} ${other.text}`,
    cost: other.cost + extraCost,
  }));

/** A clause may end by saying its verb again in another word: فرح الأطفال وابتهجوا. */
export const restated: Rule = (spot) => {
  const { word, words, language } = spot;
  const own = words.filter(({ clause }) => clause.id === word.clause.id);
  const { subject, objects, hasPredicate, link } = own[own.length - 1].clause;
  const { reading, agreement, transitivity } = word.sense;
  const isWhole =
    link === 'main' &&
    !objects &&
    !hasPredicate &&
    own.every(({ role }) => role !== 'preverb' && role !== 'conjunct');
  if (!isWhole || agreement[0] !== '3' || transitivity > 0.1 || subject?.agreement === '3d')
    return [];
  const features =
    subject?.agreement === '3mp' ? ({ number: 'plural', gender: 'masculine' } as const) : {};
  return withSwaps(spot, language.reinflect(reading, { proclitics: ['wa'], features }))
    .filter((swap) => swap.reading.root !== reading.root)
    .map((swap) => ({ kind: 'added', span: 0, text: swap.reading.text, cost: swap.cost + 0.8 }));
};

export const pointedAt: Rule = ({ word, words }) => {
  const { reading, agreement, pronoun, isPerson, job } = word.sense;
  const isHead =
    ['subject', 'topic', 'object', 'governed'].includes(word.role) &&
    words[word.index - 1]?.sense.job !== 'calling';
  if (job !== 'noun' || !isHead || !isPlainNoun(reading) || isCollective(reading.lemma)) return [];
  if (reading.features.number === 'plural' && reading.lexeme.baseId < 0) return [];
  const isNarrated = words.some(
    ({ clause, sense }) => clause.id === word.clause.id && sense.reading.features.tense === 'past',
  );
  const pointers = POINTERS[isNarrated ? 'far' : 'near'][agreement] ?? '';
  if (pronoun) return isPerson || pronoun === '3ms' ? [] : beside(reading, pointers, 0, 5);
  if (reading.proclitics.join() !== 'al') return [];
  const isAround = isPointedAt(reading.lemma) || isPlace(reading.lemma);
  // A genitive such as that of صلاة العصر only tells a kind, and cannot be pointed at.
  if (!isAround && words[word.index - 1]?.sense.isOpen) return [];
  return beside(reading, pointers, 1, isAround ? 0.4 : 2.6);
};

/** A definite plural after a preposition already means all of them. */
export const allOf: Rule = ({ word: { sense, role, index, clause }, words }) => {
  const { number, state } = sense.reading.features;
  const fits =
    role === 'governed' &&
    words[index - 1]?.sense.job === 'preposition' &&
    number === 'plural' &&
    state === 'definite' &&
    !clause.isNegated;
  return fits ? beside(sense.reading, 'كُلِّ 4, جَمِيعِ 4.2, سَائِرِ 5', 1) : [];
};

const STRESSING: Partial<Record<Agreement, string>> = {
  '1s': 'أَنَا 3.8',
  '1p': 'نَحْنُ 3.8',
  '2ms': 'أَنْتَ 3.8',
  '2fs': 'أَنْتِ 3.8',
};

/** An attached pronoun may be said again on its own: أحبك أنت. */
export const stressedPronoun: Rule = ({ word: { sense, index, clause }, words }) => {
  const person =
    sense.pronoun ?? (sense.job === 'verb' && !clause.topic ? sense.agreement : undefined);
  const fits =
    person &&
    words[index + 1]?.role !== 'adjective' &&
    words[index - 1]?.role !== 'calling' &&
    !clause.hasInna;
  return fits ? beside(sense.reading, STRESSING[person] ?? '', 0) : [];
};
