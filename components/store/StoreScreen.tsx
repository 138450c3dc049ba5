import { useRouter } from 'expo-router';

import { arabicDigits } from '../../constants/strings/numbers';
import { LEDGER } from '../../constants/strings/wallet';
import { CENTRED } from '../../constants/theme';
import { useBalance } from '../../hooks/useBalance';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export function StoreScreen() {
  const router = useRouter();
  const balance = useBalance();
  return (
    <Screen title="المتجر">
      <Card tone="hero" style={CENTRED}>
        <Text>رصيدك</Text>
        <Text variant="figure">{arabicDigits(balance ?? '…')}</Text>
        <Button compact label={LEDGER.title} onPress={() => router.navigate('/ledger')} />
      </Card>
    </Screen>
  );
}
