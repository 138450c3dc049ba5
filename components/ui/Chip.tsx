import { RADIUS, ROW, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Makes the chip a choice. It is one of several unless `role` says "checkbox". */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...props}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={15} />}
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    ...ROW,
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.muted },
  label: { flexShrink: 1 },
}));
