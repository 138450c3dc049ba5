import { useSyncExternalStore } from 'react';

import type { Draft } from '../../../services/poems/draft';
import type { Poem } from '../../../services/poems/poemSchema';

/** Follows one value of the draft, so that a keystroke redraws only the field that it went into. */
export function useDraftPart<Part>(draft: Draft, pick: (poem: Poem) => Part): Part {
  return useSyncExternalStore(draft.poem.subscribe, () => pick(draft.poem.get()));
}
