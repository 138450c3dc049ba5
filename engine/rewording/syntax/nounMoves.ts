/** Where a noun may stand, which settles its case. */
import { stripMarks } from '../../text/marks';
import { Trait } from '../../words/types';
import { fromHost, type Host } from './hosts';
import type { Sense } from './senses';
import {
  agreementCost,
  hasCopula,
  thingAsDoerCost,
  type Clause,
  type Move,
  type State,
} from './state';
import * as classes from './wordClasses';

const DESCRIBING_ROLES = ['adjective', 'predicate', 'state', 'conjunct', 'adjunct'];

const isElative = ({ reading }: Sense) => !!(reading.lexeme.traits & Trait.elative);

function subjectCost(
  { verb, topic, objects, hasAdjunct, hasPredicate }: Clause,
  noun: Sense,
): number {
  if (verb?.agreement !== '3ms' && verb?.agreement !== '3fs') return Infinity;
  const isPlural = noun.reading.features.number === 'plural';
  const isFeminine = noun.agreement === '3fs' || noun.reading.features.gender === 'feminine';
  let cost = noun.job === 'pronoun' ? 5 : 0;
  if (verb.agreement === '3fs' && !isFeminine) cost += agreementCost(noun, '3fs');
  if (verb.agreement === '3ms' && isFeminine && !classes.isEitherGender(noun.reading.lemma))
    cost += isPlural ? 1.5 : hasAdjunct || verb.pronoun ? 3 : 5;
  if (topic) cost += 3;
  if (classes.isTime(noun.reading.lemma) && verb.transitivity > 0.3) cost += 2.5;
  if ((objects && !verb.pronoun) || hasPredicate) cost += 4;
  return cost + (verb.pronoun || noun.adjectiveCost < 2 ? 0 : thingAsDoerCost(noun, verb) / 2);
}

function predicateCost(topic: Sense | undefined, noun: Sense): number {
  const { state, gender, number } = noun.reading.features;
  if (classes.isTime(noun.reading.lemma) && !classes.isTime(topic?.reading.lemma ?? 'يَوْم'))
    return 4;
  if (noun.pronoun && !noun.isPerson) return 1.2;
  const cost = state === 'definite' ? (topic?.job === 'pronoun' ? 0.5 : 3) : 0;
  if (!topic || noun.adjectiveCost || isElative(noun) || number === 'plural') return cost;
  const clashes = topic.agreement.includes(gender === 'feminine' ? 'ms' : 'fs');
  return cost + (clashes ? 4 : -0.5);
}

function nominativeMoves(clause: Clause, noun: Sense): Move[] {
  const { verb, topic } = clause;
  if (verb) {
    const cost = clause.subject ? Infinity : subjectCost(clause, noun);
    return [{ role: 'subject', cost, clause: { ...clause, subject: noun } }];
  }
  if (clause.hasPredicate || (clause.hasInna && !topic)) return [];
  if (!topic) {
    const isKnown = noun.isDefinite || noun.isOpen;
    const cost = clause.hasAdjunct ? (isKnown && !clause.asks ? 2.5 : 0) : isKnown ? 0.3 : 2.5;
    const needsVerb = clause.link === 'adverbial' || clause.link === 'relative';
    return [
      { role: 'topic', cost: cost + (needsVerb ? 3 : 0), clause: { ...clause, topic: noun } },
    ];
  }
  // The pronoun of separation leaves the predicate still to come.
  if (noun.job === 'pronoun')
    return [
      {
        role: 'lead',
        cost: agreementCost(topic, noun.agreement),
        clause: { ...clause, topic: noun },
      },
    ];
  const cost =
    predicateCost(topic, noun) +
    (topic.reading.features.state === 'indefinite' ? 2 : 0) +
    Number(clause.hasAdjunct);
  return [{ role: 'predicate', cost, clause: { ...clause, hasPredicate: true } }];
}

function adverbCost({ reading: { lemma, features }, isOpen, job }: Sense): number {
  if (features.state === 'construct' && classes.isLocative(lemma)) return -1.5;
  if (features.state === 'indefinite' && classes.isAdverbial(lemma)) return -0.5;
  if (classes.isTime(lemma)) return isOpen ? 1.5 : 0.6;
  return classes.isQuantifier(lemma) || classes.isComparer(lemma) || job === 'demonstrative'
    ? 1
    : Infinity;
}

function accusativeMoves(clause: Clause, noun: Sense): Move[] {
  const { verb, objects } = clause;
  const { lemma, root, features } = noun.reading;
  const isIndefinite = features.state === 'indefinite';
  const moves: Move[] = [];
  const asAdverb = adverbCost(noun);
  if (asAdverb < Infinity)
    moves.push({ role: 'adjunct', cost: asAdverb, clause: { ...clause, hasAdjunct: true } });
  if (clause.hasInna && !clause.topic)
    return [...moves, { role: 'topic', cost: -0.5, clause: { ...clause, topic: noun } }];
  if (!verb) {
    const cost = classes.isGreeting(lemma) ? -1 : 6;
    if (isIndefinite) moves.push({ role: 'lead', cost, clause: { ...clause, standsAlone: true } });
    return moves;
  }
  if (hasCopula(clause)) {
    const cost = clause.hasPredicate ? Infinity : predicateCost(clause.subject, noun) - 0.7;
    return [...moves, { role: 'predicate', cost, clause: { ...clause, hasPredicate: true } }];
  }
  if (objects < (classes.takesTwoObjects(verb.reading.lemma) ? 2 : 1)) {
    const cost = (objects ? 0 : -Math.log(verb.transitivity)) + (noun.adjectiveCost ? 0 : 1);
    moves.push({ role: 'object', cost, clause: { ...clause, objects: objects + 1 } });
  }
  if (root === verb.reading.root && !noun.isDefinite)
    moves.push({ role: 'state', cost: 0.5, clause });
  else if (isIndefinite)
    moves.push({ role: 'state', cost: noun.adjectiveCost < 2 ? 1.3 : 4.5, clause });
  return moves;
}

function phraseMoves(clause: Clause, noun: Sense, { sense: last }: State): Move[] {
  let moves: Move[] = [];
  if (noun.hasPreposition)
    moves = [{ role: 'adjunct', cost: 0, clause: { ...clause, hasAdjunct: true } }];
  else if (noun.case === 'nominative') moves = nominativeMoves(clause, noun);
  else if (noun.case === 'accusative') moves = accusativeMoves(clause, noun);
  const isMisplaced =
    classes.isLocative(noun.reading.lemma) && noun.reading.features.state === 'construct';
  for (const move of moves) {
    if (isMisplaced && move.role !== 'adjunct') move.cost += 4;
    // Prose puts an object before a prepositional phrase, unless that is only a pronoun.
    if (move.role === 'object' && clause.hasAdjunct && last?.case === 'genitive')
      move.cost += last.isDefinite ? 1 : 3;
    if (move.role === 'topic' && noun.job === 'whoever') move.cost += noun.isPerson ? -2.5 : 2;
    if (move.role === 'predicate' && noun.isOpen && /^تَفَ/.test(noun.reading.pattern))
      move.cost += 2;
  }
  return moves;
}

/** A construct is as definite as its genitive. */
function genitiveMove({ clause, nouns, sense, role }: State, noun: Sense): Move[] {
  if (noun.case !== 'genitive' || noun.hasPreposition) return [];
  const head = sense?.isOpen ? sense : undefined;
  let cost = 0;
  if (head) {
    const { lemma } = head.reading;
    const isLight =
      classes.isLocative(lemma) || classes.isQuantifier(lemma) || classes.isComparer(lemma);
    if (!isLight && !isElative(head)) {
      cost +=
        0.6 +
        (noun.adjectiveCost || noun.agreement === '3mp' ? 0 : 2) +
        (head.adjectiveCost ? 0 : head.reading.lexeme.traits & Trait.nisba ? 5 : 1.5);
      if (noun.job === 'whoever' || noun.job === 'relative') cost += 3;
      if (head.reading.wordClass === 'name' || classes.isLocative(noun.reading.lemma)) cost += 4;
    }
    if (role === 'adjunct' && !head.hasPreposition && classes.isQuantifier(lemma))
      cost += classes.isTime(noun.reading.lemma) ? -2 : 8;
  }
  const heads = nouns.map((each) =>
    each.isOpen && noun.isDefinite ? { ...each, isDefinite: true } : each,
  );
  return [{ role: 'governed', cost, clause, nouns: [noun, ...heads] }];
}

function adjectiveCost(head: Sense, word: Sense): number {
  const { lemma, features } = word.reading;
  if (head.case !== word.case || head.job !== 'noun') return Infinity;
  // كلّه and نفسه repeat a definite noun for emphasis.
  if (word.pronoun && head.isDefinite && (classes.isQuantifier(lemma) || lemma === 'نَفْس'))
    return agreementCost(head, word.pronoun) + (lemma === 'نَفْس' ? 2 : -1);
  if (word.isOpen)
    return head.isDefinite ? Infinity : classes.isComparer(lemma) ? 0.5 : word.adjectiveCost + 1.5;
  if (head.isDefinite !== word.isDefinite) return Infinity;
  if (word.reading.wordClass === 'name') return head.isPerson ? 0 : 4;
  const isBroken = features.number === 'plural' && head.reading.features.number === 'plural';
  const agrees =
    isBroken || (isElative(word) && !word.isDefinite) ? 0 : agreementCost(head, word.agreement);
  return word.adjectiveCost + agrees + (isElative(word) && !word.isDefinite ? 1 : -0.7);
}

/** Adjectives, appositions and measures, which go on with the phrase before them. */
function followerMoves({ clause, nouns, sense, role }: State, word: Sense): Move[] {
  if (word.hasPreposition || word.job !== 'noun') return [];
  const moves = nouns.map((head, depth): Move => {
    const cost = adjectiveCost(head, word) + 0.5 * depth;
    return { role: 'adjective', cost, clause, nouns: nouns.slice(depth) };
  });
  const { state, number } = word.reading.features;
  if (sense?.job === 'demonstrative' && state === 'definite' && word.case === sense.case) {
    const isAdverb = role === 'adjunct' && !sense.hasPreposition;
    const cost = isAdverb && !classes.isTime(word.reading.lemma) ? 8 : -1.5;
    const total = cost + agreementCost(word, sense.agreement);
    moves.push({ role: 'apposition', cost: total, clause, nouns: [word, ...nouns.slice(1)] });
  }
  if (sense && state === 'indefinite' && word.case === 'accusative' && number === 'singular') {
    const isCounted = classes.isTens(stripMarks(sense.reading.text));
    if (isCounted || isElative(sense))
      moves.push({ role: 'governed', cost: isCounted ? -2 : 1, clause });
  }
  return moves;
}

function conjunctMoves({ clause, nouns }: State, word: Sense): Move[] {
  if (word.hasPreposition) return clause.hasAdjunct ? [{ role: 'conjunct', cost: 1, clause }] : [];
  return nouns.flatMap((head, depth): Move[] => {
    if (head.case !== word.case || classes.isLocative(head.reading.lemma)) return [];
    const unlike =
      Number(head.isDefinite !== (word.isDefinite || word.isOpen)) +
      Number(!head.adjectiveCost !== !word.adjectiveCost) +
      Number(head.job !== word.job) +
      Number(head.isPerson !== word.isPerson) / 2;
    const cost = 0.3 + 1.5 * unlike + 0.4 * depth + (head.isOpen === word.isOpen ? 0 : 0.6);
    return [{ role: 'conjunct', cost, clause, nouns: [word, ...nouns.slice(depth + 1)] }];
  });
}

/** One who is called is accusative before a genitive, and otherwise takes a bare ḍamma. */
function calledMove({ clause, sense }: State, noun: Sense): Move[] {
  const { state } = noun.reading.features;
  const move: Move = { role: 'governed', cost: 0, clause };
  if (sense?.reading.lemma.endsWith('هَا'))
    return state === 'definite' && noun.case === 'nominative' ? [move] : [];
  if (noun.case === 'accusative' && state !== 'definite')
    return [{ ...move, cost: state === 'indefinite' ? 2 : 0 }];
  return noun.case === (noun.reading.lemma === 'رَبّ' ? 'genitive' : 'nominative') && noun.isOpen
    ? [{ ...move, nouns: [], awaits: undefined }]
    : [];
}

function movesOf(state: State, noun: Sense, hosts: Host[], isAdjacent: boolean): Move[] {
  const { awaits, clause } = state;
  if (awaits && noun.conjunction) return [];
  const isBareAccusative = noun.isOpen && noun.case === 'accusative';
  switch (awaits) {
    case 'verb':
      return [];
    case 'genitive':
      return genitiveMove(state, noun);
    case 'called':
      return calledMove(state, noun);
    case 'conjunct':
      return conjunctMoves(state, noun);
    case 'denied': {
      const denied = { ...clause, topic: noun, hasAdjunct: true };
      return isBareAccusative
        ? [{ role: 'governed', cost: 0, clause: denied, awaits: undefined, nouns: [] }]
        : [];
    }
    case 'admired': {
      const admiring = {
        ...clause,
        verb: { ...noun, transitivity: 0.999 },
        subject: noun,
        objects: Number(!!noun.pronoun),
      };
      const fits =
        isElative(noun) &&
        noun.case === 'accusative' &&
        noun.reading.features.state === 'construct';
      return fits
        ? [{ role: 'governed', cost: -1, clause: admiring, awaits: undefined, nouns: [] }]
        : [];
    }
  }
  const moves = hosts.flatMap((host) => fromHost(phraseMoves(host.clause, noun, state), host));
  if (noun.conjunction)
    return noun.conjunction === 'wa' ? moves.concat(conjunctMoves(state, noun)) : moves;
  return isAdjacent ? moves.concat(followerMoves(state, noun)) : moves;
}

export function nounMoves(state: State, noun: Sense, hosts: Host[], isAdjacent: boolean): Move[] {
  const awaits = noun.isOpen ? 'genitive' : undefined;
  // A bare nisba is an adjective far more often than a noun: وطني is "my homeland".
  const isNisba = !!(noun.reading.lexeme.traits & Trait.nisba) && !noun.isDefinite;
  const isQuality = !noun.adjectiveCost && !isElative(noun) && noun.agreement !== '3mp';
  const misfit = ({ role }: Move) =>
    DESCRIBING_ROLES.includes(role) ? 0 : isNisba ? 5 : isQuality ? 1.3 : 0;
  return movesOf(state, noun, hosts, isAdjacent)
    .filter(({ cost }) => cost < Infinity)
    .map((move) => ({ awaits, nouns: [noun], ...move, cost: move.cost + misfit(move) }));
}
