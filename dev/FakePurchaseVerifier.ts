import { createHash } from 'node:crypto';

import type { PurchaseVerifier } from '../relay/src/purchases/PurchaseVerifier';

/** Accepts every proof as a subscription of its own. */
export class FakePurchaseVerifier implements PurchaseVerifier {
  async verifyPurchase(proof: string): Promise<string> {
    return createHash('sha256').update(proof).digest('base64url');
  }
}
