import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { ROW, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { GlyphButton } from './GlyphButton';
import { Text } from './Text';

export function Header({ title, end }: { title: string; end?: ReactNode }) {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <GlyphButton icon="arrow-right" label={COMMON.back} onPress={goBack} style={styles.back} />
      </View>
      <Text role="heading" variant="heading" numberOfLines={1} centred style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...ROW, paddingHorizontal: SPACE.page, paddingVertical: SPACE.sm },
  side: { ...ROW, flex: 1, minWidth: TOUCH_TARGET },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  // Lines the arrow itself, not its touch target, up with the page margin.
  back: { marginStart: -SPACE.md },
});
