import { createStore } from 'zustand/vanilla';

import type { ScheduledNotification } from '@domain/notificationSchedule';
import type { Clock } from '@services/Clock';
import type { NotificationPermission, Notifier } from '@services/Notifier';
import type { Unsubscribe } from '@services/Unsubscribe';

import { Emitter } from './Emitter';

interface FakeNotifierState extends NotificationPermission {
  channelName: string | null;
  /** In order of date. */
  scheduled: ScheduledNotification[];
  delivered: ScheduledNotification[];
}

/** Records the schedule in memory, and delivers a notification when the clock reaches it. */
export class FakeNotifier implements Notifier {
  readonly state = createStore<FakeNotifierState>(() => ({
    status: 'undetermined',
    isExactTimeAllowed: true,
    channelName: null,
    scheduled: [],
    delivered: [],
  }));
  private readonly presses = new Emitter();

  constructor(clock: Clock) {
    clock.onTick(() => {
      const now = clock.getNow();
      this.state.setState(({ scheduled, delivered }) => ({
        scheduled: scheduled.filter(({ date }) => date > now),
        delivered: [...delivered, ...scheduled.filter(({ date }) => date <= now)],
      }));
    });
  }

  /** Like the system, it asks only once. The simulated user allows notifications. */
  async requestPermission(): Promise<NotificationPermission> {
    if (this.state.getState().status === 'undetermined') {
      this.state.setState({ status: 'granted' });
    }
    return this.getPermission();
  }

  async getPermission(): Promise<NotificationPermission> {
    const { status, isExactTimeAllowed } = this.state.getState();
    return { status, isExactTimeAllowed };
  }

  async openExactTimeSettings(): Promise<void> {
    this.state.setState({ isExactTimeAllowed: true });
  }

  async setChannelName(channelName: string): Promise<void> {
    this.state.setState({ channelName });
  }

  async schedule(id: string, date: Date, title: string, body: string): Promise<void> {
    this.state.setState(({ scheduled }) => ({
      scheduled: [...scheduled.filter((other) => other.id !== id), { id, date, title, body }].sort(
        (first, second) => first.date.getTime() - second.date.getTime(),
      ),
    }));
  }

  async getScheduledIds(): Promise<string[]> {
    return this.state.getState().scheduled.map(({ id }) => id);
  }

  async cancel(id: string): Promise<void> {
    this.state.setState(({ scheduled }) => ({
      scheduled: scheduled.filter((other) => other.id !== id),
    }));
  }

  async cancelAll(): Promise<void> {
    this.state.setState({ scheduled: [], delivered: [] });
  }

  onPress(listener: () => void): Unsubscribe {
    return this.presses.addListener(listener);
  }

  pressNotification(): void {
    this.presses.emit();
  }
}
