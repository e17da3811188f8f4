import type { Scene, SceneDriver } from '../Scene';
import { LONGEST_NAME } from './sampleTables';

async function openCycleStep({ pressControls, typeText }: SceneDriver): Promise<void> {
  await pressControls('welcome.start');
  await typeText('Maya');
  await pressControls('common.continue');
}

async function selectAnchorDate(driver: SceneDriver): Promise<void> {
  await openCycleStep(driver);
  await driver.pressControls('setup.lastPeriod', 'calendar.previousMonth');
  await driver.page.getByRole('radio', { name: '19' }).click();
}

const scenes: Scene[] = [
  { name: 'welcome' },
  { name: 'setup-name', runSteps: ({ pressControls }) => pressControls('welcome.start') },
  {
    name: 'setup-name-too-long',
    async runSteps({ pressControls, typeText }) {
      await pressControls('welcome.start');
      await typeText(`${LONGEST_NAME}is`);
    },
  },
  { name: 'setup-cycle-empty', runSteps: openCycleStep },
  { name: 'setup-date-picker', runSteps: selectAnchorDate },
  {
    name: 'setup-cycle',
    async runSteps(driver) {
      await selectAnchorDate(driver);
      await driver.pressControls('common.done');
    },
  },
  {
    name: 'setup-cycle-invalid',
    async runSteps(driver) {
      const { page, t } = driver;
      await openCycleStep(driver);
      await page
        .getByLabel(t('common.decrease', { label: t('cycle.cycleLength') }))
        .click({ clickCount: 7 });
      await page
        .getByLabel(t('common.increase', { label: t('cycle.periodLength') }))
        .click({ clickCount: 5 });
      await page.getByRole('alert').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'setup-reminder',
    async runSteps(driver) {
      await selectAnchorDate(driver);
      await driver.pressControls('common.done', 'common.continue');
    },
  },
  {
    name: 'setup-time-picker',
    async runSteps(driver) {
      await selectAnchorDate(driver);
      await driver.pressControls('common.done', 'common.continue', 'setup.remindAt');
    },
  },
];

export const ONBOARDING_SCENES = scenes.map((scene): Scene => ({ ...scene, profile: null }));
