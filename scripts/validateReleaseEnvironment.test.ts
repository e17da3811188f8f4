import { validateReleaseEnvironment } from './validateReleaseEnvironment';

const ENVIRONMENT = { RELAY_URL: 'https://relay.example.com', AI_PROVIDER_NAME: 'Example AI' };

it.each(['https://relay.example.com', 'https://example.com:8443/relay/'])(
  'accepts RELAY_URL %j',
  (url) => {
    expect(() => validateReleaseEnvironment({ ...ENVIRONMENT, RELAY_URL: url })).not.toThrow();
  },
);

describe.each(['RELAY_URL', 'AI_PROVIDER_NAME'])('%s', (name) => {
  it.each([undefined, '', '  '])('is named in the error when it is %j', (value) => {
    expect(() => validateReleaseEnvironment({ ...ENVIRONMENT, [name]: value })).toThrow(
      new Error(`${name} must be set for a release bundle`),
    );
  });
});

it('names both variables when both are missing', () => {
  expect(() => validateReleaseEnvironment({})).toThrow('RELAY_URL and AI_PROVIDER_NAME');
});

it.each([
  'http://relay.example.com',
  'relay.example.com',
  'https://',
  'https:relay.example.com',
  'https://relay.example.com:port',
  'https://relay.example.com ',
])('rejects RELAY_URL %j', (url) => {
  expect(() => validateReleaseEnvironment({ ...ENVIRONMENT, RELAY_URL: url })).toThrow(
    `RELAY_URL must be an HTTPS URL, received "${url}"`,
  );
});
