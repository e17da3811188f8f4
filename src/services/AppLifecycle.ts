import type { Unsubscribe } from './Unsubscribe';

/** Only iOS reports `inactive`: in the app switcher and behind a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  onChange(listener: (state: LifecycleState) => void): Unsubscribe;
}
