import { View } from 'react-native';

import { METER } from '../../constants/strings/meter';
import { CENTRED, ROW } from '../../constants/theme';
import type { HemistichScan } from '../../engine/meter/types';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  hemistich: HemistichScan;
  onPress(wordIndex: number): void;
}

/** The hemistich as it was read, with the cause of a break marked. Each word opens its readings. */
export function Words({ hemistich, onPress }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.words}>
      {hemistich.words.map((word, index) => {
        const isCause = hemistich.brokenWordIndexes.includes(index);
        return (
          <Touchable
            key={index}
            aria-label={METER.readingsTitle(word.text)}
            onPress={() => onPress(index)}
            style={[styles.word, word.isUnusual && styles.unusual, isCause && styles.cause]}
          >
            <Text variant="verseSmall" color={isCause ? 'broken' : 'ink'}>
              {word.marked}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  words: { ...ROW, flexWrap: 'wrap', justifyContent: 'center', columnGap: 2 },
  word: { ...CENTRED, borderBottomWidth: 2, borderColor: colors.border },
  unusual: { borderColor: colors.gold },
  cause: { borderColor: colors.broken },
}));
