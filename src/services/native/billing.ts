import { Platform } from 'react-native';

import { PREMIUM_PRODUCT_ID } from '@api/relayContract';
import type { Billing, PurchaseResult, StoreEntitlement } from '@services/Billing';
import type { Clock } from '@services/Clock';

import NativeBilling, { type NativeSubscription } from './specs/NativeBilling';

const APP_STORE_URLS = {
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
};

const PLAY_STORE_URLS = {
  termsUrl: 'https://play.google.com/about/play-terms/',
  manageSubscriptionUrl: `https://play.google.com/store/account/subscriptions?sku=${PREMIUM_PRODUCT_ID}&package=app.alongside`,
};

const PLAY_ENTITLEMENT_TTL_MS = 30 * 24 * 60 * 60 * 1000;

function getExpiry(subscription: NativeSubscription, checkedAt: Date): Date {
  const { expiresAtMs, gracePeriodExpiresAtMs = 0 } = subscription;
  // Play Billing gives the client no expiry, so each successful check is valid for a fixed TTL.
  if (expiresAtMs === undefined) {
    return new Date(checkedAt.getTime() + PLAY_ENTITLEMENT_TTL_MS);
  }
  return new Date(Math.max(expiresAtMs, gracePeriodExpiresAtMs));
}

function parseOutcome(outcome: string): PurchaseResult['outcome'] {
  if (outcome === 'purchased' || outcome === 'pending' || outcome === 'cancelled') {
    return outcome;
  }
  throw new RangeError(`outcome must be purchased, pending or cancelled, received ${outcome}`);
}

export function createBilling(clock: Clock): Billing {
  async function getEntitlement(): Promise<StoreEntitlement> {
    const subscription = await NativeBilling.getSubscription(PREMIUM_PRODUCT_ID);
    if (!subscription) {
      return { premium: false, expiresAt: null };
    }
    return { premium: true, expiresAt: getExpiry(subscription, clock.getNow()).toISOString() };
  }

  return {
    ...(Platform.OS === 'ios' ? APP_STORE_URLS : PLAY_STORE_URLS),

    getEntitlement,

    async getOffer() {
      return { price: await NativeBilling.getPrice(PREMIUM_PRODUCT_ID) };
    },

    async purchase() {
      const outcome = parseOutcome(await NativeBilling.purchaseProduct(PREMIUM_PRODUCT_ID));
      return { outcome, ...(await getEntitlement()) };
    },

    async restore() {
      await NativeBilling.syncPurchases();
      return getEntitlement();
    },

    async getPurchaseProof() {
      const subscription = await NativeBilling.getSubscription(PREMIUM_PRODUCT_ID);
      return subscription?.proof ?? null;
    },

    onChange(listener) {
      let latestCheck: Promise<StoreEntitlement | null> | null = null;
      const eventSubscription = NativeBilling.onSubscriptionChange(async () => {
        // A failed check reports nothing, so the cached entitlement stays in effect.
        const check = getEntitlement().catch(() => null);
        latestCheck = check;
        const entitlement = await check;
        if (entitlement && check === latestCheck) {
          listener(entitlement);
        }
      });
      return () => {
        latestCheck = null;
        eventSubscription.remove();
      };
    },
  };
}
