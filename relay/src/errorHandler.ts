import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { RelayError } from './RelayError';

function convertToRelayError(error: FastifyError): RelayError {
  if (error instanceof RelayError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new RelayError('body_too_large', 'The request body exceeds the size limit');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new RelayError('invalid_request', 'Expected a valid application/json body', {
      field: 'body',
    });
  }
  return new RelayError('internal_error', 'The relay failed unexpectedly');
}

/** Logs `error` and sends it as `{ code, message, field? }`. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, statusCode, details } = convertToRelayError(error);

  if (code === 'internal_error') {
    request.log.error({ code, err: error }, message);
  } else if (statusCode >= 500) {
    request.log.error({ code, upstreamStatus: details.upstreamStatus }, message);
  } else {
    // A validation message can quote a key of the request body.
    request.log.info({ code }, 'Request not served');
  }

  if (details.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  if (code === 'invalid_purchase') {
    reply.header('www-authenticate', 'Bearer');
  }
  reply.code(statusCode).send({ code, message, field: details.field });
}

export function handleNotFound(request: FastifyRequest, reply: FastifyReply): void {
  handleError(new RelayError('not_found', 'No route matches the method and path'), request, reply);
}
