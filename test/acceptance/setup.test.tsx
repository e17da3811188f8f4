import { screen } from '@testing-library/react-native';

import { LOCALES } from '@i18n/languages';

import { renderApp } from '../renderApp';
import {
  finishSetup,
  openSetupStep2,
  openSetupStep3,
  pickLastPeriodStart,
} from '../support/journeys';
import {
  doublePressButton,
  enterText,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

describe('Welcome', () => {
  it('explains the purpose and says that the app is not a medical tool', async () => {
    await renderApp({ isFreshInstall: true });

    expect(screen.getByText('One small way to show up, every day')).toBeOnTheScreen();
    expect(screen.getByText(/Not a medical, contraception or fertility tool/)).toBeOnTheScreen();
  });

  it.each([
    [['ja-JP', 'es-MX'], 'es'],
    [['ja-JP'], 'en'],
  ])('starts a phone with languages %j in %s', async (languageTags, language) => {
    await renderApp({ isFreshInstall: true, languageTags });

    expect(screen.getByText(LOCALES[language].ui.welcome.title)).toBeOnTheScreen();
  });
});

describe('Setup step 1', () => {
  it('accepts a name of 30 characters', async () => {
    await renderApp({ isFreshInstall: true });

    await openSetupStep2('M'.repeat(30));

    expect(screen.getByText(`About ${'M'.repeat(30)}’s cycle`)).toBeOnTheScreen();
  });

  it('keeps a name of 31 characters in the field and names the limit', async () => {
    await renderApp({ isFreshInstall: true });
    await pressButton('Start');

    await enterText('Her first name (optional)', 'M'.repeat(31));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
    expect(screen.getByDisplayValue('M'.repeat(31))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('Setup step 2', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ isFreshInstall: true, now: '2026-06-04T09:00' });
    await openSetupStep2();
  });

  it('disables Continue until a date is picked', () => {
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('limits the picker to the last 90 days', async () => {
    await pressButton('Last period started');

    const { minimumDate, maximumDate } = phone.picker.getOptions();
    expect(minimumDate.toDateString()).toBe('Fri Mar 06 2026');
    expect(maximumDate.toDateString()).toBe('Thu Jun 04 2026');
  });

  it.each(['2026-03-05', '2026-06-05'])('rejects the out-of-range date %s', async (date) => {
    await pickLastPeriodStart(phone, `${date}T12:00`);

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date in the last 90 days.');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('previews the resulting day as the lengths change', async () => {
    await pickLastPeriodStart(phone, '2026-06-01T12:00');
    expect(screen.getByText('Day 4 · Period')).toBeOnTheScreen();

    await pressButton('Decrease: Period length', 2);

    expect(screen.getByText('Day 4 · Recovery')).toBeOnTheScreen();
  });

  it('shows an error and disables Continue for a 10-day period in a 21-day cycle', async () => {
    await pickLastPeriodStart(phone, '2026-06-01T12:00');

    await pressButton('Decrease: Cycle length', 7);
    await pressButton('Increase: Period length', 5);

    expect(screen.getByRole('alert')).toHaveTextContent(/a period length of at most 9 days/);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it.each([
    ['Decrease: Cycle length', '21 days', 7],
    ['Increase: Cycle length', '45 days', 17],
    ['Decrease: Period length', '2 days', 3],
    ['Increase: Period length', '10 days', 5],
  ])('disables "%s" at %s', async (name, expectedText, pressCount) => {
    await pressButton(name, pressCount);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('Setup step 3', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ isFreshInstall: true, now: '2026-06-04T09:00' });
    await openSetupStep3(phone, 'Maya');
  });

  it('preselects neither consent option and disables Finish', () => {
    expect(screen.getByRole('radio', { name: 'Allow AI tips' })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'No thanks' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  it('says what is sent, to which provider, and how to change the choice', () => {
    expect(screen.getByText(/Zone, cycle day, favourites, chat text/)).toBeOnTheScreen();
    expect(screen.getByText(/Proof of purchase/)).toBeOnTheScreen();
    expect(screen.getByText(/Example AI/)).toBeOnTheScreen();
    expect(screen.getByText(/delete all data and set up again/)).toBeOnTheScreen();
  });

  it('keeps the answers when the user goes back to step 1 and forward again', async () => {
    await selectOption('Allow AI tips');

    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getByDisplayValue('Maya')).toBeOnTheScreen();
    await pressButton('Continue');
    expect(screen.getByText('Monday 1 June')).toBeOnTheScreen();
    await pressButton('Continue');
    expect(screen.getByRole('radio', { name: 'Allow AI tips' })).toBeChecked();
  });

  it('leads to day 4, the Period zone and a period in 25 days for a start 3 days ago', async () => {
    await finishSetup();

    expect(screen.getByText('Today with Maya')).toBeOnTheScreen();
    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();
    expect(screen.getByText('Period')).toBeOnTheScreen();
    expect(screen.getByText(/period in 25 days/i)).toBeOnTheScreen();
  });

  it('requests the notification permission only on Finish', async () => {
    expect(phone.services.notifier.state.getState().status).toBe('undetermined');

    await finishSetup();

    expect(phone.services.notifier.state.getState().status).toBe('granted');
  });

  it('leads to Today when the notification permission is denied', async () => {
    phone.services.notifier.state.setState({ status: 'denied' });

    await finishSetup();

    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();
  });

  it('schedules reminders at a picked time instead of the default 08:00', async () => {
    await pressButton('08:00');
    await phone.picker.selectValue('2026-06-04T21:00');
    await finishSetup();

    const [notification] = await phone.getScheduledNotifications();
    expect(notification.date).toEqual(new Date('2026-06-04T21:00'));
  });

  it('hides cycle details in reminders on request', async () => {
    await toggleSwitch('Hide cycle details in reminders');
    await finishSetup();

    const [notification] = await phone.getScheduledNotifications();
    expect(notification.body).toBe('Today’s action is ready.');
  });

  it('stores one profile and one start after a double tap on Finish', async () => {
    await selectOption('No thanks');

    await doublePressButton('Finish');

    expect(phone.getStoredRows('profile')).toHaveLength(1);
    expect(phone.getStoredRows('periodStarts')).toHaveLength(1);
  });
});

describe('the picked date', () => {
  it.each([
    ['America/Los_Angeles', '2026-06-01T20:00'],
    ['Asia/Kolkata', '2026-06-01T00:30'],
  ])('stays the local date in %s at %s after three restarts', async (timeZone, now) => {
    setTimeZone(timeZone);
    const phone = await renderApp({ isFreshInstall: true, now });
    await openSetupStep2();
    await pickLastPeriodStart(phone, now);
    await pressButton('Continue');
    await finishSetup();

    await phone.restartApp();
    await phone.restartApp();
    await phone.restartApp();

    expect(phone.getStoredRows('periodStarts')).toMatchObject([{ startDate: '2026-06-01' }]);
    expect(screen.getByLabelText('Day 1 of 28')).toBeOnTheScreen();
  });
});
