import { Image, View } from 'react-native';

import wordmarkDark from '../../assets/images/wordmark-dark.png';
import wordmarkLight from '../../assets/images/wordmark-light.png';
import { COMMON } from '../../constants/strings/common';
import { useTheme } from '../../hooks/useTheme';

const WORDMARKS = { light: wordmarkLight, dark: wordmarkDark };

export function Wordmark({ height }: { height: number }) {
  const { scheme } = useTheme();
  return (
    <View role="heading" accessible aria-label={COMMON.appName}>
      <Image
        alt={COMMON.appName}
        source={WORDMARKS[scheme]}
        style={{ height, width: height * 2 }}
      />
    </View>
  );
}
