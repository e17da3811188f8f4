import type { FastifyInstance } from 'fastify';

/**
 * Closes each connection after its last response once `app` is closing. Otherwise a keep-alive
 * connection that was busy at that moment delays the exit until its idle timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}

/** Closes `app` on SIGINT or SIGTERM. Repeating the signal ends the process at once. */
export function registerSignalHandlers(app: FastifyInstance): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      app.log.info({ signal }, 'Draining requests');
      await app.close();
      // Apple's client cannot be aborted, so a stalled call would keep the process alive.
      process.exit(0);
    });
  }
}
