/** What may be left out of a text, and at what cost, with the rest still a sentence. */
import { stripMarks } from '../../text/marks';
import { groupBy } from '../../words/groupBy';
import type { ParsedWord } from '../syntax/parse';
import type { Clause } from '../syntax/state';
import { isCopula } from '../syntax/wordClasses';
import type { ChangeKind } from '../types';
import type { Paraphrase } from '../wording/paraphrase';
import type { Phrase, Run } from '../syntax/phrases';

const ADJECTIVE_COST = 26;
const PHRASE_COST = 28;
const CLAUSE_COST = 30;
const COST_PER_WORD = 6;

const isUnread = ({ sense }: ParsedWord) => !sense.reading.text;
const isEmphasis = ({ sense }: ParsedWord) =>
  /^(?:ل?قد|جدا|حقا|فعلا|أيضا|كثيرا|دائما)$/.test(stripMarks(sense.reading.text));

/** Single words that their phrase can do without. */
export function omissions(word: ParsedWord, all: ParsedWord[]): Paraphrase[] {
  const without = (kind: ChangeKind, cost: number): Paraphrase[] => [
    { kind, span: 1, text: '', cost },
  ];
  const next: ParsedWord | undefined = all[word.index + 1];
  if (isEmphasis(word)) {
    if (word.role !== 'preverb')
      return next?.sense.reading.lemma === 'مِن' ? [] : without('leftOut', 7);
    // فقد gives a reason, and ف alone a result.
    const cost = word.senses[0].conjunction === 'fa' ? 9 : word.index ? 2 : 0.8;
    return next?.sense.reading.features.tense === 'past' ? without('dropped', cost) : [];
  }
  const { job, agreement } = word.sense;
  const isSeparator = job === 'pronoun' && word.role === 'lead';
  const isInVerb =
    job === 'pronoun' &&
    !word.isJoined &&
    agreement[0] !== '3' &&
    next?.clause.verb?.agreement === agreement;
  const callsOwn = word.role === 'calling' && next?.sense.pronoun === '1s';
  if (isSeparator || isInVerb || callsOwn) return without('dropped', callsOwn ? 5 : 1);
  if (next?.role === 'apposition' && !word.sense.hasPreposition && word.role !== 'adjunct')
    return without('dropped', 3.5);
  const isLast = !word.leansOnNext && next?.role !== 'conjunct';
  if (
    word.role === 'conjunct' &&
    word.sense.conjunction &&
    !word.leansOnNext &&
    next?.role !== 'adjective'
  )
    return without('leftOut', PHRASE_COST + COST_PER_WORD);
  const hasComplement =
    next?.role === 'adjunct' && next.clause.id === word.clause.id && !word.sense.isDefinite;
  return word.role === 'adjective' && isLast
    ? without('leftOut', isUnread(word) ? 0 : ADJECTIVE_COST * (hasComplement ? 1.5 : 1))
    : [];
}

const sizeCost = (words: ParsedWord[]) =>
  COST_PER_WORD *
  words.filter(({ sense }) => sense.reading.wordClass !== 'particle' || sense.pronoun).length;

export function sparePhraseCost(
  phrase: Phrase,
  { phrases, isHeld, isFollowedUp, tone: { verb } }: Run,
): number {
  if (isHeld && phrase === phrases[phrases.length - 1]) return Infinity;
  const isComplete =
    (verb && !isCopula(verb.sense.reading.lemma)) ||
    phrases.some(({ role }) => role === 'predicate');
  const isSpare = phrase.role === 'calling' || (phrase.role === 'adjunct' && isComplete);
  const completesVerb =
    !phrase.words.some(isUnread) &&
    !phrase.words[0].text.startsWith('ل') &&
    !isFollowedUp &&
    phrase.words[0].index === (verb?.index ?? NaN) + 1 &&
    !verb?.clause.objects &&
    phrases.every(({ role }) => role !== 'object');
  return isSpare && !completesVerb ? PHRASE_COST + sizeCost(phrase.words) : Infinity;
}

/**
 * The stretches of words that make a clause with all that hangs on it, and that nothing needs. The
 * opening clause is what the rest speaks of, so it stays.
 */
export function spareClauses(all: ParsedWord[]): { first: number; end: number; cost: number }[] {
  const members = groupBy(all, (word) => {
    const ids: number[] = [];
    for (let clause: Clause | undefined = word.clause; clause; clause = clause.outer)
      if (clause.link !== 'relative' && clause.link !== 'complement') ids.push(clause.id);
    return ids;
  });
  return [...members.values()]
    .filter(([first]) => !all[first.index - 1]?.leansOnNext || first.pause !== 'none')
    .filter((words) => words[0].index > 0 || words.some(isUnread))
    .map((words) => ({
      first: words[0].index,
      end: words[words.length - 1].index + 1,
      cost: CLAUSE_COST + sizeCost(words),
    }));
}
