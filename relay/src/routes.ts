import type { FastifyInstance, FastifyRequest } from 'fastify';

import {
  chatRequestSchema,
  RELAY_PATHS,
  reportRequestSchema,
  tipRequestSchema,
} from '@api/relayContract';

import { runWithDeadline } from './deadline';
import type { ModelClient } from './model/ModelClient';
import type { PurchaseVerifier } from './purchases/PurchaseVerifier';
import type { RateLimits } from './rateLimits';
import { getPurchaseProof, parseBody } from './requestParsing';

interface RouteOptions {
  modelClient: ModelClient;
  purchaseVerifier: PurchaseVerifier;
  rateLimits: RateLimits;
  timeoutMs: number;
}

export function registerRoutes(
  app: FastifyInstance,
  { modelClient, purchaseVerifier, rateLimits, timeoutMs }: RouteOptions,
): void {
  async function authorizeRequest(request: FastifyRequest): Promise<void> {
    request.subscriptionId = await purchaseVerifier.verifyPurchase(getPurchaseProof(request));
    await rateLimits.enforceSubscriptionLimits(request);
  }

  app.get('/health', { logLevel: 'warn' }, async () => ({ status: 'ok' }));

  app.post(RELAY_PATHS.chat, { onRequest: rateLimits.enforceAddressLimit }, (request, reply) =>
    runWithDeadline(reply, timeoutMs, async (signal) => {
      await authorizeRequest(request);
      return modelClient.generateReply(parseBody(request, chatRequestSchema), signal);
    }),
  );

  app.post(RELAY_PATHS.tip, { onRequest: rateLimits.enforceAddressLimit }, (request, reply) =>
    runWithDeadline(reply, timeoutMs, async (signal) => {
      await authorizeRequest(request);
      return modelClient.generateTip(parseBody(request, tipRequestSchema), signal);
    }),
  );

  // A report needs no purchase proof, because saved replies stay readable after Premium expires.
  // The log is its only record, so the route's level is independent of LOG_LEVEL.
  app.post(
    RELAY_PATHS.report,
    { onRequest: rateLimits.enforceReportLimit, logLevel: 'info' },
    async (request, reply) => {
      const { text } = parseBody(request, reportRequestSchema);
      request.log.warn({ reportedText: text }, 'Reply reported');
      return reply.code(204).send();
    },
  );
}
