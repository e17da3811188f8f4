import { holdNextCall } from '../../../test/faults/injectFaults';
import { createPhone, flushTasks, loadStore, startStore } from '../../../test/startStore';

/** Returns a function that lists the output calls made from now on. */
function recordOutputCalls({ notifier, widgetStorage }) {
  const spies = [
    ...['schedule', 'cancel', 'cancelAll'].map((name) => jest.spyOn(notifier, name)),
    ...['writeSnapshot', 'clearSnapshot'].map((name) => jest.spyOn(widgetStorage, name)),
  ];
  return () => spies.flatMap((spy) => spy.mock.calls);
}

it('writes no output before the deferred tasks start', async () => {
  const phone = await createPhone();
  const getCalls = recordOutputCalls(phone);

  await loadStore(phone);
  await flushTasks();

  expect(getCalls()).toEqual([]);
});

it.each([
  ['a clock tick', ({ phone }) => phone.clock.advanceTime(60_000)],
  [
    'a foreground',
    ({ phone }) => phone.appLifecycle.runInBackground(() => phone.clock.advanceTime(60_000)),
  ],
  ['a change of appearance', ({ actions }) => actions.updateProfile({ appearance: 'dark' })],
  ['logging a stored date', ({ actions }) => actions.logPeriodStart('2026-06-01')],
])('writes no output after %s', async (_, applyEvent) => {
  const app = await startStore({ isPremium: true });
  const getCalls = recordOutputCalls(app.phone);

  await applyEvent(app);
  await flushTasks();

  expect(getCalls()).toEqual([]);
});

it('ends with the latest value when a change arrives during a write', async () => {
  const app = await startStore();
  const releaseCall = holdNextCall(app.phone.notifier, 'schedule');

  for (const notifyTime of ['20:00', '21:00']) {
    await app.actions.updateProfile({ notifyTime });
    await flushTasks();
  }
  releaseCall();
  await flushTasks();

  expect(app.getScheduledNotifications().map(({ date }) => date.getHours())).toEqual(
    Array(7).fill(21),
  );
});
