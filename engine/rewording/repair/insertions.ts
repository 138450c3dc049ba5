/** The light words that may enter a fuṣḥā line, by where they would stand. */
import type { ParsedWord } from '../syntax/parse';
import { toneOf } from '../syntax/tone';
import { isPlainNoun } from '../syntax/wordClasses';
import {
  asides,
  beforeVerb,
  openers,
  stressedSubjects,
  supposedSubjects,
} from '../wording/lightWords';
import {
  conjunctionOf,
  listed,
  spoken,
  withoutConjunction,
  type Paraphrase,
  type Rule,
} from '../wording/paraphrase';

const OPENINGS = listed(
  'added',
  0,
  'أَلَا 2.2, لَعَمْرُكَ 2.8, لَعَمْرِي 2.8, أَجَلْ 3, خَلِيلَيَّ 3.4, يَا صَاحِ 3.2, يَا صَاحِبِي 3.2, صَاحِ 3.3, وَ+ 0.8, فَ+ 1.7',
);
const ANSWERING_FA = listed('added', 0, 'فَ+ 0.6');
const CONJUNCTIONS = listed('added', 0, 'وَ+ 1.1, فَ+ 2.2');
/** Particles that a poet may have forgotten to type. */
const FORGOTTEN = listed('added', 0, 'وَ+ 1.6, مِنْ 2.8, فِي 2.8, عَلَى 3.4').map((each) => ({
  ...each,
  doubt: each.isGlued ? 0.2 : each.cost - 0.6,
}));
/** Dearer asides are a last resort that a poet's own line does not need. */
const DEAREST_ASIDE = 4.6;
/** A call or an oath may open an ʿajuz. An adverb there would dangle from the ṣadr. */
const MAY_OPEN_LINE = /^(?:يَا |صَاحِ|لَعَمْر)/;

interface Gap {
  /** How many words of its hemistich come before it. */
  place: number;
  closesLine: boolean;
}

const toneAt = ({ clause }: ParsedWord, all: ParsedWord[]) =>
  toneOf(
    all.filter((each) => each.clause.id === clause.id),
    all,
  );

/** Whether two neighbours belong to one phrase, so that nothing may come between them. */
export const areBound = (before: ParsedWord | undefined, word: ParsedWord | undefined) =>
  !!before &&
  (before.leansOnNext ||
    /^[وف]?(?:في|على|إلى|عن)$/.test(before.text) ||
    (before.role === 'lead' && before.sense.job !== 'noun' && !before.sense.pronoun) ||
    ['adjective', 'apposition', 'governed'].includes(word?.role ?? ''));

export function insertionsAt(
  all: ParsedWord[],
  index: number,
  { place, closesLine }: Gap,
): Paraphrase[] {
  const [before, word]: (ParsedWord | undefined)[] = [all[index - 1], all[index]];
  const opensLine = !place;
  // A preposition after إلا needs a word in the line to hang on.
  const mayPart = before?.sense.job === 'noun' || (before?.sense.job === 'except' && place > 1);
  const isVerb = word?.role === 'verb' && !closesLine;
  const isJoined =
    !word || closesLine || !!word.sense.conjunction || word.sense.job === 'conjunction';
  const forgotten =
    isJoined || (before?.leansOnNext && !mayPart)
      ? []
      : FORGOTTEN.filter(
          ({ isGlued }) => isGlued || (word.sense.job === 'noun' && !word.sense.hasPreposition),
        );
  if (areBound(before, word))
    return [...forgotten, ...(isVerb ? supposedSubjects(before, word) : [])];
  const insertions =
    before && (closesLine || word?.sense.job !== 'except')
      ? asides(toneAt(before, all)).filter(
          ({ cost, text }) => cost < DEAREST_ASIDE && (!opensLine || MAY_OPEN_LINE.test(text)),
        )
      : [];

  if (isJoined) return insertions;
  const tone = toneAt(word, all);
  const opensClause = !all.slice(0, index).some(({ clause }) => clause.id === word.clause.id);
  const isAnswer = before?.clause.outer?.id === word.clause.id;
  // A conjunction would cut a clause such as عندما… from the one that it dates.
  if (
    word.sense.job === 'condition' &&
    !opensLine &&
    before &&
    word.clause.outer?.id === before.clause.id
  )
    return insertions;
  if (!before) insertions.push(...OPENINGS);
  else if (
    opensClause &&
    (isAnswer ||
      (word.sense.reading.features.tense === 'imperative' &&
        before.clause.verb?.reading.features.mood !== 'jussive'))
  )
    insertions.push(...(word.sense.reading.features.tense === 'past' ? [] : ANSWERING_FA));
  else if (opensClause && (tone.isMain || word.sense.job === 'condition') && !isAnswer)
    insertions.push(...CONJUNCTIONS);
  else insertions.push(...forgotten);
  if (before && opensLine && opensClause && !isAnswer) insertions.push(...openers(tone));
  if (isVerb && !isAnswer) insertions.push(...beforeVerb(tone, opensClause, before));
  if (opensClause && !isAnswer && (isVerb || word.role === 'preverb'))
    insertions.push(...stressedSubjects(tone));
  return insertions;
}

/** إنّ before a topic, which turns accusative. */
export const withInna: Rule = ({ word, words, language }) => {
  const { isMain, isStatement, hasLead } = toneAt(word, words);
  const { reading, job } = word.sense;
  const opens = words[word.index - 1]?.clause.id !== word.clause.id;
  const isAlone = !['adjective', 'conjunct'].includes(words[word.index + 1]?.role);
  if (word.role !== 'topic' || job !== 'noun' || reading.features.state === 'indefinite') return [];
  if (!opens || !isAlone || !isMain || !isStatement || hasLead) return [];
  const proclitics = reading.proclitics.filter((each) => each === 'al');
  const made = language.reinflect(reading, { proclitics, features: { case: 'accusative' } });
  return made
    ? [
        {
          ...spoken(made),
          kind: 'added',
          span: 1,
          kept: 1,
          text: `${conjunctionOf(word)}إِنَّ ${made.text}`,
          cost: 1,
        },
      ]
    : [];
};

/** ثم for the و or ف between two past events. */
export const withThumma: Rule = ({ word, words }) => {
  const { isSequel, isStatement, verb } = toneAt(word, words);
  const { mood } = verb?.sense.reading.features ?? {};
  const isEvent =
    (word.role === 'verb' || word.role === 'preverb') &&
    mood !== 'indicative' &&
    isSequel &&
    isStatement;
  const said = spoken(word.sense.reading);
  return word.isJoined && isEvent
    ? [{ ...said, kind: 'form', span: 1, text: `ثُمَّ ${withoutConjunction(said.text)}`, cost: 1.3 }]
    : [];
};

/** An object, or a noun after a preposition, may often gain or lose its article. */
export const withOtherArticle: Rule = ({ word, words, language }) => {
  const { reading, hasPreposition } = word.sense;
  const { state } = reading.features;
  const next: ParsedWord | undefined = words[word.index + 1];
  const isLoose = word.role === 'object' || word.role === 'governed' || hasPreposition;
  const isDescribed =
    next?.role === 'adjective' || next?.role === 'conjunct' || next?.clause.link === 'describing';
  if (
    !isLoose ||
    isDescribed ||
    state === 'construct' ||
    !isPlainNoun(reading) ||
    words[word.index - 1]?.role === 'calling'
  )
    return [];
  const proclitics =
    state === 'definite' ? reading.proclitics.slice(0, -1) : [...reading.proclitics, 'al' as const];
  const made = language.reinflect(reading, { proclitics, features: { state: 'indefinite' } });
  return made ? [{ kind: 'form', span: 1, text: made.text, cost: 4.6 }] : [];
};
