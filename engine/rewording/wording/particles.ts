/** Particles that say the same as one another. */
import { stripMarks } from '../../text/marks';
import type { Features } from '../../words/types';
import { skeletonSet } from '../lexicon/wordSet';
import type { Agreement } from '../syntax/functionWords';
import { isPlace, isTime } from '../syntax/wordClasses';
import { conjunctionOf, listed, spoken, type Paraphrase, type Rule, type Spot } from './paraphrase';
import { kindOfSwap, withSwaps } from './swaps';

/** Verbs after which لـ means what إلى does. */
const takesLam = skeletonSet(
  'ذهب عاد رجع سافر وصل اشتاق حنّ احتاج استمع أصغى أرسل خرج مضى سار جاء أتى نظر سعى أسرع',
);

const NOT_BEING: Partial<Record<Agreement, string>> = {
  '1s': 'لَسْتُ',
  '1p': 'لَسْنَا',
  '2ms': 'لَسْتَ',
  '3ms': 'لَيْسَ',
  '3fs': 'لَيْسَتْ',
};

const lemmaOf = ({ word }: Spot) => stripMarks(word.sense.reading.lemma);

function alternatives(spot: Spot): string {
  const { word, words } = spot;
  const { job, pronoun, hasPreposition, conjunction } = word.sense;
  const next = words[word.index + 1]?.sense;
  if (!next || pronoun || hasPreposition) return '';
  const isNoun = next.job === 'noun' && !next.isStandIn;
  switch (lemmaOf(spot)) {
    case 'في':
      return isNoun && (isPlace(next.reading.lemma) || isTime(next.reading.lemma)) ? 'بِ+ 0.9' : '';
    case 'إلى':
      if (!isNoun || !takesLam(word.clause.verb?.reading.lemma ?? '')) return '';
      return /ذهب|سافر|خرج|مضى|سار|عاد|رجع/.test(stripMarks(word.clause.verb?.reading.lemma ?? ''))
        ? 'لِ+ 0.8, نَحْوَ 1'
        : 'لِ+ 0.8';
    case 'مع':
      return next.reading.text[0] === 'ا' ? '' : 'مَعْ 0.5';
    case 'ثم':
      return job === 'conjunction' && !conjunction ? 'وَ+ 0.7' : '';
    case 'سوف':
      return 'سَ+ 0.3';
    case 'قد':
      return next.reading.features.tense === 'past' &&
        word.clause.link === 'main' &&
        !word.clause.topic
        ? 'لَقَدْ 0.4'
        : '';
    case 'إذا':
      return next.reading.features.tense === 'past' ? 'إِنْ 0.9' : '';
    default:
      return '';
  }
}

export const otherParticles: Rule = (spot) => {
  const list = alternatives(spot);
  const conjunction = conjunctionOf(spot.word);
  return list
    ? listed('form', 1, list).map((each) => ({ ...each, text: conjunction + each.text }))
    : [];
};

/** سـ and the لـ of purpose, said as words of their own. */
export const freedPrefixes: Rule = (spot) => {
  const { reading } = spot.word.sense;
  const isFuture = reading.proclitics.includes('future');
  if (!isFuture && !reading.proclitics.includes('purpose')) return [];
  const verbs = withSwaps(spot, spot.language.reinflect(reading, { proclitics: [] }));
  return listed('form', 1, isFuture ? 'سَوْفَ 0.3' : 'كَيْ 0.4, لِكَيْ 0.4, حَتَّى 0.7').flatMap((particle) =>
    verbs.map((verb) => ({
      ...spoken(verb.reading),
      kind: kindOfSwap(reading, verb.reading),
      span: 1,
      text: `${conjunctionOf(spot.word)}${particle.text} ${verb.reading.text}`,
      cost: particle.cost + verb.cost,
    })),
  );
};

/** لم أفعل is ما فعلت, and لا أفعل is لست أفعل. */
export const otherNegations: Rule = (spot) => {
  const { word, words, language } = spot;
  const verb = words[word.index + 1];
  if (word.role !== 'preverb' || verb?.role !== 'verb' || word.clause.mood !== 'indicative')
    return [];
  const { reading, agreement } = verb.sense;
  const negate = (particle: string | undefined, features: Features, cost: number): Paraphrase[] =>
    withSwaps(
      { ...spot, word: verb },
      particle ? language.reinflect(reading, { features }) : undefined,
    ).map((swap) => ({
      ...spoken(swap.reading),
      kind: kindOfSwap(reading, swap.reading),
      span: 2,
      text: `${conjunctionOf(word)}${particle} ${swap.reading.text}`,
      cost: cost + swap.cost,
    }));
  const { tense, mood } = reading.features;
  switch (lemmaOf(spot)) {
    case 'لم':
      return word.clause.link === 'adverbial' && !word.clause.hasInna
        ? []
        : negate('مَا', { tense: 'past', mood: undefined }, 0.8);
    case 'ما':
      return tense === 'past' ? negate('لَمْ', { tense: 'present', mood: 'jussive' }, 0.8) : [];
    case 'لن':
      return ['لَا', NOT_BEING[agreement]].flatMap((particle) =>
        negate(particle, { mood: 'indicative' }, 1.2),
      );
    case 'لا':
      return mood === 'indicative' ? negate(NOT_BEING[agreement], {}, 0.7) : [];
    default:
      return [];
  }
};
