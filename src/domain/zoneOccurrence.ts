import { addDays, type CalendarDate } from './calendarDate';
import { type Cycle, getCycleStatus } from './cycle';
import { countDays, type DayRange, getZoneRanges, type Zone } from './zone';

export interface ZoneOccurrence extends DayRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
  isCurrent: boolean;
}

/** Returns the current or next occurrence of `zone`, or null if the zone has no days. */
export function getZoneOccurrence(
  cycle: Cycle,
  zone: Zone,
  today: CalendarDate,
): ZoneOccurrence | null {
  const range = getZoneRanges(cycle)[zone];
  if (countDays(range) === 0) {
    return null;
  }
  const status = getCycleStatus(cycle, today);
  // Overdue days extend PMS.
  const lastDay = zone === 'pms' ? status.cycleDayCount : range.lastDay;
  const hasEnded = status.cycleDay > lastDay;
  const cycleStartDate = hasEnded
    ? status.nextPeriodDate
    : addDays(status.nextPeriodDate, -status.cycleDayCount);

  return {
    firstDay: range.firstDay,
    lastDay,
    startDate: addDays(cycleStartDate, range.firstDay - 1),
    endDate: addDays(cycleStartDate, lastDay - 1),
    isCurrent: status.zone === zone,
  };
}
