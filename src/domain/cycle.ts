import { addDays, type CalendarDate, getConsecutiveDates, getDaysBetween } from './calendarDate';
import { type CycleLengths, MAX_OVERDUE_DAY_COUNT } from './cycleLengths';
import { getZone, type Zone } from './zone';

export interface Cycle extends CycleLengths {
  /** The latest logged period start. */
  anchorDate: CalendarDate;
  /** The latest date on which the user confirmed that the expected period had not started. */
  overdueConfirmedDate: CalendarDate | null;
}

interface CyclePosition {
  cycleDay: number;
  zone: Zone;
  daysToNext: number;
  isAnchorStale: boolean;
  /** True when `cycleDay` exceeds `cycleLength`. */
  isOverdue: boolean;
  /** The length of the cycle that contains the date, confirmed overdue days included. */
  cycleDayCount: number;
  /** The number of estimated period starts between the anchor and the date, inclusive. */
  estimatedStartCount: number;
}

export interface CycleStatus extends CyclePosition {
  nextPeriodDate: CalendarDate;
}

const STALE_CYCLE_COUNT = 3;

/** Returns the number of days by which "Not yet" extends the anchor's cycle. */
export function getOverdueDayCount({
  anchorDate,
  cycleLength,
  overdueConfirmedDate,
}: Cycle): number {
  if (overdueConfirmedDate === null) {
    return 0;
  }
  const overdueDayCount = getDaysBetween(anchorDate, overdueConfirmedDate) + 1 - cycleLength;
  // The count can exceed the limit if an invalid stored row leaves an earlier start as the anchor.
  return Math.min(Math.max(overdueDayCount, 0), MAX_OVERDUE_DAY_COUNT);
}

function getPosition(cycle: Cycle, overdueDayCount: number, elapsedDays: number): CyclePosition {
  const { cycleLength } = cycle;
  const anchorCycleDayCount = cycleLength + overdueDayCount;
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
    isAnchorStale: elapsedDays > STALE_CYCLE_COUNT * cycleLength,
    isOverdue: cycleDay > cycleLength,
    cycleDayCount,
    estimatedStartCount,
  };
}

/** Returns the estimated position of `date` in the cycle. A date before the anchor is day 1. */
export function getCycleStatus(cycle: Cycle, date: CalendarDate): CycleStatus {
  const elapsedDays = getDaysBetween(cycle.anchorDate, date);
  const position = getPosition(cycle, getOverdueDayCount(cycle), elapsedDays);
  return { ...position, nextPeriodDate: addDays(date, position.daysToNext) };
}

/** Like `getCycleStatus` for `dayCount` consecutive dates, but parses the dates only once. */
export function getCyclePositions(
  cycle: Cycle,
  firstDate: CalendarDate,
  dayCount: number,
): (CyclePosition & { date: CalendarDate })[] {
  const elapsedDays = getDaysBetween(cycle.anchorDate, firstDate);
  const overdueDayCount = getOverdueDayCount(cycle);
  return getConsecutiveDates(firstDate, dayCount).map((date, index) => ({
    date,
    ...getPosition(cycle, overdueDayCount, elapsedDays + index),
  }));
}
