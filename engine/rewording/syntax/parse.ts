/** Reads a text word by word, keeping the likeliest parses, to vowel it and find its phrases. */
import { byCost } from '../../meter/reader';
import type { Work } from '../types';
import { hostsOf, type Host } from './hosts';
import { nounMoves } from './nounMoves';
import { particleMoves } from './particleMoves';
import type { Sense } from './senses';
import { agreementCost, endingCost, openClause } from './state';
import type { Clause, Joint, Move, Role, State } from './state';
import { verbMoves } from './verbMoves';

export interface Token {
  text: string;
  /** Never empty. */
  senses: Sense[];
  /** The punctuation before it. */
  pause: 'none' | 'comma' | 'stop';
}

export interface ParsedWord extends Token {
  index: number;
  sense: Sense;
  role: Role;
  /** Its clause, as that stood after this word. */
  clause: Clause;
  /** The next word completes it, as a genitive does a preposition. */
  leansOnNext: boolean;
}

const WIDTH = 14;
const BEAM = 11;
/** The cost of a word that no rule can place, after which the parse starts afresh. */
const RESTART_COST = 14;
const NOMINAL: Sense['job'][] = ['noun', 'pronoun', 'demonstrative'];

/** A relative noun takes its place in one clause and opens another. */
function relativeMoves(
  state: State,
  sense: Sense,
  hosts: Host[],
  index: number,
  isAdjacent: boolean,
) {
  const opening = (move: Move, antecedent: Sense): Move => ({
    ...move,
    clause: openClause(index + 0.5, 'relative', move.clause, antecedent),
    nouns: [],
  });
  const describes = sense.job === 'relative' && !state.awaits && !sense.hasPreposition;
  const heads = describes ? state.nouns.filter(({ isDefinite }) => isDefinite) : [];
  return [
    ...nounMoves(state, sense, hosts, isAdjacent).map((move) => opening(move, sense)),
    ...heads.map((head) => {
      const cost = agreementCost(head, sense.agreement) - 1.5;
      return opening({ role: 'adjective', cost, clause: state.clause }, head);
    }),
  ];
}

function movesOf(state: State, sense: Sense, hosts: Host[], index: number, joint: Joint): Move[] {
  const isAdjacent = joint === 'none';
  if (sense.job === 'verb') return verbMoves(state, sense, hosts, index, isAdjacent);
  if (NOMINAL.includes(sense.job)) return nounMoves(state, sense, hosts, isAdjacent);
  if (sense.job === 'relative' || sense.job === 'whoever')
    return relativeMoves(state, sense, hosts, index, isAdjacent);
  return particleMoves(state, sense, hosts, index);
}

function jointOf(state: State, sense: Sense, { pause }: Token): Joint {
  if (state.role === 'preverb') return state.joint;
  if (pause === 'stop') return pause;
  if (sense.job === 'conjunction' || (sense.job === 'inna' && !state.clause.standsAlone))
    return sense.conjunction ?? 'wa';
  return sense.conjunction ?? pause;
}

function mention(
  { mentioned }: State,
  { job, agreement, pronoun, reading }: Sense,
  role: Role,
): string {
  const addresses = role === 'calling' ? '2ms2fs2mp' : '';
  const names =
    (job === 'noun' && role !== 'adjective') ||
    job === 'pronoun' ||
    reading.features.tense === 'imperative';
  return mentioned + addresses + (names ? agreement : '') + (pronoun?.[0] === '2' ? pronoun : '');
}

function advance(states: State[], token: Token, index: number): State[] {
  const next: State[] = [];
  let limit = Infinity;
  for (const earlier of states) {
    const isCut = token.pause !== 'none' && earlier.awaits;
    const nouns = token.pause === 'stop' ? [] : earlier.nouns;
    const state = token.pause === 'none' ? earlier : { ...earlier, nouns, awaits: undefined };
    const hosts: Partial<Record<Joint, Host[]>> = {};
    for (const sense of token.senses) {
      const base = state.cost + sense.cost + (isCut ? RESTART_COST : 0);
      if (base > limit) break;
      const joint = jointOf(state, sense, token);
      for (const move of movesOf(
        state,
        sense,
        (hosts[joint] ??= hostsOf(state, joint, index)),
        index,
        joint,
      )) {
        const { role, clause, awaits } = move;
        const cost = base + move.cost;
        if (cost >= limit) continue;
        limit = Math.min(limit, cost + BEAM);
        const mentioned = mention(state, sense, role);
        next.push({
          cost,
          sense,
          role,
          clause,
          awaits,
          nouns: move.nouns ?? [],
          mentioned,
          joint,
          earlier,
        });
      }
    }
  }
  const seen = new Set<string>();
  return next.sort(byCost).filter((state) => {
    if (state.cost > limit || seen.size >= WIDTH) return false;
    const key = outlook(state, token);
    return !seen.has(key) && seen.add(key);
  });
}

/** Alike for states that will treat the rest of the text alike. */
function outlook({ sense, role, clause, awaits, nouns }: State, { senses }: Token): string {
  let key = `${senses.indexOf(sense as Sense)}${role}${awaits}${nouns.length}`;
  for (let open: Clause | undefined = clause; open; open = open.outer) {
    const { id, link, verb, topic, subject, objects, hasPredicate } = open;
    key += `${id}${link}${verb?.reading.text}${topic?.agreement}${!subject}${objects}${hasPredicate}`;
  }
  return key;
}

function restart(earlier: State, { senses: [sense] }: Token, index: number): State {
  const clause = { ...openClause(index, 'main'), standsAlone: true };
  const cost = earlier.cost + RESTART_COST;
  return { ...earlier, cost, sense, role: 'lead', clause, awaits: undefined, nouns: [], earlier };
}

export function* parse(tokens: Token[]): Work<ParsedWord[]> {
  const clause = openClause(-1, 'main');
  const blank = { sense: undefined, awaits: undefined, earlier: undefined };
  let states: State[] = [
    { ...blank, cost: 0, role: 'lead', clause, nouns: [], mentioned: '', joint: 'none' },
  ];
  for (const [index, token] of tokens.entries()) {
    const next = advance(states, token, index);
    states = next.length ? next : [restart(states[0], token, index)];
    yield index / tokens.length;
  }
  const [best] = states
    .map((state) => {
      const cost = state.cost + endingCost(state.clause, state.mentioned);
      return { ...state, cost: cost + (state.awaits ? RESTART_COST : 0) };
    })
    .sort(byCost);
  const words: ParsedWord[] = [];
  for (let state: State | undefined = best; state?.sense; state = state.earlier) {
    const index = tokens.length - 1 - words.length;
    const { sense, role, awaits } = state;
    const opensRelative = state.clause.id > index;
    let own = (opensRelative && state.clause.outer) || state.clause;
    if (role === 'preverb' && words.length) own = words[0].clause;
    words.unshift({
      ...tokens[index],
      index,
      sense,
      role,
      clause: own,
      leansOnNext: !!awaits || opensRelative,
    });
  }
  return words;
}
