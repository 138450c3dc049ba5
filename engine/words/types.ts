import type { Enclitic, Proclitic } from './grammar/clitics';
import type { Pattern } from './grammar/patterns';

export type WordClass = 'verb' | 'noun' | 'adjective' | 'name' | 'particle';
export type Gender = 'masculine' | 'feminine';
export type GrammaticalNumber = 'singular' | 'dual' | 'plural';
type Tense = 'past' | 'present' | 'imperative';
export type Mood = 'indicative' | 'subjunctive' | 'jussive' | 'energetic';
export type Case = 'nominative' | 'accusative' | 'genitive';
export type State = 'indefinite' | 'definite' | 'construct';

export interface Features {
  person?: 1 | 2 | 3;
  gender?: Gender;
  number?: GrammaticalNumber;
  tense?: Tense;
  voice?: 'active' | 'passive';
  /** An imperative is `jussive` unless it has the emphatic nūn. */
  mood?: Mood;
  case?: Case;
  state?: State;
}

/** What a noun's pattern does not tell about it, as bits of `Lexeme.traits`. */
export const Trait = {
  /** The dictionary form ends in ة. */
  ta: 1,
  nisba: 2,
  /** Keeps a weak or doubled radical that its pattern usually changes: استحوذ، حِوار. */
  unchanged: 4,
  adjective: 8,
  name: 16,
  feminine: 32,
  human: 64,
  verbalNoun: 128,
  elative: 256,
  diptote: 512,
  /** The corpora never showed this root in this pattern. */
  guessed: 1024,
} as const;

/** A word that the grammar does not derive: a function word, loanword, name or irregular noun. */
export interface ListedWord {
  /** The model keeps its counts under this name, which the vowellings of one word share. */
  name: string;
  sounds: string;
  /** Its part of speech in school terms, when the pattern does not give it. */
  label: string;
  meaning: string;
  /** Present on words that never decline. */
  particle?: {
    afterPreposition: boolean;
    /** Its sounds before a pronoun, if it takes one. */
    host?: string;
    firstPerson: Enclitic[];
  };
  wazn?: string;
  note?: string;
  /** The singular, if this is a plural. */
  singular?: string;
  /** Set on a stem that is never said without the ending of this number: اثنان، بنون. */
  onlyNumber?: GrammaticalNumber;
}

/** One dictionary word, or one broken plural or feminine of one: a root poured into a pattern. */
export interface Lexeme {
  /** The record that prices its uses: its own or, when it is guessed, its pattern's. */
  id: number;
  /** Joined radicals with every hamza as ء; empty when the word has no root. */
  root: string;
  pattern?: Pattern;
  listed?: ListedWord;
  traits: number;
  /** The record of the singular or masculine that this is a form of, or -1. */
  baseId: number;
  cost: number;
}

/** A word's inflection and what is attached to it: all that a synonym has to take over. */
export interface Form {
  proclitics: readonly Proclitic[];
  features: Features;
  enclitics: readonly Enclitic[];
}

export interface Reading extends Form {
  /** The whole word, fully vowelled. */
  text: string;
  /** Vowelled dictionary form with no final vowel; the singular for a broken plural. */
  lemma: string;
  root: string;
  /** The wazn of the stem's dictionary form; empty when the word has none. */
  pattern: string;
  wordClass: WordClass;
  /** Negative log probability, in nats. */
  cost: number;
  lexeme: Lexeme;
}
