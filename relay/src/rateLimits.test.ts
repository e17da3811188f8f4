import { TIP_REQUEST } from '../test/fixtures';
import { startTestRelay } from '../test/startTestRelay';

it.each([
  ['RATE_LIMIT_IP_PER_MINUTE', 60],
  ['RATE_LIMIT_SUBSCRIPTION_PER_MINUTE', 60],
  ['RATE_LIMIT_SUBSCRIPTION_PER_DAY', 86_400],
])('answers 429 with Retry-After above %s', async (limitName, windowSeconds) => {
  const relay = await startTestRelay({ environment: { [limitName]: '1' } });
  await relay.postRequest('/v1/tip', TIP_REQUEST);

  const response = await relay.postChat();

  expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(windowSeconds - 30);
  expect(Number(response.headers['retry-after'])).toBeLessThanOrEqual(windowSeconds);
  expect(relay.modelServer.requests).toHaveLength(1);
});

describe('the subscription limit', () => {
  const environment = { RATE_LIMIT_SUBSCRIPTION_PER_MINUTE: '1' };

  afterEach(() => jest.restoreAllMocks());

  it('counts all proofs and addresses of one subscription together', async () => {
    const relay = await startTestRelay({ environment });
    relay.verifyPurchase.mockResolvedValue('one-subscription');
    await relay.postChat({ proof: 'first', remoteAddress: '203.0.113.1' });

    const response = await relay.postChat({ proof: 'second', remoteAddress: '203.0.113.2' });

    expect(response.statusCode).toBe(429);
  });

  it('counts each subscription separately', async () => {
    const relay = await startTestRelay({ environment });
    await relay.postChat({ proof: 'first' });

    expect((await relay.postChat({ proof: 'second' })).statusCode).toBe(200);
  });

  it('does not count a rejected burst against the daily quota', async () => {
    const relay = await startTestRelay({
      environment: { ...environment, RATE_LIMIT_SUBSCRIPTION_PER_DAY: '2' },
    });
    await Promise.all([relay.postChat(), relay.postChat(), relay.postChat()]);

    const nextMinute = Date.now() + 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(nextMinute);

    expect((await relay.postChat()).statusCode).toBe(200);
  });
});

describe('the address limit', () => {
  const environment = { RATE_LIMIT_IP_PER_MINUTE: '1' };

  it('applies before purchase verification', async () => {
    const relay = await startTestRelay({ environment });

    await relay.postChat({ proof: 'first' });
    await relay.postChat({ proof: 'second' });

    expect(relay.verifyPurchase.mock.calls).toEqual([['first']]);
  });

  it('counts an IPv6 /64 network as one address', async () => {
    const relay = await startTestRelay({ environment });
    await relay.postChat({ remoteAddress: '2001:db8::1' });

    expect((await relay.postChat({ remoteAddress: '2001:db8::2' })).statusCode).toBe(429);
  });

  it.each([
    ['ignores', '', 429],
    ['ignores', '10.0.0.0/8', 429],
    ['reads', '10.0.0.0/8, 127.0.0.1', 200],
  ])('%s X-Forwarded-For when TRUSTED_PROXIES is "%s"', async (_verb, proxies, statusCode) => {
    const relay = await startTestRelay({
      environment: { ...environment, TRUSTED_PROXIES: proxies },
    });
    await relay.postChat({ headers: { 'x-forwarded-for': '203.0.113.1' } });

    const response = await relay.postChat({ headers: { 'x-forwarded-for': '203.0.113.2' } });

    expect(response.statusCode).toBe(statusCode);
  });

  it('does not apply to the health check', async () => {
    const relay = await startTestRelay({ environment });
    await relay.app.inject('/health');

    expect((await relay.app.inject('/health')).statusCode).toBe(200);
  });
});

it('limits reports for each address', async () => {
  const relay = await startTestRelay({ environment: { RATE_LIMIT_REPORTS_PER_HOUR: '1' } });

  const statusCodes = [];
  for (const remoteAddress of ['203.0.113.1', '203.0.113.1', '203.0.113.2']) {
    const response = await relay.postRequest('/v1/report', { text: 'A reply' }, { remoteAddress });
    statusCodes.push(response.statusCode);
  }

  expect(statusCodes).toEqual([204, 429, 204]);
});
