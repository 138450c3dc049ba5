import { Polygon, Svg } from 'react-native-svg';

import { CENTRED } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  isOn: boolean;
  onPress(): void;
}

/** The icon font has no filled star. */
const STAR = Array.from({ length: 10 }, (_, corner) => {
  const radius = corner % 2 === 0 ? 10.5 : 5.2;
  const angle = (corner * Math.PI) / 5;
  return [12 + radius * Math.sin(angle), 12.5 - radius * Math.cos(angle)];
}).join(' ');

export function StarToggle({ label, isOn, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={CENTRED}
    >
      <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
        <Polygon
          points={STAR}
          fill={isOn ? colors.gold : 'none'}
          stroke={isOn ? colors.gold : colors.faint}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}
