/** The parts that a noun may play in its clause, each of which asks for one case. */
import { isElative, type Sense } from './senses';
import { agreementCost, hasCopula, thingAsDoerCost } from './state';
import type { Clause, Move, State } from './state';
import * as classes from './wordClasses';

function subjectCost(
  { verb, topic, objects, hasAdjunct, hasPredicate, link, antecedent }: Clause,
  noun: Sense,
): number {
  if (verb?.agreement !== '3ms' && verb?.agreement !== '3fs') return Infinity;
  const isPlural = noun.reading.features.number === 'plural';
  const isFeminine = noun.agreement === '3fs' || noun.reading.features.gender === 'feminine';
  let cost = noun.job === 'pronoun' ? 5 : verb.pronoun ? 0 : verb.objectOdds(noun) / 2;
  if (verb.agreement === '3fs' && !isFeminine) cost += agreementCost(noun, '3fs');
  if (verb.agreement === '3ms' && isFeminine && !classes.isEitherGender(noun.reading.lemma))
    cost += isPlural ? 1.5 : hasAdjunct || verb.pronoun ? 3 : 5;
  if (topic || (link === 'relative' && antecedent?.isPerson && !verb.pronoun && !hasAdjunct))
    cost += 3;
  if (classes.isTime(noun.reading.lemma) && verb.transitivity > 0.3 && !noun.isDefinite)
    cost += 2.5;
  // A joined verb that can keep the old subject takes a thing after it as its object.
  const keepsDoer = link === 'main' && antecedent?.agreement === verb.agreement;
  if (keepsDoer && !objects && verb.transitivity > 0.8 && !noun.isPerson) cost += 2;
  if (objects > verb.reading.enclitics.length || hasPredicate) cost += 4;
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
    // A letter opens by calling its reader without يا: أخي الغالي.
    const isCalled = noun.isPerson && noun.pronoun === '1s' && !clause.topic && !clause.hasAdjunct;
    if (isIndefinite || isCalled)
      moves.push({
        role: 'lead',
        cost: isCalled ? 2.5 : cost,
        clause: { ...clause, standsAlone: true },
      });
    return moves;
  }
  if (hasCopula(clause)) {
    const cost = clause.hasPredicate ? Infinity : predicateCost(clause.subject, noun) - 0.7;
    return [...moves, { role: 'predicate', cost, clause: { ...clause, hasPredicate: true } }];
  }
  const lacksSubject =
    verb.agreement[0] === '3' &&
    verb.agreement.endsWith('s') &&
    !clause.subject &&
    !clause.topic &&
    clause.link !== 'relative';
  if (objects < (classes.takesTwoObjects(verb.reading.lemma) ? 2 : 1)) {
    const cost =
      (objects ? 0 : -Math.log(verb.transitivity) - verb.objectOdds(noun) / 2) +
      (noun.adjectiveCost ? 0 : 1) +
      (isIndefinite && clause.isNegated && classes.isTime(lemma) ? 4 : 0) +
      (lacksSubject
        ? verb.pronoun && noun.isPerson
          ? 2.5
          : verb.transitivity < 0.9
            ? 1.5
            : 0
        : 0);
    moves.push({ role: 'object', cost, clause: { ...clause, objects: objects + 1 } });
  }
  if (root === verb.reading.root && !noun.isDefinite)
    moves.push({ role: 'state', cost: 0.5, clause });
  else if (isIndefinite)
    moves.push({
      role: 'state',
      cost: noun.adjectiveCost < 2 ? 1.3 : noun.isPerson || classes.isAbstract(lemma) ? 2 : 4.5,
      clause,
    });
  return moves;
}

export function roleMoves(clause: Clause, noun: Sense, { sense: last }: State): Move[] {
  let moves: Move[] = [];
  if (noun.hasPreposition)
    moves = [{ role: 'adjunct', cost: 0, clause: { ...clause, hasAdjunct: true } }];
  else if (noun.case === 'nominative') moves = nominativeMoves(clause, noun);
  else if (noun.case === 'accusative') moves = accusativeMoves(clause, noun);
  const isMisplaced =
    classes.isLocative(noun.reading.lemma) && noun.reading.features.state === 'construct';
  for (const move of moves) {
    if (isMisplaced && move.role !== 'adjunct') move.cost += 4;
    if (move.role === 'subject' && last?.job === 'except') move.cost -= 4;
    // Prose puts these before a prepositional phrase, unless that is only a pronoun.
    if (
      (move.role === 'object' || (move.role === 'subject' && noun.isDefinite)) &&
      clause.hasAdjunct &&
      last?.case === 'genitive'
    )
      move.cost += last.isDefinite ? 1 : 3;
    // A bare noun and then a definite one are a construct far more often than subject and object.
    if (
      move.role === 'object' &&
      last === clause.subject &&
      noun.reading.features.state === 'definite'
    )
      move.cost += last?.isDefinite || last?.isPerson || !last?.adjectiveCost ? 0 : 3;
    if (move.role === 'topic' && noun.job === 'whoever') move.cost += noun.isPerson ? -2.5 : 2;
    if (move.role === 'predicate' && noun.isOpen && /^تَفَ/.test(noun.reading.pattern))
      move.cost += 2;
  }
  return moves;
}
