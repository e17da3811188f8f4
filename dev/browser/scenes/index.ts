import type { Scene } from '../Scene';
import { CYCLE_SCENES } from './cycleScenes';
import { ONBOARDING_SCENES } from './onboardingScenes';
import { RECORD_SCENES } from './recordScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { SYSTEM_SCENES } from './systemScenes';
import { WINGMAN_SCENES } from './wingmanScenes';

export const SCENES: Scene[] = [
  ...ONBOARDING_SCENES,
  ...CYCLE_SCENES,
  ...RECORD_SCENES,
  ...WINGMAN_SCENES,
  ...SETTINGS_SCENES,
  ...SYSTEM_SCENES,
];
