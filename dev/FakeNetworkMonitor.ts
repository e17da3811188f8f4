import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@services/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  readonly state = createStore(() => ({ isOnline: true }));

  async isOnline(): Promise<boolean> {
    return this.state.getState().isOnline;
  }
}
