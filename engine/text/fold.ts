import { stripMarks } from './marks';

const FOLDED: Record<string, string> = {
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ٱ: 'ا',
  ؤ: 'ء',
  ئ: 'ء',
  ى: 'ي',
  ة: 'ه',
};
const FOLDABLE = /[أإآٱؤئىة]/g;

/** Cleaned text without the marks and spelling differences that people type inconsistently. */
export function foldSpelling(cleaned: string): string {
  return stripMarks(cleaned).replace(FOLDABLE, (letter) => FOLDED[letter]);
}
