import {
  cleanHemistich,
  splitVerse,
  validateHemistich,
  type HemistichProblem,
} from '../../engine/text/hemistich';

export const HALVES = ['sadr', 'ajuz'] as const;

export type Half = (typeof HALVES)[number];

/** The two fields of a verse. Either may be empty. */
export type TypedVerse = Record<Half, string>;

export type VerseProblems = Partial<Record<Half, HemistichProblem>>;

export const filledHalves = (verse: TypedVerse) => HALVES.filter((half) => verse[half].trim());

/** The verse cleaned for scanning, or why each field cannot be scanned. */
export function checkVerse(typed: TypedVerse): {
  verse: TypedVerse | null;
  problems: VerseProblems;
} {
  const verse = { sadr: '', ajuz: '' };
  const problems: VerseProblems = {};
  for (const half of HALVES) {
    const check = validateHemistich(typed[half]);
    if (check.ok) verse[half] = check.text;
    else if (check.cause !== 'empty') problems[half] = check.cause;
  }
  if (problems.sadr || problems.ajuz) return { verse: null, problems };
  return verse.sadr || verse.ajuz
    ? { verse, problems }
    : { verse: null, problems: { sadr: 'empty' } };
}

/** The fields that show a cleaned verse. One that already reads so keeps its punctuation. */
export function refillVerse(typed: TypedVerse, verse: TypedVerse): TypedVerse {
  const fill = (half: Half) => (cleanHemistich(typed[half]) === verse[half] ? typed : verse)[half];
  return { sadr: fill('sadr'), ajuz: fill('ajuz') };
}

/** Moves the second half of a whole verse, typed in the first field, into the empty second one. */
export function spreadVerse(typed: TypedVerse): TypedVerse {
  return (typed.ajuz.trim() ? null : splitVerse(typed.sadr)) ?? typed;
}

function isOneKeystroke(before: string, after: string) {
  const [shorter, longer] = before.length < after.length ? [before, after] : [after, before];
  if (longer.length - shorter.length !== 1) return false;
  let at = 0;
  while (at < shorter.length && shorter[at] === longer[at]) at++;
  return longer.endsWith(shorter.slice(at));
}

/** The fields after an edit to one. A whole verse pasted into the first fills both. */
export function editVerse(typed: TypedVerse, half: Half, text: string): TypedVerse {
  const isPaste = half === 'sadr' && !isOneKeystroke(typed.sadr, text) && !splitVerse(typed.sadr);
  return (isPaste ? splitVerse(text) : null) ?? { ...typed, [half]: text };
}
