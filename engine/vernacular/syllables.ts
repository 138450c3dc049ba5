import type { VerseScan } from '../meter/types';

/** A scan as verse that is only counted shows it: no feet, and so nothing to break. */
export function countSyllables(scan: VerseScan, usual: number): VerseScan {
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
