import { failNextCall, holdNextCall } from '../../../test/faults/injectFaults';
import { SETUP_INPUT } from '../../../test/fixtures/setupInput';
import { flushTasks, loadStore, startStore } from '../../../test/startStore';
import { selectIsPremium } from '../selectors';

function isPremium(app) {
  return selectIsPremium(app.getState());
}

describe('purchasePremium', () => {
  it.each([
    ['success', 'purchased', true],
    ['cancel', 'cancelled', false],
    ['pending', 'pending', false],
  ])('with store outcome %s resolves to %s', async (outcome, expected, expectedPremium) => {
    const app = await startStore();
    app.phone.billing.state.setState({ outcome });

    expect(await app.actions.purchasePremium()).toBe(expected);
    expect(isPremium(app)).toBe(expectedPremium);
  });

  it('rejects on a store error', async () => {
    const app = await startStore();
    app.phone.billing.state.setState({ outcome: 'error' });

    await expect(app.actions.purchasePremium()).rejects.toThrow("outcome is 'error'");
  });

  it('caches the entitlement for the first frame of the next launch', async () => {
    const app = await startStore();

    await app.actions.purchasePremium();

    expect(isPremium(await loadStore(app.phone))).toBe(true);
  });

  it('grants Premium even if the cache cannot be written', async () => {
    const app = await startStore();
    failNextCall(app.phone.storage, 'setMany');

    await app.actions.purchasePremium();

    expect(isPremium(app)).toBe(true);
  });
});

describe('a slow result', () => {
  it.each([
    ['checkEntitlement', 'getEntitlement'],
    ['restorePurchases', 'restore'],
  ])('of %s never overwrites a newer purchase', async (actionName, methodName) => {
    const app = await startStore();
    const releaseCall = holdNextCall(app.phone.billing, methodName);
    const slowResult = app.actions[actionName]();

    await app.actions.purchasePremium();
    releaseCall();
    await slowResult;

    expect(isPremium(app)).toBe(true);
  });

  it('of checkEntitlement never overwrites a newer refund', async () => {
    const app = await startStore({ isPremium: true });
    const releaseCall = holdNextCall(app.phone.billing, 'getEntitlement');
    const slowResult = app.actions.checkEntitlement();

    app.phone.billing.expireSubscription();
    releaseCall();
    await slowResult;
    await flushTasks();

    expect(isPremium(app)).toBe(false);
  });
});

describe('restorePurchases', () => {
  it('resolves to false without a subscription', async () => {
    const app = await startStore();

    expect(await app.actions.restorePurchases()).toBe(false);
  });

  it('grants Premium with a subscription', async () => {
    const app = await startStore();
    app.phone.billing.startSubscription();

    expect(await app.actions.restorePurchases()).toBe(true);
    expect(isPremium(app)).toBe(true);
  });
});

describe('Premium', () => {
  it('starts when a pending purchase is approved outside the app', async () => {
    const app = await startStore();

    app.phone.billing.approvePurchase();
    await flushTasks();

    expect(isPremium(app)).toBe(true);
  });

  it('ends at expiresAt with the app open and the store unreachable', async () => {
    const app = await startStore({ isPremium: true });
    app.phone.billing.state.setState({ outcome: 'error' });

    app.phone.clock.setNow(new Date(app.getTables().entitlement[0].expiresAt));

    expect(isPremium(app)).toBe(false);
  });

  it('returns with the Setup after "Delete all data"', async () => {
    const app = await startStore({ isPremium: true });
    await app.actions.deleteAllData();

    await app.actions.completeSetup(SETUP_INPUT);
    await flushTasks();

    expect(isPremium(app)).toBe(true);
  });
});
