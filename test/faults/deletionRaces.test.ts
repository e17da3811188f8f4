import { EMPTY_TABLES } from '@store/persistence/tables';

import {
  createChats,
  createFavourite,
  createPeriodStart,
  createUserMessage,
} from '../../dev/sampleData/rows';
import { SETUP_INPUT } from '../fixtures/setupInput';
import {
  AI_ALLOWED,
  createPhone,
  flushTasks,
  loadStore,
  restartStore,
  startStore,
} from '../startStore';
import { failNextCall, holdNextCall, INJECTED_ERROR } from './injectFaults';

const TEA = createFavourite('hot tea', 'drink');
/** Below the relay client's timeout, so only an abort ends a held request in time. */
const ABORT_TEST_TIMEOUT_MS = 15_000;
const NO_DATA = { tables: EMPTY_TABLES, entries: {}, scheduled: [], delivered: [], snapshot: null };

async function readAllData(app) {
  await flushTasks();
  const { scheduled, delivered } = app.phone.notifier.state.getState();
  const { entries } = app.phone.storage;
  return {
    tables: app.getTables(),
    entries,
    scheduled,
    delivered,
    snapshot: app.getWidgetSnapshot(),
  };
}

/** Starts no deferred task, so the relay receives only the requests of the test. */
async function loadAiStore(tables) {
  const app = await loadStore(await createPhone({ ...AI_ALLOWED, tables }));
  await app.actions.loadChats();
  return app;
}

describe('Delete all data', () => {
  it('removes recovery keys and delivered notifications', async () => {
    const app = await startStore({ tables: { favourites: [{ id: 'invalid' }] } });
    app.phone.clock.setNow(new Date('2026-06-11T09:00Z'));

    await app.actions.deleteAllData();

    expect(await readAllData(app)).toEqual(NO_DATA);
  });

  it(
    'aborts a chat request without waiting for its reply',
    async () => {
      const app = await loadAiStore();
      app.phone.relay.holdReplies();
      await app.actions.sendMessage('thread', 'Hello');
      await app.phone.relay.waitForRequestCount(1);

      await app.actions.deleteAllData();
      await app.waitForReplies();

      expect(await readAllData(app)).toEqual(NO_DATA);
    },
    ABORT_TEST_TIMEOUT_MS,
  );

  it(
    'aborts an AI tip request without waiting for its reply',
    async () => {
      const app = await loadAiStore();
      app.phone.relay.holdReplies();
      const request = app.actions.requestDailyAiTip();
      await app.phone.relay.waitForRequestCount(1);

      await app.actions.deleteAllData();
      await request;

      expect(await readAllData(app)).toEqual(NO_DATA);
    },
    ABORT_TEST_TIMEOUT_MS,
  );

  it('never sends an earlier message under the consent of the next Setup', async () => {
    const app = await loadAiStore();
    const releaseProof = holdNextCall(app.phone.billing, 'getPurchaseProof');
    await app.actions.sendMessage('thread', 'Hello');

    await app.actions.deleteAllData();
    await app.actions.completeSetup({ ...SETUP_INPUT, aiConsent: 'granted' });
    releaseProof();
    await app.waitForReplies();

    expect(app.phone.relay.requests).toEqual([]);
  });

  it.each([
    ['purchasePremium', 'purchase'],
    ['restorePurchases', 'restore'],
    ['checkEntitlement', 'getEntitlement'],
  ])('discards the late result of %s', async (actionName, methodName) => {
    const app = await startStore({ isPremium: true });
    const releaseCall = holdNextCall(app.phone.billing, methodName);
    const result = app.actions[actionName]();

    await app.actions.deleteAllData();
    releaseCall();
    await result;

    expect(await readAllData(app)).toEqual(NO_DATA);
  });

  it.each([
    ['notifier', 'schedule'],
    ['widgetStorage', 'writeSnapshot'],
  ])('clears what a %s.%s in flight writes', async (serviceName, methodName) => {
    const app = await startStore();
    const releaseCall = holdNextCall(app.phone[serviceName], methodName);
    await app.actions.logPeriodStart('2026-06-03');
    await flushTasks();

    await app.actions.deleteAllData();
    await flushTasks();
    releaseCall();

    expect(await readAllData(app)).toEqual(NO_DATA);
  });

  it('discards a write that is queued behind it', async () => {
    const app = await startStore();

    await Promise.all([app.actions.deleteAllData(), app.actions.saveFavourite(TEA)]);

    expect(await readAllData(app)).toEqual(NO_DATA);
  });

  it.each([
    ['a favourite', (actions) => actions.saveFavourite(TEA)],
    [
      'a period start',
      (actions) => actions.restorePeriodStart(createPeriodStart('2026-05-04'), null),
    ],
  ])('ignores a later Undo that would restore %s', async (_, undoDeletion) => {
    const app = await startStore();
    await app.actions.deleteAllData();

    await undoDeletion(app.actions);

    expect(await readAllData(app)).toEqual(NO_DATA);
  });

  it('keeps only the next Setup after a failed removal', async () => {
    const app = await startStore({ tables: { favourites: [TEA] } });
    failNextCall(app.phone.storage, 'removeMany');
    await expect(app.actions.deleteAllData()).rejects.toBe(INJECTED_ERROR);

    await app.actions.completeSetup(SETUP_INPUT);

    expect((await restartStore(app)).getTables()).toMatchObject({
      profile: [{ partnerName: 'Maya' }],
      favourites: [],
    });
  });
});

describe('deleting a thread', () => {
  it('discards its reply in flight and keeps other threads', async () => {
    const otherChats = createChats([['Earlier']]);
    const app = await loadAiStore(otherChats);
    app.phone.relay.holdReplies();
    await app.actions.sendMessage('thread', 'Hello');
    await app.phone.relay.waitForRequestCount(1);

    await app.actions.deleteThreads(['thread']);
    app.phone.relay.releaseReplies();
    await app.waitForReplies();

    expect((await restartStore(app)).getTables()).toMatchObject(otherChats);
  });

  it('is not reverted by a Retry that is queued behind it', async () => {
    const message = createUserMessage('thread', 'Hello', { status: 'failed' });
    const app = await loadAiStore({ chatMessages: [message] });

    await Promise.all([app.actions.deleteThreads(['thread']), app.actions.retryMessage(message)]);
    await app.waitForReplies();

    expect(app.getTables()).toMatchObject({ chatThreads: [], chatMessages: [] });
    expect(app.phone.relay.requests).toEqual([]);
  });
});
