import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { TYPE, type TypeVariant } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  centred?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centred, style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
      style={[
        styles.rightToLeft,
        styles[variant],
        { color: colors[color] },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

export const MAX_TEXT_SCALE = 2;

const styles = StyleSheet.create({
  ...TYPE,
  // textAlign stays unset: on a right-to-left phone, 'right' means left.
  rightToLeft: { writingDirection: 'rtl' },
  centred: { textAlign: 'center' },
});
