/** Other ways to put a verb that leave its time and its force as they were. */
import type { Features, Form } from '../../words/types';
import { skeletonSet } from '../lexicon/wordSet';
import type { Agreement } from '../syntax/functionWords';
import { doerOf, hasCopula } from '../syntax/state';
import { conjunctionOf, listed, spoken, type Paraphrase, type Rule, type Spot } from './paraphrase';
import { kindOfSwap, withSwaps } from './swaps';

type ByAgreement = Partial<Record<Agreement, string>>;

/** Model-written: acts that take a while, so that "he went on to" suits them. */
const isActivity = skeletonSet(`
  شرب أكل قرأ كتب لعب مشى جرى ركض بحث انتظر ضحك بكى ابتسم غنّى رقص سبح طبخ زرع حصد رسم سأل حكى تحدّث
  تكلّم فكّر نظر تأمّل شاهد استمع دعا صلّى درس عمل سقى جمع نظّف غسل تساقط هطل غرّد شكر ساعد صرخ نادى`);

/** Model-written: states of mind, whose past and present say the same. */
const isStateOfMind = skeletonSet('أحبّ اشتاق حنّ تمنّى رجا أراد عرف علم كره آمن حلم');

const isNearing = skeletonSet('كاد');

const WENT_ON: ByAgreement = {
  '1s': 'رُحْتُ',
  '1p': 'رُحْنَا',
  '3ms': 'رَاحَ',
  '3fs': 'رَاحَتْ',
  '3mp': 'رَاحُوا',
};
const NOT_BEING: ByAgreement = {
  '1s': 'لَسْتُ',
  '1p': 'لَسْنَا',
  '2ms': 'لَسْتَ',
  '3ms': 'لَيْسَ',
  '3fs': 'لَيْسَتْ',
};
const WHILE: ByAgreement = {
  '1s': 'وَأَنَا',
  '1p': 'وَنَحْنُ',
  '3ms': 'وَهْوَ',
  '3fs': 'وَهْيَ',
  '3mp': 'وَهُمْ',
};
const BEWARE: ByAgreement = { '2ms': 'إِيَّاكَ أَنْ', '2fs': 'إِيَّاكِ أَنْ', '2mp': 'إِيَّاكُمْ أَنْ' };

/** The verb at the end of a span, or a synonym, in another form and after each of some words. */
function recast(spot: Spot, span: number, leads: string, form: Partial<Form>): Paraphrase[] {
  const verb = span > 1 ? spot.words[spot.word.index + span - 1] : spot.word;
  const { reading } = verb.sense;
  const swaps = withSwaps(
    { ...spot, word: verb },
    spot.language.reinflect(reading, { proclitics: [], ...form }),
  );
  return listed('form', span, leads).flatMap((lead) =>
    swaps.map((swap) => ({
      ...spoken(swap.reading),
      kind: kindOfSwap(reading, swap.reading),
      span,
      text: conjunctionOf(spot.word) + `${lead.text} ${swap.reading.text}`.trim(),
      cost: lead.cost + swap.cost,
      mustOpen: lead.mustOpen,
    })),
  );
}

const leadFor = (words: ByAgreement, agreement: Agreement, cost: number) =>
  words[agreement] ? `${words[agreement]} ${cost}` : '';

export const otherTenses: Rule = (spot) => {
  const { word, words } = spot;
  const { reading, agreement } = word.sense;
  if (word.role !== 'verb' || words[word.index - 1]?.role === 'preverb') return [];
  const opens = word.clause.link === 'main' && words[word.index - 1]?.clause.id !== word.clause.id;
  if (reading.proclitics.includes('future'))
    return recast(spot, 1, 'سَوْفَ 0.3, لَسَوْفَ 1.5, 7', {}).filter(({ mustOpen }) => opens || !mustOpen);
  if (reading.proclitics.includes('purpose'))
    return recast(spot, 1, 'كَيْ 0.4, لِكَيْ 0.4, حَتَّى 0.7', {});
  if (word.clause.link === 'complement' && isNearing(word.clause.outer?.verb?.reading.lemma ?? ''))
    return reading.features.mood === 'indicative'
      ? recast(spot, 1, 'أَنْ 0.8', { features: { mood: 'subjunctive' } })
      : [];
  if (reading.features.tense === 'imperative')
    return word.sense.conjunction
      ? []
      : recast(spot, 1, '1.5', { proclitics: ['command'], features: { tense: 'present' } });
  const standsAlone = words.every(
    (other) =>
      other === word ||
      other.clause.link !== 'main' ||
      other.sense.reading.features.tense !== 'past',
  );
  const features = { tense: 'present', mood: 'indicative' } as const;
  if (
    isStateOfMind(reading.lemma) &&
    agreement[0] === '1' &&
    word.clause.link === 'main' &&
    standsAlone
  )
    return [
      ...recast(spot, 1, '2.2', {
        features: reading.features.mood ? { tense: 'past', mood: undefined } : features,
      }),
      ...recast(spot, 1, agreement === '1s' ? 'مَا زِلْتُ 3, أَظَلُّ 3.2' : 'مَا زِلْنَا 3, نَظَلُّ 3.2', {
        features,
      }),
    ];
  const isNarrated =
    reading.features.tense === 'past' && word.clause.link === 'main' && isActivity(reading.lemma);
  return isNarrated ? recast(spot, 1, leadFor(WENT_ON, agreement, 1.8), { features }) : [];
};

/** A verb that tells its doer's state may take the wāw of circumstance: جلس وهو ينتظر. */
export const circumstances: Rule = (spot) => {
  const { role, clause, sense, index, isJoined } = spot.word;
  const { link, outer, antecedent } = clause;
  const fits =
    role === 'verb' &&
    link === 'describing' &&
    !isJoined &&
    spot.words[index - 1]?.clause.id === outer?.id &&
    sense.reading.features.mood === 'indicative' &&
    !!outer?.verb &&
    antecedent === doerOf(outer) &&
    antecedent?.reading.features.state !== 'indefinite';
  return fits ? recast(spot, 1, leadFor(WHILE, sense.agreement, 1), {}) : [];
};

/** A present verb that tells a state can be its participle: كنت ماشيًا، الأطفال نائمون. */
export const participles: Rule = (spot) => {
  const { word, words, language } = spot;
  const { reading } = word.sense;
  const { link, topic, antecedent, outer } = word.clause;
  const { mood, voice } = reading.features;
  if (mood !== 'indicative' || voice !== 'active' || reading.proclitics.length || word.isJoined)
    return [];
  const own = words.filter(({ clause }) => clause.id === word.clause.id);
  const { objects, subject, hasPredicate } = own[own.length - 1].clause;
  const isBound =
    own.some(({ role }) => role === 'preverb') ||
    words[word.index + 1]?.clause.link === 'complement';
  if (isBound || word.clause.objects || subject || hasPredicate) return [];
  const describesObject = link === 'describing' && words[word.index - 1]?.role === 'object';
  const describesDoer =
    link === 'describing' &&
    !!outer &&
    antecedent === doerOf(outer) &&
    antecedent?.reading.features.state !== 'indefinite';
  const isState =
    own[0] === word &&
    (link === 'complement' ? !!outer && hasCopula(outer) : describesObject || describesDoer);
  if (!isState && (objects || topic?.agreement !== word.clause.verb?.agreement)) return [];
  const agreement = (isState ? word.sense : topic)?.agreement;
  // The speaker's gender is unknown.
  if (
    !agreement ||
    agreement[0] === '1' ||
    agreement.endsWith('d') ||
    !(isState || isActivity(reading.lemma))
  )
    return [];
  const features: Features = {
    gender: agreement.includes('f') ? 'feminine' : 'masculine',
    number: agreement.endsWith('p') ? 'plural' : 'singular',
    case: isState ? 'accusative' : 'nominative',
  };
  return withSwaps(spot, reading).flatMap((swap): Paraphrase[] => {
    const made = language.participleOf(swap.reading, features);
    return made
      ? [
          {
            kind: kindOfSwap(reading, made),
            span: 1,
            text: made.text,
            cost: swap.cost + (isState && !objects ? 1.2 : 3),
          },
        ]
      : [];
  });
};

/** لم أفعل is ما فعلت, and لا أفعل is لست أفعل. */
export const otherNegations: Rule = (spot) => {
  const { word, words } = spot;
  const verb = words[word.index + 1];
  if (word.role !== 'preverb' || verb?.role !== 'verb' || word.clause.mood !== 'indicative')
    return [];
  const { agreement, reading } = verb.sense;
  const { tense, mood } = reading.features;
  switch (word.sense.reading.lemma) {
    case 'لَم': {
      const isCondition = word.clause.link === 'adverbial' && !word.clause.hasInna;
      return isCondition
        ? []
        : recast(spot, 2, 'مَا 0.8', { features: { tense: 'past', mood: undefined } });
    }
    case 'مَا':
      return tense === 'past'
        ? recast(spot, 2, 'لَمْ 0.8', { features: { tense: 'present', mood: 'jussive' } })
        : [];
    case 'لَن':
      return recast(spot, 2, `لَا 1.3, ${leadFor(NOT_BEING, agreement, 1.2)}`, {
        features: { mood: 'indicative' },
      });
    case 'لَا':
      if (mood !== 'jussive')
        return mood ? recast(spot, 2, leadFor(NOT_BEING, agreement, 0.7), {}) : [];
      return [
        ...recast(spot, 2, 'لَا 1', { features: { mood: 'energetic' } }),
        ...recast(spot, 2, leadFor(BEWARE, agreement, 1.2), { features: { mood: 'subjunctive' } }),
      ];
    default:
      return [];
  }
};
