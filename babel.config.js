const path = require('node:path');

const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

const { compilerOptions } = require('./tsconfig.base.json');

const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    path.dirname(pattern),
    path.resolve(__dirname, path.dirname(target)),
  ]),
);

module.exports = (api) => {
  // Jest reads these at run time, because its transform cache would keep an inlined value.
  const inlinedVariables = api.env() === 'test' ? [] : ['RELAY_URL', 'AI_PROVIDER_NAME'];

  return {
    // Without the runtime's version, Babel copies its newer helpers into every module.
    presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
    plugins: [
      ['module-resolver', { alias, extensions: ['.ts', '.tsx'] }],
      ['transform-inline-environment-variables', { include: inlinedVariables }],
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
