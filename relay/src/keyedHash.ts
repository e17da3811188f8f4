import { createHmac } from 'node:crypto';

/** Returns a digest of `value` that cannot be reversed or guessed without `hashKey`. */
export function computeKeyedHash(hashKey: string, value: string): string {
  return createHmac('sha256', hashKey).update(value).digest('base64url');
}
