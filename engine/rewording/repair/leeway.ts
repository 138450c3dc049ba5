import type { Paraphrase } from '../wording/paraphrase';

/** The least that it costs to drop a word that carries meaning, such as a negation or a noun. */
export const ESSENTIAL_WORD_COST = 4.2;

/** What grammar and register let a repair do to a word. */
export interface WordLeeway {
  paraphrases: Paraphrase[];
  /** The cost of losing the و or ف that it opens with; infinite where that is a root letter. */
  unjoiningCost: number;
  /** Whether the conjunction is all that holds the word in its sentence. */
  needsConjunction: boolean;
  /** Its known vowellings, the one that its sentence asks for first. */
  vowellings: string[];
}

/** What may be done to a hemistich. */
export interface Leeway {
  words: WordLeeway[];
  /** The words that may come before each word, and after the last. */
  insertions: Paraphrase[][];
  /**
   * The cost of saying the words from `middle` up to `end` before those from `first` up to
   * `middle`; infinite where that would spoil a sound sentence.
   */
  movingCost(first: number, middle: number, end: number): number;
  /** How hard a wording of the hemistich is to read as a sentence, in nats. */
  strainOf(words: string[]): number;
}

/** A hemistich's words, with those of the verse before and after them. */
export interface Line {
  before: string[];
  words: string[];
  after: string[];
}
