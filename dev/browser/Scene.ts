import type { ParseKeys, TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { CalendarDate } from '@domain/calendarDate';
import type { Profile } from '@domain/profile';
import type { Tables } from '@store/persistence/tables';

export interface SceneDriver {
  page: Page;
  t: TFunction;
  /** Presses the visible control whose name contains the text of each key, in order. */
  pressControls(...keys: ParseKeys[]): Promise<void>;
  typeText(text: string): Promise<void>;
  scrollToEnd(): Promise<void>;
}

/** One state of one screen. Screenshots and the accessibility tests visit every scene. */
export interface Scene {
  name: string;
  /** Changes to the sample profile, or null for a fresh install. */
  profile?: Partial<Profile> | null;
  startDates?: CalendarDate[];
  tables?: Partial<Tables>;
  /** Stored values that replace the serialized tables. */
  rawEntries?: Record<string, string>;
  isPremium?: boolean;
  /** The initial state of a stand-in, by its name. */
  standInStates?: Record<string, object>;
  /** Runs in the page before the app starts. */
  initScript?: string;
  runSteps?(driver: SceneDriver): Promise<unknown>;
}
