import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeSubscription = {
  /** The signed transaction (iOS) or the purchase token (Android). */
  proof: string;
  /** Milliseconds since the Unix epoch. Play Billing gives the client neither value. */
  expiresAtMs?: number;
  gracePeriodExpiresAtMs?: number;
};

export interface Spec extends TurboModule {
  /** Resolves to the formatted price of one billing period. */
  getPrice(productId: string): Promise<string>;
  /** Resolves to 'purchased', 'pending' or 'cancelled'. */
  purchaseProduct(productId: string): Promise<string>;
  /** Fetches the account's purchases from the store. iOS can prompt for sign-in. */
  syncPurchases(): Promise<void>;
  /** Resolves to the active subscription, or null. */
  getSubscription(productId: string): Promise<NativeSubscription | null>;
  readonly onSubscriptionChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
