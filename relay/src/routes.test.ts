import { CHAT_REQUEST, CHAT_RESPONSE, TIP_REQUEST, TIP_RESPONSE } from '../test/fixtures';
import { startTestRelay } from '../test/startTestRelay';
import { RelayError } from './RelayError';

let relay;

beforeEach(async () => {
  relay = await startTestRelay();
});

it('answers a chat with approach and sayLine', async () => {
  const response = await relay.postChat();

  expect([response.statusCode, response.json()]).toEqual([200, CHAT_RESPONSE]);
});

it('answers a tip request with text', async () => {
  const response = await relay.postRequest('/v1/tip', TIP_REQUEST);

  expect([response.statusCode, response.json()]).toEqual([200, TIP_RESPONSE]);
});

it('accepts a report without a purchase proof', async () => {
  const response = await relay.postRequest('/v1/report', { text: 'A reply' }, { proof: null });

  expect([response.statusCode, response.body]).toEqual([204, '']);
});

it('answers the health check without a purchase proof', async () => {
  const response = await relay.app.inject('/health');

  expect([response.statusCode, response.json()]).toEqual([200, { status: 'ok' }]);
});

it.each(['/v2/chat', '/v1/%E0%A4%A'])('answers 404 for %s', async (path) => {
  const response = await relay.postRequest(path, CHAT_REQUEST);

  expect([response.statusCode, response.json().code]).toEqual([404, 'not_found']);
});

describe.each([
  ['/v1/chat', CHAT_REQUEST],
  ['/v1/tip', TIP_REQUEST],
])('authorization of %s', (path, body) => {
  it.each([{}, { authorization: 'Bearer ' }, { authorization: 'Basic dGVzdA==' }])(
    'answers 401 for the headers %j',
    async (headers) => {
      const response = await relay.postRequest(path, body, { proof: null, headers });

      expect([response.statusCode, response.json().code]).toEqual([401, 'invalid_purchase']);
    },
  );

  it.each([
    [401, 'invalid_purchase'],
    [502, 'store_unavailable'],
  ])('answers %i without calling the model after %s', async (statusCode, code) => {
    relay.verifyPurchase.mockRejectedValue(new RelayError(code, 'Verification failed'));

    const response = await relay.postRequest(path, body);

    expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
    expect(relay.modelServer.requests).toEqual([]);
  });

  it('verifies a proof once for consecutive requests', async () => {
    await relay.postRequest(path, body);
    await relay.postRequest(path, body);

    expect(relay.verifyPurchase.mock.calls).toEqual([['test-proof']]);
  });
});
