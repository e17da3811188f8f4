import { createHash } from 'node:crypto';

import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';

import { PREMIUM_PRODUCT_ID } from '@api/relayContract';

import type { StoreConfig } from '../config/storeConfig';
import { RelayError } from '../RelayError';
import { APPLICATION_ID, type PurchaseVerifier } from './PurchaseVerifier';

type Subscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Concurrent verifications share one access token request, so a stalled one must end. */
const DEFAULT_TIMEOUT_MS = 8000;

/** A cancelled subscription stops renewing, but grants access until its `expiryTime`. */
const ENTITLED_STATES = new Set<Subscription['subscriptionState']>([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]);

/** Google Play's statuses for a malformed, an unknown and a long-expired token. */
const UNKNOWN_TOKEN_STATUSES = new Set<number | undefined>([400, 404, 410]);

/** Google Play extends `expiryTime` through the grace period. */
function isPremiumActive({ subscriptionState, lineItems = [] }: Subscription): boolean {
  const expiryTime = lineItems.find((item) => item.productId === PREMIUM_PRODUCT_ID)?.expiryTime;
  if (!expiryTime) {
    return false;
  }
  return ENTITLED_STATES.has(subscriptionState) && Date.parse(expiryTime) > Date.now();
}

/** Verifies a Play Billing purchase token with the Google Play Developer API. */
export class PlayStoreVerifier implements PurchaseVerifier {
  private readonly authClient: InstanceType<typeof auth.JWT>;
  private readonly publisher: androidpublisher_v3.Androidpublisher;

  constructor(
    { google }: StoreConfig,
    fetchImplementation: typeof fetch,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    // With explicit credentials the library does not probe for a cloud metadata server.
    this.authClient = new auth.JWT({
      email: google.email,
      key: google.key,
      scopes: OAUTH_SCOPE,
      transporterOptions: { fetchImplementation, timeout: timeoutMs },
    });
    this.publisher = androidpublisher({ version: 'v3', auth: this.authClient, retry: false });
  }

  async verifyPurchase(proof: string): Promise<string> {
    const subscription = await this.fetchSubscription(proof);
    if (subscription === undefined || !isPremiumActive(subscription)) {
      throw new RelayError('invalid_purchase', 'The Google Play subscription is not active');
    }
    // The token identifies the subscription, but it is also the proof, which the relay never keeps.
    return `play-store:${createHash('sha256').update(proof).digest('base64url')}`;
  }

  /** Resolves to undefined if Google Play does not know `token`. */
  private async fetchSubscription(token: string): Promise<Subscription | undefined> {
    // A separate step, because OAuth rejects the relay's own key with the status of a bad token.
    await this.authClient.getAccessToken().catch((error: { status?: number }) => {
      throw new RelayError('store_unavailable', 'The Google access token request failed', {
        upstreamStatus: error.status,
      });
    });

    const response = await this.publisher.purchases.subscriptionsv2
      .get({ packageName: APPLICATION_ID, token })
      .catch((error: { status?: number }) => {
        if (UNKNOWN_TOKEN_STATUSES.has(error.status)) {
          return undefined;
        }
        throw new RelayError('store_unavailable', 'The Google Play status request failed', {
          upstreamStatus: error.status,
        });
      });
    // The library returns a body that is not JSON as a string.
    if (response !== undefined && !response.data?.subscriptionState) {
      throw new RelayError('store_unavailable', 'Google Play returned no subscriptionState');
    }
    return response?.data;
  }
}
