import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate } from '@domain/calendarDate';
import type { Zone } from '@domain/zone';

export type TabParamList = {
  Today: undefined;
  /** Each new `calendarRequestId` scrolls to the calendar and selects today. */
  Zones: { calendarRequestId: string } | undefined;
  Wingman: undefined;
  Settings: undefined;
};

export type OnboardingParamList = {
  Welcome: undefined;
  SetupName: undefined;
  SetupCycle: undefined;
  SetupReminder: undefined;
};

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Favourites: undefined;
  Help: undefined;
  /** Today is selected by default. A null `initialDate` selects nothing. */
  LogPeriod: { initialDate: CalendarDate | null } | undefined;
  Paywall: undefined;
  Privacy: undefined;
  RecentActions: undefined;
  /** A new chat has a `threadId` that no stored thread has yet. */
  Thread: { threadId: string; initialDraft?: string };
  Widgets: undefined;
  ZoneDetail: { zone: Zone };
};

export type MainScreenProps<Name extends keyof MainParamList> = NativeStackScreenProps<
  MainParamList,
  Name
>;
