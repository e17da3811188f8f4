const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { validateReleaseEnvironment } = require('./scripts/validateReleaseEnvironment');

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines these variables, so a cached module is valid only for the same values.
  cacheVersion: JSON.stringify([process.env.RELAY_URL, process.env.AI_PROVIDER_NAME]),
  transformer: {
    // Metro calls this before every bundle, so the check also covers Xcode and Gradle.
    getTransformOptions(entryFiles, options, getDependenciesOf) {
      if (!options.dev) {
        validateReleaseEnvironment(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependenciesOf);
    },
  },
};

module.exports = mergeConfig(defaultConfig, config);
