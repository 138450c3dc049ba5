import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { COMMON } from '../../../constants/strings/common';
import { EDITOR } from '../../../constants/strings/poems';
import { usePoems } from '../../../contexts/PoemsContext';
import { useShelf } from '../../../hooks/useShelf';
import type { Draft } from '../../../services/poems/draft';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { PoemEditor } from './PoemEditor';
import { RemovePoemDialog } from './RemovePoemDialog';

function Unopened({ id, onRetry }: { id: string; onRetry(): void }) {
  const router = useRouter();
  const { phase, poems } = useShelf();
  const [isRemoving, setRemoving] = useState(false);
  const listed = poems.find((poem) => poem.id === id);
  if (!listed && phase !== 'unreadable') {
    return (
      <EmptyState icon="book-open" {...EDITOR.missing}>
        <Button tone="primary" label={EDITOR.toPoems} onPress={() => router.dismissTo('/poems')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="alert-triangle" {...EDITOR.unreadable}>
      <Button tone="primary" label={COMMON.retry} onPress={onRetry} />
      {listed && <Button label={EDITOR.remove.label} onPress={() => setRemoving(true)} />}
      {listed && isRemoving && <RemovePoemDialog {...listed} onClose={() => setRemoving(false)} />}
    </EmptyState>
  );
}

/** `isNew` starts a poem under this id, and `at` is the place of a verse to scroll to. */
export function PoemScreen() {
  const poems = usePoems();
  const { id, isNew, at } = useLocalSearchParams<{ id: string; isNew?: string; at?: string }>();
  const [opened, setOpened] = useState<{ id: string; draft: Draft | null } | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    void poems
      .edit(id, Boolean(isNew))
      .catch(() => null)
      .then((draft) => setOpened({ id, draft }));
  }, [poems, id, isNew, attempt]);

  useFocusEffect(useCallback(() => () => void poems.saveDrafts(), [poems]));

  if (opened?.draft) {
    return <PoemEditor key={opened.id} draft={opened.draft} firstPlace={Number(at) || 0} />;
  }
  return (
    <Screen title={EDITOR.title}>
      {opened ? <Unopened id={id} onRetry={() => setAttempt(attempt + 1)} /> : <Spinner />}
    </Screen>
  );
}
