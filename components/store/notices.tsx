import { INTERRUPTIONS, WAITS } from '../../constants/strings/store';
import { usePurchases } from '../../contexts/PurchasesContext';
import { useObserved } from '../../hooks/useObserved';
import type { Interruption } from '../../services/purchases/purchases';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { CheckAgainButton } from './CheckAgainButton';

const LOOKS: Partial<Record<Interruption, { tone: 'info' | 'error'; icon: IconName }>> = {
  offline: { tone: 'error', icon: 'wifi-off' },
  cancelled: { tone: 'info', icon: 'x-circle' },
  deferred: { tone: 'info', icon: 'clock' },
};

export function InterruptionNotice({ reason }: { reason: Interruption }) {
  return <Notice tone="error" {...LOOKS[reason]} message={INTERRUPTIONS[reason]} />;
}

/** A payment that the store has not collected yet, which may take days. */
export function PendingNotice() {
  const { waiting } = useObserved(usePurchases().state);
  if (!waiting) return null;
  const { title, hint } = WAITS[waiting.reason];
  return (
    <Notice icon="clock" title={title} message={hint}>
      <CheckAgainButton compact />
    </Notice>
  );
}
