import type { StoreState } from '@store/storeState';
import { createAppStore } from '@store/createAppStore';
import type { Tables } from '@store/persistence/tables';
import { getDailyTip } from '@store/selectors';

import { createFakeServices } from '../dev/createFakeServices';
import { MemoryStorage } from '../dev/MemoryStorage';
import { createPeriodStart, createProfile, toStorageEntries } from '../dev/sampleData/rows';
import { FakeRelayServer } from './FakeRelayServer';

interface PhoneOptions {
  now?: string;
  /** Changes to the default profile. */
  profile?: Parameters<typeof createProfile>[0];
  /** Replaces the default tables, which are a profile and a period start on 2026-06-01. */
  tables?: Partial<Tables>;
  /** Replaces the whole content of the storage. */
  entries?: Record<string, string>;
  isPremium?: boolean;
}

type Phone = Awaited<ReturnType<typeof createPhone>>;

export const AI_ALLOWED: PhoneOptions = { profile: { aiConsent: 'granted' }, isPremium: true };

const cleanupTasks: (() => unknown)[] = [];

afterEach(() => Promise.all(cleanupTasks.splice(0).map((task) => task())));

/** Returns the services of one phone, with its own relay. They outlive a launch of the app. */
export async function createPhone({
  now = '2026-06-10T09:00:00Z',
  profile,
  tables,
  entries,
  isPremium = false,
}: PhoneOptions = {}) {
  const relay = await FakeRelayServer.start();
  cleanupTasks.push(() => relay.stop());
  const services = createFakeServices(new Date(now));
  services.notifier.state.setState({ status: 'granted' });
  if (isPremium) {
    services.billing.startSubscription();
  }
  const defaultTables = {
    profile: [createProfile(profile)],
    periodStarts: [createPeriodStart('2026-06-01')],
    entitlement: [{ ...services.billing.readEntitlement(), checkedAt: now }],
  };
  return {
    ...services,
    relay,
    configuration: { relayUrl: relay.url, aiProviderName: 'Example AI' },
    deviceLocale: {
      getLanguageTags: () => ['en-GB'],
      uses24HourClock: () => true,
      getFirstDayOfWeek: () => 1,
    },
    storage: new MemoryStorage(entries ?? toStorageEntries({ ...defaultTables, ...tables })),
  };
}

/** Resolves once everything that waits only for the in-memory stand-ins has run. */
export async function flushTasks() {
  await new Promise((resolve) => setImmediate(resolve));
  // Timers with equal delays fire in order, so this one follows those that write the outputs.
  await new Promise((resolve) => setTimeout(resolve, 0));
}

/** Launches the store as far as the first frame, so that a test starts each task itself. */
export async function loadStore(phone: Phone) {
  const { store, actions, subscribeToDevice, startDeferredTasks } = createAppStore(phone);
  const subscriptions = [subscribeToDevice()];
  const terminate = () => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  cleanupTasks.push(terminate);
  await actions.loadCoreTables();

  return {
    phone,
    actions,
    terminate,
    getState: store.getState,
    getTables: () => store.getState().tables,
    getTodayTip: () => getDailyTip(store.getState().tables, store.getState().today),
    getScheduledNotifications: () => phone.notifier.state.getState().scheduled,
    getWidgetSnapshot: () => phone.widgetStorage.state.getState().snapshot,

    async startDeferredTasks() {
      subscriptions.push(startDeferredTasks());
      await flushTasks();
    },

    async waitForState(isExpected: (state: StoreState) => boolean) {
      while (!isExpected(store.getState())) {
        await new Promise((resolve) => subscriptions.push(store.subscribe(resolve)));
      }
    },

    waitForReplies() {
      return this.waitForState((state) => !Object.values(state.inFlightMessageIds).some(Boolean));
    },
  };
}

/** Launches the store on `phone` in the order of `useStartup`. */
export async function launchStore(phone: Phone) {
  const app = await loadStore(phone);
  if (app.getState().loadStatus.core === 'ready') {
    await app.startDeferredTasks();
  }
  return app;
}

/** Launches the store on a new phone. */
export async function startStore(options?: PhoneOptions) {
  return launchStore(await createPhone(options));
}

export function restartStore(app: Awaited<ReturnType<typeof loadStore>>) {
  app.terminate();
  return launchStore(app.phone);
}
