import { useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { arabicDigits } from '../../constants/strings/numbers';
import { LEDGER, WALLET } from '../../constants/strings/wallet';
import { CENTRED, SPACE } from '../../constants/theme';
import { useBalance } from '../../hooks/useBalance';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Under this height the card lies flat, to leave the quantity field and its error in view. */
const SHORT_WINDOW = 700;

export function BalanceCard({ label }: { label: string }) {
  const router = useRouter();
  const balance = useBalance();
  const isFlat = useWindowDimensions().height < SHORT_WINDOW;
  return (
    <Card tone="hero" style={[styles.card, isFlat && styles.flat]}>
      <View style={CENTRED}>
        <Text>{label}</Text>
        <Text testID="store-balance" variant="figure" maxFontSizeMultiplier={1.2}>
          {/* The Arabic-Indic zero is a dot, which nobody reads as a number when it stands alone. */}
          {balance === 0 ? WALLET.empty : arabicDigits(balance ?? '…')}
        </Text>
      </View>
      <Button compact icon="list" label={LEDGER.title} onPress={() => router.navigate('/ledger')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...CENTRED, gap: SPACE.xs, paddingVertical: SPACE.lg },
  flat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingVertical: SPACE.md,
  },
});
