import { ActivityIndicator } from 'react-native';

import { PROGRESS } from '../../constants/strings/store';
import { useTheme } from '../../hooks/useTheme';
import type { OrderProgress } from '../../services/purchases/purchases';
import { Text } from '../ui/Text';
import { Announcement } from './Announcement';

export function PaymentUnderWay({ step, payment, payments }: OrderProgress) {
  const { colors } = useTheme();
  return (
    <Announcement
      emblem={<ActivityIndicator aria-hidden size="large" color={colors.gold} />}
      {...PROGRESS[step]}
    >
      {payments > 1 && (
        <Text variant="label" centred>
          {PROGRESS.payment(payment, payments)}
        </Text>
      )}
    </Announcement>
  );
}
