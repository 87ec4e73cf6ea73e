import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export interface ToastOptions {
  action?: {label: string; onPress(): void};
  isError?: boolean;
}

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** A toast outlives navigation. An open sheet covers it, so a sheet shows its own errors. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
