import type { FastifyError, FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Keeps the type and the stack frames. The message and other properties can quote a request. */
function serializeError(error: FastifyError): { type: string; message: string; stack: string } {
  const messageLineCount = error.message.split('\n').length;
  const stackFrames = (error.stack ?? '').split('\n').slice(messageLineCount);
  return { type: error.name, message: '[redacted]', stack: stackFrames.join('\n') };
}

export function createLoggerOptions(
  level: string,
  stream: LogStream | undefined,
): FastifyServerOptions['logger'] {
  return { level, stream, serializers: { err: serializeError } };
}

/** Replaces Fastify's request log, which contains the IP address and the raw URL. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'Request completed',
  );
}
