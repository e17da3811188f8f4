import { addDays } from '@domain/calendarDate';

import { createRange } from '../../../test/fixtures/cycles';
import { FORMAT_1_ROWS } from '../../../test/fixtures/storedData';
import { restartStore, startStore } from '../../../test/startStore';

it('keeps the tip of the day when a favourite is added', async () => {
  const app = await startStore();
  const expectedTip = app.getTodayTip();

  await app.actions.addFavourite({ category: 'drink', label: 'hot tea', presetId: null });

  expect(app.getTodayTip()).toEqual(expectedTip);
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
