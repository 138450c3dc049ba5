import { cleanText, isArabic } from '../text/clean';
import { stripMarks } from '../text/marks';

export type WordProblem = 'empty' | 'notArabic' | 'manyWords' | 'tooShort' | 'tooLong';

const FEWEST_WORD_LETTERS = 2;
export const MOST_WORD_LETTERS = 15;
/** No word is longer than this, however many marks and tatweels it carries; cleaning a paste is slow. */
const LONGEST_INPUT = 500;

/** The cleaned word, or why the input is not one Arabic word of 2 to 15 letters. */
export function checkWord(input: string): { word: string } | { problem: WordProblem } {
  const trimmed = input.trim();
  if (trimmed.length > LONGEST_INPUT) return { problem: 'tooLong' };
  const word = cleanText(trimmed);
  if (!word) return { problem: 'empty' };
  if (!isArabic(word)) return { problem: 'notArabic' };
  if (word.includes(' ')) return { problem: 'manyWords' };
  const { length } = stripMarks(word);
  if (length < FEWEST_WORD_LETTERS) return { problem: 'tooShort' };
  return length > MOST_WORD_LETTERS ? { problem: 'tooLong' } : { word };
}
