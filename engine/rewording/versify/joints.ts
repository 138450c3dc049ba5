/** The conjunction that opens a clause, which stays first whatever order its phrases take. */
import { stripMarks } from '../../text/marks';
import { gluedTerm, type Wording } from '../search/graph';
import { vowelledTerm } from '../search/vowelledTerm';
import type { ParsedWord } from '../syntax/parse';
import { conjunctionOf, withoutConjunction } from '../wording/paraphrase';
import type { Run } from '../syntax/phrases';

const opensRun = ({ index, clause }: ParsedWord, words: ParsedWord[]) =>
  clause.id !== words[index - 1]?.clause.id;

/** The لـ of command is still only after a conjunction, so the two stay together. */
const isDetachable = (word: ParsedWord, words: ParsedWord[]) =>
  opensRun(word, words) &&
  word.sense.conjunction === word.sense.reading.proclitics[0] &&
  !!word.sense.conjunction &&
  !word.sense.reading.proclitics.includes('command');

export function detachConjunction(word: ParsedWord, words: ParsedWord[]): ParsedWord {
  if (!isDetachable(word, words)) return word;
  const { text, proclitics } = word.sense.reading;
  const reading = {
    ...word.sense.reading,
    text: withoutConjunction(text),
    proclitics: proclitics.slice(1),
  };
  return {
    ...word,
    text: withoutConjunction(word.text),
    sense: { ...word.sense, reading, conjunction: undefined },
  };
}

const conjunction = (text: string): Wording => ({ term: gluedTerm(text), cost: 0, isGlued: true });

/** The ways to join a run to the one before it. `first` is its first word as the user wrote it. */
export function joints(
  first: ParsedWord,
  { tone, opensClause }: Run,
  words: ParsedWord[],
): Wording[] {
  const opensSentence = !first.index || first.pause !== 'none';
  if (!isDetachable(first, words)) {
    const isAnswer = words[first.index - 1]?.clause.outer?.id === first.clause.id;
    const mayJoin =
      opensSentence &&
      opensClause &&
      !isAnswer &&
      !first.sense.conjunction &&
      first.sense.job !== 'conjunction' &&
      (tone.isMain || first.pause !== 'comma');
    const and: Wording = {
      ...conjunction('وَ'),
      cost: first.index ? 0.4 : 1.3,
      changes: [{ kind: 'added', from: '', to: 'و' }],
    };
    return mayJoin ? [{ cost: 0, midlineCost: 2 }, and] : [{ cost: 0 }];
  }
  const text = conjunctionOf(first);
  const from = stripMarks(text);
  const wordings = [conjunction(text)];
  const earlier = words[first.index - 1]?.clause;
  const isPast = (verb?: ParsedWord['sense']) => verb?.reading.features.tense === 'past';
  if (!tone.isMain || earlier?.outer?.id === first.clause.id) return wordings;
  if (first.sense.job !== 'pronoun')
    wordings.push({
      cost: opensSentence ? 0.8 : 2,
      midlineCost: 4,
      changes: [{ kind: 'dropped', from, to: '' }],
    });
  if (first.role === 'verb' && isPast(first.sense) && isPast(earlier?.verb))
    wordings.push({
      term: vowelledTerm('ثُمَّ'),
      cost: 1.3,
      changes: [{ kind: 'form', from, to: 'ثم' }],
    });
  return wordings;
}
