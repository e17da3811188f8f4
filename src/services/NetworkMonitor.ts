export interface NetworkMonitor {
  /** Reads the phone's connection state. It makes no network request. */
  isOnline(): Promise<boolean>;
}
