import path from 'node:path';

import { listProjectFiles, readProjectFile } from './projectFiles';
import { readXmlElements } from './xmlElements';

// Each pattern captures a resource's type and name, and skips the platform's resources.
const KOTLIN_REFERENCE = /(?<![\w.])R\.(\w+)\.(\w+)/g;
const XML_REFERENCE = /[@?](\w+)\/([\w.]+)/g;
const ID_DEFINITION = /@\+(id)\/(\w+)/g;

function matchResources(filePath: string, pattern: RegExp): string[] {
  const matches = [...readProjectFile(filePath).matchAll(pattern)];
  return matches.map(([, type, name]) => `${type}/${name}`);
}

/** Returns the app resources that `filePath` references, each as 'type/name'. */
export function listReferencedResources(filePath: string): string[] {
  return matchResources(filePath, filePath.endsWith('.kt') ? KOTLIN_REFERENCE : XML_REFERENCE);
}

/**
 * Returns the app's resources, each as 'type/name'. A value counts only in res/values, because one
 * that exists only under a qualifier is missing in every other configuration.
 */
export function listDefinedResources(): string[] {
  const values = listProjectFiles(/^res\/values\//)
    .flatMap(readXmlElements)
    .filter(({ tagName }) => tagName !== 'resources' && tagName !== 'item')
    .map(({ tagName, attributes }) => `${tagName}/${attributes.name}`);
  const files = listProjectFiles(/^res\/(?!values).+\.(xml|png)$/).map((filePath) => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return `${type}/${path.parse(filePath).name}`;
  });
  const ids = listProjectFiles(/^res\/layout\//).flatMap((filePath) =>
    matchResources(filePath, ID_DEFINITION),
  );
  return [...values, ...files, ...ids];
}
