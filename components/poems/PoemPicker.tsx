import { useState, type ReactNode } from 'react';

import { POEM_PICKER } from '../../constants/strings/poems';
import { useShelf } from '../../hooks/useShelf';
import type { PoemSummary } from '../../services/poems/poemSchema';
import { ListRow } from '../ui/ListRow';
import { Rule } from '../ui/Rule';
import { Sheet } from '../ui/Sheet';
import { describePoem } from './describePoem';
import { SearchField } from './SearchField';
import { ShelfList } from './ShelfList';

interface Props {
  title?: string;
  emptyHint?: string;
  selectedId?: string | null;
  footer?: ReactNode;
  onPick(poem: PoemSummary): void;
  onClose(): void;
}

/** A list this short is quicker to read than to search. */
const MOST_WITHOUT_SEARCH = 5;

export function PoemPicker({ title, emptyHint, selectedId, footer, onPick, onClose }: Props) {
  const [query, setQuery] = useState('');
  const isLong = useShelf().poems.length > MOST_WITHOUT_SEARCH;
  return (
    <Sheet holdsList title={title ?? POEM_PICKER.title} footer={footer} onClose={onClose}>
      {isLong && <SearchField value={query} onChange={setQuery} />}
      <ShelfList
        query={query}
        emptyHint={emptyHint ?? POEM_PICKER.emptyHint}
        renderPoem={({ poem }) => (
          <>
            <ListRow
              icon={poem.isFavourite ? 'star' : 'book-open'}
              title={poem.title}
              hint={describePoem(poem)}
              selected={selectedId === undefined ? undefined : poem.id === selectedId}
              onPress={() => onPick(poem)}
            />
            <Rule />
          </>
        )}
      />
    </Sheet>
  );
}
