import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

// Phones take their direction from the app's configuration; a browser takes it from these.
const ARABIC = { dir: 'rtl', lang: 'ar' };

export function RightToLeft({ children }: PropsWithChildren) {
  return (
    <View {...ARABIC} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
