import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { Redis } from 'ioredis';

import { startTestRelay } from './startTestRelay';

const { REDIS_URL } = process.env;
if (!REDIS_URL) {
  throw new Error('Set REDIS_URL to a running Redis server, such as redis://127.0.0.1:6379');
}

/** A new HASH_KEY separates the counters of one test from all others. */
function startTwoRelays(variables) {
  const environment = { REDIS_URL, HASH_KEY: randomUUID(), ...variables };
  return Promise.all([startTestRelay({ environment }), startTestRelay({ environment })]);
}

/** Starts a TCP proxy to Redis, whose `stop` simulates an outage. */
async function startRedisProxy() {
  const target = new URL(REDIS_URL);
  const sockets = [];
  const server = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(target.port || 6379, target.hostname), socket, () => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(REDIS_URL);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

it.each([
  'RATE_LIMIT_IP_PER_MINUTE',
  'RATE_LIMIT_SUBSCRIPTION_PER_MINUTE',
  'RATE_LIMIT_SUBSCRIPTION_PER_DAY',
])('shares %s between two instances', async (limitName) => {
  const [first, second] = await startTwoRelays({ [limitName]: '2' });

  const statusCodes = [];
  for (const relay of [first, second, first, second]) {
    statusCodes.push((await relay.postChat()).statusCode);
  }

  expect(statusCodes).toEqual([200, 200, 429, 429]);
});

it('admits exactly the limit from concurrent requests to two instances', async () => {
  const relays = await startTwoRelays({ RATE_LIMIT_SUBSCRIPTION_PER_MINUTE: '5' });

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => relays[index % 2].postChat()),
  );

  expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(5);
});

it('stores no IP address, proof or subscription identifier', async () => {
  const [relay] = await startTwoRelays({});
  await relay.postChat({ remoteAddress: '203.0.113.7', proof: 'secret-proof' });

  const redis = new Redis(REDIS_URL);
  const keys = await redis.keys('alongside:*');
  redis.disconnect();

  expect(keys).not.toEqual([]);
  expect(keys.join()).not.toMatch(/203\.0\.113\.7|secret-proof|subscription-of/);
});

it('answers 503 without calling the model when Redis is unreachable', async () => {
  const proxy = await startRedisProxy();
  const [relay] = await startTwoRelays({ REDIS_URL: proxy.url });
  proxy.stop();

  const response = await relay.postChat();

  expect([response.statusCode, response.json().code]).toEqual([503, 'rate_limiter_unavailable']);
  expect(relay.modelServer.requests).toEqual([]);
});
