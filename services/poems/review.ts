import { overallVerdict, type OverallVerdict, type Verdict } from '../../engine/poem/verdict';
import {
  classicalRhyme,
  vernacularRhyme,
  type PoemRhyme,
  type VerseRhyme,
} from '../../engine/rhyme/poemRhyme';
import type { HemistichProblem } from '../../engine/text/hemistich';
import { cleanVerse, currentMark, currentSettlement } from './marks';
import type { Poem } from './poemSchema';

export interface VerseReview {
  verdict: Verdict;
  rhyme: VerseRhyme;
}

/** `waiting` is a verse written or changed since the scan. */
export type Finding = OverallVerdict | 'strayRhyme' | 'unscannable' | 'waiting';

/** What the last scan says of the poem as it now stands. */
export interface PoemReview extends Pick<PoemRhyme, 'rawi' | 'sadrRawi'> {
  formName: string;
  /** By verse id: its marks, or why it cannot be scanned. */
  verses: Map<string, VerseReview | HemistichProblem>;
  /** The places of the verses with each finding. */
  places: Record<Finding, number[]>;
}

const RHYMES = { classical: classicalRhyme, vernacular: vernacularRhyme };

export function reviewPoem(poem: Poem): PoemReview | null {
  const settled = currentSettlement(poem);
  if (!settled) return null;
  const verses: PoemReview['verses'] = new Map();
  const places: PoemReview['places'] = {
    sound: [],
    counted: [],
    broken: [],
    unrecognised: [],
    strayRhyme: [],
    unscannable: [],
    waiting: [],
  };

  const judged = poem.verses.flatMap((verse, place) => {
    const text = cleanVerse(verse);
    if (text === 'empty') return [];
    if (typeof text === 'string') {
      verses.set(verse.id, text);
      places.unscannable.push(place);
      return [];
    }
    const verdict = currentMark(poem, verse)?.verdict;
    places[verdict ? overallVerdict(verdict) : 'waiting'].push(place);
    return verdict ? { id: verse.id, place, verdict, line: text.line } : [];
  });

  const rhymes = RHYMES[poem.dialect](judged.map(({ line }) => line));
  judged.forEach(({ id, place, verdict }, index) => {
    const rhyme = rhymes.verses[index];
    verses.set(id, { verdict, rhyme });
    if (rhyme.last.strays || rhyme.sadr?.strays) places.strayRhyme.push(place);
  });
  return { ...rhymes, formName: settled.formName, verses, places };
}
