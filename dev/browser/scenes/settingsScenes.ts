import type { ParseKeys } from 'i18next';

import type { Scene } from '../Scene';
import { FAVOURITES, LONGEST_NAME } from './sampleTables';

function createSettingsScene(name: string, ...keys: ParseKeys[]): Scene {
  return {
    name,
    tables: { favourites: FAVOURITES },
    runSteps: ({ pressControls }) => pressControls('tab.settings', ...keys),
  };
}

function createPaywallScene(name: string, outcome: string, ...keys: ParseKeys[]): Scene {
  return {
    ...createSettingsScene(name, 'settings.goPremium', ...keys),
    standInStates: { billing: { outcome } },
  };
}

/** Returns a Paywall scene in which the store never answers `method`. */
function createStalledScene(
  name: string,
  method: 'getOffer' | 'purchase',
  ...keys: ParseKeys[]
): Scene {
  return {
    name,
    async runSteps({ page, pressControls }) {
      await page.evaluate((stalledMethod) => {
        window.fakes.billing[stalledMethod] = () => new Promise<never>(() => undefined);
      }, method);
      await pressControls('tab.settings', 'settings.goPremium', ...keys);
    },
  };
}

export const SETTINGS_SCENES: Scene[] = [
  createSettingsScene('settings'),
  {
    name: 'settings-end',
    isPremium: true,
    async runSteps({ pressControls, scrollToEnd }) {
      await pressControls('tab.settings');
      await scrollToEnd();
    },
  },
  {
    ...createSettingsScene('settings-notifications-denied'),
    profile: { partnerName: LONGEST_NAME },
    isPremium: true,
    standInStates: { notifier: { status: 'denied' } },
  },
  {
    ...createSettingsScene('settings-inexact-alarm'),
    isPremium: true,
    standInStates: { notifier: { status: 'granted', isExactTimeAllowed: false } },
  },
  createSettingsScene('settings-name', 'settings.name'),
  createSettingsScene('settings-lengths', 'cycle.cycleLength'),
  createSettingsScene('settings-language', 'settings.language'),
  createSettingsScene('settings-appearance', 'settings.appearance'),
  createSettingsScene('settings-consent', 'settings.aiConsent'),
  createSettingsScene('settings-delete', 'deleteData.action'),
  createSettingsScene('privacy', 'privacy.title'),
  createSettingsScene('widgets-free', 'widget.title'),
  { ...createSettingsScene('widgets-premium', 'widget.title'), isPremium: true },
  createPaywallScene('paywall', 'success'),
  {
    ...createPaywallScene('paywall-consent-declined', 'success'),
    profile: { aiConsent: 'declined' },
  },
  createStalledScene('paywall-price-loading', 'getOffer'),
  createPaywallScene('paywall-price-unavailable', 'error'),
  createStalledScene('paywall-purchasing', 'purchase', 'paywall.subscribe'),
  createPaywallScene('paywall-pending', 'pending', 'paywall.subscribe'),
  {
    name: 'paywall-failed',
    async runSteps({ page, pressControls }) {
      await pressControls('tab.settings', 'settings.goPremium');
      await page.getByText('19.99').waitFor();
      await page.evaluate(() => window.fakes.billing.state.setState({ outcome: 'error' }));
      await pressControls('paywall.subscribe');
    },
  },
  createPaywallScene('paywall-nothing-to-restore', 'success', 'paywall.restore'),
  createPaywallScene('paywall-subscribed', 'success', 'paywall.subscribe'),
];
