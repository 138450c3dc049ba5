import { endingOf, type Ending } from './rawi';
import { sharedRawi, type LineRhyme, type SoundOf } from './sharedRawi';

export interface VerseEndings {
  /** Of the verse's last hemistich. */
  last: Ending;
  /** Null in a verse of one hemistich. */
  sadr: Ending | null;
}

export interface VerseRhyme {
  last: LineRhyme;
  /** Null unless the poem's ṣadrs keep a rhyme of their own. */
  sadr: LineRhyme | null;
}

export interface PoemRhyme {
  rawi: string | null;
  sadrRawi: string | null;
  verses: VerseRhyme[];
}

/** Takes cleaned hemistichs. */
export function endingsOf({ sadr, ajuz }: { sadr: string; ajuz?: string }): VerseEndings {
  return { last: endingOf(ajuz || sadr), sadr: ajuz ? endingOf(sadr) : null };
}

export function classicalRhyme(verses: readonly VerseEndings[]): PoemRhyme {
  const lasts = verses.map(({ last }) => last);
  const { rawi, lines } = sharedRawi(lasts, (letter) => letter);
  return { rawi, sadrRawi: null, verses: lines.map((last) => ({ last, sadr: null })) };
}

/** Letters that the dialects pronounce alike, or that are typed for one another. */
const DIALECT_SOUNDS: Record<string, string> = { ظ: 'ض', گ: 'ق', ڨ: 'ق', چ: 'ج', ڤ: 'ف', پ: 'ب' };
const dialectSound: SoundOf = (letter) => DIALECT_SOUNDS[letter] ?? letter;

/** Nabaṭī verse has two rhymes, one for the ṣadrs and one for the ʿajuzes. */
export function vernacularRhyme(verses: readonly VerseEndings[]): PoemRhyme {
  const lasts = sharedRawi(
    verses.map(({ last }) => last),
    dialectSound,
  );
  const sadrs = sharedRawi(
    verses.flatMap(({ sadr }) => sadr ?? []),
    dialectSound,
  );
  const sadrRawi = sadrs.lines.length > 1 ? sadrs.rawi : null;
  let sadrCount = 0;
  return {
    rawi: lasts.rawi,
    sadrRawi,
    verses: verses.map(({ sadr }, index) => ({
      last: lasts.lines[index],
      sadr: sadr && sadrRawi ? sadrs.lines[sadrCount++] : null,
    })),
  };
}
