import { type Language, LANGUAGES } from '@i18n/languages';

import { readProjectFile } from './android/projectFiles';
import { readXmlElements } from './android/xmlElements';

/** English is the default, and Android writes the tag 'pt-BR' as 'pt-rBR'. */
function getStringsPath(language: Language): string {
  const directory = language === 'en' ? 'values' : `values-${language.replace('-', '-r')}`;
  return `res/${directory}/strings.xml`;
}

function listTranslatableKeys(language: Language): (string | undefined)[] {
  return readXmlElements(getStringsPath(language))
    .filter(
      ({ tagName, attributes }) => tagName === 'string' && attributes.translatable !== 'false',
    )
    .map(({ attributes }) => attributes.name)
    .sort();
}

function getSetupPrompt(language: Language): string | undefined {
  return readProjectFile(getStringsPath(language)).match(/"widget_setup">([^<]+)/)?.[1];
}

describe('Android strings', () => {
  const translatedLanguages = LANGUAGES.filter((language) => language !== 'en');

  it.each(translatedLanguages)('%s has the same keys as English', (language) => {
    expect(listTranslatableKeys(language)).toEqual(listTranslatableKeys('en'));
  });

  it.each(translatedLanguages)('%s translates the setup prompt', (language) => {
    expect(getSetupPrompt(language)).not.toBe(getSetupPrompt('en'));
  });

  it.each(LANGUAGES)('%s has no unescaped apostrophe, which fails the build', (language) => {
    expect(readProjectFile(getStringsPath(language))).not.toMatch(/<string [^<]*(?<!\\)'/);
  });
});
