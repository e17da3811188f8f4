import { launchChromium } from '../../dev/browser/launchChromium';
import { openScene } from '../../dev/browser/openScene';

/** Registers the hooks of a suite that opens scenes, and returns the function that opens one. */
export function setUpSceneSuite() {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser?.close());

  return (scene, device) => openScene(browser, process.env.PRODUCTION_PREVIEW_URL, scene, device);
}
