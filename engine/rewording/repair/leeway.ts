import type { Paraphrase } from '../wording/paraphrase';

/** What grammar and register let a repair do to each word of a hemistich. */
export interface WordLeeway {
  paraphrases: Paraphrase[];
  /** The cost of parting it from the word before it, or of bringing another word there. */
  cutCost: number;
  /** The cost of losing the و or ف that it opens with; infinite where that is a root letter. */
  unjoiningCost: number;
}

export interface Leeway {
  words: WordLeeway[];
  /** The words that may come before each word, and after the last. */
  insertions: Paraphrase[][];
}

/** A hemistich's words, with those of the verse before and after them. */
export interface Line {
  before: string[];
  words: string[];
  after: string[];
}
