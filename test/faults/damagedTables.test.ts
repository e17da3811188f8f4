import { TABLE_GROUPS, TABLE_NAMES } from '@store/persistence/tables';

import { SETUP_INPUT } from '../fixtures/setupInput';
import { FORMAT_1_PHONE, FORMAT_1_ROWS } from '../fixtures/storedData';
import { createPhone, launchStore, loadStore, restartStore } from '../startStore';
import { failNextCall, INJECTED_ERROR } from './injectFaults';

const ALL_READY = { core: 'ready', chat: 'ready' };

function createDamagedPhone(name, json) {
  const entries = { ...FORMAT_1_PHONE.entries, [name]: json };
  return createPhone({ ...FORMAT_1_PHONE, entries, isPremium: true });
}

async function loadAllTables(phone) {
  const app = await loadStore(phone);
  await app.actions.loadChats();
  return app;
}

function getRecoveredValues({ storage }) {
  return Object.entries(storage.entries)
    .filter(([key]) => key.startsWith('recovery/'))
    .map(([, value]) => value);
}

/** Tries an action on each table, and ignores refusals. */
function attemptWrites({ actions }) {
  return Promise.allSettled([
    actions.completeSetup(SETUP_INPUT),
    actions.addFavourite({ category: 'food', label: 'soup', presetId: null }),
    actions.setTipDone(FORMAT_1_ROWS.dailyTips[0], true),
    actions.checkEntitlement(),
    actions.sendMessage('thread', 'Hello'),
  ]);
}

describe.each(TABLE_NAMES)('table %s', (name) => {
  const validJson = FORMAT_1_PHONE.entries[name];
  const rows = FORMAT_1_ROWS[name];

  describe.each([
    ['truncated JSON', validJson.slice(0, -20), []],
    ['an empty value', '', []],
    ['a value of the wrong type', '42', []],
    ['rows of the wrong type', '{"version":1,"rows":{}}', []],
    ['one invalid row', JSON.stringify({ version: 1, rows: [{ id: 7 }, ...rows] }), rows],
  ])('with %s', (_, json, validRows) => {
    it('opens with all valid rows of all tables', async () => {
      const app = await loadAllTables(await createDamagedPhone(name, json));
      // Lost threads are rebuilt from their messages.
      const expectedRows =
        name === 'chatThreads' ? rows.map(({ id, title }) => ({ id, title })) : validRows;

      expect(app.getState()).toMatchObject({
        loadStatus: ALL_READY,
        hasRecoveredData: true,
        tables: { ...FORMAT_1_ROWS, [name]: expectedRows },
      });
    });

    it('keeps one recovery copy across a restart', async () => {
      const app = await restartStore(await loadAllTables(await createDamagedPhone(name, json)));

      expect(getRecoveredValues(app.phone)).toEqual([json]);
    });
  });

  it('stays untouched if its recovery copy cannot be written', async () => {
    const phone = await createDamagedPhone(name, '{"version":1,"ro');
    failNextCall(phone.storage, 'setMany');
    const app = await loadAllTables(phone);

    await attemptWrites(app);

    expect(app.getState().loadStatus[TABLE_GROUPS[name]]).toBe('failed');
    expect(phone.storage.entries[name]).toBe('{"version":1,"ro');
  });

  it('is reported and never overwritten with a newer version', async () => {
    const json = '{"version":2,"records":[]}';
    const app = await launchStore(await createDamagedPhone(name, json));

    await attemptWrites(app);

    expect(app.getState().loadStatus[TABLE_GROUPS[name]]).toBe('newerVersion');
    expect(app.phone.storage.entries[name]).toBe(json);
  });

  describe('with a read error', () => {
    async function loadWithReadError() {
      const phone = await createPhone(FORMAT_1_PHONE);
      const getMany = phone.storage.getMany.bind(phone.storage);
      jest
        .spyOn(phone.storage, 'getMany')
        .mockImplementation((keys) =>
          keys.includes(name) ? Promise.reject(INJECTED_ERROR) : getMany(keys),
        );
      return loadAllTables(phone);
    }

    it('is reported and never overwritten', async () => {
      const app = await loadWithReadError();

      await attemptWrites(app);

      expect(app.getState().loadStatus[TABLE_GROUPS[name]]).toBe('failed');
      expect(app.phone.storage.entries[name]).toBe(validJson);
    });

    it('opens whole on Retry', async () => {
      const app = await loadWithReadError();
      app.phone.storage.getMany.mockRestore();

      await app.actions.loadCoreTables();
      await app.actions.loadChats();

      expect(app.getState()).toMatchObject({ loadStatus: ALL_READY, tables: FORMAT_1_ROWS });
    });
  });
});

describe('unreadable consent', () => {
  const { profile: profileJson } = FORMAT_1_PHONE.entries;

  it.each([
    ['truncated JSON', profileJson.slice(0, -20)],
    ['an unknown value', profileJson.replace('"granted"', '"GRANTED"')],
    ['the wrong type', profileJson.replace('"granted"', 'true')],
    ['no value', profileJson.replace('"aiConsent":"granted",', '')],
    ['a newer version', profileJson.replace('"version":1', '"version":2')],
  ])('allows no request with %s', async (_, json) => {
    const app = await loadAllTables(await createDamagedPhone('profile', json));

    await Promise.allSettled([
      app.actions.sendMessage('thread', 'Hello'),
      app.actions.retryMessage(FORMAT_1_ROWS.chatMessages.at(-1)),
      app.actions.reportReply(FORMAT_1_ROWS.chatMessages[1]),
      app.actions.requestDailyAiTip(),
      app.actions.requestAnotherAiTip(),
    ]);
    await app.waitForReplies();

    expect(app.phone.relay.requests).toEqual([]);
  });
});

it('keeps the history, favourites and chats through the Setup after a lost profile', async () => {
  const app = await launchStore(await createDamagedPhone('profile', '42'));
  const { periodStarts, favourites, chatMessages } = FORMAT_1_ROWS;

  await app.actions.completeSetup({ ...SETUP_INPUT, anchorDate: '2026-06-01' });

  expect((await restartStore(app)).getTables()).toMatchObject({
    periodStarts,
    favourites,
    chatMessages,
  });
});
