import Feather from '@expo/vector-icons/Feather';

import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

export const ICON_FONT = Feather.font;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'ink' }: Props) {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
