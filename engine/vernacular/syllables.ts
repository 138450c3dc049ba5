import type { BreakCosts, Mode } from '../meter/mode';
import { createScanner } from '../meter/scanner';
import type { Scanner, VerseScan } from '../meter/types';
import type { Weights } from '../meter/weights';
import { VERNACULAR_METERS } from './meters';

/** Breaks are made this cheap, so that no word is strained to reach the usual count. */
const BREAK_DISCOUNT = 0.4;

/** The usual count of a meter that is counted in syllables, or 0 for any other. */
export const usualSyllables = (meter: string | undefined) =>
  VERNACULAR_METERS.find(({ id }) => id === meter)?.syllables ?? 0;

function withoutFeet(scan: VerseScan): VerseScan {
  const usual = usualSyllables(scan.nearest.id);
  const hemistichs = scan.hemistichs.map((hemistich) => ({
    ...hemistich,
    isRecognised: true,
    feet: [],
    confidence: 1,
    brokenFootIndexes: [],
    brokenWordIndexes: [],
    breaks: [],
    syllables: { count: hemistich.pattern.replace(/0/g, '').length, usual },
  }));
  return { ...scan, meter: scan.nearest, hemistichs, hasTasri: false };
}

/** A scanner for verse that is only counted: it shows no feet, and so nothing can break. */
export function createSyllableCounter(mode: Mode, weights: Weights): Scanner {
  const breakCosts = { ...mode.breakCosts };
  for (const kind of Object.keys(breakCosts) as (keyof BreakCosts)[])
    breakCosts[kind] *= BREAK_DISCOUNT;
  const scanner = createScanner({ ...mode, breakCosts }, weights);
  return { ...scanner, scan: (request) => withoutFeet(scanner.scan(request)) };
}
