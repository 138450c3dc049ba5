export const CHANGE_KINDS = ['mark', 'added', 'dropped', 'moved', 'form', 'synonym'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** One difference from the user's text. `from` is empty for an addition, and `to` for a loss. */
export interface Change {
  kind: ChangeKind;
  from: string;
  to: string;
}

export interface ShownWord {
  text: string;
  isChanged: boolean;
}

export interface Suggestion {
  /** The whole hemistich, with enough marks to scan as sound. */
  text: string;
  words: ShownWord[];
  changes: Change[];
}

export interface Version {
  meter: string;
  /** The meter and its form together: مجزوء الكامل */
  formName: string;
  /** Fully vowelled. Each two make a verse, and the last may stand alone. */
  hemistichs: ShownWord[][];
  /** Those of the kind `dropped` are the parts left out. */
  changes: Change[];
}

export type VersifyProblem = 'empty' | 'tooLong' | 'latin' | 'tooShort' | 'noFit';

export type Versified = { ok: true; versions: Version[] } | { ok: false; cause: VersifyProblem };

/** Work that pauses often, yielding how much of it is done, from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;
