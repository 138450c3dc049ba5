import type { WordPart } from '../engine/words/describe/affixes';
import { PALETTES, type Scheme } from './theme';

/** The colour of each part of an analysed word, and the tint of its chips. */
export const WORD_COLORS: Record<Scheme, Record<WordPart, { letters: string; tint: string }>> = {
  light: {
    stem: { letters: PALETTES.light.ink, tint: '#DDEBDF' },
    prefix: { letters: '#26629B', tint: '#DCE8F4' },
    augment: { letters: '#86640A', tint: '#F3E4B5' },
    suffix: { letters: '#7A4593', tint: '#EADDF0' },
  },
  dark: {
    stem: { letters: PALETTES.dark.ink, tint: '#233A2A' },
    prefix: { letters: '#8FBFEE', tint: '#20344A' },
    augment: { letters: '#E2BE5A', tint: '#493B16' },
    suffix: { letters: '#D0A6E6', tint: '#3D2A48' },
  },
};
