import { screen } from '@testing-library/react-native';

import { createChats } from '../../dev/sampleData/rows';
import { allowAi, createPhone, renderApp } from '../renderApp';
import { holdCalls } from '../support/holdCalls';
import {
  addFavourite,
  deleteAllData,
  finishSetup,
  logPeriodStart,
  openNewChat,
  openSetupStep3,
  sendMessage,
} from '../support/journeys';
import { openTab, pressButton, selectOption } from '../support/userActions';

const NEWER_TABLE_JSON = JSON.stringify({ version: 99, rows: [] });

function rejectCalls(service, methodName) {
  return jest.spyOn(service, methodName).mockRejectedValue(new Error(`${methodName} failed`));
}

describe('reading the stored data', () => {
  it('does not show Welcome while the data is loading', async () => {
    const phone = await createPhone();
    const releaseReads = holdCalls(phone.services.storage, 'getMany');
    await phone.launchApp();
    expect(screen.queryByText('Start')).toBeNull();

    await releaseReads();

    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();
  });

  it('writes nothing after a failed read, and opens Today on Retry', async () => {
    const phone = await createPhone();
    const previousEntries = { ...phone.services.storage.entries };
    const readSpy = rejectCalls(phone.services.storage, 'getMany');
    await phone.launchApp();
    expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
    expect(phone.services.storage.entries).toEqual(previousEntries);

    readSpy.mockRestore();
    await pressButton('Retry');

    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();
  });

  it('asks for an update and writes nothing when a table has a newer version', async () => {
    const phone = await createPhone();
    phone.services.storage.entries.profile = NEWER_TABLE_JSON;
    const previousEntries = { ...phone.services.storage.entries };

    await phone.launchApp();

    expect(screen.getByText('Update Alongside')).toBeOnTheScreen();
    expect(phone.services.storage.entries).toEqual(previousEntries);
  });

  it('asks for an update only in Wingman when the chats have a newer version', async () => {
    const phone = await createPhone(allowAi());
    phone.services.storage.entries.chatMessages = NEWER_TABLE_JSON;
    await phone.launchApp();

    await openTab('Wingman');

    expect(screen.getByText('Update Alongside')).toBeOnTheScreen();
    expect(screen.queryByText('New chat')).toBeNull();
  });

  it('shows the chats on Retry after only their read failed', async () => {
    const phone = await createPhone(allowAi({ tables: createChats([['We argued']]) }));
    const { storage } = phone.services;
    const readValues = storage.getMany.bind(storage);
    const readSpy = rejectCalls(storage, 'getMany').mockImplementationOnce(readValues);
    await phone.launchApp();
    await openTab('Wingman');

    readSpy.mockRestore();
    await pressButton('Retry');

    expect(screen.getByText('We argued')).toBeOnTheScreen();
  });

  it('opens Today with a notice when a table is invalid', async () => {
    const phone = await createPhone();
    phone.services.storage.entries.favourites = '{"version":1,"rows":[';

    await phone.launchApp();

    expect(screen.getByText(/Some saved data couldn’t be read/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();
  });

  it('asks for the latest start when no stored start is readable', async () => {
    await renderApp({ startDates: ['not a date'] });
    expect(screen.getByText('When did her last period start?')).toBeOnTheScreen();

    await selectOption('Yesterday');
    await pressButton('Save');

    expect(screen.getByLabelText('Day 2 of 28')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  it('keeps the Setup answers for another Finish', async () => {
    const phone = await renderApp({ isFreshInstall: true });
    await openSetupStep3(phone, 'Maya');
    const writeSpy = rejectCalls(phone.services.storage, 'setMany');
    await finishSetup();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();

    writeSpy.mockRestore();
    await pressButton('Finish');

    expect(screen.getByText('Today with Maya')).toBeOnTheScreen();
  });

  it('keeps the selected period start', async () => {
    const phone = await renderApp({ now: '2026-06-27T09:00' });
    rejectCalls(phone.services.storage, 'setMany');

    await logPeriodStart(phone, '2026-06-24');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '24 Jun' })).toBeChecked();
  });

  it('keeps the typed favourite', async () => {
    const phone = await renderApp();
    rejectCalls(phone.services.storage, 'setMany');
    await pressButton('Favourites');

    await addFavourite('tulips');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('tulips')).toBeOnTheScreen();
  });

  it('keeps the typed message', async () => {
    const phone = await renderApp(allowAi());
    rejectCalls(phone.services.storage, 'setMany');
    await openNewChat();

    await sendMessage('We argued');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('We argued')).toBeOnTheScreen();
  });

  it('leaves "Delete all data" to be completed at the next launch', async () => {
    const phone = await renderApp();
    const removeSpy = rejectCalls(phone.services.storage, 'removeMany');
    await deleteAllData();
    expect(screen.getByText(/Couldn’t delete everything/)).toBeOnTheScreen();

    removeSpy.mockRestore();
    await phone.restartApp();

    expect(screen.getByText('Start')).toBeOnTheScreen();
    expect(phone.services.storage.entries).toEqual({});
  });
});

describe('failures of the notifier, the widget storage and the store', () => {
  it('do not block Today, and are retried on the next foreground', async () => {
    const phone = await createPhone({ isPremium: true });
    const spies = [
      rejectCalls(phone.services.notifier, 'schedule'),
      rejectCalls(phone.services.widgetStorage, 'writeSnapshot'),
      rejectCalls(phone.services.billing, 'getEntitlement'),
    ];
    await phone.launchApp();
    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();

    spies.forEach((spy) => spy.mockRestore());
    await phone.resumeApp();

    expect(await phone.getScheduledNotifications()).toHaveLength(7);
    expect(await phone.getWidgetState()).toMatchObject({ entry: { cycleDay: 4 } });
  });
});

describe('a render error', () => {
  it('shows a recovery screen that returns to Today', async () => {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const phone = await renderApp();
    phone.LinearGradient.mockImplementation(() => {
      throw new Error('LinearGradient failed to render');
    });
    await openTab('Zones');
    consoleSpy.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    phone.LinearGradient.mockReturnValue(null);
    await pressButton('Try again');

    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();
  });
});
