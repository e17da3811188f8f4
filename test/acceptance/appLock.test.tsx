import { act, screen } from '@testing-library/react-native';

import { createPhone, renderApp } from '../renderApp';
import { openSetting } from '../support/journeys';
import { enterText, openTab, pressButton, toggleSwitch } from '../support/userActions';

function setAuthenticationResult(phone, result) {
  phone.services.deviceLock.state.setState({ result });
}

describe('the App lock setting', () => {
  it('locks the next launch once it is on', async () => {
    const phone = await renderApp();
    await openTab('Settings');

    await toggleSwitch('App lock');
    setAuthenticationResult(phone, 'failed');
    await phone.restartApp();

    expect(screen.getByText('Alongside is locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Day 4 of 28')).toBeNull();
  });

  it('stays off and says why on a phone without a passcode', async () => {
    const phone = await renderApp();
    setAuthenticationResult(phone, 'unavailable');
    await openTab('Settings');

    await toggleSwitch('App lock');

    expect(screen.getByText(/Set a passcode on this phone first/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});

describe('an unlocked app whose next authentication fails', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ now: '2026-06-04T09:00', profile: { appLockEnabled: true } });
    setAuthenticationResult(phone, 'failed');
  });

  it('stays unlocked after 59 seconds in the background', async () => {
    await phone.resumeApp('2026-06-04T09:00:59');

    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();
  });

  it('locks after a minute in the background', async () => {
    await phone.resumeApp('2026-06-04T09:01');

    expect(screen.getByText('Alongside is locked')).toBeOnTheScreen();
  });

  it('hides its content in the app switcher', async () => {
    await act(async () => phone.services.appLifecycle.setState('inactive'));

    expect(screen.queryByLabelText('Day 4 of 28')).toBeNull();
    expect(phone.services.deviceLock.state.getState().isAppSwitcherHidden).toBe(true);
  });

  it('hides typed text while locked and shows it again after Unlock', async () => {
    await openSetting('Name');
    await enterText('Her first name (optional)', 'Maya');
    await phone.resumeApp('2026-06-04T10:00');
    expect(screen.queryByDisplayValue('Maya')).toBeNull();

    setAuthenticationResult(phone, 'succeeded');
    await pressButton('Unlock');

    expect(screen.getByDisplayValue('Maya')).toBeOnTheScreen();
  });

  it('leaves no picker open while locked', async () => {
    await openSetting('Time');

    await phone.resumeApp('2026-06-04T10:00');

    expect(() => phone.picker.getOptions()).toThrow('Unable to find');
  });

  it('does not let the lock be turned off', async () => {
    await openTab('Settings');

    await toggleSwitch('App lock');

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });
});

describe('a locked app', () => {
  it('waits for the foreground before it shows the prompt', async () => {
    const phone = await createPhone({ profile: { appLockEnabled: true } });
    const authenticateOwner = jest.spyOn(phone.services.deviceLock, 'authenticateOwner');
    phone.services.appLifecycle.setState('background');
    await phone.launchApp();
    expect(authenticateOwner).not.toHaveBeenCalled();

    await act(async () => phone.services.appLifecycle.setState('active'));

    expect(authenticateOwner).toHaveBeenCalledTimes(1);
  });

  it('opens with its data after the passcode is removed from the phone', async () => {
    const phone = await createPhone({ profile: { appLockEnabled: true } });
    setAuthenticationResult(phone, 'unavailable');

    await phone.launchApp();

    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();
  });
});
