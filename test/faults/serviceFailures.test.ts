import { selectIsPremium } from '@store/selectors';

import { SETUP_INPUT } from '../fixtures/setupInput';
import { createPhone, flushTasks, launchStore, startStore } from '../startStore';
import { failNextCall, holdNextCall } from './injectFaults';

async function resumeApp(app) {
  app.phone.appLifecycle.runInBackground();
  await flushTasks();
}

describe.each([
  ['notifier', 'getPermission'],
  ['notifier', 'getScheduledIds'],
  ['notifier', 'setChannelName'],
  ['notifier', 'schedule'],
  ['widgetStorage', 'writeSnapshot'],
  ['billing', 'getEntitlement'],
])('%s.%s at launch', (serviceName, methodName) => {
  async function launchWithFault(injectFault) {
    const phone = await createPhone();
    phone.billing.startSubscription();
    injectFault(phone[serviceName], methodName);
    return launchStore(phone);
  }

  it.each([
    ['fails', failNextCall],
    ['never returns', holdNextCall],
  ])('blocks neither the tip nor a save when it %s', async (_, injectFault) => {
    const app = await launchWithFault(injectFault);

    await app.actions.logPeriodStart('2026-06-08');

    expect(app.getTodayTip()).toMatchObject({ cycleDay: 3, zone: 'period' });
  });

  it('is retried at the next foreground', async () => {
    const app = await launchWithFault(failNextCall);

    await resumeApp(app);

    expect(app.getState().notificationPermission.status).toBe('granted');
    expect(app.getScheduledNotifications()).toHaveLength(7);
    expect(app.getWidgetSnapshot()).toMatchObject({ cycleDay: 10, premium: true });
  });
});

describe('a failure during "Delete all data"', () => {
  it.each([
    ['notifier', 'cancelAll'],
    ['widgetStorage', 'clearSnapshot'],
  ])('of %s.%s is retried at the next foreground', async (serviceName, methodName) => {
    const app = await startStore();
    failNextCall(app.phone[serviceName], methodName);
    await app.actions.deleteAllData();
    await flushTasks();

    await resumeApp(app);

    expect(app.getScheduledNotifications()).toEqual([]);
    expect(app.getWidgetSnapshot()).toBeNull();
  });

  it('leaves no delivered notification if a new Setup comes before the next foreground', async () => {
    const app = await startStore();
    app.phone.clock.setNow(new Date('2026-06-11T09:00Z'));
    failNextCall(app.phone.notifier, 'cancelAll');
    await app.actions.deleteAllData();
    await flushTasks();

    await app.actions.completeSetup(SETUP_INPUT);
    await flushTasks();

    expect(app.phone.notifier.state.getState().delivered).toEqual([]);
  });
});

it('restores the reminders when a change that was partly scheduled is reverted', async () => {
  const app = await startStore();
  const expectedNotifications = app.getScheduledNotifications();
  // By this call, the reminder that the new time no longer needs has been cancelled.
  failNextCall(app.phone.notifier, 'schedule');
  await app.actions.updateProfile({ notifyTime: '21:00' });
  await flushTasks();

  await app.actions.updateProfile({ notifyTime: '08:00' });
  await flushTasks();

  expect(app.getScheduledNotifications()).toEqual(expectedNotifications);
});

it('does not reject when the permission request fails', async () => {
  const app = await startStore();
  failNextCall(app.phone.notifier, 'requestPermission');

  await expect(app.actions.requestNotificationPermission()).resolves.toBeUndefined();
});

it('keeps the cached Premium when the store is unreachable at launch', async () => {
  const phone = await createPhone({ isPremium: true });
  phone.billing.state.setState({ outcome: 'error' });

  expect(selectIsPremium((await launchStore(phone)).getState())).toBe(true);
});
