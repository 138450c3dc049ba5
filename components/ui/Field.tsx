import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, ROW, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface Props extends InputProps {
  error?: string | null;
  /** Leaves the label to screen readers, where the screen already says what the field is for. */
  hideLabel?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function Field({ error, hideLabel, containerStyle, style, ...props }: Props) {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <Text variant="label" color="muted">
          {props.label}
        </Text>
      )}
      <Input
        {...props}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.frame,
          props.multiline && styles.tall,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={15} color="broken" />
      <Text variant="caption" color="broken" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.sm },
  frame: {
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  tall: { minHeight: 132, paddingVertical: SPACE.sm },
  focused: { borderColor: colors.muted },
  invalid: { borderColor: colors.broken },
  error: { ...ROW, gap: SPACE.sm },
  errorText: { flex: 1 },
}));
