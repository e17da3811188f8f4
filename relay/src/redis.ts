import type { FastifyInstance } from 'fastify';
import { Redis } from 'ioredis';

import { ConfigError } from './config/parseEnvironment';

/** Connects to `redisUrl`, and disconnects when `app` closes. */
export async function connectRedis(app: FastifyInstance, redisUrl: string): Promise<Redis> {
  const redis = new Redis(redisUrl, {
    lazyConnect: true,
    // During an outage a request fails at once instead of waiting for the reconnection.
    enableOfflineQueue: false,
    connectTimeout: 2000,
    commandTimeout: 1000,
  });
  redis.on('error', (error: NodeJS.ErrnoException) => {
    app.log.error({ code: error.code ?? error.name }, 'The Redis connection failed');
  });
  try {
    await redis.connect();
  } catch {
    redis.disconnect();
    throw new ConfigError('REDIS_URL: cannot connect to the server');
  }
  app.addHook('onClose', async () => redis.disconnect());
  return redis;
}
