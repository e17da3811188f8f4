import '@shopify/flash-list/jestSetup';
// The automatic cleanup yields before it unmounts, which lets the app update outside act().
import '@testing-library/react-native/dont-cleanup-after-each';

import { format } from 'node:util';

import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React captures a stack trace for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// A test that expects a message replaces the method with jest.spyOn.
const consoleMessages: string[] = [];
console.error = (...args) => consoleMessages.push(`console.error: ${format(...args)}`);
console.warn = (...args) => consoleMessages.push(`console.warn: ${format(...args)}`);

afterEach(async () => {
  await cleanupAsync();
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected ${consoleMessages.splice(0).join('\n')}`);
  }
});
