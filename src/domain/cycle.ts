import { addDays, type CalendarDate, getDaysBetween } from './calendarDate';
import { type CycleLengths, MAX_OVERDUE_DAY_COUNT } from './cycleLengths';
import { getZone, type Zone } from './zone';

export interface Cycle extends CycleLengths {
  /** The latest logged period start. */
  anchorDate: CalendarDate;
  /** The latest date on which the user confirmed that the expected period had not started. */
  overdueConfirmedDate: CalendarDate | null;
}

export interface CycleStatus {
  cycleDay: number;
  zone: Zone;
  daysToNext: number;
  nextPeriodDate: CalendarDate;
  isAnchorStale: boolean;
  /** True when `cycleDay` exceeds `cycleLength`. */
  isOverdue: boolean;
  /** The length of the cycle that contains the date, confirmed overdue days included. */
  cycleDayCount: number;
  /** The number of estimated period starts between the anchor and the date, inclusive. */
  estimatedStartCount: number;
}

const STALE_CYCLE_COUNT = 3;

function getAnchorCycleDayCount({ anchorDate, cycleLength, overdueConfirmedDate }: Cycle): number {
  if (overdueConfirmedDate === null) {
    return cycleLength;
  }
  const overdueDayCount = getDaysBetween(anchorDate, overdueConfirmedDate) + 1 - cycleLength;
  // The count can exceed the limit if an invalid stored row leaves an earlier start as the anchor.
  return cycleLength + Math.min(Math.max(overdueDayCount, 0), MAX_OVERDUE_DAY_COUNT);
}

/** Returns the estimated position of `date` in the cycle. A date before the anchor is day 1. */
export function getCycleStatus(cycle: Cycle, date: CalendarDate): CycleStatus {
  const { anchorDate, cycleLength } = cycle;
  const elapsedDays = getDaysBetween(anchorDate, date);
  const anchorCycleDayCount = getAnchorCycleDayCount(cycle);

  const isAnchorCycle = elapsedDays < anchorCycleDayCount;
  const estimatedStartCount = isAnchorCycle
    ? 0
    : Math.floor((elapsedDays - anchorCycleDayCount) / cycleLength) + 1;
  const cycleDayCount = isAnchorCycle ? anchorCycleDayCount : cycleLength;
  const daysToNext = anchorCycleDayCount + estimatedStartCount * cycleLength - elapsedDays;
  const cycleDay = Math.max(1, cycleDayCount - daysToNext + 1);

  return {
    cycleDay,
    zone: getZone(cycleDay, cycle),
    daysToNext,
    nextPeriodDate: addDays(date, daysToNext),
    isAnchorStale: elapsedDays > STALE_CYCLE_COUNT * cycleLength,
    isOverdue: cycleDay > cycleLength,
    cycleDayCount,
    estimatedStartCount,
  };
}
