import { View } from 'react-native';

import { CENTRED, RADIUS, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  color?: ColorName;
  ground?: ColorName;
}

/** An icon on a disc. */
export function Medallion({ icon, size = 40, color, ground = 'band' }: Props) {
  const { colors } = useTheme();
  const disc = { width: size, height: size, borderRadius: RADIUS.full };
  return (
    <View style={[CENTRED, disc, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}
