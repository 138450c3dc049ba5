import { View } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { RADIUS, ROW, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel(): void;
}

/** Long work under way, which the user may stop. */
export function Progress({ label, fraction, onCancel }: Props) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.progress}>
      <View style={styles.meter}>
        <Text variant="label">{label}</Text>
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.rail}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button compact label={COMMON.cancel} onPress={onCancel} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: { ...ROW, gap: SPACE.lg },
  meter: { flex: 1, gap: SPACE.xs },
  rail: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.wash },
  done: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.gold },
}));
