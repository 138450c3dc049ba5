import { ScrollView, StyleSheet, View } from 'react-native';

import { HOME } from '../../constants/strings/home';
import { ROW, SPACE } from '../../constants/theme';
import { Page } from '../ui/Page';
import { ACTION_ICONS } from '../wallet/actionIcons';
import { BalanceBadge } from '../wallet/BalanceBadge';
import { MeterTile } from './MeterTile';
import { StorageNotices } from './StorageNotices';
import { Tile } from './Tile';
import { VerseOfTheDay } from './VerseOfTheDay';
import { Wordmark } from './Wordmark';

export function HomeScreen() {
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.masthead}>
          <Wordmark height={48} />
          <BalanceBadge withNoun />
        </View>
        <StorageNotices />
        <MeterTile onPress={() => {}} />
        <View style={styles.tiles}>
          <Tile icon={ACTION_ICONS.morph} {...HOME.morphology} />
          <Tile icon={ACTION_ICONS.generate} {...HOME.versify} />
          <Tile icon="book-open" {...HOME.poems} />
          <Tile icon="monitor" {...HOME.display} />
        </View>
        <VerseOfTheDay />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.page, paddingTop: SPACE.lg },
  masthead: { ...ROW, justifyContent: 'space-between', marginBottom: SPACE.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
