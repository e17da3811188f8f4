import { APIError, AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import jwt from 'jsonwebtoken';

import { createCertificateChain } from '../../test/certificateChain';
import { ignoreRequest, LoopbackServer, respondWith } from '../../test/LoopbackServer';
import { startTestRelay } from '../../test/startTestRelay';
import { createStoreEnvironment } from '../../test/storeEnvironment';
import { parseEnvironment } from '../config/parseEnvironment';
import { storeConfigSchema } from '../config/storeConfig';
import { AppStoreVerifier } from './AppStoreVerifier';

const DAY_MS = 86_400_000;
const TRANSACTION = {
  bundleId: 'app.alongside',
  productId: 'app.alongside.premium.yearly',
  environment: 'Production',
  originalTransactionId: '1000',
  transactionId: '1001',
  expiresDate: Date.now() + DAY_MS,
};
const INVALID_PURCHASE = { code: 'invalid_purchase' };

let store;
let server;
let verifier;

/** Apple's client has no base URL option. Its transport is a protected method instead. */
class LoopbackApiClient extends AppStoreServerAPIClient {
  constructor(privateKey, keyId, issuerId, bundleId, environment) {
    super(privateKey, keyId, issuerId, bundleId, environment);
    this.loopbackUrl = `${server.url}/${environment}`;
  }

  makeFetchRequest(path, _query, method, body, headers) {
    return fetch(this.loopbackUrl + path, { method, body, headers });
  }
}

function respondWithStatus(status, originalTransactionId = '1000') {
  return respondWith(200, { data: [{ lastTransactions: [{ originalTransactionId, status }] }] });
}

function createProof(overrides) {
  return store.chain.signPayload({ ...TRANSACTION, signedDate: Date.now(), ...overrides });
}

beforeAll(async () => {
  store = await createStoreEnvironment();
});

beforeEach(async () => {
  server = await LoopbackServer.start(respondWithStatus(Status.ACTIVE));
  const config = parseEnvironment(storeConfigSchema, store.environment);
  verifier = new AppStoreVerifier(config, LoopbackApiClient);
});

afterEach(() => server.close());

it.each(['Production', 'Sandbox'])('accepts an active %s subscription', async (environment) => {
  const subscriptionId = await verifier.verifyPurchase(createProof({ environment }));

  expect(subscriptionId).toBe(`app-store:${environment}:1000`);
  expect(server.requests).toMatchObject([{ url: `/${environment}/inApps/v1/subscriptions/1000` }]);
});

it('signs the status request with the configured key', async () => {
  await verifier.verifyPurchase(createProof());

  const token = server.requests[0].headers.authorization.replace('Bearer ', '');
  expect(jwt.verify(token, store.applePublicKey, { complete: true })).toMatchObject({
    header: { kid: 'TESTKEY123' },
    payload: { iss: 'test-issuer', bid: 'app.alongside' },
  });
});

it.each(['BILLING_GRACE_PERIOD', 'ACTIVE'])(
  'accepts an expired transaction whose subscription has the status %s',
  async (statusName) => {
    server.handler = respondWithStatus(Status[statusName]);
    const proof = createProof({ expiresDate: Date.now() - DAY_MS });

    await expect(verifier.verifyPurchase(proof)).resolves.toBe('app-store:Production:1000');
  },
);

it.each([
  ['expired', respondWithStatus(Status.EXPIRED)],
  ['in billing retry after its grace period', respondWithStatus(Status.BILLING_RETRY)],
  ['refunded after signing', respondWithStatus(Status.REVOKED)],
  ['absent from the response', respondWithStatus(Status.ACTIVE, '2000')],
  ['unknown', respondWith(404, { errorCode: APIError.TRANSACTION_ID_NOT_FOUND })],
])('rejects a subscription that is %s', async (_description, handler) => {
  server.handler = handler;

  await expect(verifier.verifyPurchase(createProof())).rejects.toMatchObject(INVALID_PURCHASE);
});

it.each([
  { revocationDate: 1_790_000_000_000 },
  { bundleId: 'app.other' },
  { productId: 'app.alongside.other' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
  { signedDate: 0 },
])('rejects a transaction with %j without a status request', async (overrides) => {
  const proof = createProof(overrides);

  await expect(verifier.verifyPurchase(proof)).rejects.toMatchObject(INVALID_PURCHASE);
  expect(server.requests).toEqual([]);
});

describe('a forged proof', () => {
  it('is rejected when its chain has another root', async () => {
    const proof = (await createCertificateChain()).signPayload(TRANSACTION);

    await expect(verifier.verifyPurchase(proof)).rejects.toMatchObject(INVALID_PURCHASE);
  });

  it('is rejected when its payload is replaced', async () => {
    const [header, , signature] = createProof({ bundleId: 'app.other' }).split('.');
    const [, payload] = createProof().split('.');
    const proof = `${header}.${payload}.${signature}`;

    await expect(verifier.verifyPurchase(proof)).rejects.toMatchObject(INVALID_PURCHASE);
  });

  it('is rejected when its algorithm is "none"', async () => {
    const { x5c } = jwt.decode(createProof(), { complete: true }).header;
    const proof = jwt.sign(TRANSACTION, null, { algorithm: 'none', header: { x5c } });

    await expect(verifier.verifyPurchase(proof)).rejects.toMatchObject(INVALID_PURCHASE);
  });

  it('is rejected when it is malformed', async () => {
    await expect(verifier.verifyPurchase('eyJ.a.b')).rejects.toMatchObject(INVALID_PURCHASE);
  });
});

it.each([
  ['a rejected API key', respondWith(401)],
  ['status 429', respondWith(429, { errorCode: APIError.RATE_LIMIT_EXCEEDED })],
  ['status 500', respondWith(500)],
  ['truncated JSON', respondWith(200, '{"data":[')],
  ['an unexpected structure', respondWith(200, { data: 'none' })],
])('reports the store as unavailable for %s', async (_description, handler) => {
  server.handler = handler;

  await expect(verifier.verifyPurchase(createProof())).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

it('makes the relay answer 504 when the store hangs', async () => {
  server.handler = ignoreRequest;
  const relay = await startTestRelay({ purchaseVerifier: verifier, timeoutMs: 200 });

  const response = await relay.postChat({ proof: createProof() });

  expect(response.statusCode).toBe(504);
});
