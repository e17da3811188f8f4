import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findForbiddenSources } from './findForbiddenSources';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');

// hermes-compiler declares no `bin`. These are the paths that Gradle and CocoaPods use.
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler')),
  process.platform === 'darwin' ? 'hermesc/osx-bin/hermesc' : 'hermesc/linux64-bin/hermesc',
);

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function runMetro(platform: string, bundlePath: string, sourceMapPath: string): void {
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, 'assets', platform)}`,
  ]);
}

function runHermesc(bundlePath: string, bytecodePath: string): void {
  runCommand(HERMESC_PATH, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function validateSourceMap(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = findForbiddenSources(sources, PROJECT_ROOT);
  if (forbiddenSources.length > 0) {
    throw new Error(`A release bundle must not contain ${forbiddenSources.join(', ')}`);
  }
}

/** Builds dist/<platform>.hbc with the Metro and hermesc flags of a native release build. */
function buildBundle(platform: 'ios' | 'android'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  rmSync(bytecodePath, { force: true });
  runMetro(platform, bundlePath, sourceMapPath);
  validateSourceMap(sourceMapPath);
  runHermesc(bundlePath, bytecodePath);

  const byteCount = statSync(bytecodePath).size;
  console.log(`dist/${platform}.hbc: ${(byteCount / 1e6).toFixed(2)} MB (${byteCount} bytes)`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');
