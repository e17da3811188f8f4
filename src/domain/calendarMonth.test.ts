import { createCycle } from '../../test/fixtures/cycles';
import { getCalendarDay, getMonthStart, getMonthWeeks } from './calendarMonth';

function describeDay(startDates, date) {
  return getCalendarDay(createCycle({ anchorDate: startDates.at(-1) }), startDates, date);
}

describe('getMonthStart', () => {
  it.each([
    ['2026-01-31', 1, '2026-02-01'],
    ['2026-01-15', -1, '2025-12-01'],
    ['2026-08-31', 6, '2027-02-01'],
  ])('moves %s by %i months to %s', (date, monthOffset, expected) => {
    expect(getMonthStart(date, monthOffset)).toBe(expected);
  });
});

describe('getMonthWeeks', () => {
  it.each([
    [1, 0],
    [0, 1],
    [6, 2],
  ])('with firstDayOfWeek %i puts a Monday in column %i', (firstDayOfWeek, columnIndex) => {
    expect(getMonthWeeks('2026-06-01', firstDayOfWeek)[0].indexOf('2026-06-01')).toBe(columnIndex);
  });

  it.each([
    ['2027-02-01', 4],
    ['2026-06-01', 5],
    ['2026-08-01', 6],
  ])('gives the month of %s %i rows of seven cells', (monthStart, rowCount) => {
    expect(getMonthWeeks(monthStart, 1).map((week) => week.length)).toEqual(
      Array(rowCount).fill(7),
    );
  });

  it('ends February of a leap year on day 29', () => {
    expect(getMonthWeeks('2028-02-01', 1).flat().findLast(Boolean)).toBe('2028-02-29');
  });
});

describe('getCalendarDay', () => {
  it('has no position before the first entry', () => {
    expect(describeDay(['2026-06-01'], '2026-05-31')).toMatchObject({
      position: null,
      periodStart: null,
    });
  });

  it.each([
    ['2026-04-27', 'logged'],
    ['2026-06-01', 'logged'],
    ['2026-06-02', null],
    ['2026-06-29', 'estimated'],
  ])('sets periodStart of %s to %s', (date, expected) => {
    expect(describeDay(['2026-04-27', '2026-06-01'], date).periodStart).toBe(expected);
  });

  it.each([
    ['2026-05-26', 30, 'green'],
    ['2026-05-31', 35, 'pms'],
  ])('places %s of a past 35-day cycle on day %i in %s', (date, cycleDay, zone) => {
    expect(describeDay(['2026-04-27', '2026-06-01'], date).position).toEqual({ cycleDay, zone });
  });

  it.each([
    [20, '2026-06-21'],
    [46, '2026-07-17'],
  ])('positions only the Period days in a gap of %i days', (_, nextStartDate) => {
    const startDates = ['2026-06-01', nextStartDate];

    expect(describeDay(startDates, '2026-06-05').position).toEqual({ cycleDay: 5, zone: 'period' });
    expect(describeDay(startDates, '2026-06-06').position).toBeNull();
  });

  it.each([
    ['2026-07-26', false],
    ['2026-07-27', true],
  ])('sets isAfterNextCycle of %s to %s', (date, expected) => {
    expect(describeDay(['2026-06-01'], date).isAfterNextCycle).toBe(expected);
  });
});
