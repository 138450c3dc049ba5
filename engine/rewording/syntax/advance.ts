/** One step of the parser: the likeliest states after one more word. */
import { byCost } from '../../meter/reader';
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

function successors(states: State[], token: Token, index: number): State[] {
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
  // What the unfinished clauses will cost to close counts already, in part.
  const ranked = next.map((state) => ({
    state,
    cost: state.cost + 0.6 * endingCost(state.clause.outer),
  }));
  return ranked
    .sort(byCost)
    .map(({ state }) => state)
    .filter((state) => {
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

export const START: State[] = [
  {
    cost: 0,
    sense: undefined,
    role: 'lead',
    clause: openClause(-1, 'main'),
    awaits: undefined,
    nouns: [],
    mentioned: '',
    joint: 'none',
    earlier: undefined,
  },
];

export function advance(states: State[], token: Token, index: number): State[] {
  const next = successors(states, token, index);
  return next.length ? next : [restart(states[0], token, index)];
}

/** The best of some states, at its cost if the text ends there. */
export const conclude = (states: State[]): State =>
  states
    .map((state) => ({
      ...state,
      cost: state.cost + endingCost(state.clause) + (state.awaits ? RESTART_COST : 0),
    }))
    .sort(byCost)[0];
