import { Text as NativeText } from 'react-native';

import { WORD_COLORS } from '../../constants/wordColors';
import type { Piece } from '../../engine/words/describe/affixes';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';
import { withJoiners } from './withJoiners';

export function ColouredWord({ pieces }: { pieces: Piece[] }) {
  const { scheme } = useTheme();
  const texts = pieces.map(({ text }) => text);
  return (
    <Text testID="analysed-word" variant="verseLarge" centred maxFontSizeMultiplier={1.2}>
      {withJoiners(texts).map((text, index) => (
        <NativeText key={index} style={{ color: WORD_COLORS[scheme][pieces[index].part].letters }}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}
