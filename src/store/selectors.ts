import type { CalendarDate } from '@domain/calendarDate';
import { type DailyTip, resolveDailyTip } from '@domain/dailyTip';
import { isPremiumActive } from '@domain/entitlement';
import { getStartDates } from '@domain/periodStart';
import type { Profile } from '@domain/profile';
import { countCycles, type TipContext } from '@domain/tipSelection';
import type { Language } from '@i18n/languages';

import type { StoreState } from './storeState';
import type { Tables } from './persistence/tables';

/** The data that exists once Setup is complete, in the form that the domain functions take. */
export interface PartnerData extends TipContext {
  profile: Profile;
  /** In ascending order. */
  startDates: CalendarDate[];
}

/** Returns null without a profile or without a period start. */
export function getPartnerData(
  tables: Pick<Tables, 'profile' | 'periodStarts' | 'favourites'>,
): PartnerData | null {
  const [profile] = tables.profile;
  const startDates = getStartDates(tables.periodStarts);
  const anchorDate = startDates.at(-1);
  if (profile === undefined || anchorDate === undefined) {
    return null;
  }
  const { cycleLength, periodLength, overdueConfirmedDate, language } = profile;
  return {
    profile,
    startDates,
    cycle: { anchorDate, cycleLength, periodLength, overdueConfirmedDate },
    anchorCycleIndex: countCycles(startDates, cycleLength),
    favourites: tables.favourites,
    language,
  };
}

/** Returns the current name and all former names. */
export function getPartnerNames(tables: Pick<Tables, 'profile' | 'partnerNames'>): string[] {
  const names = [
    ...tables.partnerNames.map(({ name }) => name),
    ...tables.profile.flatMap(({ partnerName }) => partnerName ?? []),
  ];
  return [...new Set(names)];
}

export function getDailyTip(tables: Tables, date: CalendarDate): DailyTip | null {
  const partnerData = getPartnerData(tables);
  return partnerData && resolveDailyTip(partnerData, tables.dailyTips, date);
}

export function selectProfile(state: StoreState): Profile | undefined {
  return state.tables.profile[0];
}

export function selectLanguage(state: StoreState): Language {
  return selectProfile(state)?.language ?? state.deviceLanguage;
}

export function selectAppearance(state: StoreState): Profile['appearance'] {
  return selectProfile(state)?.appearance ?? 'system';
}

export function selectIsPremium(state: StoreState): boolean {
  const [entitlement] = state.tables.entitlement;
  return entitlement !== undefined && isPremiumActive(entitlement, state.now);
}

export function selectHasAiConsent(state: StoreState): boolean {
  return selectProfile(state)?.aiConsent === 'granted';
}

export function selectIsAiAllowed(state: StoreState): boolean {
  return selectHasAiConsent(state) && selectIsPremium(state);
}

export function selectIsLockEnabled(state: StoreState): boolean {
  return selectProfile(state)?.appLockEnabled ?? false;
}

export function selectIsLocked(state: StoreState): boolean {
  return selectIsLockEnabled(state) && !state.isOwnerAuthenticated;
}

/** With the lock on, the content is also covered outside the foreground, for the app switcher. */
export function selectIsContentCovered(state: StoreState): boolean {
  return selectIsLocked(state) || (selectIsLockEnabled(state) && state.lifecycleState !== 'active');
}
