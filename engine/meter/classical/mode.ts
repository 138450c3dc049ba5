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
    extraConjunction: 3.7,
    missingBeat: 8,
    wrongBeat: 9,
    extraWord: 6.4,
    extraParticle: 4.2,
    missingWord: 8.4,
    wrongWord: 6.5,
    swappedWords: 6.1,
    perBeat: 0.4,
  },
  soundLimit: 6.6,
  recognitionLimit: 10,
  allowsTadwir: true,
};
