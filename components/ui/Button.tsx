import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, ROW, SPACE, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: { ground: 'ink', content: 'onInk' },
  soft: { ground: 'wash', content: 'ink' },
  danger: { ground: 'brokenTint', content: 'broken' },
  unavailable: { ground: 'band', content: 'muted' },
} satisfies Record<string, { ground: ColorName; content: ColorName }>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A quieter second label, such as the cost. */
  detail?: string;
  icon?: IconName;
  tone?: Exclude<keyof typeof TONES, 'unavailable'>;
  compact?: boolean;
  busy?: boolean;
}

export function Button({ label, detail, icon, tone = 'soft', compact, busy, ...props }: Props) {
  const { colors } = useTheme();
  const { ground, content } = TONES[props.disabled ? 'unavailable' : tone];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={props.disabled || busy}
      style={[
        styles.button,
        !compact && styles.large,
        { backgroundColor: colors[ground], opacity: props.disabled ? 0.7 : 1 },
        props.style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !busy && <Icon name={icon} size={compact ? 16 : 18} color={content} />}
      <Text variant={compact ? 'label' : 'strong'} color={content} centred style={styles.text}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color={content} centred style={[styles.text, styles.detail]}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...ROW,
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: 52, paddingHorizontal: SPACE.lg },
  text: { flexShrink: 1 },
  detail: { opacity: 0.8 },
});
