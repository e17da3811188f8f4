import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getNow(): Date;
  /** Calls `listener` at the start of every minute while the app runs. */
  onTick(listener: () => void): Unsubscribe;
}
