import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CENTRED, SPACE } from '../../constants/theme';
import type { IconName } from './Icon';
import { Medallion } from './Medallion';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint: string;
}

/** Fills a place that has nothing to show. Its children are the way forward. */
export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View style={styles.empty}>
      <Medallion icon={icon} size={72} color="muted" />
      <View>
        <Text variant="heading" centred>
          {title}
        </Text>
        <Text color="muted" centred>
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { ...CENTRED, flexGrow: 1, gap: SPACE.lg, padding: SPACE.xl },
});
