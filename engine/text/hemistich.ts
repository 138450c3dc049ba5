import { cleanText, isArabic } from './clean';
import { stripMarks } from './marks';

const MIN_HEMISTICH_LENGTH = 2;
export const MAX_HEMISTICH_LENGTH = 80;

/** No amount of marks and tatweel stretches a verse this far, so longer text is not even read. */
const MAX_RAW_LENGTH = 4000;

export type HemistichProblem = 'empty' | 'tooShort' | 'tooLong' | 'latin' | 'digits' | 'symbols';

export type HemistichCheck = { ok: true; text: string } | { ok: false; cause: HemistichProblem };

function findProblem(cleaned: string): HemistichProblem | null {
  if (/[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F]/.test(cleaned)) return 'latin';
  if (/\p{Nd}/u.test(cleaned)) return 'digits';
  if (!isArabic(cleaned)) return 'symbols';
  const bare = stripMarks(cleaned);
  if (!bare) return 'empty';
  if (bare.length < MIN_HEMISTICH_LENGTH) return 'tooShort';
  return bare.length > MAX_HEMISTICH_LENGTH ? 'tooLong' : null;
}

/** Cleaned text in which every word opens with a letter: a mark typed after a space goes back. */
export function cleanHemistich(raw: string): string {
  return cleanText(raw)
    .replace(/ (?=[\u064B-\u0652\u0670])/g, '')
    .replace(/^[\u064B-\u0652\u0670]+ ?/, '');
}

/** The cleaned text of a hemistich, or why it cannot be scanned. */
export function validateHemistich(raw: string): HemistichCheck {
  if (raw.length > MAX_RAW_LENGTH) return { ok: false, cause: 'tooLong' };
  const text = cleanHemistich(raw);
  const cause = findProblem(text);
  return cause ? { ok: false, cause } : { ok: true, text };
}

/** Surest first: dots and runs of spaces also turn up inside a hemistich. */
const DIVIDERS = [/[*٭✽❊=|\t\r\n\u2028\u2029]/, /[/\\]/, /…|\.{2,}/, /\s{3,}/, /\s{2}/];

/** The two hemistichs of a pasted whole verse, or null when the text is not plainly two parts. */
export function splitVerse(raw: string): { sadr: string; ajuz: string } | null {
  if (raw.length > MAX_RAW_LENGTH) return null;
  for (const divider of DIVIDERS) {
    const parts = raw.split(divider).filter((part) => cleanHemistich(part));
    if (parts.length === 2) return { sadr: parts[0].trim(), ajuz: parts[1].trim() };
    if (parts.length > 2) return null;
  }
  return null;
}
