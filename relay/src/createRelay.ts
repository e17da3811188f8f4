import { fastify, LogController, type FastifyInstance } from 'fastify';

import type { ServerConfig } from './config/serverConfig';
import { handleError, handleNotFound } from './errorHandler';
import { createLoggerOptions, logResponse, type LogStream } from './logging';
import type { ModelClient } from './model/ModelClient';
import { CachingVerifier } from './purchases/CachingVerifier';
import type { PurchaseVerifier } from './purchases/PurchaseVerifier';
import { registerRateLimits } from './rateLimits';
import { registerRoutes } from './routes';
import { registerConnectionDraining } from './shutdown';

/** The app's largest request has 84,000 code units of text, at up to three bytes each. */
const MAX_BODY_BYTE_COUNT = 256 * 1024;

/** The app stops waiting after 20 s. The relay's own timeout reaches it before that. */
const UPLOAD_TIMEOUT_MS = 20_000;
const REPLY_TIMEOUT_MS = 17_000;

export interface RelayOptions {
  config: ServerConfig;
  modelClient: ModelClient;
  purchaseVerifier: PurchaseVerifier;
  /** Defaults to standard output. */
  logStream?: LogStream;
  /** Covers the purchase verification and the model call together. */
  timeoutMs?: number;
  /** Covers receiving a request's headers and body. */
  uploadTimeoutMs?: number;
}

export async function createRelay({
  config,
  modelClient,
  purchaseVerifier,
  logStream,
  timeoutMs = REPLY_TIMEOUT_MS,
  uploadTimeoutMs = UPLOAD_TIMEOUT_MS,
}: RelayOptions): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: uploadTimeoutMs,
    // Node limits an upload to the greater of `requestTimeout` and `headersTimeout`. By default the
    // latter is 60 s, and both are checked only every 30 s.
    http: { headersTimeout: uploadTimeoutMs, connectionsCheckingInterval: 1000 },
    trustProxy: config.TRUSTED_PROXIES,
    logger: createLoggerOptions(config.LOG_LEVEL, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: (_error, request, reply) => handleNotFound(request, reply),
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onResponse', logResponse);
  registerConnectionDraining(app);
  registerRoutes(app, {
    modelClient,
    purchaseVerifier: new CachingVerifier(purchaseVerifier, config.HASH_KEY),
    rateLimits: await registerRateLimits(app, config),
    timeoutMs,
  });
  return app;
}
