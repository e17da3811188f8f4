import type { Scene, SceneDriver } from '../Scene';
import { FAVOURITES, HISTORY_DATES } from './sampleTables';

const tables = { favourites: FAVOURITES };

async function scrollToCustomFavourites({
  page,
  pressControls,
  scrollToEnd,
}: SceneDriver): Promise<void> {
  await pressControls('favourites.title');
  await page.getByRole('checkbox').first().waitFor();
  await scrollToEnd();
}

async function editFavourite(driver: SceneDriver): Promise<void> {
  await scrollToCustomFavourites(driver);
  await driver.page.getByRole('button', { name: 'Miso ramen' }).click();
}

async function openEntryOptions({ page, pressControls }: SceneDriver): Promise<void> {
  await pressControls('periodLog.title');
  await page.getByRole('button', { name: '19' }).first().click();
}

export const RECORD_SCENES: Scene[] = [
  {
    name: 'favourites',
    tables,
    runSteps: ({ pressControls }) => pressControls('favourites.title'),
  },
  { name: 'favourites-custom', tables, runSteps: scrollToCustomFavourites },
  { name: 'favourites-empty', runSteps: scrollToCustomFavourites },
  {
    name: 'favourite-duplicate',
    tables,
    async runSteps({ pressControls, typeText }) {
      await pressControls('favourites.title', 'favourites.add');
      await typeText('MISO  ramen');
      await pressControls('common.save');
    },
  },
  {
    name: 'favourite-added',
    async runSteps({ pressControls, typeText }) {
      await pressControls('favourites.title', 'favourites.add');
      await typeText('Miso ramen');
      await pressControls('common.save');
    },
  },
  {
    name: 'favourite-discard',
    async runSteps({ pressControls, typeText }) {
      await pressControls('favourites.title', 'favourites.add');
      await typeText('Miso ramen');
      await pressControls('common.close');
    },
  },
  { name: 'favourite-edit', tables, runSteps: editFavourite },
  {
    name: 'favourite-deleted',
    tables,
    async runSteps(driver) {
      await editFavourite(driver);
      await driver.pressControls('common.delete');
    },
  },
  {
    name: 'log-period',
    startDates: HISTORY_DATES,
    runSteps: ({ pressControls }) => pressControls('periodLog.title'),
  },
  {
    name: 'log-period-missed-entry',
    startDates: ['2026-09-26', '2026-10-24', '2026-12-19'],
    runSteps: ({ pressControls }) => pressControls('periodLog.title', 'common.yesterday'),
  },
  {
    name: 'log-period-correction',
    startDates: ['2027-01-05'],
    runSteps: ({ pressControls }) => pressControls('periodLog.title'),
  },
  {
    name: 'log-period-late',
    startDates: ['2026-12-05'],
    runSteps: ({ pressControls }) => pressControls('today.notRight'),
  },
  { name: 'log-period-options', startDates: HISTORY_DATES.slice(-2), runSteps: openEntryOptions },
  { name: 'log-period-only-entry', runSteps: openEntryOptions },
  {
    name: 'log-period-edit-conflict',
    startDates: ['2026-11-25', '2026-12-19'],
    async runSteps(driver) {
      await openEntryOptions(driver);
      await driver.pressControls('periodLog.changeDate');
      await driver.page.getByRole('radio').first().click();
      await driver.pressControls('common.done');
    },
  },
];
