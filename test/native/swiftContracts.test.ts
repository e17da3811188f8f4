import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ZONES } from '@domain/zone';

import { extractMatches, readIosFile, ROOT_DIRECTORY } from './ios/projectFiles';
import { getSelector } from './ios/selectors';

describe('the Swift snapshot model', () => {
  const swiftModel = readIosFile('AlongsideWidgets/Timeline/WidgetSnapshot.swift');

  it('decodes only fields that the TypeScript snapshot declares', () => {
    const typeScriptModel = readFileSync(
      path.join(ROOT_DIRECTORY, 'src/domain/widgetSnapshot.ts'),
      'utf8',
    );

    expect(extractMatches(typeScriptModel, /^ +(\w+): /gm)).toEqual(
      expect.arrayContaining(extractMatches(swiftModel, /^ +let (\w+): /gm)),
    );
  });

  it('has a case for every zone', () => {
    expect(extractMatches(swiftModel, /^ +case (\w+)$/gm)).toEqual([...ZONES].sort());
  });
});

describe('the Swift classes behind the TurboModules', () => {
  it.each([
    ['StoreKitBilling', 'BillingModule'],
    ['WidgetStorage', 'WidgetStorageModule'],
  ])('%s exports exactly the selectors that %s sends', (className, moduleName) => {
    const exportedSelectors = extractMatches(
      readIosFile(`Alongside/Modules/${className}.swift`),
      /@objc\(([\w:]+:)\)/g,
    );
    const sentSelectors = extractMatches(
      readIosFile(`Alongside/Modules/${moduleName}.mm`),
      new RegExp(`\\[${className} ([^{\\]]+)`, 'g'),
    ).map(getSelector);

    expect(sentSelectors).toEqual(exportedSelectors);
  });
});
