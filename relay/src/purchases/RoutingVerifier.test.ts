import { RoutingVerifier } from './RoutingVerifier';

const verifier = new RoutingVerifier({
  appStore: { verifyPurchase: async () => 'appStore' },
  playStore: { verifyPurchase: async () => 'playStore' },
});

it.each([
  ['eyJhbGciOiJFUzI1NiJ9.eyJhIjoxfQ.c2ln-_', 'appStore'],
  ['abcdefghijklmnop.AO-J1Oz_test', 'playStore'],
  ['abcdefghijklmnop.AO-J1Oz.test', 'playStore'],
])('passes %s to %s', async (proof, expectedStore) => {
  await expect(verifier.verifyPurchase(proof)).resolves.toBe(expectedStore);
});
