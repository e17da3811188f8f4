import { Platform } from 'react-native';

import { PREMIUM_PRODUCT_ID } from '@api/relayContract';

import { createBilling } from './billing';
import NativeBilling from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  getPrice: jest.fn(),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(),
  getSubscription: jest.fn(),
  onSubscriptionChange: jest.fn(),
}));

const EXPIRES_AT = '2027-06-01T00:00:00.000Z';
const SUBSCRIPTION = { proof: 'signed-transaction', expiresAtMs: Date.parse(EXPIRES_AT) };
const PREMIUM = { premium: true, expiresAt: EXPIRES_AT };
const NOT_PREMIUM = { premium: false, expiresAt: null };

const billing = createBilling({ getNow: () => new Date('2026-06-01T09:00:00Z') });

beforeEach(() => {
  Object.values(NativeBilling).forEach((method) => method.mockReset());
  NativeBilling.getSubscription.mockResolvedValue(null);
});

it("links to the platform store's terms", () => {
  expect(billing.termsUrl).toContain(Platform.select({ ios: 'stdeula', android: 'play-terms' }));
});

it("links to the platform store's subscription page", () => {
  expect(billing.manageSubscriptionUrl).toBe(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: `https://play.google.com/store/account/subscriptions?sku=${PREMIUM_PRODUCT_ID}&package=app.alongside`,
    }),
  );
});

it("returns the store's price of the premium product", async () => {
  NativeBilling.getPrice.mockResolvedValue('£19.99');
  expect(await billing.getOffer()).toEqual({ price: '£19.99' });
  expect(NativeBilling.getPrice).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID);
});

describe('getEntitlement', () => {
  it('is not premium without a subscription to the premium product', async () => {
    expect(await billing.getEntitlement()).toEqual(NOT_PREMIUM);
    expect(NativeBilling.getSubscription).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID);
  });

  it("expires at the store's expiry", async () => {
    NativeBilling.getSubscription.mockResolvedValue(SUBSCRIPTION);
    expect(await billing.getEntitlement()).toEqual(PREMIUM);
  });

  it.each([
    ['2027-06-17T00:00:00.000Z', '2027-06-17T00:00:00.000Z'],
    ['2026-06-17T00:00:00.000Z', EXPIRES_AT],
  ])('with a grace period until %s expires at %s', async (gracePeriodEnd, expected) => {
    NativeBilling.getSubscription.mockResolvedValue({
      ...SUBSCRIPTION,
      gracePeriodExpiresAtMs: Date.parse(gracePeriodEnd),
    });
    expect(await billing.getEntitlement()).toEqual({ premium: true, expiresAt: expected });
  });

  it('expires 30 days after the check when the store gives no expiry', async () => {
    NativeBilling.getSubscription.mockResolvedValue({ proof: 'purchase-token' });
    expect(await billing.getEntitlement()).toEqual({
      premium: true,
      expiresAt: '2026-07-01T09:00:00.000Z',
    });
  });

  it('rejects when the store is unreachable', async () => {
    NativeBilling.getSubscription.mockRejectedValue(new Error('Store unreachable'));
    await expect(billing.getEntitlement()).rejects.toThrow('Store unreachable');
  });
});

describe('purchase', () => {
  it('returns the entitlement that follows a purchase of the premium product', async () => {
    NativeBilling.purchaseProduct.mockImplementation(async () => {
      NativeBilling.getSubscription.mockResolvedValue(SUBSCRIPTION);
      return 'purchased';
    });
    expect(await billing.purchase()).toEqual({ outcome: 'purchased', ...PREMIUM });
    expect(NativeBilling.purchaseProduct).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID);
  });

  it.each(['pending', 'cancelled'])('grants nothing for a %s purchase', async (outcome) => {
    NativeBilling.purchaseProduct.mockResolvedValue(outcome);
    expect(await billing.purchase()).toEqual({ outcome, ...NOT_PREMIUM });
  });

  it('rejects an unknown outcome', async () => {
    NativeBilling.purchaseProduct.mockResolvedValue('deferred');
    await expect(billing.purchase()).rejects.toThrow('received deferred');
  });
});

describe('restore', () => {
  it('returns the entitlement that follows synchronization', async () => {
    NativeBilling.syncPurchases.mockImplementation(async () => {
      NativeBilling.getSubscription.mockResolvedValue(SUBSCRIPTION);
    });
    expect(await billing.restore()).toEqual(PREMIUM);
  });

  it('rejects when synchronization fails', async () => {
    NativeBilling.syncPurchases.mockRejectedValue(new Error('Store unreachable'));
    await expect(billing.restore()).rejects.toThrow('Store unreachable');
  });
});

describe('getPurchaseProof', () => {
  it("returns the subscription's proof", async () => {
    NativeBilling.getSubscription.mockResolvedValue(SUBSCRIPTION);
    expect(await billing.getPurchaseProof()).toBe('signed-transaction');
  });

  it('returns null without a subscription', async () => {
    expect(await billing.getPurchaseProof()).toBeNull();
  });
});

describe('onChange', () => {
  function subscribeListener() {
    const listener = jest.fn();
    const eventSubscription = { remove: jest.fn() };
    NativeBilling.onSubscriptionChange.mockReturnValue(eventSubscription);
    const unsubscribe = billing.onChange(listener);
    const [emitChange] = NativeBilling.onSubscriptionChange.mock.lastCall;
    return { listener, eventSubscription, unsubscribe, emitChange };
  }

  it('reports the entitlement after a store event', async () => {
    const { listener, emitChange } = subscribeListener();
    NativeBilling.getSubscription.mockResolvedValue(SUBSCRIPTION);
    await emitChange();
    expect(listener.mock.calls).toEqual([[PREMIUM]]);
  });

  it('reports nothing when the check fails', async () => {
    const { listener, emitChange } = subscribeListener();
    NativeBilling.getSubscription.mockRejectedValue(new Error('Store unreachable'));
    await emitChange();
    expect(listener).not.toHaveBeenCalled();
  });

  it('discards a check that finishes after a newer one', async () => {
    const { listener, emitChange } = subscribeListener();
    let resolveFirstCheck;
    NativeBilling.getSubscription
      .mockReturnValueOnce(new Promise((resolve) => (resolveFirstCheck = resolve)))
      .mockResolvedValueOnce(SUBSCRIPTION);

    const firstChange = emitChange();
    await emitChange();
    resolveFirstCheck(null);
    await firstChange;

    expect(listener.mock.calls).toEqual([[PREMIUM]]);
  });

  it('discards a check that finishes after unsubscribe', async () => {
    const { listener, unsubscribe, emitChange } = subscribeListener();
    const change = emitChange();
    unsubscribe();
    await change;
    expect(listener).not.toHaveBeenCalled();
  });

  it('removes its event subscription on unsubscribe', () => {
    const { eventSubscription, unsubscribe } = subscribeListener();
    unsubscribe();
    expect(eventSubscription.remove).toHaveBeenCalledTimes(1);
  });
});
