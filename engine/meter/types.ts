import type { Mode } from './mode';
import type { Weights } from './weights';

export interface ScanRequest {
  sadr: string;
  ajuz?: string;
  /** Judges the verse in this meter (an id or an alias), whatever fits it best. */
  meter?: string;
  /** Narrows a pinned meter to one of its forms. */
  form?: string;
}

/** A ziḥāf or ʿilla. */
export interface Variation {
  id: string;
  name: string;
  explanation: string;
}

export interface MeterMatch {
  id: string;
  /** الكامل */
  name: string;
  form: string;
  /** The meter and its form together: مجزوء الكامل */
  formName: string;
}

export interface FootScan {
  /** This foot's slice of the prosodic writing. */
  text: string;
  /** What the text sounds, as `/` and `0` in reading order. */
  pattern: string;
  /** What the meter asks for here. It differs from `pattern` only in a broken foot. */
  expectedPattern: string;
  /** The vowelled name of `expectedPattern`: مَفَاعِلُنْ */
  name: string;
  /** The foot before any variation: مَفَاعِيلُنْ */
  baseName: string;
  variations: Variation[];
  isBroken: boolean;
}

export type BreakKind =
  | 'extraMoving'
  | 'extraStill'
  | 'missingMoving'
  | 'missingStill'
  | 'shouldMove'
  | 'shouldBeStill'
  | 'extraWord'
  | 'missingBefore'
  | 'missingAfter'
  | 'wrongWord'
  | 'swappedWords';

export interface Break {
  kind: BreakKind;
  /** Index into the hemistich's `words`. Of two swapped words, the first. */
  wordIndex: number;
  /** That word without its marks. */
  word: string;
  footIndex: number;
  /** The rhythm that the meter needs in place of the word (or both words), or in the gap. */
  expectedPattern: string;
}

export interface WordScan {
  /** The word as typed, after cleaning. */
  text: string;
  /** The word as it was read, with the marks that were typed or are near certain. */
  marked: string;
  pattern: string;
  /** Whether the line needed a reading that is much rarer than the word's usual one. */
  isUnusual: boolean;
}

export interface HemistichScan {
  /** The cleaned input. Word indexes count its space-separated words. */
  text: string;
  /** False when too little of it fits; its feet are then those of the nearest meter. */
  isRecognised: boolean;
  prosodicText: string;
  pattern: string;
  feet: FootScan[];
  /** 1 − broken feet / feet */
  confidence: number;
  brokenFootIndexes: number[];
  /** The words to mark as the cause, likeliest first. */
  brokenWordIndexes: number[];
  breaks: Break[];
  words: WordScan[];
  /** In a meter that is counted in syllables. There are then no feet and no breaks. */
  syllables?: { count: number; usual: number };
}

/** How badly a form fits, in nats above the best fit. */
export interface FormCost {
  meter: string;
  form: string;
  cost: number;
}

export interface VerseScan {
  /** Null when no hemistich is recognised. */
  meter: MeterMatch | null;
  /** The meter whose feet the hemistichs show: `meter` itself when that is not null. */
  nearest: MeterMatch;
  /** Other meters in which the verse is just as sound. */
  alternatives: MeterMatch[];
  hemistichs: HemistichScan[];
  /** The ʿarūḍ takes the ḍarb's shape and rhyme, as in a poem's first verse. */
  hasTasri: boolean;
  /** One word runs across both hemistichs. */
  hasTadwir: boolean;
  /** The forms that came close, best first. One that is absent fits far worse. */
  costs: FormCost[];
  /** In a vernacular scan: how much likelier its words are dialect than fuṣḥā, in nats. */
  dialectOdds?: number;
}

export interface WordReadingOption {
  /** Typed in place of the word, this spelling forces the reading. */
  spelling: string;
  pattern: string;
}

/** Both calls expect hemistichs that passed `validateHemistich`. */
export interface Scanner {
  mode: Mode;
  weights: Weights;
  scan(request: ScanRequest): VerseScan;
  /** The readings of one word besides the one that `scan` chose, likeliest first. */
  otherReadings(
    request: ScanRequest,
    hemistichIndex: number,
    wordIndex: number,
  ): WordReadingOption[];
}
