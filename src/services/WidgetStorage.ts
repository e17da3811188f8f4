import type { WidgetSnapshot } from '@domain/widgetSnapshot';

/** Storage shared with the widgets. Both methods also reload the widgets. */
export interface WidgetStorage {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  clearSnapshot(): Promise<void>;
}
