import type { ComponentType, PropsWithChildren, ReactNode } from 'react';

import { EnginesProvider } from '../../contexts/EnginesContext';
import { PoemsProvider } from '../../contexts/PoemsContext';
import { PurchasesProvider } from '../../contexts/PurchasesContext';
import { RecordsProvider } from '../../contexts/RecordsContext';
import { StudioProvider } from '../../contexts/StudioContext';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { WalletProvider } from '../../contexts/WalletContext';
import { ToastProvider } from '../ui/ToastProvider';

/** Outermost first: each may use the ones above it. */
const PROVIDERS: ComponentType<PropsWithChildren>[] = [
  RecordsProvider,
  WalletProvider,
  EnginesProvider,
  PoemsProvider,
  StudioProvider,
  ThemeProvider,
  ToastProvider,
  PurchasesProvider,
];

export function AppProviders({ children }: PropsWithChildren) {
  return PROVIDERS.reduceRight<ReactNode>(
    (inner, Provider) => <Provider>{inner}</Provider>,
    children,
  );
}
