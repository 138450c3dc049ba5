import type { HemistichScan } from '../meter/types';

const LETTER_WITH_MARKS = /[^\s\u064B-\u0652][\u064B-\u0652]*/g;
const LAST_TWO_STILLS = /\/0\/*0$/;

/**
 * Al-Khalīl's qāfiya, in prosodic writing: from the line's last still letter back to the still one
 * before it, with the moving letter before that.
 */
export function qafiyaOf(scan: Pick<HemistichScan, 'prosodicText' | 'pattern'>): string | null {
  const length = LAST_TWO_STILLS.exec(scan.pattern)?.[0].length;
  const letters = [...scan.prosodicText.matchAll(LETTER_WITH_MARKS)];
  if (!length || length > letters.length) return null;
  return scan.prosodicText.slice(letters[letters.length - length].index);
}
