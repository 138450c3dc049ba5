import type { Mode } from '../mode';
import { classicalLetterChoices } from './letterChoices';
import { CLASSICAL_METERS } from './meters';

export const CLASSICAL_MODE: Mode = {
  meters: CLASSICAL_METERS,
  letterChoices: classicalLetterChoices,
  breakCosts: {
    extraBeat: 8,
    extraConjunction: 6.5,
    missingBeat: 8,
    wrongBeat: 9,
    extraWord: 5.5,
    missingWord: 7.5,
    wrongWord: 7.5,
    swappedWords: 7.5,
    perBeat: 0.4,
  },
  recognitionLimit: 16,
  allowsTadwir: true,
};
