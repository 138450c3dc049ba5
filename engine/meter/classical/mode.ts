import type { Mode } from '../mode';
import { classicalLetterChoices } from './letterChoices';
import { libertyCost } from './liberties';
import { CLASSICAL_METERS } from './meters';

export const CLASSICAL_MODE: Mode = {
  meters: CLASSICAL_METERS,
  letterChoices: classicalLetterChoices,
  readingBeam: 10,
  unusualCost: 3.5,
  libertyCost,
  breakCosts: {
    extraBeat: 8,
    extraConjunction: 3.5,
    missingBeat: 8,
    wrongBeat: 9,
    extraWord: 6,
    extraParticle: 4,
    missingWord: 8,
    wrongWord: 6.3,
    swappedWords: 5.6,
    perBeat: 0.4,
  },
  soundLimit: 6.6,
  recognitionLimit: 9.5,
  allowsTadwir: true,
};
