import path from 'node:path';

const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'relay'];

/** Returns the absolute paths in `sources` that a release bundle must not contain. */
export function findForbiddenSources(sources: string[], projectRoot: string): string[] {
  const prefixes = FORBIDDEN_DIRECTORIES.map((name) => path.join(projectRoot, name, path.sep));
  return sources.filter((source) => prefixes.some((prefix) => source.startsWith(prefix)));
}
