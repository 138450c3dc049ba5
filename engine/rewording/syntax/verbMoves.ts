/** Where a verb may stand, which settles its person and mood. */
import type { Mood } from '../../words/types';
import { skeletonSet } from '../lexicon/wordSet';
import type { Host } from './hosts';
import type { Sense } from './senses';
import {
  agreementCost,
  doerOf,
  hasCopula,
  openClause,
  type Clause,
  type Move,
  type State,
} from './state';
import { isAuxiliary } from './wordClasses';

const GOVERNED_MOODS: Record<string, Mood> = {
  لَم: 'jussive',
  لَن: 'subjunctive',
  سَوْفَ: 'indicative',
};

const isLasting = skeletonSet('دام حيي');

const hasOwnMood = ({ reading }: Sense) =>
  reading.proclitics.some((each) => each === 'purpose' || each === 'command');

function moodCost({ role, sense }: State, verb: Sense, clause: Clause, sibling?: Clause): number {
  const { tense, person } = verb.reading.features;
  const particle = role === 'preverb' ? sense?.reading.lemma : undefined;
  const governed = particle && GOVERNED_MOODS[particle];
  // A doubled verb's jussive sounds like its subjunctive: لم تردَّ.
  const isDoubled = /َّ$/.test(verb.reading.text) && verb.reading.features.mood === 'subjunctive';
  const mood =
    isDoubled && (governed === 'jussive' || (particle === 'لَا' && clause.link === 'main'))
      ? 'jussive'
      : verb.reading.features.mood;
  if (
    (sense?.job === 'asLongAs') !==
    (sense?.reading.lemma === 'مَا' && isLasting(verb.reading.lemma) && tense === 'past')
  )
    return Infinity;
  if (hasOwnMood(verb)) return particle ? Infinity : 0;
  if (governed) return tense === 'present' && mood === governed ? -1 : Infinity;
  if (tense === 'imperative')
    return particle || clause.link !== 'main' || clause.topic
      ? Infinity
      : clause.standsAlone
        ? -2
        : 0;
  if (tense === 'past')
    return (particle === 'لَا' ? 4 : 0) + (clause.mood === 'subjunctive' ? 3 : 0);
  const forbids =
    particle === 'لَا' && person === 2 && clause.link === 'main' && !clause.topic && !clause.asks;
  if (forbids) return mood === 'jussive' ? -2 : mood === 'indicative' ? 1 : Infinity;
  if (mood === clause.mood) return (particle === 'مَا' ? 2 : 0) - (mood === 'indicative' ? 0 : 1.5);
  // The ف of consequence after a prohibition: لا تهمل فتندمَ.
  const follows = sibling?.isNegated && sibling.verb?.reading.features.mood === 'jussive';
  if (follows && verb.conjunction === 'fa' && mood === 'subjunctive') return -5;
  const joinsAnswer =
    verb.conjunction === 'wa' &&
    !sibling?.isNegated &&
    sibling?.verb?.agreement === verb.agreement &&
    sibling.verb.reading.features.tense === 'present' &&
    sibling.verb.reading.features.mood === 'jussive';
  if (joinsAnswer && mood === 'jussive' && !particle) return -3;
  // A command is answered in the jussive: اجتهد تنجحْ.
  const answers = sibling?.verb?.reading.features.tense === 'imperative' && !verb.conjunction;
  return answers && mood === 'jussive' && !particle ? -4 : Infinity;
}

/** Joined clauses tend to keep their subject and their tense. */
function continuityCost(sibling: Clause | undefined, verb: Sense): number {
  const earlier = sibling?.verb;
  if (!earlier) return 0;
  const [old, own] = [earlier.reading.features, verb.reading.features];
  const keepsTense = old.mood === 'jussive' ? own.mood === 'jussive' : old.tense === own.tense;
  // فعلَتْ and فعلْتُ are spelt alike, and و seldom passes from her to the speaker unannounced.
  const turnsToSpeaker =
    earlier.agreement === '3fs' &&
    verb.agreement === '1s' &&
    verb.conjunction === 'wa' &&
    own.tense === 'past';
  return (
    (earlier.agreement === verb.agreement ? -1.5 : 0) +
    (turnsToSpeaker && (doerOf(sibling)?.isPerson || verb.transitivity > 0.3) ? 2 : 0) +
    (keepsTense ? (own.tense === 'imperative' && !sibling?.asks ? -2.2 : -0.5) : 0.5)
  );
}

/** The clauses that a verb may open inside another with no conjunction. */
function innerHosts({ clause, nouns: [noun] }: State, verb: Sense, index: number): Host[] {
  const { proclitics, features } = verb.reading;
  if (proclitics.includes('purpose'))
    return [
      { clause: { ...openClause(index, 'adverbial', clause), mood: 'subjunctive' }, cost: -0.5 },
    ];
  const hosts: Host[] = [];
  const main = clause.verb;
  const doer = doerOf(clause);
  const isPresent = features.tense === 'present' && !proclitics.includes('future');
  if (main && doer) {
    const completes =
      (hasCopula(clause) && !clause.hasPredicate) || isAuxiliary(main.reading.lemma);
    const outer = completes ? { ...clause, hasPredicate: true } : clause;
    const cost =
      (completes ? -1 : main.transitivity < 0.1 ? 0.5 : 2) +
      (isPresent ? 0 : 4) +
      agreementCost(doer, verb.agreement);
    hosts.push({
      clause: openClause(index, completes ? 'complement' : 'describing', outer, doer),
      cost,
    });
  }
  if (noun?.job === 'noun' && (main || clause.hasPredicate || !noun.isDefinite)) {
    const refers = Math.min(
      agreementCost(noun, verb.agreement),
      verb.pronoun === noun.agreement ? 0 : 3,
    );
    const cost = refers + (noun.isDefinite ? (isPresent ? 2 : 6) : 0.3);
    hosts.push({ clause: openClause(index, 'describing', clause, noun), cost });
  }
  return hosts;
}

export function verbMoves(
  state: State,
  verb: Sense,
  hosts: Host[],
  index: number,
  isAdjacent: boolean,
): Move[] {
  if (state.awaits && (state.awaits !== 'verb' || verb.conjunction)) return [];
  const all = isAdjacent ? hosts.concat(innerHosts(state, verb, index)) : hosts;
  return all.flatMap(({ clause, cost, sibling }): Move[] => {
    if (clause.verb || clause.hasPredicate || (clause.hasInna && !clause.topic)) return [];
    const total = cost + moodCost(state, verb, clause, sibling) + continuityCost(sibling, verb);
    if (total === Infinity) return [];
    const objects = verb.reading.enclitics.length;
    const strayObject = objects && verb.transitivity < 0.02 ? 3 : 0;
    const lateStart =
      clause.hasAdjunct && !clause.topic && !clause.asks ? (clause.standsAlone ? 4 : 1.2) : 0;
    const isNegated =
      /^(?:لَا|مَا|لَم|لَن)$/.test(state.sense?.reading.lemma ?? '') || verb.reading.lemma === 'لَيْس';
    // A condition in the jussive puts its answer there too.
    const isCondition = clause.mood === 'jussive' && verb.reading.features.mood === 'jussive';
    const outer: Clause | undefined =
      isCondition && clause.outer && !clause.outer.verb
        ? { ...clause.outer, mood: 'jussive' }
        : clause.outer;
    return [
      {
        role: 'verb',
        cost: total + strayObject + lateStart,
        clause: {
          ...clause,
          verb,
          objects,
          outer,
          isNegated,
          knowsSubject: state.mentioned.includes(verb.agreement),
        },
      },
    ];
  });
}
