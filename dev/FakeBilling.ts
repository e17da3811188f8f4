import moment from 'moment';
import { createStore } from 'zustand/vanilla';

import type { Billing, Offer, PurchaseResult, StoreEntitlement } from '@services/Billing';
import type { Clock } from '@services/Clock';
import type { Unsubscribe } from '@services/Unsubscribe';

import { Emitter } from './Emitter';

/** `error` fails every store call. The others decide how a purchase ends. */
export const STORE_OUTCOMES = ['success', 'cancel', 'pending', 'error'] as const;

interface FakeBillingState {
  outcome: (typeof STORE_OUTCOMES)[number];
  expiresAt: string | null;
}

export class FakeBilling implements Billing {
  readonly termsUrl = 'https://example.com/terms';
  readonly manageSubscriptionUrl = 'https://example.com/subscriptions';
  readonly state = createStore<FakeBillingState>(() => ({ outcome: 'success', expiresAt: null }));
  private readonly changes = new Emitter<StoreEntitlement>();

  constructor(private readonly clock: Clock) {}

  async getOffer(): Promise<Offer> {
    this.assertReachable();
    return { price: '£19.99' };
  }

  async purchase(): Promise<PurchaseResult> {
    this.assertReachable();
    const { outcome } = this.state.getState();
    if (outcome === 'success') {
      this.startSubscription();
      return { ...this.readEntitlement(), outcome: 'purchased' };
    }
    return { ...this.readEntitlement(), outcome: outcome === 'pending' ? 'pending' : 'cancelled' };
  }

  async restore(): Promise<StoreEntitlement> {
    this.assertReachable();
    return this.readEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    this.assertReachable();
    return this.readEntitlement();
  }

  async getPurchaseProof(): Promise<string | null> {
    return this.readEntitlement().premium ? 'fake-purchase-proof' : null;
  }

  onChange(listener: (entitlement: StoreEntitlement) => void): Unsubscribe {
    return this.changes.addListener(listener);
  }

  /** Gives the store account a subscription without telling the app. */
  startSubscription(): void {
    this.state.setState({ expiresAt: moment(this.clock.getNow()).add(1, 'year').toISOString() });
  }

  /** Simulates an approved pending purchase, or a purchase on another device. */
  approvePurchase(): void {
    this.startSubscription();
    this.changes.emit(this.readEntitlement());
  }

  expireSubscription(): void {
    this.state.setState({ expiresAt: null });
    this.changes.emit(this.readEntitlement());
  }

  readEntitlement(): StoreEntitlement {
    const { expiresAt } = this.state.getState();
    const premium = expiresAt !== null && new Date(expiresAt) > this.clock.getNow();
    return { premium, expiresAt: premium ? expiresAt : null };
  }

  private assertReachable(): void {
    if (this.state.getState().outcome === 'error') {
      throw new Error("FakeBilling's outcome is 'error'");
    }
  }
}
