import { type Language, LANGUAGES } from './languages';

function getPrimarySubtag(languageTag: string): string {
  return languageTag.toLowerCase().replace(/-.*/, '');
}

/** Returns the supported language for the first of `languageTags` that has one, or English. */
export function matchLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return matches[0] ?? 'en';
}
