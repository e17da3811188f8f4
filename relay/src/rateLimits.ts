import fastifyRateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { ServerConfig } from './config/serverConfig';
import { computeKeyedHash } from './keyedHash';
import { connectRedis } from './redis';
import { RelayError } from './RelayError';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set once the purchase proof is verified. */
    subscriptionId: string;
  }
}

/** Counts `request`, and rejects with `rate_limited` when it exceeds the limit. */
type RateLimit = (request: FastifyRequest) => Promise<void>;

export interface RateLimits {
  enforceAddressLimit: RateLimit;
  enforceReportLimit: RateLimit;
  enforceSubscriptionLimits: RateLimit;
}

type LimitName = Extract<keyof ServerConfig, `RATE_LIMIT_${string}`>;

/** Beyond this count, the in-memory store evicts the least recently used counter of a limit. */
const MAX_COUNTER_COUNT = 100_000;

/** `normalizeIP` maps an IPv6 address to its /64 network, all of which one client controls. */
function getAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function getSubscriptionId(request: FastifyRequest): string {
  return request.subscriptionId;
}

export async function registerRateLimits(
  app: FastifyInstance,
  config: ServerConfig,
): Promise<RateLimits> {
  const redis = config.REDIS_URL ? await connectRedis(app, config.REDIS_URL) : undefined;
  await app.register(fastifyRateLimit, { global: false, redis, nameSpace: 'alongside:' });
  app.decorateRequest('subscriptionId', '');

  function createLimit(
    name: LimitName,
    timeWindow: string,
    getIdentifier: (request: FastifyRequest) => string,
  ): RateLimit {
    const options: RateLimitOptions = {
      max: config[name],
      timeWindow,
      cache: MAX_COUNTER_COUNT,
      // In Redis all limits share one key prefix, so `name` keeps their counters apart.
      keyGenerator: (request) =>
        `${name}:${computeKeyedHash(config.HASH_KEY, getIdentifier(request))}`,
    };
    const countRequest = app.createRateLimit(options);

    return async (request) => {
      const result = await countRequest(request).catch(() => {
        throw new RelayError('rate_limiter_unavailable', 'The rate limit store failed');
      });
      // `isAllowed` means allow-listed, not within the limit.
      if (!result.isAllowed && result.isExceeded) {
        throw new RelayError('rate_limited', `The request exceeds ${name}`, {
          retryAfterSeconds: result.ttlInSeconds,
        });
      }
    };
  }

  const enforceMinuteLimit = createLimit(
    'RATE_LIMIT_SUBSCRIPTION_PER_MINUTE',
    '1 minute',
    getSubscriptionId,
  );
  const enforceDayLimit = createLimit(
    'RATE_LIMIT_SUBSCRIPTION_PER_DAY',
    '1 day',
    getSubscriptionId,
  );

  return {
    enforceAddressLimit: createLimit('RATE_LIMIT_IP_PER_MINUTE', '1 minute', getAddress),
    enforceReportLimit: createLimit('RATE_LIMIT_REPORTS_PER_HOUR', '1 hour', getAddress),
    enforceSubscriptionLimits: async (request) => {
      // In this order, a rejected burst does not consume the daily quota.
      await enforceMinuteLimit(request);
      await enforceDayLimit(request);
    },
  };
}
