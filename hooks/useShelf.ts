import { usePoems } from '../contexts/PoemsContext';
import type { Shelf } from '../services/poems/poems';
import { useObserved } from './useObserved';

/** A summary of every poem, kept up to date. */
export function useShelf(): Shelf {
  return useObserved(usePoems().shelf);
}
