import type { Features } from '../types';
import type { Stem, StemKind } from './stems';

/** One cell of a conjugation or declension table. */
export interface Inflection {
  /** Unique among inflections of its stem kind; the model keeps its counts under this name. */
  name: string;
  kind: StemKind;
  /** The part of the table whose share of a lexeme's uses the model learns. */
  slot: number;
  features: Features;
  /** The person letter of the present tense. */
  prefix: string;
  /** The ending as it sounds after a sound stem. */
  ending: string;
  /** The poets' licence of giving tanwīn to a diptote. */
  isLicence?: boolean;
}

export const SLOT_COUNT = 6;

/** A stem and an ending after each has given way to the other. */
export interface Joined {
  stem: Stem;
  body: string;
  ending: string;
}

export const UNINFLECTED: Inflection = {
  name: '',
  kind: 'particle',
  slot: 0,
  features: {},
  prefix: '',
  ending: '',
};
