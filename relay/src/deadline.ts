import type { FastifyReply } from 'fastify';

import { RelayError } from './RelayError';

/**
 * Runs `task`, and rejects and aborts its signal after `timeoutMs` or when the client disconnects.
 * Fastify's `handlerTimeout` and `request.signal` do not serve: both end at the request's `close`
 * event, which Node emits as soon as a POST body has been read.
 */
export function runWithDeadline<Result>(
  reply: FastifyReply,
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();

    function abortTask(error: RelayError): void {
      reject(error);
      controller.abort(error);
    }

    function handleDisconnect(): void {
      abortTask(new RelayError('client_disconnected', 'The client closed the connection'));
    }

    const timer = setTimeout(() => {
      abortTask(new RelayError('deadline_exceeded', `No reply within ${timeoutMs} ms`));
    }, timeoutMs);
    reply.raw.once('close', handleDisconnect);

    task(controller.signal)
      .finally(() => {
        clearTimeout(timer);
        reply.raw.off('close', handleDisconnect);
      })
      .then(resolve, reject);
  });
}
