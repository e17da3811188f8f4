/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.alongside';

export interface PurchaseVerifier {
  /**
   * Resolves to an identifier that all proofs of one subscription share, and that is not itself a
   * proof. Rejects with `invalid_purchase` if `proof` grants no Premium now, and with
   * `store_unavailable` if the store gives no answer.
   */
  verifyPurchase(proof: string): Promise<string>;
}
