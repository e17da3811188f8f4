import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { codegenConfig } from '../../package.json';
import { extractMatches, readIosFile, ROOT_DIRECTORY } from './ios/projectFiles';
import { listInstanceSelectors } from './ios/selectors';

const MODULE_NAMES = readdirSync(path.join(ROOT_DIRECTORY, codegenConfig.jsSrcsDir))
  .filter((fileName) => /^Native\w+\.ts$/.test(fileName))
  .map((fileName) => path.basename(fileName, '.ts'));

const IOS_HEADER_PATH = 'ReactCodegen/AlongsideSpecs/AlongsideSpecs.h';

let outputDirectory: string;

/** Returns the text of each file under `directory` whose path ends with `suffix`. */
function readFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(suffix))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'));
}

function readGeneratedFile(pathSuffix: string): string {
  const [source] = readFiles(outputDirectory, path.sep + pathSuffix);
  if (source === undefined) {
    throw new Error(`Codegen did not generate ${pathSuffix}`);
  }
  return source;
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'alongside-codegen-'));
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${ROOT_DIRECTORY}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
      // Without this flag, React Native's own specs are written to node_modules.
      '--forceOutputPath',
    ],
    // Codegen does not remove its intermediate directories.
    { env: { ...process.env, TMPDIR: outputDirectory } },
  );
});

afterAll(() => {
  rmSync(outputDirectory, { recursive: true, force: true });
});

describe('iOS codegen', () => {
  const providers = Object.entries(codegenConfig.ios.modulesProvider);

  it('generates a protocol for exactly the modules in modulesProvider', () => {
    const header = readGeneratedFile(IOS_HEADER_PATH);

    expect(extractMatches(header, /@protocol (\w+)Spec /g)).toEqual(
      providers.map(([moduleName]) => moduleName).sort(),
    );
  });

  it.each(providers)('finds the protocol of %s adopted by %s', (moduleName, className) => {
    expect(readIosFile(`Alongside/Modules/${className}.mm`)).toMatch(
      new RegExp(`@interface ${className} : \\w+ <${moduleName}Spec\\b`),
    );
  });

  it.each(providers)('finds every method of %s implemented by %s', (moduleName, className) => {
    const [protocol = ''] = extractMatches(
      readGeneratedFile(IOS_HEADER_PATH),
      new RegExp(`@protocol ${moduleName}Spec (.*?)@end`, 'gs'),
    );
    const implementation = readIosFile(`Alongside/Modules/${className}.mm`);

    expect(listInstanceSelectors(implementation)).toEqual(
      expect.arrayContaining(listInstanceSelectors(protocol)),
    );
  });
});

describe('Android codegen', () => {
  it.each(MODULE_NAMES)('generates the abstract class of %s', (moduleName) => {
    expect(readGeneratedFile(`${moduleName}Spec.java`)).toContain(
      `public abstract class ${moduleName}Spec`,
    );
  });

  it.each(MODULE_NAMES)('finds every method of %s overridden in Kotlin', (moduleName) => {
    const spec = readGeneratedFile(`${moduleName}Spec.java`);
    const implementation = readFiles(path.join(ROOT_DIRECTORY, 'android/app/src/main'), '.kt')
      .filter((source) => source.includes(`${moduleName}Spec(`))
      .join('\n');

    expect(extractMatches(implementation, /override fun (\w+)/g)).toEqual(
      expect.arrayContaining(extractMatches(spec, /public abstract \w+ (\w+)\(/g)),
    );
  });
});
