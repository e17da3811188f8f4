import { setTimeout } from 'node:timers/promises';

import { CachingVerifier } from './CachingVerifier';

let verifyPurchase;

beforeEach(() => {
  verifyPurchase = jest.fn(async (proof) => `id-${proof}`);
});

it('caches the identifier of each accepted proof', async () => {
  const verifier = new CachingVerifier({ verifyPurchase }, 'hash-key');

  const subscriptionIds = [];
  for (const proof of ['a', 'b', 'a']) {
    subscriptionIds.push(await verifier.verifyPurchase(proof));
  }

  expect(subscriptionIds).toEqual(['id-a', 'id-b', 'id-a']);
  expect(verifyPurchase).toHaveBeenCalledTimes(2);
});

it('verifies again after ttlMs', async () => {
  const verifier = new CachingVerifier({ verifyPurchase }, 'hash-key', 10);
  await verifier.verifyPurchase('a');
  verifyPurchase.mockRejectedValue(new Error('Refunded'));

  await setTimeout(50);

  await expect(verifier.verifyPurchase('a')).rejects.toThrow('Refunded');
});

it('does not cache a rejection', async () => {
  const verifier = new CachingVerifier({ verifyPurchase }, 'hash-key');
  verifyPurchase.mockRejectedValueOnce(new Error('Expired'));

  await expect(verifier.verifyPurchase('a')).rejects.toThrow('Expired');
  await expect(verifier.verifyPurchase('a')).resolves.toBe('id-a');
});
