import { usePathname } from 'expo-router';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { OUTCOME } from '../constants/strings/store';
import { createPurchases, type Purchases } from '../services/purchases/purchases';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';
import { useProvided } from './useProvided';
import { useWallet } from './WalletContext';

const PurchasesContext = createContext<Purchases | null>(null);

export function PurchasesProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const wallet = useWallet();
  const toast = useToast();
  const isInStore = usePathname() === '/store';
  const [purchases] = useState(() => createPurchases(services, wallet));

  useEffect(() => {
    const resume = () => void purchases.resume();
    resume();
    const foreground = AppState.addEventListener('change', (now) => now === 'active' && resume());
    const stopListening = services.network.onOnline(resume);
    return () => {
      foreground.remove();
      stopListening();
    };
  }, [purchases, services]);

  // The Store has its success screen; anywhere else, late commands get a passing word.
  useEffect(() => {
    if (isInStore) return;
    return purchases.state.subscribe(() => {
      const { credited, progress, refused } = purchases.state.get();
      if (credited === 0 || progress || refused) return;
      toast(OUTCOME.credited(credited));
      purchases.dismiss();
    });
  }, [isInStore, purchases, toast]);

  return <PurchasesContext value={purchases}>{children}</PurchasesContext>;
}

export const usePurchases = () => useProvided(PurchasesContext);
