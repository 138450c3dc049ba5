import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';

import { useWallet } from '../contexts/WalletContext';
import { payFor, type PaidWork } from '../services/wallet/payFor';
import { LowBalanceError } from '../services/wallet/wallet';
import type { PaidAction } from '../services/wallet/walletSchema';

/** How a screen spends commands. */
export function usePaidAction(action: PaidAction) {
  const wallet = useWallet();
  const router = useRouter();
  const [phase, setPhase] = useState<'idle' | 'busy' | 'failed'>('idle');
  // State would reach a second tap of the same frame too late.
  const isRunning = useRef(false);

  /** The work's result once it is paid for; null after a double tap, a low balance or a failure. */
  async function pay<Result>(cost: number, work: PaidWork<Result>): Promise<Result | null> {
    if (isRunning.current) return null;
    isRunning.current = true;
    setPhase('busy');
    const result = await payFor(wallet, action, cost, work).catch((error: unknown) => {
      if (error instanceof LowBalanceError) {
        router.push({ pathname: '/store', params: { needed: cost } });
      } else {
        setPhase('failed');
      }
      return null;
    });
    isRunning.current = false;
    setPhase((last) => (last === 'failed' ? last : 'idle'));
    return result;
  }

  return { pay, isBusy: phase === 'busy', hasFailed: phase === 'failed' };
}
