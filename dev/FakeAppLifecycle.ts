import type { AppLifecycle, LifecycleState } from '@services/AppLifecycle';
import type { Unsubscribe } from '@services/Unsubscribe';

import { Emitter } from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly changes = new Emitter<LifecycleState>();
  private state: LifecycleState = 'active';

  getState(): LifecycleState {
    return this.state;
  }

  onChange(listener: (state: LifecycleState) => void): Unsubscribe {
    return this.changes.addListener(listener);
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.changes.emit(state);
  }

  /** Simulates leaving the app, running `task` and returning. */
  runInBackground(task?: () => void): void {
    this.setState('background');
    task?.();
    this.setState('active');
  }
}
