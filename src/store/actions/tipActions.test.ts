import { addDays } from '@domain/calendarDate';

import { createRange } from '../../../test/fixtures/cycles';
import { FORMAT_1_ROWS } from '../../../test/fixtures/storedData';
import { flushTasks, restartStore, startStore } from '../../../test/startStore';

it('keeps the tip of the day when a favourite is added', async () => {
  const app = await startStore();
  const expectedTip = app.getTodayTip();

  await app.actions.addFavourite({ category: 'drink', label: 'hot tea', presetId: null });

  expect(app.getTodayTip()).toEqual(expectedTip);
});

it('offers a different alternative on each day of a cycle', async () => {
  const app = await startStore({ now: '2026-06-01T09:00Z' });
  const texts = [];

  while (texts.length < 28) {
    await app.actions.chooseAnotherLocalTip();
    texts.push(app.getTodayTip().text);
    app.phone.clock.advanceTime(24 * 60 * 60 * 1000);
    await flushTasks();
  }

  expect(new Set(texts).size).toBe(28);
});

it('shows a different tip on each morning after "Not yet"', async () => {
  const app = await startStore({ now: '2026-06-29T09:00Z' });
  const texts = [];

  while (texts.length < 7) {
    texts.push(app.getTodayTip().text);
    await app.actions.confirmOverdue();
    app.phone.clock.advanceTime(24 * 60 * 60 * 1000);
    await flushTasks();
  }

  expect(new Set(texts).size).toBe(7);
});

describe.each([1, 2, 3, 4])('a start that is logged %i days after the estimate', (delayDays) => {
  /** Opens the app on each of the next `dayCount` days, and returns their tips. */
  async function readNextTips(app, dayCount) {
    const texts = [];
    while (texts.length < dayCount) {
      app.phone.clock.advanceTime(24 * 60 * 60 * 1000);
      await flushTasks();
      texts.push(app.getTodayTip().text);
    }
    return texts;
  }

  async function logLateStart() {
    const app = await startStore({ now: '2026-06-29T09:00Z' });
    await readNextTips(app, delayDays);
    await app.actions.logPeriodStart(app.getState().today);
    await flushTasks();
    return app;
  }

  it('does not repeat the tips of the estimated period', async () => {
    const app = await logLateStart();

    await readNextTips(app, 7);

    const texts = app.getTables().dailyTips.map(({ text }) => text);
    expect(texts).toEqual([...new Set(texts)]);
  });

  it('schedules reminders with the tips that Today then shows', async () => {
    const app = await logLateStart();
    const bodies = app.getScheduledNotifications().map(({ body }) => body);

    const texts = await readNextTips(app, 7);

    expect(bodies).toEqual(texts.map((text) => expect.stringContaining(text)));
  });
});

describe('chooseAnotherLocalTip', () => {
  it('shows a new tip at each of five calls', async () => {
    const app = await startStore();
    const texts = [app.getTodayTip().text];

    while (texts.length <= 5) {
      await app.actions.chooseAnotherLocalTip();
      texts.push(app.getTodayTip().text);
    }

    expect(new Set(texts).size).toBe(6);
  });

  it('holds across a restart', async () => {
    const app = await startStore();

    await app.actions.chooseAnotherLocalTip();

    expect((await restartStore(app)).getTodayTip()).toEqual(app.getTodayTip());
  });
});

describe('setTipDone', () => {
  it('records a tip once', async () => {
    const app = await startStore();
    const tip = app.getTodayTip();

    await Promise.all([app.actions.setTipDone(tip, true), app.actions.setTipDone(tip, true)]);

    expect(app.getTables().completedActions).toMatchObject([{ date: tip.date, text: tip.text }]);
  });

  it('can be undone', async () => {
    const app = await startStore();
    await app.actions.setTipDone(app.getTodayTip(), true);

    await app.actions.setTipDone(app.getTodayTip(), false);

    expect(app.getTables().completedActions).toEqual([]);
  });

  it('keeps the latest 400 actions', async () => {
    const completedActions = createRange(-400, -1).map((dayOffset) => ({
      ...FORMAT_1_ROWS.completedActions[0],
      date: addDays('2026-06-10', dayOffset),
    }));
    const app = await startStore({ tables: { completedActions } });

    await app.actions.setTipDone(app.getTodayTip(), true);

    expect(app.getTables().completedActions).toMatchObject([
      ...completedActions.slice(1),
      { date: '2026-06-10' },
    ]);
  });
});
