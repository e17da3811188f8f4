import { addDays, type CalendarDate } from './calendarDate';
import { type Cycle, getCycleStatus } from './cycle';
import { getForecastMarginDays } from './cycleHistory';

/** Returns the dates between which the next period is likely to start, from `today` onwards. */
export function getLikelyStartRange(
  cycle: Cycle,
  startDates: CalendarDate[],
  today: CalendarDate,
): { startDate: CalendarDate; endDate: CalendarDate } {
  const { nextPeriodDate, daysToNext } = getCycleStatus(cycle, today);
  const marginDays = getForecastMarginDays(startDates, cycle.cycleLength);
  return {
    startDate: addDays(nextPeriodDate, -Math.min(marginDays, daysToNext)),
    endDate: addDays(nextPeriodDate, marginDays),
  };
}
