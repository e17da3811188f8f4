import jwt from 'jsonwebtoken';

import { ignoreRequest, LoopbackServer, respondWith } from '../../test/LoopbackServer';
import { createStoreEnvironment } from '../../test/storeEnvironment';
import { parseEnvironment } from '../config/parseEnvironment';
import { storeConfigSchema } from '../config/storeConfig';
import { PlayStoreVerifier } from './PlayStoreVerifier';

const TOKEN = 'abcdefghijklmnop.AO-J1Oz_test';
const TOKENS_PATH =
  '/androidpublisher/v3/applications/app.alongside/purchases/subscriptionsv2/tokens';
const FUTURE_TIME = new Date(Date.now() + 86_400_000).toISOString();
const PAST_TIME = new Date(Date.now() - 1000).toISOString();
const STORE_UNAVAILABLE = { code: 'store_unavailable' };

let store;
let oauthServer;
let apiServer;

function respondWithSubscription(state, lineItemOverrides) {
  const lineItem = { productId: 'app.alongside.premium.yearly', expiryTime: FUTURE_TIME };
  return respondWith(200, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ ...lineItem, ...lineItemOverrides }],
  });
}

/** Sends a request for one of Google's two hosts to its loopback server. Other hosts throw. */
function fetchFromLoopback(url, options) {
  const { host, pathname } = new URL(url);
  const servers = {
    'oauth2.googleapis.com': oauthServer,
    'androidpublisher.googleapis.com': apiServer,
  };
  return fetch(servers[host].url + pathname, options);
}

function createVerifier(timeoutMs) {
  const config = parseEnvironment(storeConfigSchema, store.environment);
  return new PlayStoreVerifier(config, fetchFromLoopback, timeoutMs);
}

beforeAll(async () => {
  store = await createStoreEnvironment();
});

beforeEach(async () => {
  oauthServer = await LoopbackServer.start(
    respondWith(200, { access_token: 'test-access-token', expires_in: 3600 }),
  );
  apiServer = await LoopbackServer.start(respondWithSubscription('ACTIVE'));
});

afterEach(() => Promise.all([oauthServer.close(), apiServer.close()]));

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'accepts the state %s before expiryTime',
  async (state) => {
    apiServer.handler = respondWithSubscription(state);

    await expect(createVerifier().verifyPurchase(TOKEN)).resolves.toMatch(/^play-store:/);
  },
);

it('returns an identifier that does not contain the token', async () => {
  await expect(createVerifier().verifyPurchase(TOKEN)).resolves.not.toContain(TOKEN);
});

it('returns one identifier for each token', async () => {
  const [first, repeated, other] = await Promise.all(
    [TOKEN, TOKEN, 'other'].map((token) => createVerifier().verifyPurchase(token)),
  );

  expect(repeated).toBe(first);
  expect(other).not.toBe(first);
});

it('authenticates as the configured service account', async () => {
  await createVerifier().verifyPurchase(TOKEN);

  const assertion = new URLSearchParams(oauthServer.requests[0].body).get('assertion');
  expect(jwt.verify(assertion, store.googlePublicKey)).toMatchObject({
    iss: 'relay@example.com',
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  });
  expect(apiServer.requests[0].headers.authorization).toBe('Bearer test-access-token');
});

it('reuses the access token', async () => {
  const verifier = createVerifier();

  await verifier.verifyPurchase(TOKEN);
  await verifier.verifyPurchase('other');

  expect(oauthServer.requests).toHaveLength(1);
});

it('encodes the token as one path segment', async () => {
  await createVerifier().verifyPurchase('../other?a=b#c');

  expect(apiServer.requests[0].url).toBe(`${TOKENS_PATH}/..%2Fother%3Fa%3Db%23c`);
});

it.each([
  ['expired or revoked', respondWithSubscription('EXPIRED')],
  ['on hold', respondWithSubscription('ON_HOLD')],
  ['paused', respondWithSubscription('PAUSED')],
  ['pending', respondWithSubscription('PENDING')],
  ['past its expiryTime', respondWithSubscription('CANCELED', { expiryTime: PAST_TIME })],
  ['for another product', respondWithSubscription('ACTIVE', { productId: 'app.alongside.other' })],
  ['forged', respondWith(400, { error: { code: 400, status: 'INVALID_ARGUMENT' } })],
  ['unknown', respondWith(404, { error: { code: 404, status: 'NOT_FOUND' } })],
  ['long expired', respondWith(410)],
])('rejects a purchase that is %s', async (_description, handler) => {
  apiServer.handler = handler;

  await expect(createVerifier().verifyPurchase(TOKEN)).rejects.toMatchObject({
    code: 'invalid_purchase',
  });
});

it.each([
  ['a missing permission', respondWith(403)],
  ['status 429', respondWith(429)],
  ['status 503', respondWith(503)],
  ['truncated JSON', respondWith(200, '{"subscriptionState":')],
])('reports the store as unavailable for %s', async (_description, handler) => {
  apiServer.handler = handler;

  await expect(createVerifier().verifyPurchase(TOKEN)).rejects.toMatchObject(STORE_UNAVAILABLE);
});

it('reports the store as unavailable when OAuth rejects the service account', async () => {
  oauthServer.handler = respondWith(400, { error: 'invalid_grant' });

  await expect(createVerifier().verifyPurchase(TOKEN)).rejects.toMatchObject(STORE_UNAVAILABLE);
});

it('reports the store as unavailable when OAuth hangs', async () => {
  oauthServer.handler = ignoreRequest;

  await expect(createVerifier(300).verifyPurchase(TOKEN)).rejects.toMatchObject(STORE_UNAVAILABLE);
});

it('reports the store as unavailable when the API hangs', async () => {
  apiServer.handler = ignoreRequest;

  await expect(createVerifier(300).verifyPurchase(TOKEN)).rejects.toMatchObject(STORE_UNAVAILABLE);
});
