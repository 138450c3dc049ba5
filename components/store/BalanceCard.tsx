import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { arabicDigits } from '../../constants/strings/numbers';
import { LEDGER, WALLET } from '../../constants/strings/wallet';
import { CENTRED, SPACE } from '../../constants/theme';
import { useBalance } from '../../hooks/useBalance';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function BalanceCard({ label }: { label: string }) {
  const router = useRouter();
  const balance = useBalance();
  return (
    <Card tone="hero" style={styles.card}>
      <Text>{label}</Text>
      <Text testID="store-balance" variant="figure" maxFontSizeMultiplier={1.2}>
        {/* The Arabic-Indic zero is a dot, which nobody reads as a number when it stands alone. */}
        {balance === 0 ? WALLET.empty : arabicDigits(balance ?? '…')}
      </Text>
      <Button compact icon="list" label={LEDGER.title} onPress={() => router.navigate('/ledger')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { ...CENTRED, paddingVertical: SPACE.lg } });
