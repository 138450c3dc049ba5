import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Cluster } from './Cluster';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { icon: 'info', ground: 'band', content: 'ink' },
  success: { icon: 'check-circle', ground: 'soundTint', content: 'sound' },
  error: { icon: 'alert-circle', ground: 'brokenTint', content: 'broken' },
} satisfies Record<string, { icon: IconName; ground: ColorName; content: ColorName }>;

interface Props extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

/** A message in the flow of the screen. Its children are what the user can do about it. */
export function Notice({ message, title, tone = 'info', icon, children }: Props) {
  const { colors } = useTheme();
  const { ground, content, icon: toneIcon } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <View style={styles.icon}>
        <Icon name={icon ?? toneIcon} size={18} color={content} />
      </View>
      <View style={styles.body}>
        {title !== undefined && (
          <Text variant="label" color={content}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={content}>
          {message}
        </Text>
        {children ? <Cluster style={styles.actions}>{children}</Cluster> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control },
  icon: { paddingTop: 3 },
  body: { flex: 1 },
  actions: { marginTop: SPACE.sm },
});
