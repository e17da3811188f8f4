import { getBuildConfiguration } from './buildConfiguration';

afterEach(() => jest.restoreAllMocks());

it.each([true, false])('reads the environment when __DEV__ is %s', (isDevelopment) => {
  jest.replaceProperty(global, '__DEV__', isDevelopment);
  jest.replaceProperty(process, 'env', {
    RELAY_URL: 'https://relay.example.com',
    AI_PROVIDER_NAME: 'Example AI',
  });
  expect(getBuildConfiguration()).toEqual({
    relayUrl: 'https://relay.example.com',
    aiProviderName: 'Example AI',
  });
});

it('has defaults in development', () => {
  jest.replaceProperty(process, 'env', {});
  expect(getBuildConfiguration()).toEqual({
    relayUrl: 'http://localhost:8787',
    aiProviderName: 'a development model',
  });
});

it('has no defaults in a release', () => {
  jest.replaceProperty(global, '__DEV__', false);
  jest.replaceProperty(process, 'env', {});
  expect(getBuildConfiguration()).toEqual({ relayUrl: undefined, aiProviderName: undefined });
});
