import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@services/Clock';
import type { Unsubscribe } from '@services/Unsubscribe';

/** A clock that moves only when it is set. Setting it is a tick. */
export class FakeClock implements Clock {
  readonly state: StoreApi<{ now: Date }>;

  constructor(now: Date) {
    this.state = createStore(() => ({ now }));
  }

  getNow(): Date {
    return this.state.getState().now;
  }

  onTick(listener: () => void): Unsubscribe {
    return this.state.subscribe(listener);
  }

  setNow(now: Date): void {
    this.state.setState({ now });
  }

  advanceTime(durationMs: number): void {
    this.setNow(new Date(this.getNow().getTime() + durationMs));
  }
}
