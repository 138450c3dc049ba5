import { useEffect, useState } from 'react';

import { usePoems } from '../../../contexts/PoemsContext';
import { shownVerse } from '../../../services/poems/poem';
import type { Poem } from '../../../services/poems/poemSchema';
import { matchedVerseIndex } from '../../../services/poems/search';
import type { FoundPoem } from '../useFoundPoems';

/** The verse that stands for a poem in the list: the one that a search matched, or its first. */
export function useMatchedVerse(found: FoundPoem) {
  const poems = usePoems();
  const [whole, setWhole] = useState<Poem | null>(null);
  const { id, updatedAt, firstVerse } = found.poem;
  const index = 'offset' in found ? (matchedVerseIndex(found) ?? 0) : 0;
  const needsWhole = index > 0;

  useEffect(() => {
    if (!needsWhole) return;
    let isCurrent = true;
    poems.read(id).then(
      (poem) => isCurrent && setWhole(poem),
      // The first verse stays in its place.
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [poems, id, updatedAt, needsWhole]);

  const matched = needsWhole && whole?.id === id ? whole.verses[index] : undefined;
  return { index, verse: matched ? shownVerse(matched) : firstVerse };
}
