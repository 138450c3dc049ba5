/** Synonyms and set phrases, where nothing else in the sentence depends on the old word. */
import { stripMarks } from '../../text/marks';
import type { Reading } from '../../words/types';
import { profileOf } from '../lexicon/fluency';
import type { Swap } from '../lexicon/synonyms';
import { keyOf, wordSet } from '../lexicon/wordSet';
import type { ParsedWord } from '../syntax/parse';
import { isEitherGender, isLocative, isQuantifier, isTime } from '../syntax/wordClasses';
import { remembering } from '../work';
import { conjunctionOf, spoken, withoutConjunction } from './paraphrase';
import type { Paraphrase, Rule, Spot } from './paraphrase';

const LONGEST_PHRASE = 3;
const SET_PHRASE_COST = 1.1;
const REFERRING_DISTANCE = 9;
const IS_NUMBER = /^(?:ثلاث|أربع|خمس|ست|سبع|ثماني|تسع|عشر|أحد|إحدى)ة?$/;

/** Before a genitive these mean "best", "worst" and "owner". */
const shiftsInConstruct = wordSet('خَيْر شَرّ صَاحِب');

const profile = remembering((reading: Reading) => profileOf(reading.text, reading));

export const describes = ({ role, sense }: ParsedWord) =>
  role === 'adjective' ||
  (['predicate', 'state', 'conjunct'].includes(role) && sense.adjectiveCost < 1);

/** Whether an adjective is said of a person. One that stands as a noun usually is. */
function describesPerson({ word, words }: Spot): boolean {
  if (!describes(word)) return true;
  const { subject, topic } = word.clause;
  const head = words.slice(0, word.index).findLast((earlier) => earlier.role !== 'adjective');
  const described =
    word.role === 'adjective' && head && !describes(head) ? head.sense : (subject ?? topic);
  return !described || described.isPerson || described.job !== 'noun';
}

/** Poets' habits tell which synonyms go with the neighbouring words. */
function oddness(
  { word, words, language: { affinity } }: Spot,
  made: Reading,
  old: Reading,
): number {
  const [before, after] = [-1, 1].map((offset) => words[word.index + offset]?.sense.reading);
  const fit = (reading: Reading) =>
    (before ? affinity(profile(before), profile(reading)) : 0) +
    (after ? affinity(profile(reading), profile(after)) : 0);
  return Math.max(-0.5, Math.min(1, 0.25 * (fit(old) - fit(made))));
}

/** The word itself at no cost, and then its synonyms. */
export function withSwaps(spot: Spot, reading: Reading | undefined): Swap[] {
  if (!reading) return [];
  const { word, language } = spot;
  const { lemma, wordClass } = reading;
  const isAdverb = ['adjunct', 'lead'].includes(word.role) && !word.sense.hasPreposition;
  const isGrammatical =
    wordClass === 'verb'
      ? /^(?:كان|ليس|زال|دام|تعالى)$/.test(stripMarks(lemma))
      : isLocative(lemma) ||
        isQuantifier(lemma) ||
        ((word.sense.isOpen || word.sense.pronoun?.[0] === '3') && shiftsInConstruct(lemma));
  // خالد and سعيد are names where an adjective would need the article.
  const mayBeName =
    word.sense.adjectiveCost < 2 &&
    reading.features.state === 'indefinite' &&
    ['topic', 'subject'].includes(word.role);
  const swaps =
    isGrammatical || mayBeName || word.sense.isStandIn
      ? []
      : language.swapsOf(reading, describes(word));
  const neighbours = [-1, 1].map((offset) => spot.words[word.index + offset]?.sense.reading.lemma);
  return [
    { reading, cost: 0 },
    ...swaps
      .filter((swap) => !neighbours.includes(swap.reading.lemma))
      .filter(
        ({ suitsPeople }) => suitsPeople === undefined || suitsPeople === describesPerson(spot),
      )
      .filter(
        (swap) =>
          !isAdverb ||
          (isTime(lemma) &&
            isTime(swap.reading.lemma) &&
            swap.reading.features.state !== 'indefinite' &&
            !/^(?:يَوْم|لَيْلَة)$/.test(lemma)),
      )
      .map((swap) => ({ ...swap, cost: swap.cost + oddness(spot, swap.reading, reading) })),
  ];
}

export const kindOfSwap = (old: Reading, made: Reading) =>
  old.root === made.root ? 'form' : 'synonym';

/** Whether a later pronoun or clause speaks of this noun. */
export const isReferredTo = ({ word: { index, sense }, words }: Spot) =>
  words.slice(index + 1, index + REFERRING_DISTANCE).some(({ sense: later, clause, role }) => {
    const hasOwnSubject = words.some(
      (other) =>
        other.clause.id === clause.id && (other.role === 'subject' || other.role === 'topic'),
    );
    const stands =
      ['relative', 'pronoun'].includes(later.job) || (role === 'verb' && !hasOwnSubject);
    return later.pronoun === sense.agreement || (stands && later.agreement === sense.agreement);
  });

function isAgreedWith(spot: Spot): boolean {
  const { index, role, sense } = spot.word;
  const isCounted = IS_NUMBER.test(stripMarks(spot.words[index - 1]?.sense.reading.lemma ?? ''));
  const isDescribedLater = spot.words[index + 1]?.role === 'state';
  return (
    ['subject', 'topic', 'apposition'].includes(role) ||
    sense.isPerson ||
    isCounted ||
    isDescribedLater ||
    isReferredTo(spot)
  );
}

/** A noun with another gender or number takes its one adjective along. */
export function withAgreement(spot: Spot, made: Reading, cost: number): Paraphrase[] {
  const { word, words, language } = spot;
  const { reading, agreement, isPerson } = word.sense;
  const paraphrase: Paraphrase = {
    kind: kindOfSwap(reading, made),
    span: 1,
    cost,
    ...spoken(made),
  };
  const { number, gender } = made.features;
  const isFeminine =
    (number === 'plural' && !isPerson && agreement !== '3mp') || gender === 'feminine';
  const wasFeminine =
    number === 'dual' ? reading.features.gender === 'feminine' : agreement.includes('f');
  // What agrees with such a noun does not show in the noun itself.
  const isUnclear =
    isEitherGender(reading.lemma) && number === 'singular' && !isEitherGender(made.lemma);
  if (isUnclear && (isAgreedWith(spot) || words[word.index + 1]?.role === 'adjective')) return [];
  if (
    made.wordClass === 'verb' ||
    (isEitherGender(reading.lemma) && isEitherGender(made.lemma)) ||
    describes(word) ||
    isFeminine === wasFeminine
  )
    return [paraphrase];
  if (
    isAgreedWith(spot) ||
    (made.text.includes(' ') && words[word.index + 1]?.role === 'adjective')
  )
    return [];
  const [next, afterNext] = words.slice(word.index + 1);
  const isDescribed = (later?: ParsedWord) =>
    later?.role === 'adjective' || (later?.role === 'conjunct' && describes(later));
  if (next?.role !== 'adjective')
    return word.sense.isOpen && isDescribed(afterNext) ? [] : [paraphrase];
  const features = { gender: isFeminine ? 'feminine' : 'masculine' } as const;
  const adjective = language.reinflect(next.sense.reading, { features });
  if (!adjective || isDescribed(afterNext)) return [];
  return [{ ...paraphrase, span: 2, text: `${made.text} ${adjective.text}`, pronoun: undefined }];
}

export const synonyms: Rule = (spot) =>
  withSwaps(spot, spot.word.sense.reading)
    .slice(1)
    .flatMap(({ reading, cost }) => withAgreement(spot, reading, cost));

const phraseKey = (phrase: string) => phrase.split(' ').map(keyOf).join(' ');

export const setPhrases: Rule = ({ word, words, language }) => {
  const conjunction = conjunctionOf(word);
  const paraphrases: Paraphrase[] = [];
  let phrase = conjunction ? withoutConjunction(word.sense.reading.text) : word.sense.reading.text;
  for (let span = 1; span <= LONGEST_PHRASE; span++) {
    const next: ParsedWord | undefined = words[word.index + span];
    const isWhole = !next || !['adjective', 'conjunct'].includes(next.role);
    for (const { setClass, member, others } of isWhole ? language.thesaurus(phrase) : []) {
      if (
        setClass !== 'fixed' ||
        !member.isReplaceable ||
        phraseKey(member.forms[0]) !== phraseKey(phrase)
      )
        continue;
      for (const [rank, { forms, isReplaceable }] of others.entries()) {
        const cost = SET_PHRASE_COST + 0.2 * rank + (isReplaceable ? 0 : 0.6);
        const pronoun = /ه[ُِ]$/.test(forms[0]) && !forms[0].includes('الل') ? 'his' : undefined;
        paraphrases.push({ kind: 'synonym', span, text: conjunction + forms[0], cost, pronoun });
      }
    }
    if (next?.pause !== 'none') break;
    phrase += ` ${next.sense.reading.text}`;
  }
  return paraphrases;
};
