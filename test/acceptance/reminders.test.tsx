import { screen } from '@testing-library/react-native';

import { createPhone, renderApp } from '../renderApp';
import { getTipText, logPeriodStart, openSetting } from '../support/journeys';
import { openTab, pressButton, toggleSwitch } from '../support/userActions';

const PERMISSION_LINE = 'Notifications off — enable in system settings';

describe('the reminder schedule', () => {
  it('delivers one notification with the zone, day and tip at 21:00', async () => {
    const phone = await renderApp({ profile: { notifyTime: '21:00' } });
    await phone.setTime('2026-06-04T20:59');
    expect(phone.services.notifier.state.getState().delivered).toEqual([]);

    await phone.setTime('2026-06-04T21:00');

    expect(phone.services.notifier.state.getState().delivered).toMatchObject([
      { title: 'Alongside', body: `Period · Day 4: ${getTipText()}` },
    ]);
  });

  it('covers the next seven days when the time has passed today', async () => {
    const phone = await renderApp({ now: '2026-06-01T09:00' });

    const notifications = await phone.getScheduledNotifications();
    expect(notifications.map(({ date }) => date.getDate())).toEqual([2, 3, 4, 5, 6, 7, 8]);
    expect(notifications.at(-1).title).toBe('Open Alongside to continue reminders');
  });

  it('is extended when the app returns to the foreground', async () => {
    const phone = await renderApp({ now: '2026-06-01T09:00' });

    await phone.resumeApp('2026-06-06T09:00');

    const notifications = await phone.getScheduledNotifications();
    expect(notifications.map(({ date }) => date.getDate())).toEqual([7, 8, 9, 10, 11, 12, 13]);
  });

  it('keeps the local time after a change of time zone', async () => {
    const phone = await renderApp({ now: '2026-06-04T15:00' });

    setTimeZone('America/New_York');
    await phone.resumeApp();

    const [notification] = await phone.getScheduledNotifications();
    expect(notification.date.toISOString()).toBe('2026-06-05T12:00:00.000Z');
  });

  it('is rewritten when a new start is logged', async () => {
    const phone = await renderApp({ now: '2026-06-27T09:00' });

    await logPeriodStart(phone, '2026-06-27');

    const [notification] = await phone.getScheduledNotifications();
    expect(notification.date).toEqual(new Date('2026-06-28T08:00'));
    expect(notification.body).toMatch(/^Period · Day 2: /);
  });

  it('announces the tip that Today shows on that date', async () => {
    const phone = await renderApp({ now: '2026-06-04T09:00' });
    const [notification] = await phone.getScheduledNotifications();

    await phone.resumeApp('2026-06-05T08:05');

    expect(notification.body).toBe(`Period · Day 5: ${getTipText()}`);
  });

  it('follows "Another idea" while the notification of that date is pending', async () => {
    const phone = await renderApp({ now: '2026-06-04T07:00' });

    await pressButton('Another idea');

    const [notification] = await phone.getScheduledNotifications();
    expect(notification.body).toBe(`Period · Day 4: ${getTipText()}`);
  });
});

describe('the reminder settings', () => {
  it('shows 21:00 as 9:00 PM on a 12-hour phone and stores it as 21:00', async () => {
    const phone = await renderApp({ is24Hour: false });

    await openSetting('Time');
    await phone.picker.selectValue('2026-06-04T21:00');

    expect(screen.getByText('9:00 PM')).toBeOnTheScreen();
    expect(phone.getStoredRows('profile')).toMatchObject([{ notifyTime: '21:00' }]);
  });

  it('cancels the schedule while the reminder is off', async () => {
    const phone = await renderApp();
    await openTab('Settings');

    await toggleSwitch('Daily reminder');
    expect(await phone.getScheduledNotifications()).toEqual([]);
    await toggleSwitch('Daily reminder');
    expect(await phone.getScheduledNotifications()).toHaveLength(7);
  });

  it('removes the cycle details from every notification on request', async () => {
    const phone = await renderApp();
    await openTab('Settings');

    await toggleSwitch('Hide cycle details in reminders');

    const bodies = (await phone.getScheduledNotifications()).map(({ body }) => body);
    expect(bodies).toEqual(Array(7).fill('Today’s action is ready.'));
  });
});

describe('the notification permission', () => {
  async function renderWithPermission(permission) {
    const phone = await createPhone();
    phone.services.notifier.state.setState(permission);
    await phone.launchApp();
    await openTab('Settings');
    return phone;
  }

  it('has a line that opens the system settings when it is denied', async () => {
    const phone = await renderWithPermission({ status: 'denied' });

    await pressButton(PERMISSION_LINE);

    expect(phone.services.links.state.getState().openedUrl).toBe('app-settings:');
  });

  it('is read again on foreground', async () => {
    const phone = await renderWithPermission({ status: 'denied' });

    phone.services.notifier.state.setState({ status: 'granted' });
    await phone.resumeApp();

    expect(screen.queryByText(PERMISSION_LINE)).toBeNull();
    expect(await phone.getScheduledNotifications()).toHaveLength(7);
  });

  it('can be requested from Settings when the system has not asked yet', async () => {
    const phone = await renderWithPermission({ status: 'undetermined' });

    await pressButton('Allow notifications to get your reminder');

    expect(await phone.getScheduledNotifications()).toHaveLength(7);
  });

  it('has a row that opens the exact alarm settings when exact times are not allowed', async () => {
    const phone = await renderWithPermission({ isExactTimeAllowed: false });

    await pressButton('Get reminders on time');
    await phone.resumeApp();

    expect(screen.queryByText('Get reminders on time')).toBeNull();
  });
});
