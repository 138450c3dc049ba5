import type { Mode } from '../meter/mode';
import { vernacularLetterChoices } from './letterChoices';
import { VERNACULAR_METERS } from './meters';

export const VERNACULAR_MODE: Mode = {
  meters: VERNACULAR_METERS,
  letterChoices: vernacularLetterChoices,
  readingBeam: 8,
  unusualCost: 5,
  breakCosts: {
    extraBeat: 8,
    extraConjunction: 8,
    missingBeat: 8,
    wrongBeat: 9,
    extraWord: 6.3,
    extraParticle: 6,
    missingWord: 7.3,
    wrongWord: 8,
    swappedWords: 6,
    perBeat: 0.4,
  },
  soundLimit: 8.5,
  recognitionLimit: 10,
  allowsTadwir: false,
};
