import { toCalendarDate } from '@domain/calendarDate';
import { getCycleStatus } from '@domain/cycle';
import { getStartDates } from '@domain/periodStart';

import { createPeriodStart } from '../../../dev/sampleData/rows';
import { restartStore, startStore } from '../../../test/startStore';
import { getPartnerData } from '../selectors';

const OVERDUE = { now: '2026-07-01T09:00Z', profile: { overdueConfirmedDate: '2026-07-01' } };

function startWithDates(startDates, now) {
  return startStore({ now, tables: { periodStarts: startDates.map(createPeriodStart) } });
}

function getStoredDates(app) {
  return getStartDates(app.getTables().periodStarts);
}

function getTodayStatus(app) {
  return getCycleStatus(getPartnerData(app.getTables()).cycle, app.getState().today);
}

describe('logPeriodStart', () => {
  it('restarts the cycle from a late start', async () => {
    const app = await startStore(OVERDUE);

    await app.actions.logPeriodStart('2026-07-01');

    expect(getTodayStatus(app)).toMatchObject({ cycleDay: 1, nextPeriodDate: '2026-07-29' });
  });

  it('corrects an entry to an earlier day', async () => {
    const app = await startWithDates(['2026-06-03'], '2026-06-05T09:00Z');

    await app.actions.logPeriodStart('2026-06-01');

    expect(getStoredDates(app)).toEqual(['2026-06-01']);
    expect(getTodayStatus(app).cycleDay).toBe(5);
  });

  it.each([
    ['clears', 'a new anchor', '2026-06-30', null],
    ['keeps', 'the stored anchor', '2026-06-01', '2026-07-01'],
    ['keeps', 'a start before the anchor', '2026-05-04', '2026-07-01'],
  ])('%s "Not yet" for %s', async (_verb, _subject, startDate, expected) => {
    const app = await startStore(OVERDUE);

    await app.actions.logPeriodStart(startDate);

    expect(app.getTables().profile[0].overdueConfirmedDate).toBe(expected);
  });

  it.each([
    ['America/Los_Angeles', '2026-06-01T20:00-07:00'],
    ['Asia/Kolkata', '2026-06-01T00:30+05:30'],
  ])('keeps a date picked in %s through three restarts', async (timeZone, now) => {
    setTimeZone(timeZone);
    let app = await startWithDates(['2026-05-04'], now);

    await app.actions.logPeriodStart(toCalendarDate(new Date(now)));
    for (let restartCount = 0; restartCount < 3; restartCount += 1) {
      app = await restartStore(app);
    }

    expect(getStoredDates(app)).toEqual(['2026-05-04', '2026-06-01']);
  });
});

describe('editing the history', () => {
  it('takes the greatest date as the anchor after a move', async () => {
    const app = await startWithDates(['2026-04-06', '2026-05-04']);

    await app.actions.movePeriodStart('start-2026-04-06', '2026-06-08');

    expect(getTodayStatus(app).cycleDay).toBe(3);
  });

  it('never deletes the last entry, even with two deletions at once', async () => {
    const app = await startWithDates(['2026-05-04', '2026-06-01']);

    await Promise.all(
      app.getTables().periodStarts.map(({ id }) => app.actions.deletePeriodStart(id)),
    );

    expect(getStoredDates(app)).toEqual(['2026-06-01']);
  });

  it('restores a deleted entry', async () => {
    const app = await startWithDates(['2026-05-04', '2026-06-01']);
    const [periodStart] = app.getTables().periodStarts;
    await app.actions.deletePeriodStart(periodStart.id);

    await app.actions.restorePeriodStart(periodStart, null);

    expect(getStoredDates(app)).toEqual(['2026-05-04', '2026-06-01']);
  });
});
