/** Other shapes of a noun that leave its meaning as it was. The lists are model-written. */
import type { Enclitic } from '../../words/grammar/clitics';
import { Trait } from '../../words/types';
import type { Swap } from '../lexicon/synonyms';
import { wordSet, wordsOf } from '../lexicon/wordSet';
import type { Agreement } from '../syntax/functionWords';
import type { ParsedWord } from '../syntax/parse';
import { isPlainNoun, isTime } from '../syntax/wordClasses';
import { isGod } from '../syntax/senses';
import { listed, spoken, type Rule, type Spot } from './paraphrase';
import { describes, withAgreement, withSwaps } from './swaps';

/** Still plain without their hamza, as poets often say them. */
const mayShorten = wordSet(
  'سَمَاء مَسَاء دُعَاء وَفَاء لِقَاء بُكَاء رَجَاء ضِيَاء شِتَاء فَضَاء هَنَاء صَفَاء جَفَاء شِفَاء دَوَاء عَنَاء',
);

/** Understood as the subject's own, so that the article and the pronoun say the same. */
const isOwn = wordSet(`
  قَلْب فُؤَاد عَيْن رُوح نَفْس صَدْر دَمْع دَمْعَة عُمْر جِسْم عَقْل يَد رَأْس وَجْه شَوْق بَيْت دَار مَنْزِل عَمَل مَدْرَسَة
  جَامِعَة غُرْفَة دَرْس مَنَام نَوْم فِرَاش طَرِيق حَيَاة قَهْوَة طَعَام فُطُور غَدَاء عَشَاء هَمّ حُزْن تَعَب أَلَم وَقْت
  نَافِذَة بَاب اِمْتِحَان سَفَر مَزْرَعَة حَقْل مَكْتَب صَبَاح مَسَاء لَيْل طُفُولَة صِحَّة نَجَاح وَاجِب ضَيْف جَار
  صَدِيق أَهْل وَطَن دَوَاء سَيَّارَة وَحْدَة حُلْم لَيْلَة غَد رِزْق`);
/** A poet's "the heart" is his own, whoever acts in the sentence. */
const isInner = wordSet('قَلْب فُؤَاد عَيْن رُوح نَفْس صَدْر دَمْع عُمْر');
/** Everyone's, so that "our" adds nothing. */
const isShared = wordSet(
  'حَيَاة عُمْر وَقْت زَمَان سَمَاء أَرْض لَيْل رَبِيع شِتَاء صَيْف قَرْيَة مَدِينَة حَيّ شَارِع حَدِيقَة عَالَم وَطَن بَلَد لُغَة',
);

/** With the article, these name their whole kind in either number. */
const isGeneric = wordSet(`
  مَطَر رِيح دَمْع مَوْج رَمْل ثَلْج غَيْم سَحَاب حُزْن هَمّ شَوْق أَلَم فَرَح حِقْد أَمَل حُلْم وَرْد زَهْر طَيْر شَجَر مَاء
  نُور سَمَك ثَمَر عُشْب نَجْم غُصْن وَرَق مَال عِلْم`);

export const shortened: Rule = ({ word: { sense } }) => {
  const { lemma, text, features } = sense.reading;
  const fits = features.state === 'definite' && features.number === 'singular' && mayShorten(lemma);
  return fits ? [{ kind: 'form', span: 1, text: text.replace(/ء.$/, ''), cost: 1 }] : [];
};

/** Nouns that dictionaries give with their middle letter both still and moving. */
const TWO_VOWELLINGS = wordsOf(`
  نَهْر/نَهَر زَهْر/زَهَر عُمْر/عُمُر حُلْم/حُلُم حُزْن/حَزَن كُتْب/كُتُب رُسْل/رُسُل سُحْب/سُحُب أُفْق/أُفُق خُلْق/خُلُق
  طُرْق/طُرُق سُفْن/سُفُن شُغْل/شُغُل أُذْن/أُذُن عُنْق/عُنُق`).map((pair) => pair.split('/'));

export const otherVowelling: Rule = ({ word: { sense } }) => {
  const { text, pronoun } = spoken(sense.reading);
  if (sense.job !== 'noun' || /[ةي]ّ?$/.test(sense.reading.lemma)) return [];
  const pair = TWO_VOWELLINGS.find((each) => each.some((stem) => text.includes(stem)));
  if (!pair) return [];
  const [own, other] = text.includes(pair[0]) ? pair : [pair[1], pair[0]];
  return [{ kind: 'form', span: 1, text: text.replace(own, other), pronoun, cost: 0.5 }];
};

const OWNERS: Partial<Record<Agreement, Enclitic>> = {
  '1s': 'i',
  '1p': 'na',
  '2ms': 'ka',
  '2fs': 'ki',
  '3ms': 'hu',
  '3fs': 'ha',
  '3mp': 'hum',
};

/** The person who acts in a word's clause, if the word comes after them. */
function ownerOf({ clause: { verb, subject, topic } }: ParsedWord): Agreement | undefined {
  const doer = subject ?? topic;
  if (doer) return doer.isPerson || doer.agreement[0] !== '3' ? doer.agreement : undefined;
  return verb?.agreement[0] === '3' ? undefined : verb?.agreement;
}

export const ownOrDefinite: Rule = (spot) => {
  const { word, words, language } = spot;
  const { reading, pronoun } = word.sense;
  if (
    !isPlainNoun(reading) ||
    word.role === 'apposition' ||
    describes(word) ||
    words[word.index - 1]?.role === 'calling'
  )
    return [];
  const proclitics = reading.proclitics.filter((each) => each !== 'al');
  const owned = (enclitic: Enclitic | undefined, cost: number) =>
    withSwaps(
      spot,
      language.reinflect(
        reading,
        enclitic
          ? { proclitics, enclitics: [enclitic] }
          : { proclitics: [...proclitics, 'al'], enclitics: [] },
      ),
    ).flatMap((swap) => withAgreement(spot, swap.reading, swap.cost + cost));
  const { lemma } = reading;
  const owner = word.role === 'subject' || word.role === 'topic' ? undefined : ownerOf(word);
  if (reading.features.state === 'definite') {
    if (
      owner &&
      OWNERS[owner] &&
      isOwn(lemma) &&
      (owner[0] === '1' || !(isTime(lemma) || isShared(lemma)))
    )
      return owned(OWNERS[owner], 1.1);
    const isTruth = word.role === 'topic' && word.clause.link === 'main' && !word.sense.isPerson;
    return isShared(lemma)
      ? owned('na', 2.4)
      : isTruth && (isOwn(lemma) || reading.lexeme.traits & Trait.verbalNoun)
        ? owned('na', 7)
        : [];
  }
  const isMine = pronoun === '1s' || pronoun === '1p';
  const isUnderstood = (pronoun === owner && isOwn(lemma)) || (isMine && isInner(lemma));
  return [
    ...(pronoun && (isUnderstood || (isMine && !word.sense.isPerson))
      ? owned(undefined, isUnderstood ? 1.7 : 7)
      : []),
    ...(isMine && isShared(lemma)
      ? owned(pronoun === '1s' ? 'na' : 'i', pronoun === '1s' ? 3.5 : 9)
      : []),
  ];
};

/** الله gives way to two of His other names, in the same case. */
export const namesOfGod: Rule = ({ word, words }) => {
  const { reading } = word.sense;
  if (
    !isGod(reading) ||
    reading.proclitics.length ||
    words[word.index - 1]?.sense.job === 'calling'
  )
    return [];
  const vowel = reading.text.slice(-1);
  return [
    ...listed('synonym', 1, `الْإِلَه${vowel} 1.4, الرَّحْمَن${vowel} 1.6`),
    { kind: 'synonym', span: 1, text: 'رَبِّي', pronoun: 'my', cost: 1.4 },
  ];
};

export function otherNumberOf({ word, language }: Spot): Swap[] {
  const { reading } = word.sense;
  const { number, state } = reading.features;
  if (!isGeneric(reading.lemma) || number === 'dual' || state === 'indefinite') return [];
  const made = language.reinflect(reading, {
    features: { number: number === 'plural' ? 'singular' : 'plural' },
  });
  return made ? [{ reading: made, cost: 1.2 }] : [];
}

export const otherNumber: Rule = (spot) =>
  otherNumberOf(spot).flatMap(({ reading, cost }) => withAgreement(spot, reading, cost));
