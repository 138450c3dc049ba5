/** Reads a text word by word, keeping the likeliest parses, to vowel it and find its phrases. */
import { byCost } from '../../meter/reader';
import type { Work } from '../types';
import { advance, conclude, START, type Token } from './advance';
import type { Sense } from './senses';
import type { Clause, Role, State } from './state';

export interface ParsedWord extends Token {
  index: number;
  sense: Sense;
  role: Role;
  /** Its clause, as that stood after this word. */
  clause: Clause;
  /** The next word completes it, as a genitive does a preposition. */
  leansOnNext: boolean;
}

/** A text that calls a woman, or a homeland, speaks to her throughout. */
function addressed(tokens: Token[]): Token[] {
  const called = tokens.find((_, index) => tokens[index - 1]?.senses[0].job === 'calling');
  if (called?.senses.find(({ job }) => job === 'noun')?.agreement !== '3fs') return tokens;
  const repriced = (sense: Sense) =>
    sense.agreement === '2ms' || sense.pronoun === '2ms'
      ? { ...sense, cost: sense.cost + 6 }
      : sense;
  return tokens.map((token) => ({ ...token, senses: token.senses.map(repriced).sort(byCost) }));
}

export function* parse(text: Token[]): Work<ParsedWord[]> {
  const tokens = addressed(text);
  let states = START;
  for (const [index, token] of tokens.entries()) {
    states = advance(states, token, index);
    yield index / tokens.length;
  }
  const words: ParsedWord[] = [];
  for (let state: State | undefined = conclude(states); state?.sense; state = state.earlier) {
    const index = tokens.length - 1 - words.length;
    const { sense, role, awaits } = state;
    const opensRelative = state.clause.id === index + 0.5;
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
