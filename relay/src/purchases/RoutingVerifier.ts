import type { PurchaseVerifier } from './PurchaseVerifier';

/** A compact JWS has three base64url segments, and its JSON header encodes to `eyJ…`. */
const JWS_PATTERN = /^eyJ[\w-]*\.[\w-]*\.[\w-]*$/;

/** Passes a StoreKit JWS to `appStore`, and any other proof to `playStore`. */
export class RoutingVerifier implements PurchaseVerifier {
  constructor(
    private readonly verifiers: { appStore: PurchaseVerifier; playStore: PurchaseVerifier },
  ) {}

  verifyPurchase(proof: string): Promise<string> {
    const verifier = JWS_PATTERN.test(proof) ? this.verifiers.appStore : this.verifiers.playStore;
    return verifier.verifyPurchase(proof);
  }
}
