import { createStore } from 'zustand/vanilla';

import type { WidgetSnapshot } from '@domain/widgetSnapshot';
import type { WidgetStorage } from '@services/WidgetStorage';

export class FakeWidgetStorage implements WidgetStorage {
  readonly state = createStore<{ snapshot: WidgetSnapshot | null }>(() => ({ snapshot: null }));

  async writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.state.setState({ snapshot });
  }

  async clearSnapshot(): Promise<void> {
    this.state.setState({ snapshot: null });
  }
}
