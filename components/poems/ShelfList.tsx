import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { POEMS_TEXT } from '../../constants/strings/poems';
import { usePoems } from '../../contexts/PoemsContext';
import { useShelf } from '../../hooks/useShelf';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';
import { useFoundPoems, type FoundPoem } from './useFoundPoems';

interface Props {
  query: string;
  favouritesOnly?: boolean;
  /** What to do next when there is no poem at all. */
  emptyHint: string;
  renderPoem(found: FoundPoem): ReactElement;
  contentStyle?: ViewStyle;
}

/** Each letter of a search redraws every row, so few are kept beyond the screen. */
const DRAW_DISTANCE = 100;

function NothingListed({ query, emptyHint }: Pick<Props, 'query' | 'emptyHint'>) {
  const poems = usePoems();
  const shelf = useShelf();
  if (shelf.phase === 'unreadable') {
    return (
      <EmptyState icon="alert-triangle" {...POEMS_TEXT.unreadable}>
        <Button label={COMMON.retry} onPress={() => poems.list().catch(() => {})} />
      </EmptyState>
    );
  }
  if (shelf.poems.length === 0) {
    return <EmptyState icon="book-open" title={POEMS_TEXT.emptyTitle} hint={emptyHint} />;
  }
  if (query.trim()) return <EmptyState icon="search" {...POEMS_TEXT.noMatch} />;
  return <EmptyState icon="star" {...POEMS_TEXT.noFavourites} />;
}

/** The poems that pass a search and a filter, or the reason why there are none. */
export function ShelfList({ query, favouritesOnly, emptyHint, renderPoem, contentStyle }: Props) {
  const list = useRef<FlashListRef<FoundPoem>>(null);
  const { phase } = useShelf();
  const found = useFoundPoems(query);
  const listed = favouritesOnly ? found?.filter(({ poem }) => poem.isFavourite) : found;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, favouritesOnly]);

  if (!listed || phase === 'opening') return <Spinner />;
  if (listed.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.nothing}>
        <NothingListed query={query} emptyHint={emptyHint} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={list}
      data={listed}
      drawDistance={DRAW_DISTANCE}
      renderItem={({ item }) => renderPoem(item)}
      // An edited poem moves to the head of the list, where it should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // The keyboard hides the last rows. In a browser, `on-drag` would close it at every letter.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ nothing: { flexGrow: 1 } });
