import { StyleSheet, View } from 'react-native';

import { METER } from '../../constants/strings/meter';
import { RADIUS, ROW, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function Verdict({ confidence }: { confidence: number }) {
  const { colors } = useTheme();
  const verdict = confidence === 1 ? 'sound' : 'broken';
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${verdict}Tint`] }]}>
      <Icon name={verdict === 'sound' ? 'check' : 'alert-circle'} size={14} color={verdict} />
      <Text variant="label" color={verdict}>
        {METER[verdict](confidence)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { ...ROW, gap: SPACE.xs, paddingHorizontal: SPACE.md, borderRadius: RADIUS.full },
});
