import { ATTACHMENT_COUNT } from '../../../engine/words/frames';
import { SLOT_COUNT } from '../../../engine/words/grammar/inflection';
import { type Pattern, PATTERNS } from '../../../engine/words/grammar/patterns';
import { type Lexeme, Trait } from '../../../engine/words/types';

/** A lexeme in training, with what the corpora have said of it so far. */
export interface Entry {
  lexeme: Lexeme;
  base?: Entry;
  /** Its share of modern text, from the lemma list's log probabilities. */
  modernShare: number;
  /** A pseudo-count for being in a dictionary. */
  prior: number;
  takesObject: boolean;
  isGlossed?: boolean;
  count: number;
  /** Counts by slot, then by attachment. */
  uses: number[];
  costs: number[];
}

export const noUses = () => new Array<number>(SLOT_COUNT + ATTACHMENT_COUNT).fill(0);

export function newEntry(lexeme: Lexeme, prior: number, base?: Entry): Entry {
  return {
    lexeme,
    base,
    modernShare: 0,
    prior,
    takesObject: true,
    count: 0,
    uses: noUses(),
    costs: [],
  };
}

export function newLexeme(root: string, pattern: Pattern | undefined, traits: number): Lexeme {
  return { id: -1, root, pattern, listed: undefined, traits, baseId: -1, cost: 0 };
}

/** The traits that change a word's letters. */
export const SHAPE_TRAITS = Trait.ta | Trait.nisba | Trait.unchanged;

export const pairingOf = ({ root, pattern, traits }: Lexeme) =>
  `${root} ${pattern && PATTERNS.indexOf(pattern)} ${traits & SHAPE_TRAITS}`;
