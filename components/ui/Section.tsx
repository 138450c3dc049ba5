import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW, SPACE } from '../../constants/theme';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  /** Stands at the far end of the title's row. */
  aside?: ReactNode;
}

/** A small muted label above the things that it groups. */
export function Section({ title, aside, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.title}>
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.xs },
  titleRow: { ...ROW, gap: SPACE.sm },
  title: { flex: 1 },
});
