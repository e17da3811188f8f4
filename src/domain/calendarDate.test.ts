import {
  addDays,
  getDaysBetween,
  toCalendarDate,
  toClockTime,
  toLocalInstant,
} from './calendarDate';

it.each([
  ['America/Los_Angeles', '2026-06-01T20:00:00-07:00'],
  ['Asia/Kolkata', '2026-06-01T00:30:00+05:30'],
])('reads the local date in %s, where the UTC date differs', (timeZone, instant) => {
  setTimeZone(timeZone);

  expect(toCalendarDate(new Date(instant))).toBe('2026-06-01');
});

it('reads an evening time in the 24-hour format', () => {
  setTimeZone('America/New_York');

  expect(toClockTime(new Date('2026-06-01T21:00:00-04:00'))).toBe('21:00');
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-02-28', 1, '2026-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
])('moves %s by %i days to %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('returns a negative day count if endDate is earlier', () => {
  expect(getDaysBetween('2026-06-10', '2026-06-09')).toBe(-1);
});

it('moves a time that DST skips forward on the same date', () => {
  setTimeZone('America/Santiago');

  expect(toLocalInstant('2026-09-06', '00:30')).toEqual(new Date('2026-09-06T01:30:00-03:00'));
});

it('takes the first occurrence of a time that DST repeats', () => {
  setTimeZone('America/New_York');

  expect(toLocalInstant('2026-11-01', '01:30')).toEqual(new Date('2026-11-01T01:30:00-04:00'));
});
