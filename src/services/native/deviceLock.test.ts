import { NativeModules, Platform } from 'react-native';

import { deviceLock } from './deviceLock';

jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNKeychainManager = {
    isPasscodeAuthAvailable: jest.fn(),
    getSupportedBiometryType: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    getGenericPasswordForOptions: jest.fn(),
  };
  if (reactNative.Platform.OS === 'android') {
    reactNative.NativeModules.NativeAppSwitcherAndroid = { setSnapshotHidden: jest.fn() };
  }
  return reactNative;
});

const keychain = NativeModules.RNKeychainManager;
const writeItem = keychain.setGenericPasswordForOptions;
const readItem = keychain.getGenericPasswordForOptions;

const SERVICE = 'app.alongside.lock';
const PROMPT_TITLE = 'Unlock Alongside';

function getWriteOptions() {
  return writeItem.mock.calls.map(([options]) => options);
}

beforeEach(() => {
  keychain.isPasscodeAuthAvailable.mockReset().mockResolvedValue(true);
  keychain.getSupportedBiometryType.mockReset().mockResolvedValue(null);
  writeItem.mockReset().mockResolvedValue({ service: SERVICE });
  readItem.mockReset().mockResolvedValue({ service: SERVICE });
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    it('protects the item with user presence', async () => {
      await deviceLock.authenticateOwner(PROMPT_TITLE);
      expect(getWriteOptions()).toMatchObject([
        {
          service: SERVICE,
          accessControl: 'UserPresence',
          accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
        },
      ]);
    });

    it('succeeds after reading the item behind a prompt', async () => {
      expect(await deviceLock.authenticateOwner(PROMPT_TITLE)).toBe('succeeded');
      expect(readItem.mock.lastCall).toMatchObject([
        { service: SERVICE, authenticationPrompt: { title: PROMPT_TITLE } },
      ]);
    });

    it('creates the item again for every attempt', async () => {
      await deviceLock.authenticateOwner(PROMPT_TITLE);
      await deviceLock.authenticateOwner(PROMPT_TITLE);
      expect(writeItem).toHaveBeenCalledTimes(2);
    });

    it('fails when the prompt is cancelled', async () => {
      readItem.mockRejectedValue({ code: 'E_AUTH_CANCELED' });
      expect(await deviceLock.authenticateOwner(PROMPT_TITLE)).toBe('failed');
    });

    it('fails when the read finds no item', async () => {
      readItem.mockResolvedValue(false);
      expect(await deviceLock.authenticateOwner(PROMPT_TITLE)).toBe('failed');
    });

    it('fails when the item cannot be written', async () => {
      writeItem.mockRejectedValue({ code: 'E_STORAGE_ACCESS_ERROR' });
      expect(await deviceLock.authenticateOwner(PROMPT_TITLE)).toBe('failed');
    });

    it('is unavailable without a passcode', async () => {
      keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
      expect(await deviceLock.authenticateOwner(PROMPT_TITLE)).toBe('unavailable');
    });

    it('accepts setAppSwitcherHidden without the Android module', () => {
      expect(() => deviceLock.setAppSwitcherHidden(true)).not.toThrow();
    });
  });
}

if (Platform.OS === 'android') {
  describe('on Android API 30', () => {
    beforeEach(() => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    });

    it('succeeds after a write that needs biometrics or the passcode', async () => {
      expect(await deviceLock.authenticateOwner(PROMPT_TITLE)).toBe('succeeded');
      expect(getWriteOptions().at(-1)).toMatchObject({
        storage: 'KeystoreAESGCM',
        accessControl: 'BiometryAnyOrDevicePasscode',
        authenticationPrompt: { title: PROMPT_TITLE },
      });
    });

    it('replaces the key of an earlier attempt by changing the storage type', async () => {
      await deviceLock.authenticateOwner(PROMPT_TITLE);
      expect(getWriteOptions()).toMatchObject([
        { service: SERVICE, storage: 'KeystoreAESGCM_NoAuth' },
        { service: SERVICE, storage: 'KeystoreAESGCM' },
      ]);
    });

    it.each(['E_AUTH_CANCELED', 'E_BIOMETRIC_LOCKOUT', 'E_INTERNAL_ERROR'])(
      'fails when the protected write rejects with %s',
      async (code) => {
        writeItem.mockResolvedValueOnce({ service: SERVICE }).mockRejectedValueOnce({ code });
        expect(await deviceLock.authenticateOwner(PROMPT_TITLE)).toBe('failed');
      },
    );

    it('is unavailable without a passcode', async () => {
      keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
      expect(await deviceLock.authenticateOwner(PROMPT_TITLE)).toBe('unavailable');
    });

    it.each([true, false])('passes isHidden %s to the app switcher module', (isHidden) => {
      deviceLock.setAppSwitcherHidden(isHidden);
      const { setSnapshotHidden } = NativeModules.NativeAppSwitcherAndroid;
      expect(setSnapshotHidden).toHaveBeenLastCalledWith(isHidden);
    });
  });

  describe.each([24, 29])('on Android API %i', (apiLevel) => {
    beforeEach(() => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
    });

    it('succeeds after a write that needs biometrics', async () => {
      keychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');
      expect(await deviceLock.authenticateOwner(PROMPT_TITLE)).toBe('succeeded');
      expect(getWriteOptions().at(-1)).toMatchObject({
        storage: 'KeystoreAESGCM',
        accessControl: 'BiometryAny',
      });
    });

    it('is unavailable without an enrolled biometric', async () => {
      expect(await deviceLock.authenticateOwner(PROMPT_TITLE)).toBe('unavailable');
    });
  });
}
