import { createStoreEnvironment } from '../../test/storeEnvironment';
import { modelConfigSchema } from './modelConfig';
import { parseEnvironment } from './parseEnvironment';
import { serverConfigSchema } from './serverConfig';
import { storeConfigSchema } from './storeConfig';

it('defaults to port 8787 on loopback', () => {
  expect(parseEnvironment(serverConfigSchema, { RELAY_PORT: '' })).toMatchObject({
    RELAY_HOST: '127.0.0.1',
    RELAY_PORT: 8787,
  });
});

it('has no default model vendor', () => {
  const environment = { MODEL_API_KEY: 'key', MODEL_NAME: 'model' };

  expect(() => parseEnvironment(modelConfigSchema, environment)).toThrow(
    'MODEL_BASE_URL: must be set',
  );
});

it.each([
  ['RELAY_PORT', 'http'],
  ['RELAY_PORT', '65536'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'trace'],
  ['REDIS_URL', 'localhost:6379'],
  ['HASH_KEY', 'short'],
  ['RATE_LIMIT_SUBSCRIPTION_PER_DAY', '0'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => parseEnvironment(serverConfigSchema, { [name]: value })).toThrow(name);
});

it('generates a random HASH_KEY by default', () => {
  const first = parseEnvironment(serverConfigSchema, {});
  const second = parseEnvironment(serverConfigSchema, {});

  expect(first.HASH_KEY).not.toBe(second.HASH_KEY);
});

it('requires HASH_KEY with REDIS_URL', () => {
  expect(() => parseEnvironment(serverConfigSchema, { REDIS_URL: 'redis://127.0.0.1' })).toThrow(
    'HASH_KEY: must be set when REDIS_URL is set',
  );
});

describe('a credential file', () => {
  let environment;

  beforeAll(async () => {
    ({ environment } = await createStoreEnvironment());
  });

  describe.each([
    'APPLE_PRIVATE_KEY_FILE',
    'APPLE_ROOT_CERTIFICATE_FILES',
    'GOOGLE_SERVICE_ACCOUNT_FILE',
  ])('in %s', (name) => {
    it.each([
      ['is missing', `${__filename}.missing`],
      ['has other content', __filename],
    ])('is rejected when it %s', (_description, path) => {
      expect(() => parseEnvironment(storeConfigSchema, { ...environment, [name]: path })).toThrow(
        name,
      );
    });
  });
});
