import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PBXShellScriptBuildPhase } from '@bacons/xcode';

import { IOS_DIRECTORY } from './ios/projectFiles';
import { getTarget } from './ios/xcodeProject';

const ENVIRONMENT_SCRIPT_PATH = 'scripts/xcode/with-environment.sh';
const FAKE_BUNDLER_SCRIPT = '#!/bin/sh\necho "Bundled: $RELAY_URL, $AI_PROVIDER_NAME"\n';

const RELAY_URL_LINE = 'export RELAY_URL=https://relay.example.com';
const PROVIDER_NAME_LINE = "export AI_PROVIDER_NAME='Example AI'";

let temporaryDirectory: string;

/** Runs the project's bundle phase with `localEnvironmentLines` as .xcode.env.local. */
function runBundlePhase(configuration: string, localEnvironmentLines: string[]) {
  writeFileSync(
    path.join(temporaryDirectory, '.xcode.env.local'),
    localEnvironmentLines.join('\n'),
  );
  const bundlePhase = getTarget('Alongside')
    .props.buildPhases.filter(PBXShellScriptBuildPhase.is)
    .find((phase) => phase.props.name === 'Bundle React Native code and images');
  return spawnSync('/bin/sh', ['-c', String(bundlePhase?.props.shellScript)], {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      CONFIGURATION: configuration,
      SRCROOT: IOS_DIRECTORY,
      PODFILE_DIR: temporaryDirectory,
      REACT_NATIVE_PATH: temporaryDirectory,
    },
  });
}

beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'alongside-bundle-phase-'));
  cpSync(
    require.resolve(`react-native/${ENVIRONMENT_SCRIPT_PATH}`),
    path.join(temporaryDirectory, ENVIRONMENT_SCRIPT_PATH),
  );
  const bundlerPath = path.join(temporaryDirectory, 'scripts/react-native-xcode.sh');
  writeFileSync(bundlerPath, FAKE_BUNDLER_SCRIPT, { mode: 0o755 });
});

afterEach(() => {
  rmSync(temporaryDirectory, { recursive: true, force: true });
});

describe('the bundle phase', () => {
  it('passes the values of .xcode.env.local to the bundler', () => {
    const { stdout } = runBundlePhase('Release', [RELAY_URL_LINE, PROVIDER_NAME_LINE]);

    expect(stdout).toContain('Bundled: https://relay.example.com, Example AI');
  });

  it.each([
    ['RELAY_URL', PROVIDER_NAME_LINE],
    ['AI_PROVIDER_NAME', RELAY_URL_LINE],
  ])('fails a Release build without %s', (variableName, remainingLine) => {
    expect(runBundlePhase('Release', [remainingLine])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(variableName),
    });
  });

  it('bundles a Debug build without either value', () => {
    expect(runBundlePhase('Debug', []).stdout).toContain('Bundled:');
  });
});
