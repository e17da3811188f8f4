import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');

/** Each target has a directory of the same name in ios/. */
export const TARGET_NAMES = ['Alongside', 'AlongsideWidgets'] as const;

export type TargetName = (typeof TARGET_NAMES)[number];

/** Returns the sorted paths under `directory` that match `pattern`. Both are relative to ios/. */
export function listIosFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(IOS_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .map((entryPath) => path.join(directory, entryPath))
    .filter((filePath) => pattern.test(filePath))
    .sort();
}

/** Returns the matching files of the target's directory and of Shared/. */
export function listTargetFiles(targetName: TargetName, pattern: RegExp): string[] {
  return [...listIosFiles(targetName, pattern), ...listIosFiles('Shared', pattern)];
}

export function readIosFile(filePath: string): string {
  return readFileSync(path.join(IOS_DIRECTORY, filePath), 'utf8');
}

/** Returns the concatenated text of the target's matching files. */
export function readTargetSource(targetName: TargetName, pattern: RegExp): string {
  return listTargetFiles(targetName, pattern).map(readIosFile).join('\n');
}

/** Returns the distinct first groups of `pattern`, sorted. Throws without a match. */
export function extractMatches(text: string, pattern: RegExp): string[] {
  const matches = [...text.matchAll(pattern)].map(([, group = '']) => group);
  if (matches.length === 0) {
    throw new Error(`Expected at least one match of ${pattern}`);
  }
  return [...new Set(matches)].sort();
}
