import { ActivityIndicator, View } from 'react-native';

import { nameChange, REPAIRS } from '../../constants/strings/rewording';
import { RADIUS, ROW, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import type { ScanOutcome } from '../../services/scanning/scanVerse';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ChangedLine } from './ChangedLine';
import { NeededRhythm } from './NeededRhythm';
import { useSuggestions } from './useSuggestions';

interface Props {
  outcome: ScanOutcome;
  /** The broken hemistich's place in the scan. */
  index: number;
  onApply(text: string): void;
}

export function Suggestions({ outcome, index, onApply }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const suggestions = useSuggestions(outcome, index);

  if (!suggestions) {
    return (
      <View aria-busy style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.muted} />
        <Text variant="caption" color="muted" style={styles.texts}>
          {REPAIRS.searching}
        </Text>
      </View>
    );
  }
  if (!suggestions.length) return <NeededRhythm hemistich={outcome.scan.hemistichs[index]} />;
  return (
    <Section title={REPAIRS.title}>
      {suggestions.map(({ text, words, changes }) => (
        <Touchable key={text} testID="suggestion" onPress={() => onApply(text)} style={styles.row}>
          <View style={styles.texts}>
            <ChangedLine words={words} />
            <Text variant="caption" color="muted" style={styles.name}>
              {changes.map(nameChange).join('، و')}
            </Text>
          </View>
          <Icon name="corner-left-up" size={18} color="muted" />
        </Touchable>
      ))}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    ...ROW,
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.band,
  },
  texts: { flex: 1 },
  name: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
}));
