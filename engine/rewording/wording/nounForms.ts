/** Other shapes of a noun that leave its meaning as it was. The lists are model-written. */
import { wordSet } from '../lexicon/wordSet';
import { spoken, type Rule } from './paraphrase';
import { kindOfSwap, withAgreement, withSwaps } from './swaps';

/** Still plain without their hamza, as poets often say them. */
const mayShorten = wordSet(
  'سَمَاء مَسَاء دُعَاء وَفَاء لِقَاء بُكَاء رَجَاء ضِيَاء شِتَاء فَضَاء هَنَاء صَفَاء جَفَاء شِفَاء دَوَاء عَنَاء',
);

/** Understood as the subject's own, so that the article and the pronoun say the same. */
const isOwn = wordSet(`
  قَلْب فُؤَاد عَيْن رُوح نَفْس صَدْر دَمْع دَمْعَة عُمْر جِسْم شَوْق بَيْت مَنْزِل عَمَل مَدْرَسَة غُرْفَة دَرْس مَنَام
  نَوْم فِرَاش طَرِيق حَيَاة قَهْوَة هَمّ حُزْن تَعَب وَقْت`);

/** With the article, these name their whole kind in either number. */
const isGeneric = wordSet('مَطَر رِيح دَمْع مَوْج رَمْل ثَلْج غَيْم حُزْن هَمّ شَوْق أَلَم وَرْد زَهْر طَيْر شَجَر مَاء نُور');

export const shortened: Rule = ({ word: { sense } }) => {
  const { lemma, text, features } = sense.reading;
  const fits = features.state === 'definite' && features.number === 'singular' && mayShorten(lemma);
  return fits ? [{ kind: 'form', span: 1, text: text.replace(/ء.$/, ''), cost: 1 }] : [];
};

export const ownOrDefinite: Rule = (spot) => {
  const { word, words, language } = spot;
  const { reading, pronoun } = word.sense;
  if (
    !isOwn(reading.lemma) ||
    word.role === 'apposition' ||
    words[word.index - 1]?.role === 'calling'
  )
    return [];
  const speaksOfSelf = words.some(
    ({ sense, clause, index }) =>
      index !== word.index && clause.id === word.clause.id && sense.agreement === '1s',
  );
  const becomesOwn = reading.features.state === 'definite';
  if (!speaksOfSelf || (!becomesOwn && pronoun !== '1s')) return [];
  const made = language.reinflect(reading, {
    proclitics: becomesOwn
      ? reading.proclitics.filter((each) => each !== 'al')
      : [...reading.proclitics, 'al'],
    enclitics: becomesOwn ? ['i'] : [],
  });
  return withSwaps(spot, made)
    .filter((swap) => swap.reading.features.gender === reading.features.gender)
    .map((swap) => ({
      kind: kindOfSwap(reading, swap.reading),
      span: 1,
      cost: swap.cost + (becomesOwn ? 1 : 1.4),
      ...spoken(swap.reading),
    }));
};

export const otherNumber: Rule = (spot) => {
  const { reading } = spot.word.sense;
  const { number, state } = reading.features;
  if (!isGeneric(reading.lemma) || number === 'dual' || state === 'indefinite') return [];
  const features = { number: number === 'plural' ? 'singular' : 'plural' } as const;
  const made = spot.language.reinflect(reading, { features });
  return made ? withAgreement(spot, made, 1.2) : [];
};
