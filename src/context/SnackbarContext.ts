import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

type ShowSnackbar = (message: SnackbarMessage) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
