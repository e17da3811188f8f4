import { findForbiddenSources } from './findForbiddenSources';

it.each(['/app/dev/FakeBilling.ts', '/app/test/FakeRelayServer.ts', '/app/relay/src/main.ts'])(
  'reports %s',
  (source) => {
    expect(findForbiddenSources(['/app/index.js', source], '/app')).toEqual([source]);
  },
);

it.each([
  '/app/src/api/relayContract.ts',
  '/app/node_modules/library/dev/index.js',
  '/app/devices.ts',
])('accepts %s', (source) => {
  expect(findForbiddenSources([source], '/app')).toEqual([]);
});

it('accepts a checkout inside a directory named dev', () => {
  expect(findForbiddenSources(['/dev/app/index.js'], '/dev/app')).toEqual([]);
});
