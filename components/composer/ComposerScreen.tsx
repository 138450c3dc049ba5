import { useLocalSearchParams, useRouter } from 'expo-router';

import { COMPOSER } from '../../constants/strings/composer';
import { usePoems } from '../../contexts/PoemsContext';
import { useStudio } from '../../contexts/StudioContext';
import { newDesign, writtenVerses } from '../../services/designs/card';
import { EMPTY_WARDROBE } from '../../services/looks/wardrobe';
import { Opening } from '../looks/Opening';
import { useLoaded } from '../looks/useLoaded';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Composer } from './Composer';

export function ComposerScreen() {
  const { poemId } = useLocalSearchParams<{ poemId: string }>();
  const router = useRouter();
  const poems = usePoems();
  const { autosaves } = useStudio();
  const loading = useLoaded(poemId, async () => {
    const poem = await poems.read(poemId);
    if (!poem) return 'gone';
    if (writtenVerses(poem).length === 0) return 'empty';
    return {
      poem,
      record: await autosaves.open('design', newDesign(poem), poemId),
      wardrobe: await autosaves.open('wardrobe', EMPTY_WARDROBE),
    };
  });
  const found = loading.value;

  if (!found) return <Opening title={COMPOSER.title} loading={loading} />;
  if (typeof found === 'object') return <Composer key={found.poem.id} {...found} />;

  const { title, hint, action } = COMPOSER[found];
  const leave = () =>
    router.dismissTo(
      found === 'gone' ? '/poems' : { pathname: '/poems/[id]', params: { id: poemId } },
    );
  return (
    <Screen title={COMPOSER.title}>
      <EmptyState icon="image" title={title} hint={hint}>
        <Button tone="primary" label={action} onPress={leave} />
      </EmptyState>
    </Screen>
  );
}
