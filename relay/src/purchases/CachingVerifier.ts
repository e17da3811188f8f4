import { LRUCache } from 'lru-cache';

import { computeKeyedHash } from '../keyedHash';
import type { PurchaseVerifier } from './PurchaseVerifier';

/** An expiry or a refund takes effect after at most this time. */
const DEFAULT_TTL_MS = 5 * 60_000;
const MAX_ENTRY_COUNT = 50_000;

/** Caches accepted proofs by keyed hash. A rejection is not cached, so a renewal applies at once. */
export class CachingVerifier implements PurchaseVerifier {
  private readonly subscriptionIds: LRUCache<string, string>;

  constructor(
    private readonly verifier: PurchaseVerifier,
    private readonly hashKey: string,
    ttlMs = DEFAULT_TTL_MS,
  ) {
    this.subscriptionIds = new LRUCache({ max: MAX_ENTRY_COUNT, ttl: ttlMs, ttlAutopurge: true });
  }

  async verifyPurchase(proof: string): Promise<string> {
    const proofHash = computeKeyedHash(this.hashKey, proof);
    const cachedId = this.subscriptionIds.get(proofHash);
    if (cachedId !== undefined) {
      return cachedId;
    }
    const subscriptionId = await this.verifier.verifyPurchase(proof);
    this.subscriptionIds.set(proofHash, subscriptionId);
    return subscriptionId;
  }
}
