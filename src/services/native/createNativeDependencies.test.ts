import notifee from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';

import { createNativeDependencies } from './createNativeDependencies';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('./specs/NativeBilling', () => ({}));
jest.mock('./specs/NativeWidgetStorage', () => ({}));

beforeEach(() => jest.clearAllMocks());

it('registers the notification background handler without rendering the app', () => {
  createNativeDependencies();
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('turns the reachability probe off before the app can read the network state', () => {
  createNativeDependencies();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
