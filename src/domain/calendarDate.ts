import moment, { type Moment } from 'moment';
import * as z from 'zod';

/** A local calendar date in the format 'YYYY-MM-DD'. String order equals date order. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso.date();

const DAY_MS = moment.duration(1, 'day').asMilliseconds();

/** Arithmetic runs in UTC, where every day has 24 hours. Date.parse avoids moment's slow parser. */
export function toMoment(date: CalendarDate): Moment {
  return moment.utc(Date.parse(date));
}

export function fromMoment(utcMoment: Moment): CalendarDate {
  return utcMoment.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the calendar date of `instant` in the phone's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return fromMoment(moment.utc([instant.getFullYear(), instant.getMonth(), instant.getDate()]));
}

/** Returns the time of `instant` in the phone's time zone, in the format 'HH:mm'. */
export function toClockTime(instant: Date): string {
  return moment(instant).locale('en').format('HH:mm');
}

/** Returns the instant at which the phone's clock shows `time` ('HH:mm') on `date`. */
export function toLocalInstant(date: CalendarDate, time: string): Date {
  return moment(`${date}T${time}`).toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromMoment(toMoment(date).add(dayCount, 'days'));
}

export function getConsecutiveDates(firstDate: CalendarDate, dayCount: number): CalendarDate[] {
  // One mutable moment steps through the days, so `firstDate` is parsed only once.
  const cursor = toMoment(firstDate).subtract(1, 'day');
  return Array.from({ length: dayCount }, () => fromMoment(cursor.date(cursor.date() + 1)));
}

/** Returns `endDate` minus `startDate` in days. The result is negative if `endDate` is earlier. */
export function getDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
