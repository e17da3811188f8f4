import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ENVIRONMENT = { RELAY_URL: 'https://first.example.com', AI_PROVIDER_NAME: 'First AI' };

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'alongside-metro-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Runs the command that Xcode and Gradle run, on the module that reads the variables. */
function bundleConfiguration(environment, { isDevelopment = false } = {}) {
  const bundlePath = path.join(temporaryDirectory, 'configuration.jsbundle');
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      '--entry-file=src/services/native/buildConfiguration.ts',
      `--dev=${isDevelopment}`,
      '--minify=false',
      '--max-workers=1',
      `--bundle-output=${bundlePath}`,
    ],
    {
      cwd: path.resolve(__dirname, '..'),
      // Metro keeps its cache in TMPDIR.
      env: { ...process.env, TMPDIR: temporaryDirectory, ...environment },
      stdio: 'pipe',
    },
  );
  return readFileSync(bundlePath, 'utf8');
}

it('fails a release bundle without RELAY_URL', () => {
  expect(() => bundleConfiguration({ ...ENVIRONMENT, RELAY_URL: undefined })).toThrow(
    'RELAY_URL must be set for a release bundle',
  );
});

it('builds a development bundle without either variable', () => {
  const environment = { RELAY_URL: undefined, AI_PROVIDER_NAME: undefined };
  expect(bundleConfiguration(environment, { isDevelopment: true })).toContain('localhost:8787');
});

it('leaves the development defaults out of a release bundle', () => {
  expect(bundleConfiguration(ENVIRONMENT)).not.toMatch(/localhost:8787|a development model/);
});

it.each([
  ['RELAY_URL', 'https://second.example.com'],
  ['AI_PROVIDER_NAME', 'Second AI'],
])('inlines a changed %s instead of the cached value', (name, value) => {
  expect(bundleConfiguration(ENVIRONMENT)).toContain(ENVIRONMENT[name]);
  expect(bundleConfiguration({ ...ENVIRONMENT, [name]: value })).toContain(value);
});
