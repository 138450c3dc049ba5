import { ScrollView } from 'react-native';

import { MARK_NAMES, METER } from '../../constants/strings/meter';
import { CENTRED, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MARK_CARRIER = '\u25CC';

export function VowelKeys({ onMark }: { onMark(mark: string): void }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={METER.vowelKeys}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.band}
      contentContainerStyle={styles.keys}
    >
      {Object.entries(MARK_NAMES).map(([mark, name]) => (
        <Touchable key={mark} aria-label={name} onPress={() => onMark(mark)} style={styles.key}>
          <Text aria-hidden variant="verse" allowFontScaling={false} style={styles.mark}>
            {MARK_CARRIER + mark}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { flexGrow: 0, marginHorizontal: -SPACE.lg, backgroundColor: colors.band },
  keys: { flexGrow: 1 },
  key: { ...CENTRED, flexGrow: 1, height: TOUCH_TARGET },
  mark: { fontSize: 24, lineHeight: 54, paddingTop: SPACE.xs },
}));
