import { createContext, useEffect, useState, type PropsWithChildren } from 'react';

import { createWallet, type Wallet } from '../services/wallet/wallet';
import { useRecords } from './RecordsContext';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';

const WalletContext = createContext<Wallet | null>(null);

export function WalletProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const records = useRecords();
  const [wallet] = useState(() => createWallet(services, records));

  useEffect(() => {
    // A failure shows through the wallet's status.
    wallet.open().catch(() => {});
  }, [wallet]);

  return <WalletContext value={wallet}>{children}</WalletContext>;
}

export const useWallet = () => useProvided(WalletContext);
