export const CHANGE_KINDS = [
  'mark',
  'added',
  'dropped',
  'leftOut',
  'moved',
  'form',
  'synonym',
] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

/**
 * One difference from the user's text. `from` is empty for an addition, and `to` for a loss. What
 * is `dropped` takes no meaning with it, unlike what is `leftOut`.
 */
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

export const HALVES = ['sadr', 'ajuz', 'alone'] as const;

interface Hemistich {
  /** Fully vowelled. */
  words: ShownWord[];
  half: (typeof HALVES)[number];
  /** The meter and its form together: مجزوء الكامل */
  formName: string;
}

export interface Version {
  meter: string;
  hemistichs: Hemistich[];
  changes: Change[];
}

export type VersifyProblem = 'empty' | 'tooLong' | 'latin' | 'tooShort' | 'noFit';

export type Versified = { ok: true; versions: Version[] } | { ok: false; cause: VersifyProblem };

/** Work that pauses often, yielding how much of it is done, from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;
