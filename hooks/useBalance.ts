import { useWallet } from '../contexts/WalletContext';
import { useObserved } from './useObserved';

/** Null until the wallet has been read. */
export function useBalance(): number | null {
  const status = useObserved(useWallet().status);
  return status.phase === 'open' ? status.balance : null;
}
