import { screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';

import { LANGUAGES, LOCALES } from '@i18n/languages';

import { createChats, createFavourite } from '../../dev/sampleData/rows';
import { allowAi, renderApp } from '../renderApp';
import {
  deleteAllData,
  finishSetup,
  getTipText,
  openNewChat,
  openSetting,
  openSetupStep3,
  renamePartner,
  sendMessage,
} from '../support/journeys';
import { enterText, openTab, pressButton, selectOption } from '../support/userActions';

describe('the cycle settings', () => {
  it('shows a new name on Today', async () => {
    await renderApp({ profile: { partnerName: 'Maya' } });

    await renamePartner('Zoë');
    await openTab('Today');

    expect(screen.getByText('Today with Zoë')).toBeOnTheScreen();
  });

  it('rejects a name of 31 characters', async () => {
    await renderApp();
    await openSetting('Name');

    await enterText('Her first name (optional)', 'M'.repeat(31));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('recalculates Today from new lengths', async () => {
    await renderApp();
    await openSetting('Cycle length');

    await pressButton('Increase: Cycle length', 2);
    await pressButton('Decrease: Period length', 2);
    await pressButton('Save');
    await openTab('Today');

    expect(screen.getByLabelText('Day 4 of 30')).toBeOnTheScreen();
    expect(screen.getByText('Recovery')).toBeOnTheScreen();
  });

  it('rejects a 10-day period in a 21-day cycle', async () => {
    await renderApp({ profile: { cycleLength: 21, periodLength: 9 } });
    await openSetting('Period length');

    await pressButton('Increase: Period length');

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 9 days/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('Settings', () => {
  it('passes the chosen appearance to the system', async () => {
    const phone = await renderApp();
    await openSetting('Appearance');

    await selectOption('Dark');

    expect(phone.services.systemAppearance.appearance).toBe('dark');
  });

  afterEach(() => {
    useColorScheme.mockReturnValue('light');
  });

  it.each([
    ['Favourites', /Pick what she likes/],
    ['Privacy', /go through our server to Example AI/],
  ])('opens the %s screen', async (rowTitle, expectedText) => {
    await renderApp();

    await openSetting(rowTitle);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that the app is not a medical tool', async () => {
    await renderApp();

    await openTab('Settings');

    expect(screen.getByText(/Not a medical, contraception or fertility tool/)).toBeOnTheScreen();
  });

  it('follows a phone in dark mode by default', async () => {
    useColorScheme.mockReturnValue('dark');

    await renderApp();

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it('applies the dark appearance on a phone in light mode', async () => {
    await renderApp();
    await openSetting('Appearance');

    await selectOption('Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it.each([
    ['granted', 'Allowed'],
    ['declined', 'Declined'],
  ])('shows %s consent as "%s" and says that only a reset changes it', async (aiConsent, label) => {
    await renderApp({ profile: { aiConsent } });

    await openSetting(label);

    expect(screen.getByText(/delete all data and set up again/)).toBeOnTheScreen();
    expect(screen.queryByRole(/^(switch|radio)$/)).toBeNull();
  });
});

describe('the language setting', () => {
  it.each(LANGUAGES)(
    'switches the interface and the tip to %s without a restart',
    async (language) => {
      const initialLanguage = language === 'en' ? 'es' : 'en';
      const initialLocale = LOCALES[initialLanguage];
      const { nativeName, tips, ui } = LOCALES[language];
      await renderApp({ profile: { language: initialLanguage } });
      const initialTip = getTipText();
      const templateId = initialLocale.tips.find(({ text }) => text === initialTip).id;

      await openTab(initialLocale.ui.tab.settings);
      await pressButton(initialLocale.ui.settings.language);
      await selectOption(nativeName);
      await openTab(ui.tab.today);

      expect(screen.getByText(ui.tip.title)).toBeOnTheScreen();
      expect(screen.queryByText(initialLocale.ui.tip.title)).toBeNull();
      expect(getTipText()).toBe(tips.find(({ id }) => id === templateId).text);
      expect(getTipText()).not.toBe(initialTip);
    },
  );

  it('switches reminders and widgets', async () => {
    const zoneName = LOCALES.de.ui.zone.recovery.name;
    const phone = await renderApp({ now: '2026-06-08T09:00', isPremium: true });

    await openSetting('Language');
    await selectOption('Deutsch');

    const [notification] = await phone.getScheduledNotifications();
    expect(notification.body).toContain(`${zoneName} · Tag 9`);
    expect(await phone.getWidgetState()).toMatchObject({ entry: { zoneName } });
  });
});

describe('a snackbar', () => {
  it('is dismissed by "Delete all data"', async () => {
    await renderApp({ tables: { favourites: [createFavourite('ramen', 'food')] } });
    await openSetting('Favourites');
    await pressButton('ramen');
    await pressButton('Delete');
    await pressButton('Back');

    await deleteAllData();

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });
});

describe('"Delete all data"', () => {
  it('returns to Welcome with no stored key, no notification and the widget setup prompt', async () => {
    const tables = { favourites: [createFavourite('ramen', 'food')], ...createChats([['Hello']]) };
    const phone = await renderApp(allowAi({ tables }));
    await phone.setTime('2026-06-05T08:00');

    await deleteAllData();

    expect(screen.getByText('Start')).toBeOnTheScreen();
    expect(await phone.getWidgetState()).toEqual({ kind: 'setup' });
    expect(phone.services.notifier.state.getState()).toMatchObject({
      scheduled: [],
      delivered: [],
    });
    expect(phone.services.storage.entries).toEqual({});
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const phone = await renderApp();
    await openSetting('Delete all data');

    await pressButton('Cancel');

    expect(phone.getStoredRows('profile')).toHaveLength(1);
  });

  it('lets the next Setup choose consent again, under a new installId', async () => {
    const phone = await renderApp();
    const [previousProfile] = phone.getStoredRows('profile');

    await deleteAllData();
    await openSetupStep3(phone);
    await finishSetup('Allow AI tips');

    const [profile] = phone.getStoredRows('profile');
    expect(profile.aiConsent).toBe('granted');
    expect(profile.installId).not.toBe(previousProfile.installId);
  });

  it('discards a reply that is in flight', async () => {
    const phone = await renderApp(allowAi());
    phone.relay.holdReplies();
    await openNewChat();
    await sendMessage('We argued');
    await phone.waitForRequestCount(2);
    await pressButton('Back');

    await deleteAllData();
    await phone.releaseReplies();

    expect(phone.services.storage.entries).toEqual({});
  });
});
