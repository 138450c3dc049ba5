/** What the parser knows after each word. Costs are in nats, like those of the readings. */
import type { Mood } from '../../words/types';
import type { Agreement } from './functionWords';
import type { Sense } from './senses';
import {
  isCollective,
  isCopula,
  isEitherGender,
  isErrand,
  isGiving,
  isHumanAct,
  isQuantifier,
  mayBeWhole,
  suitsThings,
} from './wordClasses';

/** A word that opens a phrase gives the phrase its role. */
export type PhraseRole =
  'lead' | 'verb' | 'subject' | 'topic' | 'predicate' | 'object' | 'state' | 'adjunct' | 'calling';
/** A `preverb` joins the phrase of its verb, and the others that of the word before them. */
type InnerRole = 'preverb' | 'governed' | 'adjective' | 'apposition' | 'conjunct';
export type Role = PhraseRole | InnerRole;

export interface Clause {
  /** The index of the word at which it opened, and a little more if another opened there too. */
  id: number;
  link: 'main' | 'relative' | 'describing' | 'complement' | 'adverbial';
  outer: Clause | undefined;
  /** The mood that its conjunction puts its verb in. */
  mood: Mood;
  /** The noun that a relative or describing clause speaks of. */
  antecedent: Sense | undefined;
  topic: Sense | undefined;
  verb: Sense | undefined;
  subject: Sense | undefined;
  /** Something that its verb agrees with was mentioned before the verb. */
  knowsSubject: boolean;
  objects: number;
  /** It opens with إنّ or a sister, so that its topic is accusative. */
  hasInna: boolean;
  isNegated: boolean;
  hasPredicate: boolean;
  hasAdjunct: boolean;
  /** A call or a greeting, which is whole without a verb or a topic. */
  standsAlone: boolean;
  /** A question or a supposition, which is more often about the listener than the speaker. */
  asks: boolean;
}

/** What the next word has to be. */
export type Awaited =
  'genitive' | 'called' | 'denied' | 'admired' | 'excepted' | 'conjunct' | 'verb' | undefined;

/** How a word is joined to the one before it. */
export type Joint = 'none' | 'comma' | 'stop' | 'wa' | 'fa';

export interface State {
  cost: number;
  sense: Sense | undefined;
  role: Role;
  clause: Clause;
  awaits: Awaited;
  /** The nouns of the current phrase that an adjective could describe, the last one first. */
  nouns: Sense[];
  /** The agreements of all that has been mentioned, run together. */
  mentioned: string;
  /** Before a verb, the joint of the first of its particles. */
  joint: Joint;
  earlier: State | undefined;
}

/** One way for a word to go on from a state. */
export interface Move {
  role: Role;
  cost: number;
  clause: Clause;
  awaits?: Awaited;
  nouns?: Sense[];
}

export function openClause(
  index: number,
  link: Clause['link'],
  outer?: Clause,
  antecedent?: Sense,
): Clause {
  return {
    id: outer && outer.id >= index ? outer.id + 0.1 : index,
    link,
    outer,
    mood: 'indicative',
    antecedent,
    topic: undefined,
    verb: undefined,
    subject: undefined,
    knowsSubject: false,
    objects: 0,
    hasInna: false,
    isNegated: false,
    hasPredicate: false,
    hasAdjunct: false,
    standsAlone: false,
    asks: false,
  };
}

export const isBlank = (clause: Clause) =>
  !clause.verb && !clause.topic && !clause.hasAdjunct && !clause.hasInna && !clause.standsAlone;

export const doerOf = ({ subject, topic, verb }: Clause) => subject ?? topic ?? verb;

export const hasCopula = ({ verb }: Clause) => !!verb && isCopula(verb.reading.lemma);

/** The cost of a noun being spoken of with this agreement. */
export function agreementCost(noun: Sense, agreement: Agreement): number {
  if (noun.agreement === agreement) return 0;
  if (noun.agreement[0] !== '3' || agreement[0] !== '3') return Infinity;
  const { lemma, features } = noun.reading;
  if (isQuantifier(lemma) || (isCollective(lemma) && agreement === '3mp')) return 0;
  if (isEitherGender(lemma) && features.number === 'singular' && agreement.endsWith('s'))
    return 0.3;
  if (noun.job === 'whoever' || (noun.reading.wordClass === 'name' && agreement === '3fs'))
    return 2.5;
  if (features.number === 'plural') return agreement === '3ms' ? 7 : 2.5;
  // The lexicon misses the gender of some nouns that lack ة.
  return noun.job === 'noun' && noun.agreement === '3ms' && agreement === '3fs' ? 7 : Infinity;
}

/** The cost of a thing doing what only people do. */
export function thingAsDoerCost(doer: Sense, { reading: { lemma }, transitivity }: Sense): number {
  const needsPerson = isHumanAct(lemma) || (transitivity > 0.8 && !suitsThings(lemma));
  return needsPerson && doer.job === 'noun' && !doer.isPerson ? 4 : 0;
}

function hiddenSubjectCost({
  verb,
  topic,
  subject,
  antecedent,
  asks,
  knowsSubject,
}: Clause): number {
  if (!verb || subject) return 0;
  const { agreement, pronoun, reading } = verb;
  if (topic) return Math.min(agreementCost(topic, agreement), pronoun === topic.agreement ? 3 : 8);
  if (asks && agreement[0] !== '3')
    return agreement === '1s' && reading.features.tense === 'past' ? 3 : 0;
  if (agreement[0] === '1' || reading.features.tense === 'imperative') return 0;
  if (antecedent && !agreementCost(antecedent, agreement)) {
    const isThing = antecedent.job === 'noun' && !antecedent.isPerson;
    const mayBeSpeaker = agreement === '3fs' && reading.features.tense === 'past';
    return isThing && mayBeSpeaker && isErrand(reading.lemma)
      ? 3
      : thingAsDoerCost(antecedent, verb);
  }
  // People tell a listener what to do more often than what he does.
  const isToldOfHimself =
    reading.features.mood === 'indicative' && !reading.proclitics.includes('future') && !pronoun;
  if (knowsSubject) return agreement[0] === '2' && !isToldOfHimself ? 0.5 : 1.8;
  if (agreement[0] === '3') return agreement === '3mp' ? 1.5 : 4.5;
  return reading.features.mood === 'jussive' ? 0.5 : 2;
}

/** The cost of a clause ending as it stands. */
export function closingCost(clause: Clause): number {
  const { verb, topic, hasPredicate, hasAdjunct } = clause;
  if (!verb) {
    if (topic) return hasPredicate ? 0 : hasAdjunct ? 1 : clause.hasInna ? 8 : 5;
    if (clause.hasInna) return 9;
    return clause.standsAlone || (hasAdjunct && clause.link === 'relative')
      ? 0
      : hasAdjunct
        ? 4
        : 7;
  }
  const cost = hiddenSubjectCost(clause);
  if (hasCopula(clause))
    return cost + (hasPredicate ? 0 : hasAdjunct || mayBeWhole(verb.reading.lemma) ? 0.7 : 3.5);
  // The object of a relative clause's verb may be its unspoken antecedent.
  const isSatisfied = clause.objects || hasPredicate || clause.link === 'relative';
  if (clause.objects === 1 && verb.pronoun && isGiving(verb.reading.lemma)) return cost + 2.5;
  return cost + (isSatisfied ? 0 : -Math.log(1 - verb.transitivity) * (hasAdjunct ? 0.7 : 1));
}

/** The cost of a clause ending together with all those around it. */
export const endingCost = (clause: Clause | undefined): number =>
  clause ? closingCost(clause) + endingCost(clause.outer) : 0;
