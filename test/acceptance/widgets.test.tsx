import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../renderApp';
import { logPeriodStart, openSetting } from '../support/journeys';
import { pressButton } from '../support/userActions';

describe('a widget', () => {
  it('shows "Premium required" before a purchase and the cycle day after it', async () => {
    const phone = await renderApp();
    expect(await phone.getWidgetState()).toMatchObject({ title: 'Premium required' });

    await openSetting('Go Premium');
    await pressButton('Subscribe');

    expect(await phone.getWidgetState()).toMatchObject({ entry: { cycleDay: 4, zone: 'period' } });
  });

  it('advances at midnight without the app', async () => {
    const phone = await renderApp({ isPremium: true, now: '2026-06-23T09:00' });

    expect(await phone.getWidgetState('2026-06-24T00:01')).toMatchObject({
      entry: { cycleDay: 24, zone: 'pms', countdownLabel: 'Period in 5 days' },
    });
  });

  it('follows a newly logged start', async () => {
    const phone = await renderApp({ isPremium: true, now: '2026-06-27T09:00' });

    await logPeriodStart(phone, '2026-06-27');

    expect(await phone.getWidgetState()).toMatchObject({ entry: { cycleDay: 1 } });
  });

  it.each([
    ['its last entry', '2026-10-17T09:00', { title: 'Open Alongside to update' }],
    ['the cached expiry', '2027-06-04T09:00', { caption: 'Renewed? Open Alongside' }],
  ])('asks the user to open the app after %s', async (_description, time, expectedState) => {
    const phone = await renderApp({ isPremium: true, now: '2026-06-04T09:00' });

    expect(await phone.getWidgetState(time)).toMatchObject(expectedState);
  });
});

describe('the Widgets screen', () => {
  it('shows previews of the current day and the steps for the platform', async () => {
    await renderApp({ isPremium: true, now: '2026-06-28T09:00' });

    await openSetting('Widgets');

    const expectedStep = Platform.select({ ios: /then Add Widget/, android: /Tap Widgets/ });
    expect(screen.getByText('Period in 1 day')).toBeOnTheScreen();
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  it('leads a free user to the Paywall', async () => {
    await renderApp();
    await openSetting('Widgets');

    await pressButton('Go Premium');

    expect(screen.getByText('Subscribe')).toBeOnTheScreen();
  });
});
