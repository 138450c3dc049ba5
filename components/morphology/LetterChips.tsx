import { StyleSheet, View } from 'react-native';

import { RADIUS, ROW, SPACE } from '../../constants/theme';
import { WORD_COLORS } from '../../constants/wordColors';
import type { WordPart } from '../../engine/words/describe/affixes';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

interface Props {
  part: WordPart;
  letters: string[];
  roles?: string[];
}

export function LetterChips({ part, letters, roles = [] }: Props) {
  const { scheme } = useTheme();
  const ground = { backgroundColor: WORD_COLORS[scheme][part].tint };
  return letters.map((text, index) => (
    <View key={index} accessible testID={`${part}-chip`} style={[styles.chip, ground]}>
      <Text variant="verseSmall">{text}</Text>
      {roles[index] ? (
        <Text variant="caption" style={styles.role}>
          {roles[index]}
        </Text>
      ) : null}
    </View>
  ));
}

const styles = StyleSheet.create({
  chip: {
    ...ROW,
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: 40,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  role: { flexShrink: 1, paddingEnd: SPACE.xs },
});
