import { Trait, type Reading } from '../../words/types';
import { wordSet } from '../lexicon/wordSet';

/** Model-written: words of daily life that old books spell like a commoner one. */
const isEveryday = wordSet(`
  جَدّ عِلْم حُلْم مَدْرَسَة شِعْر رَجُل عُمْر سَنَة عَالَم مُعَلِّم حُبّ وَرْد عَمَل سَفَر أَمَل جَمَال ذَهَب`);

/** What sets today's prose apart from the verse and old books that priced the readings. */
export function proseCost({
  proclitics,
  enclitics,
  features,
  lemma,
  wordClass,
  lexeme,
}: Reading): number {
  const { person, gender, number, voice, mood, state } = features;
  let cost = isEveryday(lemma) ? -1.5 : 0;
  if (proclitics.includes('question')) cost += 4;
  if (proclitics.includes('emphasis')) cost += lemma === 'قَد' ? -3 : 4;
  if (enclitics.includes('rhymeAlif')) cost += 7;
  if (mood === 'energetic') cost += 6;
  if (voice === 'passive') cost += 2;
  if (enclitics.length > 1) cost += 4;
  if (wordClass === 'verb') {
    if (person === 1) cost -= 1;
    if (number === 'plural' && gender === 'feminine') cost += 2;
  } else if (state === 'construct' && number !== 'singular' && lexeme.baseId < 0) {
    // A dual or a sound plural that has lost its nūn looks like a singular with a pronoun.
    if (gender === 'masculine' || number === 'dual') cost += lexeme.traits & Trait.ta ? 1 : 2.5;
  }
  return cost;
}
