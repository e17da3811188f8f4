import type { LifecycleState } from '@services/AppLifecycle';
import type { AuthenticationResult } from '@services/DeviceLock';

import type { StoreDependencies } from '../StoreDependencies';

export interface LockActions {
  /** Shows the system prompt, and unlocks the app unless the result is `failed`. */
  authenticateOwner(promptTitle: string): Promise<AuthenticationResult>;
  /** Locks the app when it returns after LOCK_TIMEOUT_MS in the background. */
  applyLockTimeout(lifecycleState: LifecycleState): void;
}

const LOCK_TIMEOUT_MS = 60_000;

export function createLockActions({ services, store }: StoreDependencies): LockActions {
  let backgroundStartMs: number | null = null;

  return {
    async authenticateOwner(promptTitle) {
      const result = await services.deviceLock.authenticateOwner(promptTitle);
      // A phone without a passcode cannot identify anyone, and staying locked would lose the data.
      if (result !== 'failed') {
        // Android's passcode prompt puts the app in the background, so the timeout restarts here.
        if (backgroundStartMs !== null) {
          backgroundStartMs = services.clock.getNow().getTime();
        }
        store.setState({ isOwnerAuthenticated: true });
      }
      return result;
    },

    applyLockTimeout(lifecycleState) {
      const nowMs = services.clock.getNow().getTime();
      if (lifecycleState === 'background') {
        backgroundStartMs ??= nowMs;
      } else if (lifecycleState === 'active' && backgroundStartMs !== null) {
        const elapsedMs = nowMs - backgroundStartMs;
        backgroundStartMs = null;
        // A negative duration means that the clock was set back.
        if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) {
          store.setState({ isOwnerAuthenticated: false });
        }
      }
    },
  };
}
