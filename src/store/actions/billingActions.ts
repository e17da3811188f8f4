import type { PurchaseResult, StoreEntitlement } from '@services/Billing';

import { selectProfile } from '../selectors';
import type { StoreDependencies } from '../StoreDependencies';

/** Each action rejects when the store fails. The cached entitlement then stays as it is. */
export interface BillingActions {
  checkEntitlement(): Promise<void>;
  purchasePremium(): Promise<PurchaseResult['outcome']>;
  /** Resolves to true if the store account has an active subscription. */
  restorePurchases(): Promise<boolean>;
  applyEntitlementChange(entitlement: StoreEntitlement): Promise<void>;
}

export function createBillingActions({
  services,
  store,
  database,
}: StoreDependencies): BillingActions {
  const { billing, clock } = services;
  /** Counts checks and changes. A check whose number is no longer the latest is outdated. */
  let latestSequenceNumber = 0;

  async function cacheEntitlement(
    { premium, expiresAt }: StoreEntitlement,
    deletionSignal: AbortSignal,
  ): Promise<void> {
    if (deletionSignal.aborted || selectProfile(store.getState()) === undefined) {
      return;
    }
    latestSequenceNumber += 1;
    const entitlement = [{ premium, expiresAt, checkedAt: clock.getNow().toISOString() }];
    try {
      await database.writeTables(() => ({ entitlement }));
    } catch {
      // The table is only a cache, so a failed write must not withhold a purchase.
      database.setTables({ entitlement });
    }
  }

  return {
    async checkEntitlement() {
      const deletionSignal = database.getDeletionSignal();
      latestSequenceNumber += 1;
      const sequenceNumber = latestSequenceNumber;
      const entitlement = await billing.getEntitlement();
      if (sequenceNumber === latestSequenceNumber) {
        await cacheEntitlement(entitlement, deletionSignal);
      }
    },

    async purchasePremium() {
      const deletionSignal = database.getDeletionSignal();
      const result = await billing.purchase();
      if (result.premium) {
        await cacheEntitlement(result, deletionSignal);
      }
      return result.outcome;
    },

    async restorePurchases() {
      const deletionSignal = database.getDeletionSignal();
      const sequenceNumber = latestSequenceNumber;
      const entitlement = await billing.restore();
      if (entitlement.premium || sequenceNumber === latestSequenceNumber) {
        await cacheEntitlement(entitlement, deletionSignal);
      }
      return entitlement.premium;
    },

    applyEntitlementChange(entitlement) {
      return cacheEntitlement(entitlement, database.getDeletionSignal());
    },
  };
}
