import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { cardSurface } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Medallion } from '../ui/Medallion';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  onPress(): void;
}

export function Tile({ icon, title, hint, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Medallion icon={icon} />
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { ...cardSurface(colors), flexGrow: 1, flexBasis: '40%', paddingBottom: SPACE.md },
  title: { marginTop: SPACE.xs },
}));
