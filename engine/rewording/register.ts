import type { Scanner } from '../meter/types';
import type { Language } from './lexicon/language';

/** Fuṣḥā or vernacular: how it scans, and which words belong to it. */
export interface Register {
  isClassical: boolean;
  scanner: Scanner;
  language: Language;
}
