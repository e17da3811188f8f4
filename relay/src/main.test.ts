import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { ignoreRequest, LoopbackServer } from '../test/LoopbackServer';
import { createStoreEnvironment } from '../test/storeEnvironment';

// No test here sends a purchase proof, because the production entry calls the real stores.

let outputDirectory;
let environment;
let child;

beforeAll(async () => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'relay-build-'));
  const outfile = join(outputDirectory, 'relay.cjs');
  execFileSync('npm', ['run', 'build', '--', `--outfile=${outfile}`], {
    cwd: join(__dirname, '..'),
  });
  environment = {
    ...(await createStoreEnvironment()).environment,
    RELAY_PORT: '0',
    MODEL_BASE_URL: 'https://model.invalid/v1',
    MODEL_API_KEY: 'test-api-key',
    MODEL_NAME: 'test-model',
  };
});

afterEach(() => child.kill('SIGKILL'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function spawnBundle(overrides) {
  child = spawn(process.execPath, ['relay.cjs'], {
    cwd: outputDirectory,
    env: { ...environment, ...overrides },
  });
}

async function waitForUrl() {
  const [line] = await once(createInterface(child.stdout), 'line');
  return line.match(/http:\/\/127\.0\.0\.1:\d+/)[0];
}

async function waitForExit() {
  const [[exitCode], stderr] = await Promise.all([once(child, 'exit'), text(child.stderr)]);
  return { exitCode, stderr };
}

it('serves from a directory that contains only the bundle', async () => {
  spawnBundle();

  const response = await fetch(`${await waitForUrl()}/health`);

  expect(await response.json()).toEqual({ status: 'ok' });
});

it('exits with status 0 on SIGTERM', async () => {
  spawnBundle();
  await waitForUrl();

  child.kill('SIGTERM');

  expect(await waitForExit()).toEqual({ exitCode: 0, stderr: '' });
});

it('exits with status 1 and names every missing variable', async () => {
  spawnBundle({ MODEL_API_KEY: undefined, APPLE_KEY_ID: '' });

  expect(await waitForExit()).toEqual({
    exitCode: 1,
    stderr: 'The relay cannot start.\nMODEL_API_KEY: must be set\nAPPLE_KEY_ID: must be set\n',
  });
});

it('exits with status 1 when REDIS_URL does not name a Redis server', async () => {
  const httpServer = await LoopbackServer.start(ignoreRequest);
  spawnBundle({ REDIS_URL: httpServer.url.replace('http', 'redis'), HASH_KEY: 'k'.repeat(32) });

  const result = await waitForExit();
  await httpServer.close();

  expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining('REDIS_URL') });
});
