import type { TFunction } from 'i18next';

import { toCalendarDate } from './calendarDate';
import { type Cycle, getCyclePositions, getCycleStatus } from './cycle';
import type { Entitlement } from './entitlement';
import { memoizeByKey } from './memoizeByKey';
import type { WidgetEntry, WidgetSnapshot } from './widgetSnapshot';
import type { Zone } from './zone';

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
  // The entries repeat few distinct texts, and translation is the largest cost of an entry.
  const getZoneName = memoizeByKey((zone: Zone) => t(`zone.${zone}.name`));
  const getCountdownLabel = memoizeByKey((count: number) => t('cycle.periodIn', { count }));

  const entries = getCyclePositions(cycle, today, ENTRY_COUNT).map(
    ({ date, zone, cycleDay, daysToNext, isOverdue }): WidgetEntry => ({
      date,
      zone,
      cycleDay,
      zoneName: getZoneName(zone),
      cycleLengthLabel: isOverdue ? '' : cycleLengthLabel,
      countdownLabel: isOverdue ? t('cycle.notStarted') : getCountdownLabel(daysToNext),
    }),
  );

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
