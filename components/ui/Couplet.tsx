import { View } from 'react-native';

import { ROW, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from './Text';

/** A verse set as in the Display: its two halves centred about a lozenge. */
export function Couplet({ sadr, ajuz }: { sadr: string; ajuz: string | null }) {
  const styles = useStyles();
  return (
    <View>
      <Text variant="verse" centred>
        {sadr}
      </Text>
      {ajuz ? (
        <>
          <View style={styles.divider}>
            <View style={styles.line} />
            <View style={styles.lozenge} />
            <View style={styles.line} />
          </View>
          <Text variant="verse" centred>
            {ajuz}
          </Text>
        </>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { ...ROW, alignSelf: 'center', gap: SPACE.sm, marginVertical: SPACE.xs },
  line: { width: 60, height: 1, backgroundColor: colors.gold, opacity: 0.6 },
  lozenge: {
    width: 7,
    height: 7,
    borderWidth: 1,
    borderColor: colors.gold,
    transform: [{ rotate: '45deg' }],
  },
}));
