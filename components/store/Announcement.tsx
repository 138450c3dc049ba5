import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STORE } from '../../constants/strings/store';
import { SPACE } from '../../constants/theme';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface Props extends PropsWithChildren {
  emblem: ReactNode;
  title: string;
  hint: string;
  footer?: ReactNode;
}

/** The Store given over to one piece of news about a purchase. */
export function Announcement({ emblem, title, hint, footer, children }: Props) {
  return (
    <Screen title={STORE.title} footer={footer}>
      <View style={styles.stage}>
        <View style={styles.emblem}>{emblem}</View>
        <View role="status" aria-live="polite">
          <Text role="heading" aria-level={2} variant="title" centred>
            {title}
          </Text>
          <Text color="muted" centred>
            {hint}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
  emblem: { alignItems: 'center' },
});
