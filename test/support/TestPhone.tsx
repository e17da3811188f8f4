import { act, renderAsync, screen } from '@testing-library/react-native';

import { getWidgetState } from '@domain/widgetSnapshot';
import type { DeviceLocale } from '@services/DeviceLocale';
import type { TableName, Tables } from '@store/persistence/tables';

import type { FakeServices } from '../../dev/createFakeServices';
import type { MemoryStorage } from '../../dev/MemoryStorage';
import { App } from '../../src/App';
import type { FakeRelayServer } from '../FakeRelayServer';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { waitForResponses } from './trackedFetch';

interface PhoneServices extends FakeServices {
  deviceLocale: DeviceLocale;
  storage: MemoryStorage;
}

/** The app starts its deferred tasks in the second frame, and writes their outputs after it. */
const DEFERRED_FRAME_COUNT = 3;

/** Lets the work that the app has queued run, so that a test can assert that nothing happened. */
async function flushDeferredTasks() {
  await act(async () => {
    for (let index = 0; index < DEFERRED_FRAME_COUNT; index += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Everything outside the app. It outlives a restart. Times are local: 'YYYY-MM-DDTHH:mm'. */
export class TestPhone {
  readonly picker = new FakeDateTimePicker();
  readonly LinearGradient = jest.fn(() => null);

  constructor(
    readonly services: PhoneServices,
    readonly relay: FakeRelayServer,
  ) {}

  async launchApp() {
    const dependencies = {
      ...this.services,
      configuration: { relayUrl: this.relay.url, aiProviderName: 'Example AI' },
      dateTimePicker: this.picker.dependency,
      LinearGradient: this.LinearGradient,
    };
    await renderAsync(<App dependencies={dependencies} />);
    await flushDeferredTasks();
  }

  async restartApp() {
    await screen.unmountAsync();
    await this.launchApp();
  }

  /** Sets the clock with the app in the foreground. */
  async setTime(localDateTime: string) {
    await act(async () => this.services.clock.setNow(new Date(localDateTime)));
  }

  /** Sends the app to the background, and returns to it at `localDateTime` or at once. */
  async resumeApp(localDateTime?: string) {
    await act(async () => this.services.appLifecycle.setState('background'));
    await flushDeferredTasks();
    if (localDateTime !== undefined) {
      // A suspended app gets no clock tick, so the time changes without notifying listeners.
      this.services.clock.state.getState().now = new Date(localDateTime);
    }
    await act(async () => this.services.appLifecycle.setState('active'));
  }

  setOnline(isOnline: boolean) {
    this.services.networkMonitor.state.setState({ isOnline });
  }

  async waitForRequestCount(requestCount: number) {
    await act(() => this.relay.waitForRequestCount(requestCount));
  }

  /** Resolves when the app has handled the result of every request that it has started. */
  async waitForNetworkIdle() {
    await flushDeferredTasks();
    await act(waitForResponses);
    await flushDeferredTasks();
  }

  /** Ends `relay.holdReplies`, and resolves when the app has handled the replies. */
  async releaseReplies() {
    this.relay.releaseReplies();
    await this.waitForNetworkIdle();
  }

  async getScheduledNotifications() {
    await flushDeferredTasks();
    return this.services.notifier.state.getState().scheduled;
  }

  /** Returns what a widget shows at `localDateTime`, or now. */
  async getWidgetState(localDateTime?: string) {
    await flushDeferredTasks();
    const { clock, widgetStorage } = this.services;
    const instant = localDateTime === undefined ? clock.getNow() : new Date(localDateTime);
    return getWidgetState(widgetStorage.state.getState().snapshot, instant);
  }

  getStoredRows<Name extends TableName>(name: Name): Tables[Name] {
    const json = this.services.storage.entries[name];
    return json === undefined ? [] : JSON.parse(json).rows;
  }
}
