import { AppState, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import type { AuthenticationResult, DeviceLock } from '@services/DeviceLock';

import NativeAppSwitcherAndroid from './specs/NativeAppSwitcherAndroid';

// The keychain item holds no secret and exists only to cause the system prompt. Every attempt
// creates it again, so a changed passcode or fingerprint cannot leave an unusable item behind.
const SERVICE = 'app.alongside.lock';
const USERNAME = 'owner';
const PASSWORD = 'present';

/** iOS prompts when a protected item is read. */
async function authenticateOnIos(promptTitle: string): Promise<AuthenticationResult> {
  if (!(await Keychain.isPasscodeAuthAvailable())) {
    return 'unavailable';
  }
  await Keychain.setGenericPassword(USERNAME, PASSWORD, {
    service: SERVICE,
    accessControl: Keychain.ACCESS_CONTROL.USER_PRESENCE,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  });
  const item = await Keychain.getGenericPassword({
    service: SERVICE,
    authenticationPrompt: { title: promptTitle },
  });
  return item ? 'succeeded' : 'failed';
}

/** Android prompts on a protected write, unless the owner authenticated in the last 5 seconds. */
async function authenticateOnAndroid(promptTitle: string): Promise<AuthenticationResult> {
  // The library cannot detect a passcode below API 30, and cannot prompt for one on 28 and 29.
  const isPasscodeSupported = Number(Platform.Version) >= 30;
  const isAvailable = isPasscodeSupported
    ? await Keychain.isPasscodeAuthAvailable()
    : Boolean(await Keychain.getSupportedBiometryType());
  if (!isAvailable) {
    return 'unavailable';
  }
  // A change of storage type replaces the Keystore key. resetGenericPassword would keep the key
  // of a cancelled attempt, which removing the passcode invalidates permanently.
  await Keychain.setGenericPassword(USERNAME, PASSWORD, {
    service: SERVICE,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  // A prompt that is requested in the background never ends, and blocks every later one.
  if (AppState.currentState === 'background') {
    return 'failed';
  }
  const item = await Keychain.setGenericPassword(USERNAME, PASSWORD, {
    service: SERVICE,
    // Without an explicit type the library can select a storage that needs no authentication.
    storage: Keychain.STORAGE_TYPE.AES_GCM,
    accessControl: isPasscodeSupported
      ? Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
      : Keychain.ACCESS_CONTROL.BIOMETRY_ANY,
    authenticationPrompt: { title: promptTitle },
  });
  return item ? 'succeeded' : 'failed';
}

export const deviceLock: DeviceLock = {
  authenticateOwner(promptTitle) {
    const attempt =
      Platform.OS === 'ios' ? authenticateOnIos(promptTitle) : authenticateOnAndroid(promptTitle);
    // The library rejects when the prompt is cancelled or authentication fails.
    return attempt.catch(() => 'failed');
  },

  setAppSwitcherHidden(isHidden) {
    NativeAppSwitcherAndroid?.setSnapshotHidden(isHidden);
  },
};
