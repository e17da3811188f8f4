import { createFavourite } from '../../../dev/sampleData/rows';
import { TIP_RESPONSE } from '../../../test/FakeRelayServer';
import { AI_ALLOWED, createPhone, loadStore, startStore } from '../../../test/startStore';

async function loadAiStore(options) {
  return loadStore(await createPhone({ ...AI_ALLOWED, ...options }));
}

describe('the automatic AI tip', () => {
  it('replaces the local tip that a launch shows first', async () => {
    const app = await loadAiStore();
    expect(app.getTodayTip().source).toBe('local');

    await app.startDeferredTasks();
    await app.waitForState(() => app.getTodayTip().source === 'ai');

    expect(app.getTodayTip().text).toBe(TIP_RESPONSE.text);
  });

  it('is requested as soon as Premium is purchased', async () => {
    const app = await startStore({ ...AI_ALLOWED, isPremium: false });

    await app.actions.purchasePremium();
    await app.phone.relay.waitForRequestCount(1);

    expect(app.phone.relay.requests[0].path).toBe('/v1/tip');
  });

  it('sends exactly the zone, cycle day, language and redacted favourites', async () => {
    const app = await loadAiStore({
      profile: { aiConsent: 'granted', partnerName: 'Maya' },
      tables: { favourites: [createFavourite("Maya's 3 June cake", 'food')] },
    });

    await app.actions.requestDailyAiTip();

    expect(app.phone.relay.requests[0].body).toEqual({
      zone: 'recovery',
      cycleDay: 10,
      language: 'en',
      favourites: ["she's [date] cake"],
    });
  });

  it('is requested once per date, also after a failure and a restart', async () => {
    const app = await loadAiStore();
    app.phone.relay.refuseWithStatus(500);

    await Promise.all([app.actions.requestDailyAiTip(), app.actions.requestDailyAiTip()]);
    await (await loadStore(app.phone)).actions.requestDailyAiTip();

    expect(app.phone.relay.requests).toHaveLength(1);
  });

  it('is not requested again after the local tip that it replaced is marked and unmarked', async () => {
    const app = await loadAiStore();
    const localTip = app.getTodayTip();
    await app.actions.requestDailyAiTip();

    await app.actions.setTipDone(localTip, true);
    await app.actions.setTipDone(localTip, false);
    await app.actions.requestDailyAiTip();

    expect(app.phone.relay.requests).toHaveLength(1);
  });

  it('is requested again on the next date', async () => {
    const app = await loadAiStore();
    await app.actions.requestDailyAiTip();

    app.phone.clock.setNow(new Date('2026-06-11T09:00Z'));
    await app.actions.requestDailyAiTip();

    expect(app.phone.relay.requests.map(({ body }) => body.cycleDay)).toEqual([10, 11]);
  });

  it('is still requested on a date that started offline', async () => {
    const app = await loadAiStore();
    app.phone.networkMonitor.state.setState({ isOnline: false });
    await app.actions.requestDailyAiTip();

    app.phone.networkMonitor.state.setState({ isOnline: true });
    await app.actions.requestDailyAiTip();

    expect(app.getTodayTip().source).toBe('ai');
  });

  it.each([
    ['the date changes', ({ phone }) => phone.clock.setNow(new Date('2026-06-11T00:00Z'))],
    ['the zone changes', ({ actions }) => actions.logPeriodStart('2026-06-09')],
    ['the language changes', ({ actions }) => actions.updateProfile({ language: 'es' })],
    ['the user chooses a tip', ({ actions }) => actions.chooseAnotherLocalTip()],
    ['the tip is marked as done', (app) => app.actions.setTipDone(app.getTodayTip(), true)],
  ])('is discarded if %s before it arrives', async (_, applyChange) => {
    const app = await loadAiStore();
    app.phone.relay.holdReplies();
    const request = app.actions.requestDailyAiTip();
    await app.phone.relay.waitForRequestCount(1);
    await applyChange(app);
    const expectedTip = app.getTodayTip();

    app.phone.relay.releaseReplies();
    await request;

    expect(app.getTodayTip()).toEqual(expectedTip);
  });
});

describe('requestAnotherAiTip', () => {
  it('replaces an AI tip that the user asked for earlier', async () => {
    const app = await loadAiStore();
    await app.actions.requestAnotherAiTip();
    app.phone.relay.replyWithJson({ text: 'Water her plants.' });

    expect(await app.actions.requestAnotherAiTip()).toBe('received');
    expect(app.getTodayTip().text).toBe('Water her plants.');
  });

  it.each([
    ['status 429', (relay) => relay.refuseWithStatus(429)],
    ['an invalid reply', (relay) => relay.replyWithJson({ text: '' })],
    ['a dropped connection', (relay) => relay.goOffline()],
  ])('leaves the current tip after %s', async (_, injectFault) => {
    const app = await loadAiStore();
    const expectedTip = app.getTodayTip();
    injectFault(app.phone.relay);

    expect(await app.actions.requestAnotherAiTip()).toBe('failed');
    expect(app.getTodayTip()).toEqual(expectedTip);
  });
});

it.each([
  ['consent', { profile: { aiConsent: 'declined' } }, true],
  ['Premium', { isPremium: false }, true],
  ['a connection', {}, false],
])('requests no tip without %s', async (_, options, isOnline) => {
  const app = await loadAiStore(options);
  app.phone.networkMonitor.state.setState({ isOnline });

  await app.actions.requestDailyAiTip();

  expect(await app.actions.requestAnotherAiTip()).toBe('unavailable');
  expect(app.phone.relay.requests).toEqual([]);
});
