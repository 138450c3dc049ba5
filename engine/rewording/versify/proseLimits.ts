import { cleanText } from '../../text/clean';
import { stripMarks } from '../../text/marks';
import type { VersifyProblem } from '../types';

export const MAX_PROSE_LENGTH = 500;
/** No amount of marks stretches a text this far, so a longer one is not even counted. */
const MAX_RAW_LENGTH = 4 * MAX_PROSE_LENGTH;

/** The length that the limit applies to: vowel marks are free. */
export const proseLength = (text: string) =>
  text.length > MAX_RAW_LENGTH ? text.length : [...stripMarks(text)].length;

export function findProseProblem(text: string): VersifyProblem | null {
  if (proseLength(text) > MAX_PROSE_LENGTH) return 'tooLong';
  const cleaned = cleanText(text);
  if (/[A-Za-z]/.test(cleaned)) return 'latin';
  return /[ء-ي]/.test(cleaned) ? null : 'empty';
}
