import { createStore } from 'zustand/vanilla';

import type { Links } from '@services/Links';
import type { Unsubscribe } from '@services/Unsubscribe';

import { Emitter } from './Emitter';

/** Records the last URL instead of opening it. */
export class FakeLinks implements Links {
  readonly state = createStore<{ openedUrl: string | null }>(() => ({ openedUrl: null }));
  private readonly incomingUrls = new Emitter<string>();

  async openUrl(openedUrl: string): Promise<void> {
    this.state.setState({ openedUrl });
  }

  openSystemSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }

  onOpenUrl(listener: (url: string) => void): Unsubscribe {
    return this.incomingUrls.addListener(listener);
  }

  pressWidget(): void {
    this.incomingUrls.emit('alongside://today');
  }
}
