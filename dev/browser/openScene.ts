import type { Browser, Page } from 'playwright-core';

import { getTranslator } from '@i18n/i18n';
import type { Language } from '@i18n/languages';

import { createPeriodStart, createProfile, toStorageEntries } from '../sampleData/rows';
import { applyFontScale } from './applyFontScale';
import type { Scene, SceneDriver } from './Scene';
import { seedBrowserStorage } from './seedBrowserStorage';

export interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  language: Language;
  fontScale?: number;
}

const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  language: 'en',
};

const SMALL_PHONE: Device = {
  ...PHONE,
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

export const DEVICES = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  german: { ...SMALL_PHONE, language: 'de' },
  largeText: { ...SMALL_PHONE, fontScale: 2 },
} satisfies Record<string, Device>;

/** Cycle day 21 for DEFAULT_ANCHOR_DATE. */
const SCENE_TIME = '2027-01-08T09:41:00.000Z';
const DEFAULT_ANCHOR_DATE = '2026-12-19';
const PREMIUM_EXPIRY_TIME = '2028-01-01T00:00:00.000Z';

async function seedScene(page: Page, scene: Scene, language: Language): Promise<void> {
  if (scene.profile === null) {
    return;
  }
  const premium = scene.isPremium ?? false;
  const expiresAt = premium ? PREMIUM_EXPIRY_TIME : null;
  const entries = toStorageEntries({
    profile: [
      createProfile({ partnerName: 'Maya', aiConsent: 'granted', language, ...scene.profile }),
    ],
    periodStarts: (scene.startDates ?? [DEFAULT_ANCHOR_DATE]).map(createPeriodStart),
    entitlement: [{ premium, expiresAt, checkedAt: SCENE_TIME }],
    ...scene.tables,
  });
  const standInStates = {
    billing: { expiresAt },
    notifier: { status: 'granted' },
    ...scene.standInStates,
  };
  await seedBrowserStorage(page, { ...entries, ...scene.rawEntries }, standInStates);
}

function createDriver(page: Page, language: Language): SceneDriver {
  const t = getTranslator(language);
  return {
    page,
    t,
    async pressControls(...keys) {
      for (const key of keys) {
        const name = String(t(key));
        const controls = (['tab', 'radio', 'switch'] as const).reduce(
          (locator, role) => locator.or(page.getByRole(role, { name })),
          page.getByRole('button', { name }),
        );
        await controls.last().click();
      }
    },
    typeText: (text) => page.getByRole('textbox').fill(text),
    scrollToEnd: () =>
      page.evaluate(() =>
        document.querySelectorAll('div').forEach((element) => {
          if (getComputedStyle(element).overflowY === 'auto') {
            element.scrollTop = element.scrollHeight;
          }
        }),
      ),
  };
}

/** Resolves once the page's DOM has not changed for ten frames. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.waitForFunction(
    (state) => {
      const html = document.body.innerHTML;
      state.frameCount = html === state.html ? state.frameCount + 1 : 0;
      state.html = html;
      return state.frameCount >= 10 && document.fonts.status === 'loaded';
    },
    { html: '', frameCount: 0 },
  );
}

/** Returns a new page that shows `scene` on `device`. */
export async function openScene(
  browser: Browser,
  previewUrl: string,
  scene: Scene,
  device: Device,
  pixelRatio = 1,
): Promise<Page> {
  const { viewport, insets, colorScheme, language, fontScale } = device;
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: pixelRatio,
    locale: language === 'en' ? 'en-GB' : language,
    permissions: ['clipboard-write'],
    reducedMotion: 'reduce',
    timezoneId: 'UTC',
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.clock.setFixedTime(SCENE_TIME);
  // A relay request stays in flight unless the scene adds a route that answers it.
  await page.route('**/v1/*', () => undefined);
  await seedScene(page, scene, language);
  await page.addInitScript(scene.initScript ?? '');

  await page.goto(previewUrl);
  await page.getByRole('heading').first().waitFor();
  await scene.runSteps?.(createDriver(page, language));
  await waitForStableDom(page);
  if (fontScale !== undefined) {
    await applyFontScale(page, fontScale);
    await waitForStableDom(page);
  }
  return page;
}
