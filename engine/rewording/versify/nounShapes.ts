/** The shapes that a phrase's last nouns may take, wherever the phrase stands. */
import type { Proclitic } from '../../words/grammar/clitics';
import type { Form } from '../../words/types';
import { wordSet } from '../lexicon/wordSet';
import type { ParsedWord } from '../syntax/parse';
import { isAbstract, isPlainNoun, isQuantifier } from '../syntax/wordClasses';
import { reshaped, type Place, type Shape } from './reshape';

/** Model-written: nouns of which there is only one, or whose article carries their sense. */
const needsArticle = wordSet(`
  شَمْس سَمَاء أَرْض دُنْيَا عَالَم نَاس يَوْم لَيْلَة بَارِحَة جَمِيع عَرَب جَوّ قُرْآن جَنَّة فَجْر ظُهْر عَصْر مَغْرِب
  عِشَاء إِنْسَان مَرْء بَيْت مَاضِي مُسْتَقْبَل كَهْرَبَاء طُفُولَة`);
/** Model-written: adjectives that may lead their noun, as in جميل الصبر. */
const mayLead = wordSet('جَمِيل لَذِيذ طَيِّب جَدِيد بَعِيد عَظِيم خَالِص صَادِق شَدِيد عَمِيق جَزِيل حُلْو عَذْب');

const particlesOf = ({ sense }: ParsedWord) =>
  sense.reading.proclitics.filter((each) => each !== 'al');
const articleOf = ({ sense }: ParsedWord) =>
  sense.reading.proclitics.filter((each) => each === 'al');
const priced = (shapes: Shape[], cost: number) => shapes.map((shape) => ({ ...shape, cost }));

/** Two nouns joined by و may change places. */
function swappedPair({ phrase: { words }, language }: Place): Shape[] {
  const [first, second] = words.slice(-2);
  if (second?.role !== 'conjunct' || !second.sense.conjunction || second.sense.hasPreposition)
    return [];
  const isLoose =
    first.sense.job === 'noun' &&
    !['adjective', 'subject'].includes(first.role) &&
    !words.at(-3)?.sense.isOpen;
  if (!isLoose || first.sense.case !== second.sense.case || second.sense.pronoun?.[0] === '3')
    return [];
  const formOf = (word: ParsedWord) =>
    (word === first || word === second) && {
      proclitics: [...particlesOf(word === first ? second : first), ...articleOf(word)],
    };
  return priced(reshaped([...words.slice(0, -2), second, first], formOf, language), 0.6);
}

/** What happens to a thing, or is felt, can be told with the article or without: شعرت بأمانٍ. */
function otherDefiniteness({ phrase, run, language }: Place): Shape[] {
  const { words, role } = phrase;
  const at = words.findLastIndex((word) => word.role !== 'adjective' && word.role !== 'conjunct');
  const [noun, governor] = [words[at], words[at - 1]?.sense];
  const { state, number } = noun.sense.reading.features;
  const changed = words.slice(at);
  const isPlain = changed.every(
    ({ sense: { reading, job } }) =>
      job === 'noun' &&
      reading.features.state === state &&
      reading.wordClass !== 'name' &&
      reading.wordClass !== 'particle' &&
      !needsArticle(reading.lemma),
  );
  const isPraise =
    role === 'predicate' && !!run.tone.verb && noun.sense.isPerson && changed.length > 1;
  const isFree =
    isPraise ||
    role === 'object' ||
    (role !== 'subject' && (noun.role === 'governed' || noun.sense.hasPreposition));
  const isHeld = !isPraise && run.isHeld && phrase === run.phrases[run.phrases.length - 1];
  const definesHead =
    governor?.isOpen && (role === 'topic' || isQuantifier(governor.reading.lemma));
  if (
    !isPlain ||
    !isFree ||
    isHeld ||
    definesHead ||
    role === 'calling' ||
    role === 'lead' ||
    noun.role === 'apposition'
  )
    return [];
  const becomesDefinite =
    state === 'indefinite' &&
    !governor?.isOpen &&
    !noun.sense.hasPreposition &&
    governor?.reading.lemma !== 'رُبَّ' &&
    !run.tone.isNegative;
  if (state !== 'definite' && !becomesDefinite) return [];
  const isManner = isAbstract(noun.sense.reading.lemma) && !governor?.isOpen;
  const article: Proclitic[] = becomesDefinite ? ['al'] : [];
  const formOf = (word: ParsedWord): Partial<Form> | false =>
    changed.includes(word) && {
      proclitics: [...particlesOf(word), ...article],
      features: { state: 'indefinite' },
    };
  return priced(
    reshaped(words, formOf, language),
    isManner ? 2.6 : number === 'plural' && !noun.sense.isPerson ? 8 : 12,
  );
}

function leadingAdjective({ phrase: { words, role }, language }: Place): Shape[] {
  const [noun, adjective] = words.slice(-2);
  if (
    adjective?.role !== 'adjective' ||
    !mayLead(adjective.sense.reading.lemma) ||
    noun.sense.isPerson ||
    !(noun.sense.isDefinite || isAbstract(noun.sense.reading.lemma))
  )
    return [];
  if ((role !== 'object' && role !== 'adjunct') || ['adjective', 'apposition'].includes(noun.role))
    return [];
  const forms = new Map<ParsedWord, Partial<Form>>([
    [
      adjective,
      { proclitics: particlesOf(noun), features: { state: 'construct', gender: 'masculine' } },
    ],
    [noun, { proclitics: noun.sense.pronoun ? [] : ['al'], features: { case: 'genitive' } }],
  ]);
  return reshaped(
    [...words.slice(0, -2), adjective, noun],
    (word) => forms.get(word) ?? false,
    language,
  ).map((shape) => {
    const [head, genitive] = shape.words.slice(-2);
    const leaning = { ...head, leansOnNext: true, sense: { ...head.sense, isOpen: true } };
    return { words: [...shape.words.slice(0, -2), leaning, genitive], cost: 1.8 };
  });
}

/** An iḍāfa may be opened with لـ: مفتاحٌ للفرج. */
function openedConstruct({ phrase: { words, role }, language }: Place): Shape[] {
  const [head, genitive] = words.slice(-2);
  if (
    !genitive ||
    !head.sense.isOpen ||
    words.at(-3)?.sense.isOpen ||
    !isPlainNoun(head.sense.reading)
  )
    return [];
  if (
    role !== 'predicate' &&
    (!genitive.sense.isPerson ||
      (role !== 'object' && head.role !== 'governed') ||
      role === 'calling')
  )
    return [];
  const forms = new Map<ParsedWord, Partial<Form>>([
    [head, { features: { state: 'indefinite' } }],
    [genitive, { proclitics: ['li', ...articleOf(genitive)] }],
  ]);
  return priced(
    reshaped(words, (word) => forms.get(word) ?? false, language),
    role === 'predicate' ? 1.3 : 4.5,
  );
}

export const nounShapes = (place: Place) =>
  [swappedPair, otherDefiniteness, leadingAdjective, openedConstruct].flatMap((shapes) =>
    shapes(place),
  );
