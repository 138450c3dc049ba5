import { StyleSheet } from 'react-native';

import { OUTCOME, REFUSALS, WAITS } from '../../constants/strings/store';
import { usePurchases } from '../../contexts/PurchasesContext';
import { useCopy } from '../../hooks/useCopy';
import { useObserved } from '../../hooks/useObserved';
import type { PurchaseState } from '../../services/purchases/purchases';
import { Button } from '../ui/Button';
import { Medallion } from '../ui/Medallion';
import { Notice } from '../ui/Notice';
import { Announcement } from './Announcement';
import { CheckAgainButton } from './CheckAgainButton';

/** What the order's earlier payments brought, and this one's reference. */
function Particulars({ paymentRef }: { paymentRef: string }) {
  const { credited } = useObserved(usePurchases().state);
  const copy = useCopy();
  return (
    <>
      {credited > 0 && (
        <Notice tone="success" title={OUTCOME.partial} message={OUTCOME.credited(credited)} />
      )}
      <Button
        compact
        icon="copy"
        label={OUTCOME.copyReference}
        onPress={() => copy(paymentRef)}
        style={styles.reference}
      />
    </>
  );
}

export function PaymentWaiting({ reason, paymentRef }: NonNullable<PurchaseState['waiting']>) {
  return (
    <Announcement
      emblem={<Medallion icon="clock" size={72} ground="goldTint" />}
      {...WAITS[reason]}
      footer={<CheckAgainButton />}
    >
      <Particulars paymentRef={paymentRef} />
    </Announcement>
  );
}

export function PaymentRefused({ reason, paymentRef }: NonNullable<PurchaseState['refused']>) {
  const { dismiss } = usePurchases();
  return (
    <Announcement
      emblem={<Medallion icon="x" size={72} color="broken" ground="brokenTint" />}
      title={OUTCOME.refused}
      hint={REFUSALS[reason]}
      footer={<Button tone="primary" label={OUTCOME.backToStore} onPress={dismiss} />}
    >
      <Notice message={OUTCOME.refusedAdvice} />
      <Particulars paymentRef={paymentRef} />
    </Announcement>
  );
}

const styles = StyleSheet.create({ reference: { alignSelf: 'center' } });
