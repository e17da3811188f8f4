import { AppState } from 'react-native';

import type { AppLifecycle } from '@services/AppLifecycle';

export const appLifecycle: AppLifecycle = {
  getState: () => (AppState.currentState === 'background' ? 'background' : 'active'),

  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') {
        listener(state);
      }
    });
    return () => subscription.remove();
  },
};
