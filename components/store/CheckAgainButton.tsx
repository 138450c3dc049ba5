import { OUTCOME } from '../../constants/strings/store';
import { usePurchases } from '../../contexts/PurchasesContext';
import { useToast } from '../../contexts/ToastContext';
import { useObserved } from '../../hooks/useObserved';
import { Button } from '../ui/Button';

export function CheckAgainButton({ compact }: { compact?: boolean }) {
  const { state, resume } = usePurchases();
  const { isResuming } = useObserved(state);
  const toast = useToast();

  async function check() {
    await resume();
    if (state.get().waiting) toast(OUTCOME.stillWaiting);
  }

  return (
    <Button
      compact={compact}
      tone={compact ? 'soft' : 'primary'}
      label={OUTCOME.checkNow}
      busy={isResuming}
      onPress={check}
    />
  );
}
