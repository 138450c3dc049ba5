import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';

export function Rule() {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles((colors) => ({
  rule: { height: 1, backgroundColor: colors.border },
}));
