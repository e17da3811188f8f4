import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createPhone, renderApp } from '../renderApp';
import { openSetting, openSetupStep2 } from '../support/journeys';
import { pressAndroidBack, pressButton } from '../support/userActions';

describe.each([
  ['a notification', ({ notifier }) => notifier.pressNotification()],
  ['a widget', ({ links }) => links.pressWidget()],
])('a tap on %s', (_description, pressEntryPoint) => {
  it('opens Today from a sheet above a screen of another tab', async () => {
    const phone = await renderApp();
    await openSetting('Period history');
    await pressButton('Options for 1 Jun');

    await act(async () => pressEntryPoint(phone.services));

    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();
  });

  it('leaves Welcome open before Setup', async () => {
    const phone = await renderApp({ isFreshInstall: true });

    await act(async () => pressEntryPoint(phone.services));

    expect(screen.getByText('Start')).toBeOnTheScreen();
  });

  it('does not bypass the app lock', async () => {
    const phone = await createPhone({ profile: { appLockEnabled: true } });
    phone.services.deviceLock.state.setState({ result: 'failed' });
    await phone.launchApp();

    await act(async () => pressEntryPoint(phone.services));

    expect(screen.getByText('Alongside is locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Day 4 of 28')).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe('the Android back button', () => {
    it('closes an open sheet before it leaves the screen', async () => {
      await renderApp();
      await pressButton('Log period');
      await pressButton('Options for 1 Jun');

      await pressAndroidBack();
      expect(screen.getByText('When did it start?')).toBeOnTheScreen();
      await pressAndroidBack();
      expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();
    });

    it('returns to the previous Setup step', async () => {
      await renderApp({ isFreshInstall: true });
      await openSetupStep2('Maya');

      await pressAndroidBack();

      expect(screen.getByDisplayValue('Maya')).toBeOnTheScreen();
    });
  });
}
