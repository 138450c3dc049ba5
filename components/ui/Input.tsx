import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TOUCH_TARGET } from '../../constants/theme';
import { TYPE, type TypeVariant } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { MAX_TEXT_SCALE } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  variant?: TypeVariant;
  ref?: Ref<TextInput>;
}

// A phone's multiline input grows with its text unasked; a browser's needs `fieldSizing`.
// Left to break one huge pasted word across lines, a browser would stall for minutes.
const GROWING = { textAlignVertical: 'top', fieldSizing: 'content', wordWrap: 'normal' } as const;

/** A bare right-to-left text input, for a card that frames it. `Field` is the framed one. */
export function Input({ label, variant = 'body', style, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  const { lineHeight, ...face } = TYPE[variant];
  // iOS sets a single line too low in its box when it is given a line height.
  const height = props.multiline
    ? { lineHeight, ...GROWING }
    : { minHeight: Math.max(lineHeight, TOUCH_TARGET) };
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      spellCheck={false}
      autoCapitalize="none"
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.faint}
      cursorColor={colors.ink}
      {...props}
      style={[styles.input, face, height, { color: colors.ink }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: 0,
    textAlign: 'right',
    writingDirection: 'rtl',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
