import { COMMON } from '../../constants/strings/common';
import { HOME } from '../../constants/strings/home';
import { WALLET } from '../../constants/strings/wallet';
import { useRecords } from '../../contexts/RecordsContext';
import { useWallet } from '../../contexts/WalletContext';
import { useObserved } from '../../hooks/useObserved';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Reports what is stored on the device but could not be read. */
export function StorageNotices() {
  const wallet = useWallet();
  const { phase } = useObserved(wallet.status);
  const unreadableCount = useObserved(useRecords().unreadableKeys).length;
  return (
    <>
      {phase === 'unreadable' && (
        <Notice tone="error" message={WALLET.unreadable}>
          <Button compact label={COMMON.retry} onPress={() => wallet.open().catch(() => {})} />
        </Notice>
      )}
      {unreadableCount > 0 && <Notice message={HOME.unreadableRecords(unreadableCount)} />}
    </>
  );
}
