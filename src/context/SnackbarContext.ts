import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

/** Replaces the current message. Null dismisses it. */
type ShowSnackbar = (message: SnackbarMessage | null) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
