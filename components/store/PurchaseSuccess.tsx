import { useEffect } from 'react';

import { OUTCOME } from '../../constants/strings/store';
import { useServices } from '../../contexts/ServicesContext';
import { useGoBack } from '../../hooks/useGoBack';
import type { PurchaseState } from '../../services/purchases/purchases';
import { Button } from '../ui/Button';
import { Medallion } from '../ui/Medallion';
import { Announcement } from './Announcement';
import { BalanceCard } from './BalanceCard';
import { InterruptionNotice, PendingNotice } from './notices';

interface Props extends Pick<PurchaseState, 'credited' | 'unpaid' | 'interruption'> {
  onOrder(quantity: number): void;
}

export function PurchaseSuccess({ credited, unpaid, interruption, onOrder }: Props) {
  const leave = useGoBack();
  const { haptics } = useServices();
  useEffect(() => haptics.success(), [haptics]);

  return (
    <Announcement
      emblem={<Medallion icon="check" size={72} color="sound" ground="soundTint" />}
      title={unpaid > 0 ? OUTCOME.partial : OUTCOME.success}
      hint={OUTCOME.credited(credited)}
      footer={
        <>
          {unpaid > 0 && <Button label={OUTCOME.buyRest(unpaid)} onPress={() => onOrder(unpaid)} />}
          <Button tone="primary" label={OUTCOME.done} onPress={leave} />
        </>
      }
    >
      {interruption && <InterruptionNotice reason={interruption} />}
      <PendingNotice />
      <BalanceCard label={OUTCOME.newBalance} />
    </Announcement>
  );
}
