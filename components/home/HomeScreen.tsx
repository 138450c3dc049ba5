import { useRouter } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ABOUT } from '../../constants/strings/about';
import { HOME } from '../../constants/strings/home';
import { ROW, SPACE } from '../../constants/theme';
import { useEngines } from '../../contexts/EnginesContext';
import { usePreload } from '../../hooks/usePreload';
import { useShelf } from '../../hooks/useShelf';
import { Chip } from '../ui/Chip';
import { Page } from '../ui/Page';
import { Wordmark } from '../ui/Wordmark';
import { ACTION_ICONS } from '../wallet/actionIcons';
import { BalanceBadge } from '../wallet/BalanceBadge';
import { MeterTile } from './MeterTile';
import { StorageNotices } from './StorageNotices';
import { Tile } from './Tile';
import { VerseOfTheDay } from './VerseOfTheDay';

export function HomeScreen() {
  const router = useRouter();
  const poemCount = useShelf().poems.length;
  usePreload(useEngines().scanners.classical);
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.masthead}>
          <Wordmark height={48} />
          <BalanceBadge withNoun />
        </View>
        <StorageNotices />
        <MeterTile onPress={() => router.navigate('/meter')} />
        <View style={styles.tiles}>
          <Tile
            icon={ACTION_ICONS.morph}
            {...HOME.morphology}
            onPress={() => router.navigate('/morphology')}
          />
          <Tile
            icon={ACTION_ICONS.generate}
            {...HOME.versify}
            onPress={() => router.navigate('/versify')}
          />
          <Tile
            icon="book-open"
            title={HOME.poems.title}
            hint={HOME.poems.hint(poemCount)}
            onPress={() => router.navigate('/poems')}
          />
          <Tile
            icon="monitor"
            {...HOME.display}
            onPress={() => router.navigate('/display-setup')}
          />
        </View>
        <VerseOfTheDay />
        <Chip
          icon="info"
          label={ABOUT.title}
          onPress={() => router.navigate('/about')}
          style={styles.about}
        />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.page, paddingTop: SPACE.lg },
  masthead: { ...ROW, justifyContent: 'space-between', marginBottom: SPACE.xs },
  about: { alignSelf: 'center' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
