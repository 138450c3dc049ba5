import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** The paper behind every screen, with its column clear of the system's bars. */
export function Page({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.page, colors.pageEnd]} style={styles.paper}>
      <View role="main" style={[styles.column, { paddingTop: top, paddingBottom: bottom }]}>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1 },
  column: { ...COLUMN, flex: 1 },
});
