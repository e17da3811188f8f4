import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';

import { PREMIUM_PRODUCT_ID } from '@api/relayContract';

import type { StoreConfig } from '../config/storeConfig';
import { RelayError } from '../RelayError';
import { APPLICATION_ID, type PurchaseVerifier } from './PurchaseVerifier';

/** App Review buys in Sandbox. In its other environments the library verifies no signature. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/**
 * Online checks require the signing certificate to be valid today, and a yearly transaction can
 * outlive it. The status request supplies the current state instead.
 */
const ENABLE_ONLINE_CHECKS = false;

const UNKNOWN_PURCHASE_ERRORS = new Set<APIError | null>([
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

interface EnvironmentClients {
  signatureVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

/** Resolves to undefined if the App Store does not know the subscription. */
async function fetchStatus(
  apiClient: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<Status | undefined> {
  try {
    const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
    return groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId)?.status;
  } catch (error) {
    if (error instanceof APIException && UNKNOWN_PURCHASE_ERRORS.has(error.apiError)) {
      return undefined;
    }
    throw new RelayError('store_unavailable', 'The App Store status request failed', {
      upstreamStatus: error instanceof APIException ? error.httpStatusCode : undefined,
    });
  }
}

/**
 * Verifies a StoreKit transaction's signature, then requests the subscription's status, because a
 * transaction shows no later renewal, grace period or refund.
 */
export class AppStoreVerifier implements PurchaseVerifier {
  private readonly environments: EnvironmentClients[];

  constructor({ apple }: StoreConfig, ApiClient: typeof AppStoreServerAPIClient) {
    const { appId, issuerId, keyId, privateKey, rootCertificates } = apple;
    this.environments = ENVIRONMENTS.map((environment) => ({
      signatureVerifier: new SignedDataVerifier(
        rootCertificates,
        ENABLE_ONLINE_CHECKS,
        environment,
        APPLICATION_ID,
        appId,
      ),
      apiClient: new ApiClient(privateKey, keyId, issuerId, APPLICATION_ID, environment),
    }));
  }

  async verifyPurchase(proof: string): Promise<string> {
    const { transaction, apiClient } = await this.decodeTransaction(proof);
    const { environment, originalTransactionId, productId, revocationDate } = transaction;
    if (productId !== PREMIUM_PRODUCT_ID || originalTransactionId === undefined) {
      throw new RelayError('invalid_purchase', `The transaction is not for ${PREMIUM_PRODUCT_ID}`);
    }
    if (revocationDate !== undefined) {
      throw new RelayError('invalid_purchase', 'The transaction is revoked');
    }
    const status = await fetchStatus(apiClient, originalTransactionId);
    if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) {
      throw new RelayError('invalid_purchase', 'The App Store subscription is not active');
    }
    return `app-store:${environment}:${originalTransactionId}`;
  }

  /** Returns the verified transaction with the API client of the environment that accepts it. */
  private async decodeTransaction(
    proof: string,
  ): Promise<{ transaction: JWSTransactionDecodedPayload; apiClient: AppStoreServerAPIClient }> {
    try {
      return await Promise.any(
        this.environments.map(async ({ signatureVerifier, apiClient }) => ({
          transaction: await signatureVerifier.verifyAndDecodeTransaction(proof),
          apiClient,
        })),
      );
    } catch {
      throw new RelayError(
        'invalid_purchase',
        `The App Store did not sign the transaction for ${APPLICATION_ID}`,
      );
    }
  }
}
