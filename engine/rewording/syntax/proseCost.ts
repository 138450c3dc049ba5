import { DAMMA, stripMarks } from '../../text/marks';
import { Trait, type Reading } from '../../words/types';
import { wordSet } from '../lexicon/wordSet';
import { isLocative, isQuantifier } from './wordClasses';

/** Model-written: of two words spelt alike, the one that daily life means, and the one it does not. */
const isEveryday = wordSet(`
  جَدّ عِلْم حُلْم مَدْرَسَة رَجُل عُمْر سَنَة عَالَم مُعَلِّم حُبّ وَرْد عَمَل سَفَر أَمَل جَمَال مَرَّة حَال فَلَّاح بُنَيّ رِضَى`);
const isBookish = wordSet('كَبَّر حَدَّث سَبَّح أَبِيّ سُنَّة أَعَاش مَع');
/** Standing alone these are names, and with an article or an owner they are common nouns. */
const isNameWhenBare = wordSet('عُمَر حَلَب قَطَر عَدَن جُدَّة تَبُوك عَائِشَة نُورَة');

const isMostlyPassive = wordSet('وَلَد تَوَفَّى');

function verbCost({
  features: { person, gender, number, voice, mood, tense },
  enclitics,
  lemma,
  text,
}: Reading): number {
  return (
    (/^[وف]?(?:قبل|بعد|بين|حول|خلف|دون|قرب|كل|حال|عني|عنا|مني|لي|لو|لم|لن|إن|أن|إذ|قد|هل)$/.test(
      stripMarks(text),
    )
      ? 5
      : 0) +
    // A verb in ى keeps a kasra or a fatḥa when it loses that letter: اشفِ.
    (tense !== 'past' && lemma.endsWith('ى') && !enclitics.length && text.endsWith(DAMMA) ? 8 : 0) +
    (mood === 'energetic' ? 6 : 0) +
    (voice === 'passive' ? (isMostlyPassive(lemma) ? -4 : 2) : 0) +
    (enclitics.length > 1 || (person === 1 && (enclitics[0] === 'ni' || enclitics[0] === 'na'))
      ? 4
      : 0) +
    (person === 1 || (tense === 'imperative' && number === 'singular' && gender === 'masculine')
      ? -1
      : 0) +
    (number === 'plural' && gender === 'feminine' ? 2 : 0)
  );
}

function nounCost({
  features: { gender, number, state },
  enclitics,
  lexeme,
  lemma,
}: Reading): number {
  if (state !== 'construct')
    return state === 'indefinite' && (isQuantifier(lemma) || isLocative(lemma)) ? 3.5 : 0;
  // A dual or a sound plural that has lost its nūn looks like a singular with a pronoun.
  const hasLostNun =
    number === 'dual' || (number === 'plural' && gender === 'masculine' && lexeme.baseId < 0);
  if (hasLostNun) return lexeme.traits & Trait.ta ? 1 : 2.5;
  return enclitics[0] === 'i' ? -1.5 : 0;
}

/** What sets today's prose apart from the verse and old books that priced the readings. */
export function proseCost(reading: Reading): number {
  const { proclitics, enclitics, lemma, wordClass, features } = reading;
  if (wordClass === 'name' && isNameWhenBare(lemma))
    return features.state === 'indefinite' && features.number === 'singular' ? -5 : 4;
  return (
    (isEveryday(lemma) ? -1.5 : isBookish(lemma) ? 4 : 0) +
    (proclitics.includes('question') ? 4 : 0) +
    (proclitics.includes('emphasis') ? (lemma === 'قَد' ? -3 : 4) : 0) +
    (lemma === 'فِي' && enclitics[0] === 'i' ? 4 : 0) +
    (enclitics.includes('rhymeAlif') ? 2 : 0) +
    (wordClass === 'verb' ? verbCost(reading) : nounCost(reading))
  );
}
