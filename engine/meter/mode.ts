import type { Reading } from './reader';
import type { Sound } from './sounds';
import type { Meter } from './table';
import type { Word } from './words';

/** What follows a word: a word that opens on a moving or a still letter, or the hemistich's end. */
export const FOLLOWERS = ['moving', 'still', 'caesura', 'rhyme'] as const;
export type Follower = (typeof FOLLOWERS)[number];

/** A word in its surroundings. */
export interface Place {
  word: Word;
  before: Word | undefined;
  after: Word | undefined;
  opensLine: boolean;
  follower: Follower;
  /** `markingOf` the whole verse: the fuller it is, the more a missing mark says. */
  marking: number;
}

/** A sound that spelling allows, and how unlikely it is (in nats) before anything is learned. */
export interface Choice {
  sound: Sound;
  cost: number;
}

/** The sounds open to a letter after the previous letter's sound. Never empty. */
export type LetterChoices = (place: Place, index: number, previous: Sound | undefined) => Choice[];

/** What each kind of break costs, in nats. Higher costs mean fewer false alarms and more misses. */
export interface BreakCosts {
  extraBeat: number;
  /** The extra beat is a و that opens its word. */
  extraConjunction: number;
  missingBeat: number;
  wrongBeat: number;
  extraWord: number;
  /** The extra word has two letters. It costs nothing for its beats. */
  extraParticle: number;
  missingWord: number;
  wrongWord: number;
  swappedWords: number;
  /** Added for each beat of an extra or a wrong word. */
  perBeat: number;
}

/** All that sets one kind of verse apart, besides its learned weights. */
export interface Mode {
  meters: Meter[];
  letterChoices: LetterChoices;
  /** A word's readings that cost this much more than its likeliest are not tried. */
  readingBeam: number;
  /** A word is shown as unusually read when its reading costs more than this. */
  unusualCost: number;
  /** What is added to a reading's cost when a verse is judged, though not in training. */
  libertyCost?: (reading: Reading, verse: Word[]) => number;
  breakCosts: BreakCosts;
  /** The most strain (see `strainOf`) that a sound verse may have, and a broken one. */
  soundLimit: number;
  recognitionLimit: number;
  allowsTadwir: boolean;
}
