import { StyleSheet, View, type ViewProps } from 'react-native';

import { ROW, SPACE } from '../../constants/theme';

/** Chips or buttons in a row that wraps on a narrow screen and with large text. */
export function Cluster({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.cluster, style]} />;
}

const styles = StyleSheet.create({ cluster: { ...ROW, flexWrap: 'wrap', gap: SPACE.sm } });
