import { StyleSheet } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { Text } from '../ui/Text';
import { inReadingOrder } from './inReadingOrder';

/** Moving and still letters as `/` and `0`. */
export function Pattern({ pattern, color = 'muted' }: { pattern: string; color?: ColorName }) {
  return (
    <Text variant="caption" color={color} centred style={styles.spaced}>
      {inReadingOrder(pattern)}
    </Text>
  );
}

const styles = StyleSheet.create({ spaced: { letterSpacing: 1 } });
