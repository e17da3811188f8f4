import { createDateFormatter } from './dateFormatter';

const TODAY = '2026-06-10';
const { formatDate, formatDateRange, formatShortDate } = createDateFormatter('en', TODAY, true);

it.each([
  ['en', 'June 2026'],
  ['es', 'Junio de 2026'],
  ['de', 'Juni 2026'],
  ['fr', 'Juin 2026'],
  ['it', 'Giugno 2026'],
  ['pt-BR', 'Junho de 2026'],
])('names the month in %s', (language, expected) => {
  expect(createDateFormatter(language, TODAY, true).formatDate(TODAY, 'monthYear')).toBe(expected);
});

it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('formats the same date in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDate('2026-06-01', 'weekdayDayMonth')).toBe('Monday 1 June');
});

it.each([
  ['2026-01-03', '3 Jan'],
  ['2025-12-31', '31 Dec 2025'],
])('shortens %s to %s in 2026', (date, expected) => {
  expect(formatShortDate(date)).toBe(expected);
});

it.each([
  ['2026-06-24', '2026-06-24', '24 Jun'],
  ['2026-06-24', '2026-06-28', '24 – 28 Jun'],
  ['2026-12-29', '2027-01-02', '29 Dec – 2 Jan'],
])('formats the range from %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

it.each([
  ['21:00', false, '9:00 PM'],
  ['00:05', false, '12:05 AM'],
  ['21:00', true, '21:00'],
])('formats %s with is24Hour %s as %s', (time, is24Hour, expected) => {
  expect(createDateFormatter('en', TODAY, is24Hour).formatTime(time)).toBe(expected);
});
