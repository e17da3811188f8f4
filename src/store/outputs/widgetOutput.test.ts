import { LOCALES } from '@i18n/languages';

import { flushTasks, startStore } from '../../../test/startStore';

it.each([
  ['a purchase', (actions) => actions.purchasePremium(), { premium: true }],
  ['a logged start', (actions) => actions.logPeriodStart('2026-06-09'), { cycleDay: 2 }],
  ['the cycle length', (actions) => actions.updateProfile({ cycleLength: 30 }), { daysToNext: 21 }],
  [
    'the language',
    (actions) => actions.updateProfile({ language: 'de' }),
    { labels: { day: LOCALES.de.ui.cycle.day } },
  ],
])('updates the widget snapshot with %s', async (_, applyChange, expected) => {
  const app = await startStore();

  await applyChange(app.actions);
  await flushTasks();

  expect(app.getWidgetSnapshot()).toMatchObject(expected);
});

it('shares no partner name with the widgets', async () => {
  const app = await startStore({ isPremium: true, profile: { partnerName: 'Maya' } });

  expect(app.getWidgetSnapshot().cycleDay).toBe(10);
  expect(JSON.stringify(app.getWidgetSnapshot())).not.toContain('Maya');
});
