import type { VerseText } from '../../poems/poemSchema';

/** What is written on the Display or on a card. */
export interface Passage {
  verses: VerseText[];
  title?: string;
  poet?: string;
}

export interface PoetsVerse extends VerseText {
  poet: string;
}

/** A passage as a screen reader should say it. */
export function readingOf({ title, verses, poet }: Passage): string {
  const lines = verses.map(({ sadr, ajuz }) => (ajuz ? `${sadr}، ${ajuz}` : sadr));
  return [title, ...lines, poet].filter(Boolean).join('. ');
}
