import { createCycle, createRange } from '../../test/fixtures/cycles';
import { addDays, toCalendarDate } from './calendarDate';
import { getCycleStatus } from './cycle';

describe('getCycleStatus', () => {
  it.each([
    ['2026-06-01', 1, 'period', 28],
    ['2026-06-04', 4, 'period', 25],
    ['2026-06-11', 11, 'recovery', 18],
    ['2026-06-12', 12, 'green', 17],
    ['2026-06-26', 26, 'pms', 3],
    ['2026-06-28', 28, 'pms', 1],
    ['2026-06-29', 1, 'period', 28],
    ['2026-07-01', 3, 'period', 26],
  ])('places %s on day %i in %s with %i days to go', (date, cycleDay, zone, daysToNext) => {
    expect(getCycleStatus(createCycle(), date)).toMatchObject({ cycleDay, zone, daysToNext });
  });

  it('follows the modulo formula for every cycleLength over 140 days', () => {
    for (const cycleLength of createRange(21, 45)) {
      const cycle = createCycle({ cycleLength });
      const dayOffsets = createRange(0, 140);

      expect(
        dayOffsets.map((offset) => getCycleStatus(cycle, addDays(cycle.anchorDate, offset))),
      ).toMatchObject(
        dayOffsets.map((offset) => ({
          cycleDay: (offset % cycleLength) + 1,
          nextPeriodDate: addDays(
            cycle.anchorDate,
            Math.ceil((offset + 1) / cycleLength) * cycleLength,
          ),
        })),
      );
    }
  });

  it('counts a 23-hour day as one day', () => {
    setTimeZone('America/New_York');
    const today = toCalendarDate(new Date('2026-03-09T04:00:00Z'));

    expect(getCycleStatus(createCycle({ anchorDate: '2026-03-01' }), today)).toMatchObject({
      cycleDay: 9,
      zone: 'recovery',
      daysToNext: 20,
    });
  });

  it('returns day 1 for a date before the anchor', () => {
    expect(getCycleStatus(createCycle({ anchorDate: '2026-06-10' }), '2026-06-09')).toMatchObject({
      cycleDay: 1,
      zone: 'period',
      nextPeriodDate: '2026-07-08',
    });
  });

  it.each([
    ['2026-08-24', false],
    ['2026-08-25', true],
  ])('on %s sets isAnchorStale to %s', (date, isAnchorStale) => {
    expect(getCycleStatus(createCycle(), date).isAnchorStale).toBe(isAnchorStale);
  });
});

describe('getCycleStatus after "Not yet"', () => {
  const cycle = createCycle({ overdueConfirmedDate: '2026-07-01' });

  it('counts past cycleLength in the PMS zone', () => {
    expect(getCycleStatus(cycle, '2026-07-01')).toMatchObject({
      cycleDay: 31,
      zone: 'pms',
      isOverdue: true,
      nextPeriodDate: '2026-07-02',
    });
  });

  it('starts a cycle of the usual length on the next day', () => {
    expect(getCycleStatus(cycle, '2026-07-02')).toMatchObject({
      cycleDay: 1,
      zone: 'period',
      isOverdue: false,
      nextPeriodDate: '2026-07-30',
    });
  });

  it('ignores an overdueConfirmedDate before the expected start', () => {
    const outdatedCycle = createCycle({ overdueConfirmedDate: '2026-05-31' });

    expect(getCycleStatus(outdatedCycle, '2026-07-01').cycleDay).toBe(3);
  });

  it('never counts past day 66, whatever overdueConfirmedDate holds', () => {
    const longCycle = createCycle({ cycleLength: 45, overdueConfirmedDate: '2026-12-31' });
    const cycleDays = createRange(0, 200).map(
      (offset) => getCycleStatus(longCycle, addDays(longCycle.anchorDate, offset)).cycleDay,
    );

    expect(Math.max(...cycleDays)).toBe(66);
  });
});
