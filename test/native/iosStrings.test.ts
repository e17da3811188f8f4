import { LANGUAGES } from '@i18n/languages';

import { extractMatches, readIosFile, readTargetSource } from './ios/projectFiles';
import { xcodeProject } from './ios/xcodeProject';

interface CatalogEntry {
  localizations?: Record<string, { stringUnit: { value: string } }>;
}

const APP_CATALOG_PATH = 'Alongside/InfoPlist.xcstrings';
const WIDGET_CATALOG_PATH = 'AlongsideWidgets/Localizable.xcstrings';

function readCatalog(filePath: string): Record<string, CatalogEntry> {
  return JSON.parse(readIosFile(filePath)).strings;
}

describe.each([APP_CATALOG_PATH, WIDGET_CATALOG_PATH])('%s', (filePath) => {
  const catalog = readCatalog(filePath);

  it.each(LANGUAGES)('translates every key into %s', (language) => {
    const translatedKeys = Object.entries(catalog)
      .filter(([, entry]) => entry.localizations?.[language]?.stringUnit.value)
      .map(([key]) => key);

    expect(translatedKeys).toEqual(Object.keys(catalog));
  });
});

describe('iOS localization', () => {
  it('has exactly the widget keys that Swift reads', () => {
    const widgetSource = readTargetSource('AlongsideWidgets', /\.swift$/);

    expect(Object.keys(readCatalog(WIDGET_CATALOG_PATH)).sort()).toEqual(
      extractMatches(widgetSource, /String\(localized: "(.+?)"\)/g),
    );
  });

  it('covers the Face ID prompt', () => {
    expect(readCatalog(APP_CATALOG_PATH)).toHaveProperty('NSFaceIDUsageDescription');
  });

  it('lists every language as a region of the project', () => {
    expect(xcodeProject.rootObject.props.knownRegions).toEqual(expect.arrayContaining(LANGUAGES));
  });
});
