import type { Mode } from '../meter/mode';
import { vernacularLetterChoices } from './letterChoices';
import { VERNACULAR_METERS } from './meters';

export const VERNACULAR_MODE: Mode = {
  meters: VERNACULAR_METERS,
  letterChoices: vernacularLetterChoices,
  readingBeam: 8,
  unusualCost: 5,
  breakCosts: {
    extraBeat: 7.5,
    extraConjunction: 7.5,
    missingBeat: 7.5,
    wrongBeat: 8.5,
    extraWord: 6,
    extraParticle: 5.5,
    missingWord: 7,
    wrongWord: 7.5,
    swappedWords: 5.7,
    perBeat: 0.4,
  },
  soundLimit: 10,
  recognitionLimit: 10,
  allowsTadwir: false,
};
