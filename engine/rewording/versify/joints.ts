/** The conjunction that opens a clause, which stays first whatever order its phrases take. */
import { stripMarks } from '../../text/marks';
import { gluedTerm, type Wording } from '../search/graph';
import type { ParsedWord } from '../syntax/parse';
import { conjunctionOf, listed, withoutConjunction } from '../wording/paraphrase';
import type { Run } from '../syntax/phrases';
import { toWording } from './wordings';

const opensRun = ({ index, clause }: ParsedWord, words: ParsedWord[]) =>
  clause.id !== words[index - 1]?.clause.id;

/** The لـ of command and the هـ of هو may be still after a conjunction, so the two stay together. */
const isDetachable = (word: ParsedWord, words: ParsedWord[]) =>
  opensRun(word, words) &&
  word.sense.conjunction === word.sense.reading.proclitics[0] &&
  !!word.sense.conjunction &&
  !/^ه[ُِ][وي]َ$/.test(word.sense.reading.lemma) &&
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

const HERALDS = listed('added', 0, 'أَلَا 2');
/** A poem may open by calling a companion, which reads better than a call in mid-sentence. */
const CALLS = listed(
  'added',
  0,
  'يَا صَاحِ 2.2, يَا صَاحِبِي 2.2, خَلِيلَيَّ 2.4, أَيَا صَاحِ 2.6, أَيَا صَاحِبِي 2.6, صَاحِ 3, يَا صَدِيقِي 2.6',
);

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
      !['هَل', 'لَكِنَّ', 'لَيْتَ'].includes(first.sense.reading.lemma) &&
      (tone.isMain || first.pause !== 'comma');
    const and: Wording = {
      ...conjunction('وَ'),
      cost: first.index ? 0.4 : first.role === 'calling' || !tone.isStatement ? 2.5 : 1.3,

      changes: [{ kind: 'added', from: '', to: 'و' }],
    };
    const heralds = first.index ? [] : tone.hasListener ? HERALDS : [...HERALDS, ...CALLS];
    return mayJoin
      ? [{ cost: 0, midlineCost: 8 }, and, ...heralds.map((each) => toWording(each, []))]
      : [{ cost: 0 }];
  }
  const text = conjunctionOf(first);
  const from = stripMarks(text);
  const wordings = [conjunction(text)];
  const earlier = words[first.index - 1]?.clause;
  const isPast = (verb?: ParsedWord['sense']) => verb?.reading.features.tense === 'past';
  if (!tone.isMain || earlier?.outer?.id === first.clause.id) return wordings;
  const tellsState = first.sense.job === 'pronoun' || (!tone.verb && isPast(earlier?.verb));
  if (!tellsState)
    wordings.push({
      cost: opensSentence ? 0.8 : 4.5,
      midlineCost: 14,
      changes: [{ kind: 'dropped', from, to: '' }],
    });
  const isSequel = isPast(tone.verb?.sense) && isPast(earlier?.verb) && first.role !== 'preverb';
  const others = [
    isSequel && 'ثُمَّ 1.3, وَمِنْ ثَمَّ 3, وَبَعْدَئِذٍ 3.6, وَبَعْدَهَا 3.6',
    isSequel && from === 'ف' && 'لِذَا 2.4, لِذَاكَ 2.4, فَلِذَا 2.6',
    tone.isParallel && tone.isStatement && !tone.isNegative && 'كَمَا 2',
  ].flatMap((list) => listed('form', 0, list || ''));
  return wordings.concat(
    others.map((other) => ({
      ...toWording(other, []),
      changes: [{ kind: 'form', from, to: stripMarks(other.text) }],
    })),
  );
}
