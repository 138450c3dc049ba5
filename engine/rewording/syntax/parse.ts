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
  /** The user wrote it with و or ف, even if its sense has since been parted from that. */
  isJoined: boolean;
}

const repriced = (tokens: Token[], costOf: (sense: Sense, token: Token, index: number) => number) =>
  tokens.map((token, index) => ({
    ...token,
    senses: token.senses
      .map((sense) => ({ ...sense, cost: sense.cost + costOf(sense, token, index) }))
      .sort(byCost),
  }));

/** A text that calls a woman, or a homeland, speaks to her throughout. */
function addressed(tokens: Token[]): Token[] {
  const called = tokens.find((_, index) => tokens[index - 1]?.senses[0].job === 'calling');
  if (called?.senses.find(({ job }) => job === 'noun')?.agreement !== '3fs') return tokens;
  return repriced(tokens, ({ agreement, pronoun }) =>
    agreement === '2ms' || pronoun === '2ms' ? 6 : 0,
  );
}

/** A writer who types hamzas does not leave one out, إلى is not إلا, and no text opens with ف. */
function byHabit(tokens: Token[]): Token[] {
  const hamzasOf = (text: string) => text.replace(/[^أإؤئ]/g, '');
  const typesHamzas = tokens.some(({ text }) => /[أإ]/.test(text));
  const costOf = ({ reading, conjunction }: Sense, { text }: Token, index: number) =>
    (typesHamzas && hamzasOf(reading.text) !== hamzasOf(text) ? 4 : 0) +
    (text.endsWith('ى') && reading.text.endsWith('ا') ? 6 : 0) +
    (!index && conjunction ? { wa: 1.5, fa: 4 }[conjunction] : 0);
  return repriced(tokens, costOf);
}

export function* parse(text: Token[]): Work<ParsedWord[]> {
  const tokens = byHabit(addressed(text));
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
      isJoined: !!sense.conjunction,
      leansOnNext: !!awaits || opensRelative,
    });
  }
  return words;
}
