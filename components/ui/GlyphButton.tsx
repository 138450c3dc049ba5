import { CENTRED, RADIUS, type ColorName } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  filled?: boolean;
}

export function GlyphButton({ icon, label, color, filled, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, filled && styles.filled, style]}
    >
      <Icon name={icon} size={filled ? 19 : 22} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { ...CENTRED, borderRadius: RADIUS.full },
  filled: { backgroundColor: colors.wash },
}));
