import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { COMMON } from '../../../constants/strings/common';
import { POEMS_TEXT } from '../../../constants/strings/poems';
import { SPACE } from '../../../constants/theme';
import { usePoems } from '../../../contexts/PoemsContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useShelf } from '../../../hooks/useShelf';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { SearchField } from '../SearchField';
import { ShelfList } from '../ShelfList';
import { PoemCard } from './PoemCard';

const FILTERS = [
  { value: false, label: POEMS_TEXT.all },
  { value: true, label: POEMS_TEXT.favouritesOnly },
];

export function PoemsScreen() {
  const poems = usePoems();
  const shelf = useShelf();
  const router = useRouter();
  const { crypto } = useServices();
  const [query, setQuery] = useState('');
  const [favouritesOnly, setFavouritesOnly] = useState(false);

  // One id for each visit, so that a double tap opens one editor.
  const newId = useRef('');
  useFocusEffect(useCallback(() => void (newId.current = crypto.randomId()), [crypto]));

  const startPoem = () =>
    router.navigate({ pathname: '/poems/[id]', params: { id: newId.current, isNew: 1 } });

  return (
    <Screen
      holdsList
      title={POEMS_TEXT.title}
      pinned={
        shelf.poems.length > 0 && (
          <>
            <SearchField value={query} onChange={setQuery} />
            <Segments
              label={POEMS_TEXT.filter}
              options={FILTERS}
              value={favouritesOnly}
              onChange={setFavouritesOnly}
            />
          </>
        )
      }
      footer={
        <>
          {shelf.hasUnsaved && (
            <Notice tone="error" message={POEMS_TEXT.unsaved}>
              <Button compact label={COMMON.retry} onPress={poems.saveDrafts} />
            </Notice>
          )}
          <Button tone="primary" icon="plus" label={POEMS_TEXT.newPoem} onPress={startPoem} />
        </>
      }
    >
      <ShelfList
        query={query}
        favouritesOnly={favouritesOnly}
        emptyHint={POEMS_TEXT.emptyHint}
        renderPoem={(found) => <PoemCard found={found} />}
        contentStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACE.page, paddingTop: SPACE.xs } });
