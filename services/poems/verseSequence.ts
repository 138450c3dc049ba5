import { shownVerse } from './poem';
import type { Poems } from './poems';
import type { PoemSummary, VerseText } from './poemSchema';

interface VerseSource {
  source: 'poem' | 'favourites';
  poemId: string | null;
}

interface CreditedVerse extends VerseText {
  title: string;
  /** Empty if the poem names no poet. */
  poet: string;
}

const FAVOURITES: VerseSource = { source: 'favourites', poemId: null };

function poemsOf(shelf: readonly PoemSummary[], { source, poemId }: VerseSource) {
  return shelf.filter((poem) => (source === 'poem' ? poem.id === poemId : poem.isFavourite));
}

export function countVerses(shelf: readonly PoemSummary[], source: VerseSource): number {
  return poemsOf(shelf, source).reduce((sum, poem) => sum + poem.verseCount, 0);
}

const oldestFirst = (a: PoemSummary, b: PoemSummary) =>
  (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt) ? -1 : 1;

/** The verse at a position that loops both ways. It reads one poem, however many the source has. */
export async function verseAt(
  poems: Poems,
  source: VerseSource,
  position: number,
): Promise<CreditedVerse | null> {
  const shelf = await poems.list();
  const count = countVerses(shelf, source);
  let index = ((position % count) + count) % count;
  for (const { id, title, poet, verseCount } of poemsOf(shelf, source).sort(oldestFirst)) {
    if (index < verseCount) {
      const verse = (await poems.read(id))?.verses[index];
      return verse ? { ...shownVerse(verse), title, poet } : null;
    }
    index -= verseCount;
  }
  return null;
}

/** A prime stride visits every verse, without spending weeks on end in one poem. */
const DAILY_STRIDE = 1_000_003;

export function favouriteVerseOfDay(poems: Poems, day: number): Promise<CreditedVerse | null> {
  return verseAt(poems, FAVOURITES, day * DAILY_STRIDE);
}
