import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { COMMON } from '../../../constants/strings/common';
import { dayName } from '../../../constants/strings/dates';
import { POEMS_TEXT } from '../../../constants/strings/poems';
import { ROW, SPACE } from '../../../constants/theme';
import { usePoems } from '../../../contexts/PoemsContext';
import { useToast } from '../../../contexts/ToastContext';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { describePoem } from '../describePoem';
import { StarToggle } from '../StarToggle';
import type { FoundPoem } from '../useFoundPoems';
import { useMatchedVerse } from './useMatchedVerse';

export function PoemCard({ found }: { found: FoundPoem }) {
  const poems = usePoems();
  const router = useRouter();
  const toast = useToast();
  const { id, title, isFavourite, updatedAt } = found.poem;
  const { index, verse } = useMatchedVerse(found);

  const open = () =>
    router.navigate({ pathname: '/poems/[id]', params: index > 0 ? { id, at: index } : { id } });

  const toggleStar = () =>
    poems
      .update(id, (poem) => ({ ...poem, isFavourite: !isFavourite }))
      .catch(() => toast(COMMON.saveFailed));

  return (
    <Card testID="poem-card" style={styles.card}>
      <Touchable onPress={open} style={styles.body}>
        <Text variant="strong" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {verse && (
          <Text variant="verseSmall" numberOfLines={1}>
            {verse.sadr}
          </Text>
        )}
        {verse?.ajuz ? (
          <Text variant="verseSmall" numberOfLines={1} style={styles.ajuz}>
            {verse.ajuz}
          </Text>
        ) : null}
        <View style={styles.facts}>
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.description}>
            {describePoem(found.poem)}
          </Text>
          <Text variant="caption" color="muted">
            {dayName(updatedAt)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.star}>
        <StarToggle label={POEMS_TEXT.favourite(title)} isOn={isFavourite} onPress={toggleStar} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: SPACE.md },
  body: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  title: { marginEnd: SPACE.xxl },
  ajuz: { alignSelf: 'flex-end', marginTop: -SPACE.xs },
  facts: { ...ROW, gap: SPACE.md, marginTop: SPACE.xs },
  description: { flex: 1 },
  star: { position: 'absolute', top: SPACE.xs, end: SPACE.xs },
});
