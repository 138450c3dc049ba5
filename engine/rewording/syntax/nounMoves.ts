/** Where a noun may stand: at the head of a phrase, or within the one before it. */
import { stripMarks } from '../../text/marks';
import { Trait } from '../../words/types';
import { fromHost, type Host } from './hosts';
import { roleMoves } from './roleMoves';
import { isElative, type Sense } from './senses';
import { agreementCost, type Move, type State } from './state';
import * as classes from './wordClasses';

const DESCRIBING_ROLES = ['adjective', 'predicate', 'state', 'conjunct', 'adjunct'];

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
      if (
        head.reading.wordClass === 'name' ||
        (lemma === 'رَبّ' && !noun.isDefinite && !noun.isOpen) ||
        classes.isLocative(noun.reading.lemma)
      )
        cost += 4;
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
    case 'excepted':
      return noun.case === 'accusative' || noun.hasPreposition || noun.job === 'pronoun'
        ? [{ role: 'governed', cost: 0, clause }]
        : [];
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
        ? [{ role: 'governed', cost: -3, clause: admiring, awaits: undefined, nouns: [] }]
        : [];
    }
  }
  const moves = hosts.flatMap((host) => fromHost(roleMoves(host.clause, noun, state), host));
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
