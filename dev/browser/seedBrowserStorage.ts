import type { Page } from 'playwright-core';

import { APP_KEY_PREFIX, STAND_IN_KEY_PREFIX } from '../preview/browserStorage';

/** Has `page` start with the app's `storageEntries` and with `standInStates`, by stand-in name. */
export async function seedBrowserStorage(
  page: Page,
  storageEntries: Record<string, string>,
  standInStates: Record<string, object>,
): Promise<void> {
  const items = Object.fromEntries([
    ...Object.entries(storageEntries).map(([key, value]) => [APP_KEY_PREFIX + key, value]),
    ...Object.entries(standInStates).map(([name, state]) => [
      STAND_IN_KEY_PREFIX + name,
      JSON.stringify(state),
    ]),
  ]);
  await page.addInitScript((initialItems) => Object.assign(localStorage, initialItems), items);
}
