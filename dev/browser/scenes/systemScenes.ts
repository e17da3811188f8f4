import type { Scene } from '../Scene';

export const SYSTEM_SCENES: Scene[] = [
  {
    name: 'locked',
    profile: { appLockEnabled: true },
    standInStates: { deviceLock: { result: 'failed' } },
  },
  {
    name: 'loading-and-app-switcher',
    profile: { appLockEnabled: true },
    runSteps: ({ page }) => page.evaluate(() => window.fakes.appLifecycle.setState('inactive')),
  },
  {
    name: 'read-failed',
    initScript: `Storage.prototype.getItem = (key) => { if (key.startsWith('app/')) throw new Error(key); return null; };`,
  },
  {
    name: 'write-failed',
    async runSteps({ page, pressControls }) {
      await page.evaluate(() => Reflect.deleteProperty(Storage.prototype, 'setItem'));
      await pressControls('tip.markDone');
    },
  },
  { name: 'newer-version', rawEntries: { profile: '{"version":2}' } },
  { name: 'unreadable-dates', rawEntries: { periodStarts: '{"version":1,"ro' } },
  {
    name: 'render-error',
    async runSteps({ page, pressControls }) {
      await page.evaluate(() => Object.assign(window.fakes.billing, { getOffer: undefined }));
      await pressControls('tab.wingman');
    },
  },
];
