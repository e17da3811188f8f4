import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Actions } from '@store/actions/createActions';
import type { AppState } from '@store/appState';
import type { AppStore } from '@store/createAppStore';

import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRequiredContext(AppStoreContext, 'AppStoreContext').store, selector);
}

export function useActions(): Actions {
  return useRequiredContext(AppStoreContext, 'AppStoreContext').actions;
}
