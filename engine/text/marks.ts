export const FATHATAN = '\u064B';
export const DAMMATAN = '\u064C';
export const KASRATAN = '\u064D';
export const FATHA = '\u064E';
export const DAMMA = '\u064F';
export const KASRA = '\u0650';
export const SHADDA = '\u0651';
export const SUKUN = '\u0652';
export const DAGGER_ALIF = '\u0670';

const MARKS = /[\u064B-\u0652\u0670]/g;

export function stripMarks(text: string): string {
  return text.replace(MARKS, '');
}
