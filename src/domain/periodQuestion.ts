import { type CalendarDate, getDaysBetween } from './calendarDate';
import { type Cycle, getCycleStatus } from './cycle';
import { MAX_OVERDUE_DAY_COUNT } from './cycleLengths';

/** What Today says about an estimated period that has no logged start. */
export type PeriodQuestion =
  | { kind: 'unanswered'; daysSinceExpected: number; canConfirmOverdue: boolean }
  | { kind: 'overdue'; daysSinceExpected: number };

function getDaysSinceFirstEstimate(cycle: Cycle, today: CalendarDate): number {
  return getDaysBetween(cycle.anchorDate, today) - cycle.cycleLength;
}

/** Returns true if the user can answer "Not yet" on `today`. */
export function canConfirmOverdue(cycle: Cycle, today: CalendarDate): boolean {
  return (
    getCycleStatus(cycle, today).estimatedStartCount === 1 &&
    getDaysSinceFirstEstimate(cycle, today) < MAX_OVERDUE_DAY_COUNT
  );
}

export function getPeriodQuestion(cycle: Cycle, today: CalendarDate): PeriodQuestion | null {
  const status = getCycleStatus(cycle, today);
  const daysSinceFirstEstimate = getDaysSinceFirstEstimate(cycle, today);

  if (status.isOverdue) {
    return { kind: 'overdue', daysSinceExpected: daysSinceFirstEstimate };
  }
  if (status.zone !== 'period' || status.estimatedStartCount === 0) {
    return null;
  }
  return {
    kind: 'unanswered',
    daysSinceExpected:
      status.estimatedStartCount === 1 ? daysSinceFirstEstimate : status.cycleDay - 1,
    canConfirmOverdue: canConfirmOverdue(cycle, today),
  };
}
