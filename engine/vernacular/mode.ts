import { CLASSICAL_MODE } from '../meter/classical/mode';
import type { Mode } from '../meter/mode';
import { vernacularLetterChoices } from './letterChoices';
import { VERNACULAR_METERS } from './meters';

export const VERNACULAR_MODE: Mode = {
  meters: VERNACULAR_METERS,
  letterChoices: vernacularLetterChoices,
  breakCosts: { ...CLASSICAL_MODE.breakCosts },
  soundLimit: 16,
  recognitionLimit: 16,
  allowsTadwir: false,
};
