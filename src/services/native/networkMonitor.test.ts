import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetworkMonitor } from './networkMonitor';

// Only the native module is mocked, so NetInfo's reachability code runs. This factory runs before
// NetInfo loads, so the `fetch` mock also records a request made on import.
jest.mock('react-native', () => {
  global.fetch = jest.fn();
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return reactNative;
});

const { getCurrentState } = NativeModules.RNCNetInfo;
const networkMonitor = createNetworkMonitor();

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', async (isConnected, expected) => {
  getCurrentState.mockResolvedValue({ isConnected });
  expect(await networkMonitor.isOnline()).toBe(expected);
});

it('detects a reconnection that sent no event', async () => {
  getCurrentState.mockResolvedValue({ isConnected: false });
  await networkMonitor.isOnline();
  getCurrentState.mockResolvedValue({ isConnected: true });
  expect(await networkMonitor.isOnline()).toBe(true);
});

it('makes no request on import, configuration, a read or a connection change', async () => {
  getCurrentState.mockResolvedValue({ isConnected: true });
  await networkMonitor.isOnline();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected: true });
  expect(fetch).not.toHaveBeenCalled();
});
