import { type CalendarDate, getDaysBetween } from './calendarDate';
import { type Cycle, getCycleStatus } from './cycle';
import { MAX_OVERDUE_DAY_COUNT } from './cycleLengths';

/** What Today says about an estimated period that has no logged start. */
export type PeriodQuestion =
  | { kind: 'unanswered'; daysSinceExpected: number; canConfirmOverdue: boolean }
  | { kind: 'overdue'; daysSinceExpected: number };

export function getPeriodQuestion(cycle: Cycle, today: CalendarDate): PeriodQuestion | null {
  const status = getCycleStatus(cycle, today);
  const daysSinceFirstEstimate = getDaysBetween(cycle.anchorDate, today) - cycle.cycleLength;

  if (status.isOverdue) {
    return { kind: 'overdue', daysSinceExpected: daysSinceFirstEstimate };
  }
  if (status.zone !== 'period' || status.estimatedStartCount === 0) {
    return null;
  }
  const canConfirmOverdue =
    status.estimatedStartCount === 1 && daysSinceFirstEstimate < MAX_OVERDUE_DAY_COUNT;
  return {
    kind: 'unanswered',
    daysSinceExpected:
      status.estimatedStartCount === 1 ? daysSinceFirstEstimate : status.cycleDay - 1,
    canConfirmOverdue,
  };
}
