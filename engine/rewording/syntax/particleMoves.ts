/** What each kind of particle does to the clause, and asks of the next word. */
import { wordSet } from '../lexicon/wordSet';
import { fromHost, type Host } from './hosts';
import { isElative, type Sense } from './senses';
import {
  doerOf,
  hasCopula,
  isBlank,
  openClause,
  type Clause,
  type Move,
  type State,
} from './state';

const isJussiveCondition = wordSet('إِن مَهْمَا أَيْنَمَا حَيْثُمَا');

const isSupposition = wordSet('إِن إِذَا');

/** The clause once an أنْ or أنّ clause has filled its first gap, and the cost of that. */
function filled(clause: Clause): { outer: Clause; cost: number } {
  const { verb, topic, subject, objects } = clause;
  if (!verb)
    return {
      outer: { ...clause, hasPredicate: true, standsAlone: true },
      cost: isBlank(clause) ? 4 : 0,
    };
  const isSubject =
    verb.agreement === '3ms' && !subject && !topic && (objects > 0 || verb.transitivity < 0.5);
  if (isSubject) return { outer: { ...clause, subject: verb }, cost: 0 };
  return { outer: { ...clause, objects: objects + 1, hasPredicate: hasCopula(clause) }, cost: 0 };
}

/** إنّ and her sisters take an attached pronoun as their topic. */
function withInna(clause: Clause, particle: Sense): Clause {
  const agreement = particle.pronoun ?? (particle.reading.lemma.endsWith('ا') ? '1p' : undefined);
  const topic: Sense | undefined = agreement && { ...particle, job: 'pronoun', agreement };
  return { ...clause, hasInna: true, topic };
}

function subordinate(outer: Clause, particle: Sense, index: number, isGoverned: boolean): Move {
  const { job, reading } = particle;
  const isArgument = (job === 'an' || job === 'anna') && !isGoverned && !particle.hasPreposition;
  const host = isArgument ? filled(outer) : { outer, cost: 0 };
  const clause = openClause(
    index,
    isArgument ? 'complement' : 'adverbial',
    host.outer,
    doerOf(outer),
  );
  clause.asks = isSupposition(reading.lemma);
  const lead: Move = { role: 'lead', cost: host.cost, clause };
  if (job === 'anna') return { ...lead, clause: withInna(clause, particle) };
  if (job === 'asLongAs') return { ...lead, awaits: 'verb' };
  if (job !== 'condition')
    return { ...lead, clause: { ...clause, mood: 'subjunctive' }, awaits: 'verb' };
  if (!isJussiveCondition(reading.lemma)) return lead;
  return { ...lead, clause: { ...clause, mood: 'jussive' }, awaits: 'verb' };
}

function movesIn(clause: Clause, particle: Sense, index: number): Move[] {
  const { job, pronoun, reading } = particle;
  const isFresh = !clause.verb && !clause.topic && !clause.hasInna;
  const adjunct: Move = { role: 'adjunct', cost: 0, clause: { ...clause, hasAdjunct: true } };
  const lead: Move = { role: 'lead', cost: 0, clause };
  switch (job) {
    case 'preposition':
      if (
        pronoun?.[0] === '1' &&
        clause.verb?.agreement === '1s' &&
        !['لِ', 'مَعَ'].includes(reading.lemma)
      )
        return [{ ...adjunct, cost: 6 }];
      return [
        {
          ...adjunct,
          cost: /^(?:حَتَّى|رُبَّ)$/.test(reading.lemma) ? 2 : 0,
          awaits: pronoun ? undefined : 'genitive',
        },
      ];
    case 'fusedRelative':
      return [{ ...lead, clause: openClause(index, 'relative', adjunct.clause, particle) }];
    case 'adverb':
      return [adjunct];
    case 'calling':
      return [
        { role: 'calling', cost: 0, clause: { ...clause, standsAlone: true }, awaits: 'called' },
      ];
    case 'interjection':
      return [{ ...lead, cost: 1, clause: { ...clause, standsAlone: true } }];
    case 'praise':
      return [{ ...lead, clause: { ...clause, topic: undefined, hasAdjunct: true, asks: true } }];
    case 'except': {
      // After a whole statement the exception is accusative. After a denial it fills the gap.
      const isWhole = (clause.verb || clause.hasPredicate) && !clause.isNegated && !clause.asks;
      return [
        isWhole
          ? { ...lead, cost: -1, awaits: 'excepted' }
          : { ...lead, cost: clause.isNegated || clause.hasAdjunct ? 0 : 3 },
      ];
    }
    case 'an':
    case 'anna':
    case 'purpose':
    case 'asLongAs':
    case 'condition':
      return [subordinate(clause, particle, index, false)];
    case 'denial':
      if (particle.hasPreposition) return [{ ...adjunct, awaits: 'genitive' }];
      return clause.verb || clause.hasPredicate ? [] : [{ ...lead, cost: 1, awaits: 'denied' }];
    case 'inna':
      return isFresh ? [{ ...lead, cost: -1, clause: withInna(clause, particle) }] : [];
    case 'wonder':
      return isFresh ? [{ ...lead, awaits: 'admired' }] : [];
    case 'question': {
      const objects = Number(reading.lemma === 'مَاذَا' && !particle.hasPreposition);
      const asked = isFresh ? clause : openClause(index, 'complement', filled(clause).outer);
      const cost = /^(?:مَا|مَن|لِمَ)$/.test(reading.lemma) ? (isFresh ? 2.5 : 6) : 0;
      return [{ ...lead, cost, clause: { ...asked, hasAdjunct: true, asks: true, objects } }];
    }
    default:
      return isFresh ? [{ ...lead, clause: { ...clause, asks: reading.lemma === 'هَل' } }] : [];
  }
}

/** What may follow a preposition, a construct or يا in place of a noun. */
function awaitedMoves({ awaits, clause, sense }: State, particle: Sense, index: number): Move[] {
  const { job } = particle;
  if (particle.conjunction || particle.hasPreposition) return [];
  if (awaits === 'called' && job === 'calling')
    return [{ role: 'governed', cost: 0, clause, awaits }];
  if (awaits === 'called' && job === 'inna') return movesIn(clause, particle, index);
  if (awaits === 'excepted') return movesIn(clause, particle, index);
  if (awaits !== 'genitive') return [];
  if (job === 'adverb' && !sense?.isOpen) return [{ role: 'governed', cost: 0, clause }];
  return job === 'an' || job === 'anna' ? [subordinate(clause, particle, index, true)] : [];
}

export function particleMoves(state: State, particle: Sense, hosts: Host[], index: number): Move[] {
  const { clause, nouns, awaits } = state;
  const { job, conjunction } = particle;
  if (job === 'preverb') {
    const isFree = !particle.hasPreposition && (!awaits || (awaits === 'verb' && !conjunction));
    return isFree ? [{ role: 'preverb', cost: 0, clause, nouns, awaits: 'verb' }] : [];
  }
  if (awaits) return awaitedMoves(state, particle, index);
  const moves = hosts.flatMap((host) => fromHost(movesIn(host.clause, particle, index), host));
  const compares =
    particle.reading.lemma === 'مِن' &&
    !!state.sense &&
    isElative(state.sense) &&
    !state.sense.isDefinite;
  if (compares) for (const move of moves) move.cost -= 2.5;
  const joinsNouns = job === 'conjunction' || (job === 'denial' && conjunction === 'wa');
  if (joinsNouns && nouns.length)
    moves.push({
      role: 'conjunct',
      cost: particle.reading.lemma === 'لَكِن' ? 5 : 0,
      clause,
      nouns,
      awaits: 'conjunct',
    });
  if (job === 'preposition' && conjunction === 'wa' && clause.hasAdjunct)
    moves.push({
      role: 'conjunct',
      cost: 0.2,
      clause,
      awaits: particle.pronoun ? undefined : 'genitive',
    });
  return moves;
}
