// Usage: npm run screenshots [-- <scene name pattern> [<device name pattern>]]
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { launchChromium } from '../dev/browser/launchChromium';
import { type Device, DEVICES, openScene } from '../dev/browser/openScene';
import type { Scene } from '../dev/browser/Scene';
import { SCENES } from '../dev/browser/scenes';
import { serveProductionBuild } from '../dev/browser/serveProductionBuild';

interface Screenshot {
  name: string;
  png: Buffer;
}

const OUTPUT_DIRECTORY = 'screenshots';
const PIXEL_RATIO = 2;
const SHEET_COLUMN_COUNT = 6;
const SCENES_PER_SHEET = 2 * SHEET_COLUMN_COUNT;

async function writeContactSheet(
  browser: Browser,
  screenshots: Screenshot[],
  device: Device,
  filePath: string,
): Promise<void> {
  const figures = screenshots.map(
    ({ name, png }) =>
      `<figure>${name}<img src="data:image/png;base64,${png.toString('base64')}"></figure>`,
  );
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      main { background: #c9c4bb; display: inline-grid; font: 16px sans-serif; padding: 6px;
        grid-template-columns: repeat(${SHEET_COLUMN_COUNT}, auto); }
      figure { margin: 6px; }
      img { border-radius: 24px; display: block; margin-top: 4px; width: ${device.viewport.width}px; }
    </style>
    <main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: filePath });
  await page.close();
}

async function captureDevice(
  browser: Browser,
  previewUrl: string,
  scenes: Scene[],
  [deviceName, device]: [string, Device],
): Promise<void> {
  const screenshots: Screenshot[] = [];
  for (const scene of scenes) {
    console.log(`${deviceName}/${scene.name}`);
    const page = await openScene(browser, previewUrl, scene, device, PIXEL_RATIO);
    const png = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, deviceName, `${scene.name}.png`),
    });
    screenshots.push({ name: scene.name, png });
    await page.close();
  }
  for (let index = 0; index < screenshots.length; index += SCENES_PER_SHEET) {
    const filePath = path.join(
      OUTPUT_DIRECTORY,
      `${deviceName}-${index / SCENES_PER_SHEET + 1}.png`,
    );
    await writeContactSheet(
      browser,
      screenshots.slice(index, index + SCENES_PER_SHEET),
      device,
      filePath,
    );
  }
}

async function main(scenePattern = '', devicePattern = ''): Promise<void> {
  const scenes = SCENES.filter(({ name }) => name.match(scenePattern));
  const devices = Object.entries(DEVICES).filter(([name]) => name.match(devicePattern));
  await rm(OUTPUT_DIRECTORY, { force: true, recursive: true });
  await mkdir(OUTPUT_DIRECTORY);

  const server = await serveProductionBuild();
  const browser = await launchChromium();
  try {
    await Promise.all(devices.map((device) => captureDevice(browser, server.url, scenes, device)));
  } finally {
    await browser.close();
    await server.close();
  }
}

main(...process.argv.slice(2));
