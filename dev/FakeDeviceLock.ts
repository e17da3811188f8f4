import { createStore } from 'zustand/vanilla';

import type { AuthenticationResult, DeviceLock } from '@services/DeviceLock';

interface FakeDeviceLockState {
  result: AuthenticationResult;
  isAppSwitcherHidden: boolean;
}

export class FakeDeviceLock implements DeviceLock {
  readonly state = createStore<FakeDeviceLockState>(() => ({
    result: 'succeeded',
    isAppSwitcherHidden: false,
  }));

  async authenticateOwner(): Promise<AuthenticationResult> {
    return this.state.getState().result;
  }

  setAppSwitcherHidden(isAppSwitcherHidden: boolean): void {
    this.state.setState({ isAppSwitcherHidden });
  }
}
