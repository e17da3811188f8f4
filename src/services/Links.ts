import type { Unsubscribe } from './Unsubscribe';

export interface Links {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Calls `listener` when a URL with the app's scheme opens the running app. */
  onOpenUrl(listener: (url: string) => void): Unsubscribe;
}
