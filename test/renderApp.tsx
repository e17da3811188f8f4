import type { Profile } from '@domain/profile';
import type { Tables } from '@store/persistence/tables';

import { createFakeServices } from '../dev/createFakeServices';
import { MemoryStorage } from '../dev/MemoryStorage';
import { createPeriodStart, createProfile, toStorageEntries } from '../dev/sampleData/rows';
import { FakeRelayServer } from './FakeRelayServer';
import { TestPhone } from './support/TestPhone';

interface PhoneOptions {
  /** A local time: 'YYYY-MM-DDTHH:mm'. */
  now?: string;
  /** Starts with empty storage, ignoring `startDates`, `profile` and `tables`. */
  isFreshInstall?: boolean;
  startDates?: string[];
  profile?: Partial<Profile>;
  tables?: Partial<Tables>;
  /** Gives the store account a subscription that expires one year after `now`. */
  isPremium?: boolean;
  languageTags?: string[];
  is24Hour?: boolean;
  firstDayOfWeek?: number;
}

const runningRelays: FakeRelayServer[] = [];

afterEach(() => Promise.all(runningRelays.splice(0).map((relay) => relay.stop())));

/**
 * Returns a phone on which the app has not been launched. By default it is 4 June 2026, day 4 of
 * a 28-day cycle, for a free user who declined AI and allowed notifications.
 */
export async function createPhone({
  now = '2026-06-04T09:00',
  isFreshInstall = false,
  startDates = ['2026-06-01'],
  profile,
  tables,
  isPremium = false,
  languageTags = ['en-GB'],
  is24Hour = true,
  firstDayOfWeek = 1,
}: PhoneOptions = {}) {
  const storageEntries = toStorageEntries({
    profile: [createProfile(profile)],
    periodStarts: startDates.map(createPeriodStart),
    ...tables,
  });
  const services = {
    ...createFakeServices(new Date(now)),
    storage: new MemoryStorage(isFreshInstall ? {} : storageEntries),
    deviceLocale: {
      getLanguageTags: () => languageTags,
      uses24HourClock: () => is24Hour,
      getFirstDayOfWeek: () => firstDayOfWeek,
    },
  };
  if (!isFreshInstall) {
    services.notifier.state.setState({ status: 'granted' });
  }
  if (isPremium) {
    services.billing.startSubscription();
  }
  const relay = await FakeRelayServer.start();
  runningRelays.push(relay);
  return new TestPhone(services, relay);
}

/** Renders the whole app on a new phone, and returns the phone once start-up has finished. */
export async function renderApp(options?: PhoneOptions) {
  const phone = await createPhone(options);
  await phone.launchApp();
  await phone.waitForNetworkIdle();
  return phone;
}

/** Returns `options` for a Premium user who granted AI consent. */
export function allowAi(options: PhoneOptions = {}): PhoneOptions {
  return { ...options, isPremium: true, profile: { ...options.profile, aiConsent: 'granted' } };
}
