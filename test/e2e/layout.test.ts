import { applyFontScale } from '../../dev/browser/applyFontScale';
import { DEVICES } from '../../dev/browser/openScene';
import { SCENES } from '../../dev/browser/scenes';
import { findOverflowingTexts, findSmallTouchTargets } from './auditPage';
import { setUpSceneSuite } from './setUpSceneSuite';

const openScene = setUpSceneSuite();

function getScene(sceneName) {
  return SCENES.find(({ name }) => name === sceneName);
}

async function getBottom(locator) {
  const { y, height } = await locator.boundingBox();
  return y + height;
}

it.each(SCENES)('$name fits a 320-point phone in German', async (scene) => {
  const page = await openScene(scene, DEVICES.german);
  const smallTouchTargets = await findSmallTouchTargets(page);
  const overflowingTexts = await findOverflowingTexts(page);
  await applyFontScale(page, 2);
  const overflowingLargeTexts = await findOverflowingTexts(page);

  expect({ smallTouchTargets, overflowingTexts, overflowingLargeTexts }).toEqual({
    smallTouchTargets: [],
    overflowingTexts: [],
    overflowingLargeTexts: [],
  });
});

it('keeps the length error and Continue reachable at font scale 2.0 on a 320×568 phone', async () => {
  const page = await openScene(getScene('setup-cycle-invalid'), DEVICES.largeText);
  const error = page.getByRole('alert');
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await error.scrollIntoViewIfNeeded();

  expect(await getBottom(error)).toBeLessThanOrEqual((await continueButton.boundingBox()).y);
  expect(await getBottom(continueButton)).toBeLessThanOrEqual(568);
});

it('shows the estimate line on Today without scrolling on every day of a cycle at 390×844', async () => {
  const page = await openScene({ ...getScene('today'), startDates: ['2027-01-08'] }, DEVICES.light);
  const tabBarTop = (await page.getByRole('tablist').boundingBox()).y;
  const obscuredCycleDays = [];
  for (let cycleDay = 1; cycleDay <= 28; cycleDay += 1) {
    await page.getByLabel(`Day ${cycleDay} of 28`).waitFor();
    if ((await getBottom(page.getByText('Estimate only'))) > tabBarTop) {
      obscuredCycleDays.push(cycleDay);
    }
    await page.evaluate(() => window.fakes.clock.advanceTime(24 * 60 * 60 * 1000));
  }

  expect(obscuredCycleDays).toEqual([]);
});
