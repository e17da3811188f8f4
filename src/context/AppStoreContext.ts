import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Actions } from '@store/actions/createActions';
import type { StoreState } from '@store/storeState';
import type { AppStore } from '@store/createAppStore';

import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useStoreState<Value>(selector: (state: StoreState) => Value): Value {
  return useStore(useRequiredContext(AppStoreContext, 'AppStoreContext').store, selector);
}

export function useActions(): Actions {
  return useRequiredContext(AppStoreContext, 'AppStoreContext').actions;
}
