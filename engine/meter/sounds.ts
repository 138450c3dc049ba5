import type { Variation } from './types';

/** One way in which a written letter can sound. */
export interface Sound {
  /** Its index among the learned weights: unique within a mode, and below `MAX_SOUNDS`. */
  id: number;
  /** `1` for a moving letter and `0` for a still one. */
  beats: string;
  /** A sign per beat: `c` for the letter itself, `v` for its long vowel, or a literal letter. */
  writing: string;
  isDoubled: boolean;
  /** The mark that shows it, after any shadda. */
  mark: 'none' | 'vowel' | 'tanwin' | 'sukun';
  /** A liberty with the spelling, which the foot that holds this sound lists. */
  licence?: Variation;
}

export const MAX_SOUNDS = 31;

function sound(id: number, beats: string, writing: string, mark: Sound['mark']): Sound {
  return { id, beats, writing, isDoubled: writing.startsWith('cc'), mark };
}

export const SILENT = sound(0, '', '', 'none');
export const MOVING = sound(1, '1', 'c', 'vowel');
export const STILL = sound(2, '0', 'c', 'sukun');
export const DOUBLED = sound(3, '01', 'cc', 'vowel');
/** With an unwritten long vowel: ishbāʿ, a madda, or the alif of هذا. */
export const LONG = sound(4, '10', 'cv', 'vowel');
export const DOUBLED_LONG = sound(5, '010', 'ccv', 'vowel');
export const NUNATED = sound(6, '10', 'cن', 'tanwin');
export const DOUBLED_NUNATED = sound(7, '010', 'ccن', 'tanwin');
/** With a tanwīn whose nūn takes a vowel, because a still letter follows. */
export const LINKED = sound(8, '11', 'cن', 'tanwin');
export const DOUBLED_LINKED = sound(9, '011', 'ccن', 'tanwin');
