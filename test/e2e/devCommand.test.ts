import { launchChromium } from '../../dev/browser/launchChromium';
import { startDevCommand } from './startDevCommand';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const WIDE_VIEWPORT = { width: 1200, height: 900 };
const PREMIUM_QUERY = '?anchorDate=2026-12-19&partnerName=Maya&aiConsent=granted&premium=true';

let browser;
let server;
let page;
let consoleProblems;

beforeAll(async () => {
  server = await startDevCommand();
  browser = await launchChromium();
});

afterEach(() => page?.close());

afterAll(async () => {
  await browser?.close();
  await server?.stop();
});

async function openPreview(query, viewport = PHONE_VIEWPORT) {
  page = await browser.newPage({
    viewport,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    timezoneId: 'America/Los_Angeles',
  });
  consoleProblems = [];
  page.on('pageerror', (error) => consoleProblems.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      consoleProblems.push(message.text());
    }
  });
  await page.clock.setFixedTime('2027-01-08T20:00:00-08:00');
  await page.goto(server.url + query, { timeout: 0 });
}

function pressButton(name) {
  return page.getByRole('button', { name }).click();
}

function getDialLabel() {
  return page.getByRole('img', { name: /^(Day|Día)/ }).getAttribute('aria-label');
}

async function completeSetup() {
  await pressButton('Start');
  await page.getByRole('textbox').fill('Maya');
  await pressButton('Continue');
  await pressButton('Last period started');
  await page.getByRole('radio', { name: 'Tuesday 5 January' }).click();
  await pressButton('Done');
  await pressButton('Continue');
  await page.getByRole('radio', { name: 'No thanks' }).click();
  await pressButton('Finish');
  await page.getByText('Today with Maya').waitFor();
}

describe('a fresh install', () => {
  it('keeps the dates from Setup across a reload', async () => {
    await openPreview('');
    await completeSetup();
    await page.reload();

    expect(await getDialLabel()).toBe('Day 4 of 28');
  }, 180_000);

  it('logs no console error or warning from Welcome through every tab', async () => {
    await openPreview('');
    await completeSetup();
    await page.reload();
    for (const name of ['Zones', 'Wingman', 'Settings']) {
      await page.getByRole('tab', { name }).click();
      await page.getByRole('heading', { name, exact: true }).waitFor();
    }

    expect(consoleProblems).toEqual([]);
  });
});

describe('the query parameters', () => {
  it('seed a profile and skip Setup', async () => {
    await openPreview('?anchorDate=2026-12-19&cycleLength=30&language=es');

    expect(await getDialLabel()).toBe('Día 21 de 30');
  });

  it('name a parameter that is invalid', async () => {
    await openPreview('?anchorDate=2026-12-19&cycleLength=99');

    expect(await page.getByText('Invalid query parameter').textContent()).toContain('cycleLength');
  });
});

describe('Wingman through the relay', () => {
  it('copies the line of a reply to the clipboard', async () => {
    await openPreview(PREMIUM_QUERY);
    await page.getByRole('tab', { name: 'Wingman' }).click();
    await pressButton('New chat');
    await page.getByRole('textbox').fill("She said she's fine but went to bed");
    const [response] = await Promise.all([page.waitForResponse('**/v1/chat'), pressButton('Send')]);
    const { approach, sayLine } = await response.json();
    await page.getByText(approach).waitFor();
    await pressButton('Copy');

    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(sayLine);
  });
});

describe('a sheet', () => {
  it('closes when its handle is dragged down', async () => {
    await openPreview(PREMIUM_QUERY);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await pressButton('Delete all data');
    const dialog = page.getByRole('dialog');
    await dialog.hover();
    const { y } = await dialog.boundingBox();
    await page.mouse.move(195, y - 18);
    await page.mouse.down();
    await page.mouse.move(195, y + 150, { steps: 10 });
    await page.mouse.up();

    await expect(dialog.waitFor({ state: 'detached' })).resolves.toBeUndefined();
  });
});

describe('the panel', () => {
  it('moves the date of the app', async () => {
    await openPreview(PREMIUM_QUERY, WIDE_VIEWPORT);
    await pressButton('+1 day');

    expect(await getDialLabel()).toBe('Day 22 of 28');
  });

  it('is absent at phone width', async () => {
    await openPreview(PREMIUM_QUERY);
    await page.getByText('Today with Maya').waitFor();

    expect(await page.getByText('Stand-ins').count()).toBe(0);
  });
});
