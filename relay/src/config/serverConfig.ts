import { randomBytes } from 'node:crypto';

import * as z from 'zod';

import { commaSeparatedListSchema, positiveIntegerSchema } from './parseEnvironment';

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);

export const serverConfigSchema = z
  .object({
    RELAY_HOST: z.string().default('127.0.0.1'),
    RELAY_PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    TRUSTED_PROXIES: commaSeparatedListSchema.pipe(z.array(proxyAddressSchema)).optional(),
    LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
    REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
    HASH_KEY: z.string().min(32).optional(),
    RATE_LIMIT_IP_PER_MINUTE: positiveIntegerSchema.default(120),
    RATE_LIMIT_SUBSCRIPTION_PER_MINUTE: positiveIntegerSchema.default(20),
    RATE_LIMIT_SUBSCRIPTION_PER_DAY: positiveIntegerSchema.default(200),
    RATE_LIMIT_REPORTS_PER_HOUR: positiveIntegerSchema.default(10),
  })
  // Instances share counters only if they compute the same hashes.
  .refine((config) => config.REDIS_URL === undefined || config.HASH_KEY !== undefined, {
    path: ['HASH_KEY'],
    error: 'must be set when REDIS_URL is set',
  })
  .transform((config) => ({
    ...config,
    HASH_KEY: config.HASH_KEY ?? randomBytes(32).toString('hex'),
  }));

export type ServerConfig = z.infer<typeof serverConfigSchema>;
