/** What may be left out of a text, and at what cost, with the rest still a sentence. */
import { stripMarks } from '../../text/marks';
import type { ParsedWord } from '../syntax/parse';
import { isCopula } from '../syntax/wordClasses';
import type { Paraphrase } from '../wording/paraphrase';
import type { Phrase, Run } from './phrases';

const ADJECTIVE_COST = 5.5;
const PHRASE_COST = 4;
const CLAUSE_COST = 6;
const COST_PER_WORD = 3;

const isUnread = ({ sense }: ParsedWord) => !sense.reading.text;
const isEmphasis = ({ sense }: ParsedWord) =>
  /^(?:ل?قد|جدا|حقا|فعلا|أيضا|كثيرا|دائما)$/.test(stripMarks(sense.reading.text));

/** Single words that their phrase can do without. */
export function omissions(word: ParsedWord, all: ParsedWord[]): Paraphrase[] {
  const dropped = (cost: number): Paraphrase[] => [{ kind: 'dropped', span: 1, text: '', cost }];
  if (isEmphasis(word)) {
    if (word.role !== 'preverb') return dropped(3.2);
    return all[word.index + 1]?.sense.reading.features.tense === 'past' ? dropped(0.8) : [];
  }
  const isLast = !word.leansOnNext && all[word.index + 1]?.role !== 'conjunct';
  return word.role === 'adjective' && isLast ? dropped(isUnread(word) ? 0 : ADJECTIVE_COST) : [];
}

/** The cost of leaving out a phrase or, without one, the whole run. */
export function omittingCost(phrase: Phrase | undefined, run: Run): number {
  const { words } = phrase ?? run;
  const sizeCost =
    COST_PER_WORD *
    words.filter(({ sense }) => sense.reading.wordClass !== 'particle' || sense.pronoun).length;
  if (!phrase)
    return (run.isWhole && run.tone.isMain) || words.some(isUnread)
      ? CLAUSE_COST + sizeCost
      : Infinity;
  if (run.isHeld && phrase === run.phrases[run.phrases.length - 1]) return Infinity;
  const { verb } = run.tone;
  const isComplete =
    (verb && !isCopula(verb.sense.reading.lemma)) ||
    run.phrases.some(({ role }) => role === 'predicate');
  const isSpare = phrase.role === 'calling' || (phrase.role === 'adjunct' && isComplete);
  return isSpare ? PHRASE_COST + sizeCost : Infinity;
}
