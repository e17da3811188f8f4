import type { TFunction } from 'i18next';

import type { CalendarDay } from '@domain/calendarMonth';

export function describeCalendarDay({ position, periodStart }: CalendarDay, t: TFunction): string {
  if (position === null) {
    return t('calendar.noEstimate');
  }
  const text = t('cycle.dayAndZone', {
    day: position.cycleDay,
    zone: t(`zone.${position.zone}.name`),
  });
  return periodStart === null ? text : `${text} · ${t(`calendar.${periodStart}Start`)}`;
}
