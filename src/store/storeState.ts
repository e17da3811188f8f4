import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CalendarDate, toCalendarDate } from '@domain/calendarDate';
import type { Language } from '@i18n/languages';
import { matchLanguage } from '@i18n/matchLanguage';
import type { LifecycleState } from '@services/AppLifecycle';
import type { Services } from '@services/Dependencies';
import type { NotificationPermission } from '@services/Notifier';

import { EMPTY_TABLES, type TableGroup, type Tables } from './persistence/tables';

export type LoadStatus = 'loading' | 'ready' | 'failed' | 'newerVersion';

/** What the phone reports. It is read again every minute and on every foreground. */
interface DeviceState {
  now: Date;
  today: CalendarDate;
  deviceLanguage: Language;
  is24Hour: boolean;
  firstDayOfWeek: number;
}

export interface StoreState extends DeviceState {
  /** The persisted part of the state. Only `Database` changes it. */
  tables: Tables;
  loadStatus: Record<TableGroup, LoadStatus>;
  /** True if this launch moved invalid stored data to a recovery key. */
  hasRecoveredData: boolean;
  lifecycleState: LifecycleState;
  /** Null until it has been read. */
  notificationPermission: NotificationPermission | null;
  /** The id of the message that awaits a reply, by thread id. */
  inFlightMessageIds: Partial<Record<string, string>>;
  isOwnerAuthenticated: boolean;
}

export type StateStore = StoreApi<StoreState>;

export function readDeviceState({ clock, deviceLocale }: Services): DeviceState {
  const now = clock.getNow();
  return {
    now,
    today: toCalendarDate(now),
    deviceLanguage: matchLanguage(deviceLocale.getLanguageTags()),
    is24Hour: deviceLocale.uses24HourClock(),
    firstDayOfWeek: deviceLocale.getFirstDayOfWeek(),
  };
}

export function createStateStore(services: Services): StateStore {
  return createStore<StoreState>(() => ({
    ...readDeviceState(services),
    tables: EMPTY_TABLES,
    loadStatus: { core: 'loading', chat: 'loading' },
    hasRecoveredData: false,
    lifecycleState: 'active',
    notificationPermission: null,
    inFlightMessageIds: {},
    isOwnerAuthenticated: false,
  }));
}
