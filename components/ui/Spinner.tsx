import { ActivityIndicator, StyleSheet } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export function Spinner() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={COMMON.loading} color={colors.muted} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
