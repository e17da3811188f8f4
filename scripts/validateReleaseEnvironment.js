function isHttpsUrl(value) {
  // The URL parser also accepts 'https:host' and surrounding whitespace, which axios does not.
  return /^https:\/\/\S+$/.test(value) && URL.canParse(value);
}

/**
 * Throws unless `environment` holds the build configuration of a release bundle.
 * This file is JavaScript because metro.config.js loads it without a compiler.
 *
 * @param {Record<string, string | undefined>} environment
 * @returns {void}
 */
function validateReleaseEnvironment(environment) {
  const missingNames = ['RELAY_URL', 'AI_PROVIDER_NAME'].filter(
    (name) => !environment[name]?.trim(),
  );
  if (missingNames.length > 0) {
    throw new Error(`${missingNames.join(' and ')} must be set for a release bundle`);
  }
  if (!isHttpsUrl(environment.RELAY_URL)) {
    throw new Error(`RELAY_URL must be an HTTPS URL, received "${environment.RELAY_URL}"`);
  }
}

module.exports = { validateReleaseEnvironment };
