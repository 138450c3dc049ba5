import { createContext } from 'react';

import { useProvided } from './useProvided';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export type ShowToast = (message: string, action?: ToastAction) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** For a passing confirmation. Anything the user must act on belongs in a `Notice`. */
export const useToast = () => useProvided(ToastContext);
