import { useEffect, useState } from 'react';

import { usePoems } from '../../contexts/PoemsContext';
import { useShelf } from '../../hooks/useShelf';
import type { PoemSummary } from '../../services/poems/poemSchema';
import { createSearch, type Search, type SearchHit } from '../../services/poems/search';

export type FoundPoem = SearchHit | { poem: PoemSummary };

/** Lets the list slide in and draw before the verses are read for searching. */
const PREPARE_AFTER_MS = 400;

/** The poems that hold the query, or null while the search is still being prepared. */
export function useFoundPoems(query: string): readonly FoundPoem[] | null {
  const poems = usePoems();
  const shelved = useShelf().poems;
  const [search, setSearch] = useState<Search | null>(null);
  const isWanted = query.trim() !== '';

  useEffect(() => {
    let isCurrent = true;
    async function prepare() {
      // If the verses cannot be read, the titles can still be searched.
      const prepared = await poems.prepareSearch().catch(() => createSearch(shelved, new Map()));
      if (isCurrent) setSearch(() => prepared);
    }
    const timer = setTimeout(prepare, isWanted ? 0 : PREPARE_AFTER_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [poems, shelved, isWanted]);

  if (!isWanted) return shelved.map((poem) => ({ poem }));
  return search && search(query);
}
