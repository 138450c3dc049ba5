import { useRouter } from 'expo-router';

import { arabicDigits, COMMANDS, counted } from '../../constants/strings/numbers';
import { WALLET } from '../../constants/strings/wallet';
import { RADIUS, ROW, SPACE } from '../../constants/theme';
import { useBalance } from '../../hooks/useBalance';
import { themedStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function balanceText(balance: number | null, withNoun: boolean) {
  if (balance === null) return '…';
  // A lone Arabic-Indic zero is only a dot.
  if (balance === 0) return WALLET.empty;
  return withNoun ? counted(balance, COMMANDS) : arabicDigits(balance);
}

export function BalanceBadge({ withNoun = false }: { withNoun?: boolean }) {
  const styles = useStyles();
  const router = useRouter();
  const balance = useBalance();
  return (
    <Touchable
      aria-label={balance === null ? WALLET.badgeUnknown : WALLET.badge(balance)}
      onPress={() => router.navigate('/store')}
      style={styles.badge}
    >
      <Icon name="zap" size={16} />
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {balanceText(balance, withNoun)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    ...ROW,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.selected,
  },
}));
