import type { Unsubscribe } from './Unsubscribe';

export interface Offer {
  /** The yearly price as the store formats it, such as '£19.99'. */
  price: string;
}

export interface StoreEntitlement {
  premium: boolean;
  /** An ISO 8601 instant in UTC; null when `premium` is false. */
  expiresAt: string | null;
}

export interface PurchaseResult extends StoreEntitlement {
  outcome: 'purchased' | 'pending' | 'cancelled';
}

/** The yearly subscription. Every method rejects when the store fails or is unreachable. */
export interface Billing {
  readonly termsUrl: string;
  readonly manageSubscriptionUrl: string;
  getOffer(): Promise<Offer>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Resolves to the signed transaction (iOS) or the purchase token (Android), or null. */
  getPurchaseProof(): Promise<string | null>;
  /** Reports changes made outside the app: renewals, refunds and approved pending purchases. */
  onChange(listener: (entitlement: StoreEntitlement) => void): Unsubscribe;
}
