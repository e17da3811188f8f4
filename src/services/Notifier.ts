import type { Unsubscribe } from './Unsubscribe';

export interface NotificationPermission {
  /** `undetermined`: the system has not asked the user yet. */
  status: 'granted' | 'denied' | 'undetermined';
  /** False on Android without the exact alarm permission, where a reminder can be an hour late. */
  isExactTimeAllowed: boolean;
}

export interface Notifier {
  requestPermission(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  openExactTimeSettings(): Promise<void>;
  /** Creates or renames the Android notification channel. Call it before `schedule`. */
  setChannelName(name: string): Promise<void>;
  /** Schedules one notification, replacing a scheduled one with the same `id`. */
  schedule(id: string, date: Date, title: string, body: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  cancelAll(): Promise<void>;
  /** Calls `listener` when the user taps a notification while the app process is running. */
  onPress(listener: () => void): Unsubscribe;
}
