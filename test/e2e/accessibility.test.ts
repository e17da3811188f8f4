import { DEVICES, waitForStableDom } from '../../dev/browser/openScene';
import { SCENES } from '../../dev/browser/scenes';
import { findAxeViolations } from './auditPage';
import { setUpSceneSuite } from './setUpSceneSuite';

const openScene = setUpSceneSuite();

it.each(SCENES)('$name has no serious axe violation in either theme', async (scene) => {
  const page = await openScene(scene, DEVICES.light);
  const light = await findAxeViolations(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForStableDom(page);
  const dark = await findAxeViolations(page);

  expect({ light, dark }).toEqual({ light: [], dark: [] });
});
