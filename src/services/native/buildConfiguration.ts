import type { BuildConfiguration } from '@services/Dependencies';

// Babel inlines both values. metro.config.js rejects a release bundle that lacks either.
declare const process: { env: { RELAY_URL: string; AI_PROVIDER_NAME: string } };

export function getBuildConfiguration(): BuildConfiguration {
  if (__DEV__) {
    return {
      relayUrl: process.env.RELAY_URL || 'http://localhost:8787',
      aiProviderName: process.env.AI_PROVIDER_NAME || 'a development model',
    };
  }
  return { relayUrl: process.env.RELAY_URL, aiProviderName: process.env.AI_PROVIDER_NAME };
}
