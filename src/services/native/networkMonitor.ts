import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@services/NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server on iOS, starting at the first read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOnline() {
      // `fetch` returns a cached state, which misses changes made while the app was suspended.
      const { isConnected } = await NetInfo.refresh();
      // An unknown state (null) counts as online, so that the request itself decides.
      return isConnected !== false;
    },
  };
}
