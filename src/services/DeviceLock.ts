/** `unavailable`: the phone has no passcode, so it cannot identify its owner. */
export type AuthenticationResult = 'succeeded' | 'failed' | 'unavailable';

export interface DeviceLock {
  /** Shows the system's biometric or passcode prompt. A cancelled prompt is `failed`. */
  authenticateOwner(promptTitle: string): Promise<AuthenticationResult>;
  /** Hides the app's snapshot in Android's app switcher. On iOS the app draws a cover instead. */
  setAppSwitcherHidden(isHidden: boolean): void;
}
