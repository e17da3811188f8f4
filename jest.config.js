const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
];

/** Returns the project that runs component, adapter and acceptance tests as `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/test/setup/PhoneEnvironment.js',
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/native/**/*.test.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/setUpReactNative.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Acceptance tests grow a worker to 2.7 GB, which it cannot free within Jest's exit timeout.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: '<rootDir>/test/setup/PhoneEnvironment.js',
      testMatch: ['<rootDir>/{src,test/faults,test/properties}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/native/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{relay/src,dev,scripts,test/native}/**/*.test.ts'],
    },
    {
      displayName: 'chromium',
      testMatch: ['<rootDir>/test/e2e/*.test.ts'],
      globalSetup: '<rootDir>/test/e2e/globalSetup.ts',
      globalTeardown: '<rootDir>/test/e2e/globalTeardown.ts',
    },
  ],
};
