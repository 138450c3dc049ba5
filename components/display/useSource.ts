import { usePoems } from '../../contexts/PoemsContext';
import { useShelf } from '../../hooks/useShelf';
import { poemOnShow, type DisplaySettings } from '../../services/display/displaySettings';
import { countVerses, verseAt } from '../../services/poems/verseSequence';
import { useLoaded } from '../looks/useLoaded';

/** The poem or favourites on show, and their verse at a position that loops. */
export function useSource(settings: DisplaySettings, position: number) {
  const poems = usePoems();
  const shelf = useShelf();
  const poem = poemOnShow(shelf.poems, settings.poemId);
  const source = { source: settings.source, poemId: poem?.id ?? null };
  const count = countVerses(shelf.poems, source);
  const key = [source.source, source.poemId, poem?.updatedAt, count, position].join();
  const verse = useLoaded(key, () => verseAt(poems, source, position));
  return {
    poem,
    count,
    verse: verse.value ?? null,
    favouriteCount: shelf.poems.filter(({ isFavourite }) => isFavourite).length,
    isEmpty: count === 0 && shelf.phase !== 'opening',
  };
}

export type Source = ReturnType<typeof useSource>;
