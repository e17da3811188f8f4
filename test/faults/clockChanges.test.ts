import { getStartDates } from '@domain/periodStart';

import { flushTasks, restartStore, startStore } from '../startStore';

async function setClock(app, instant) {
  app.phone.clock.setNow(new Date(instant));
  await flushTasks();
}

describe('a later date', () => {
  it('stores the tip of the new date at midnight with the app open', async () => {
    const app = await startStore({ now: '2026-06-05T23:59Z' });

    await setClock(app, '2026-06-06T00:00Z');

    expect(app.getTables().dailyTips).toMatchObject([
      { date: '2026-06-05', cycleDay: 5, zone: 'period' },
      { date: '2026-06-06', cycleDay: 6, zone: 'recovery' },
    ]);
  });

  it('extends the reminders and the widget entries at midnight with the app open', async () => {
    const app = await startStore({ now: '2026-06-05T07:00Z' });

    await setClock(app, '2026-06-06T00:00Z');

    expect(app.getScheduledNotifications().at(-1).id).toBe('reminder-2026-06-12');
    expect(app.getWidgetSnapshot().entries[0].date).toBe('2026-06-06');
  });

  it('is read on resume, although a suspended app gets no tick', async () => {
    const app = await startStore({ now: '2026-06-05T20:00Z' });
    const previousText = app.getTodayTip().text;

    app.phone.appLifecycle.runInBackground(() =>
      jest.spyOn(app.phone.clock, 'getNow').mockReturnValue(new Date('2026-06-06T07:00Z')),
    );

    expect(app.getTodayTip()).toMatchObject({ cycleDay: 6, zone: 'recovery' });
    expect(app.getTodayTip().text).not.toBe(previousText);
  });
});

describe('a clock that is set back', () => {
  it('shows the tip that was chosen on the earlier date', async () => {
    const app = await startStore();
    await app.actions.chooseAnotherLocalTip();
    const chosenTip = app.getTodayTip();
    await setClock(app, '2026-06-12T09:00Z');

    await setClock(app, '2026-06-10T10:00Z');

    expect(app.getTodayTip()).toEqual(chosenTip);
  });

  it('shows day 1 before the anchor and keeps the entry', async () => {
    const app = await startStore();

    await setClock(app, '2020-01-01T09:00Z');

    expect(app.getTodayTip()).toMatchObject({ cycleDay: 1, zone: 'period' });
    expect(getStartDates(app.getTables().periodStarts)).toEqual(['2026-06-01']);
  });

  it('replaces the reminders of the later dates', async () => {
    const app = await startStore();

    await setClock(app, '2026-06-01T09:00Z');

    expect(app.getScheduledNotifications().map(({ date }) => date.getDate())).toEqual([
      2, 3, 4, 5, 6, 7, 8,
    ]);
  });
});

describe('a change of time zone', () => {
  it('moves the reminders to the new local time on resume', async () => {
    const app = await startStore();

    app.phone.appLifecycle.runInBackground(() => setTimeZone('Asia/Kolkata'));
    await flushTasks();

    expect(app.getScheduledNotifications()[0].date).toEqual(new Date('2026-06-11T08:00+05:30'));
  });

  it('moves the reminders to the new local time with the app open', async () => {
    const app = await startStore();

    setTimeZone('Asia/Kolkata');
    await setClock(app, '2026-06-10T09:01Z');

    expect(app.getScheduledNotifications()[0].date).toEqual(new Date('2026-06-11T08:00+05:30'));
  });

  it('keeps a logged date after westward travel to the previous date', async () => {
    setTimeZone('Pacific/Auckland');
    const app = await startStore({ now: '2026-06-29T08:00+12:00' });
    await app.actions.logPeriodStart(app.getState().today);

    setTimeZone('America/Los_Angeles');
    const restartedApp = await restartStore(app);

    expect(getStartDates(restartedApp.getTables().periodStarts).at(-1)).toBe('2026-06-29');
    expect(restartedApp.getTodayTip()).toMatchObject({ date: '2026-06-28', cycleDay: 1 });
  });
});
