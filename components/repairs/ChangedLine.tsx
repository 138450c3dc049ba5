import { Fragment } from 'react';
import { Text as NativeText, useWindowDimensions } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { ShownWord } from '../../engine/rewording/types';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

/** Below this width a hemistich at the usual size would wrap. */
const NARROW_PHONE = 360;

interface Props {
  words: ShownWord[];
  centred?: boolean;
}

/** A hemistich in which the words that are not the user's own stand out. */
export function ChangedLine({ words, ...props }: Props) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <Text variant={width < NARROW_PHONE ? 'verseSmall' : 'verse'} {...props}>
      {words.map(({ text, isChanged }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {isChanged ? (
            <NativeText testID="changed-word" style={styles.changed}>
              {text}
            </NativeText>
          ) : (
            text
          )}
        </Fragment>
      ))}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  changed: { backgroundColor: colors.goldTint, borderRadius: SPACE.sm, paddingHorizontal: 3 },
}));
