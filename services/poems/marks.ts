import type { Line } from '../../engine/poem/scanPoem';
import { validateHemistich, type HemistichProblem } from '../../engine/text/hemistich';
import { fingerprint } from './fingerprint';
import { shownVerse } from './poem';
import type { Mark, Poem, Verse, VerseText } from './poemSchema';

/** A verse as the scanner takes it. */
export interface CleanVerse {
  line: Line;
  halfCount: number;
  /** Of the cleaned text, so that punctuation and tatweel can change without a new charge. */
  fingerprint: number;
}

function clean(verse: VerseText): CleanVerse | HemistichProblem {
  const { sadr, ajuz } = shownVerse(verse);
  const halves: string[] = [];
  for (const check of (ajuz ? [sadr, ajuz] : [sadr]).map(validateHemistich)) {
    if (!check.ok) return check.cause;
    halves.push(check.text);
  }
  return {
    line: { sadr: halves[0], ajuz: halves[1] },
    halfCount: halves.length,
    fingerprint: fingerprint(halves.join('\n')),
  };
}

const cleaned = new WeakMap<VerseText, CleanVerse | HemistichProblem>();

/** The verse ready to scan, or why it cannot be. Only an edited verse is worked out again. */
export function cleanVerse(verse: VerseText): CleanVerse | HemistichProblem {
  const result = cleaned.get(verse) ?? clean(verse);
  cleaned.set(verse, result);
  return result;
}

/** The verse's mark, if that was made for its present text. */
export function currentMark({ marks }: Pick<Poem, 'marks'>, verse: Verse): Mark | null {
  if (!(verse.id in marks)) return null;
  const text = cleanVerse(verse);
  const mark = marks[verse.id];
  return typeof text !== 'string' && text.fingerprint === mark.of ? mark : null;
}

/** What the verdicts were reached in, unless the poet has since chosen another meter or mode. */
export function currentSettlement({ settled, dialect, meter }: Poem): Poem['settled'] {
  return settled?.dialect === dialect && settled.meter === meter ? settled : null;
}
