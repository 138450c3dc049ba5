import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DISPLAY } from '../../constants/strings/display';
import { ROW, SPACE } from '../../constants/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GlyphButton } from '../ui/GlyphButton';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  place: string;
  onStep(by: number): void;
  onResume(): void;
  onExit(): void;
}

/** Two rows when upright, and one on its side, where height is scarce. */
export function PauseControls({ title, place, onStep, onResume, onExit }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Card style={[styles.dock, { bottom: bottom + SPACE.md }]}>
      <View style={styles.half}>
        <View style={styles.fill}>
          <Text variant="label" aria-live="polite">
            {place}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {title}
          </Text>
        </View>
        <Button compact icon="x" label={DISPLAY.exit} onPress={onExit} />
      </View>
      <View style={styles.half}>
        <GlyphButton
          filled
          icon="chevron-right"
          label={DISPLAY.previous}
          onPress={() => onStep(-1)}
        />
        <Button
          compact
          tone="primary"
          icon="play"
          label={DISPLAY.resume}
          onPress={onResume}
          style={styles.fill}
        />
        <GlyphButton filled icon="chevron-left" label={DISPLAY.next} onPress={() => onStep(1)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  dock: {
    ...ROW,
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 620,
    flexWrap: 'wrap',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  half: { ...ROW, flexGrow: 1, flexShrink: 1, flexBasis: 230, gap: SPACE.sm },
  fill: { flex: 1 },
});
