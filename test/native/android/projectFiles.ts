import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MAIN_DIRECTORY = path.resolve(__dirname, '../../../android/app/src/main');

export const MANIFEST_PATH = 'AndroidManifest.xml';

/** Returns the paths that match `pattern`, relative to android/app/src/main. */
export function listProjectFiles(pattern: RegExp): string[] {
  return readdirSync(MAIN_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((filePath) => filePath.split(path.sep).join('/'))
    .filter((filePath) => pattern.test(filePath));
}

/** Reads `filePath`, relative to android/app/src/main. */
export function readProjectFile(filePath: string): string {
  return readFileSync(path.join(MAIN_DIRECTORY, filePath), 'utf8');
}
