import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';

import { RelayError } from './RelayError';

export function getPurchaseProof(request: FastifyRequest): string {
  const proof = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (proof === undefined) {
    throw new RelayError('invalid_purchase', 'Expected a Bearer token in the Authorization header');
  }
  return proof;
}

function getFieldPath(issue: z.core.$ZodIssue): string {
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  return path.join('.') || 'body';
}

/** Returns the validated body, or throws `invalid_request` for the first invalid field. */
export function parseBody<Body>(request: FastifyRequest, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(request.body);
  if (result.success) {
    return result.data;
  }
  const issue = result.error.issues[0]!;
  const field = getFieldPath(issue);
  throw new RelayError('invalid_request', `${field}: ${issue.message}`, { field });
}
