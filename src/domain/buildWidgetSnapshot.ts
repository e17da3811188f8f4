import type { TFunction } from 'i18next';

import { addDays, toCalendarDate } from './calendarDate';
import { type Cycle, getCycleStatus } from './cycle';
import type { Entitlement } from './entitlement';
import type { WidgetEntry, WidgetSnapshot } from './widgetSnapshot';

interface SnapshotInput {
  cycle: Cycle;
  entitlement: Pick<Entitlement, 'premium' | 'expiresAt'> | undefined;
  now: Date;
  t: TFunction;
}

/** Three cycles of the maximum length, after which every anchor is stale. */
const ENTRY_COUNT = 135;

export function buildWidgetSnapshot({ cycle, entitlement, now, t }: SnapshotInput): WidgetSnapshot {
  const today = toCalendarDate(now);
  const cycleLengthLabel = t('cycle.ofLength', { length: cycle.cycleLength });

  const entries = Array.from({ length: ENTRY_COUNT }, (_, index): WidgetEntry => {
    const date = addDays(today, index);
    const status = getCycleStatus(cycle, date);
    return {
      date,
      zone: status.zone,
      cycleDay: status.cycleDay,
      zoneName: t(`zone.${status.zone}.name`),
      cycleLengthLabel: status.isOverdue ? '' : cycleLengthLabel,
      countdownLabel: status.isOverdue
        ? t('cycle.notStarted')
        : t('cycle.periodIn', { count: status.daysToNext }),
    };
  });

  const { cycleDay, zone, daysToNext } = getCycleStatus(cycle, today);
  return {
    cycleDay,
    zone,
    daysToNext,
    premium: entitlement?.premium ?? false,
    updatedAt: now.toISOString(),
    expiresAtMs: entitlement?.expiresAt ? Date.parse(entitlement.expiresAt) : null,
    entries,
    labels: {
      day: t('cycle.day'),
      premiumRequired: t('widget.premiumRequired'),
      checkRenewal: t('widget.checkRenewal'),
      outdated: t('widget.outdated'),
    },
  };
}
