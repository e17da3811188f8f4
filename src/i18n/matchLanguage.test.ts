import { matchLanguage } from './matchLanguage';

it.each([
  [['es-MX'], 'es'],
  [['pt-PT'], 'pt-BR'],
  [['DE-ch'], 'de'],
  [['ja-JP', 'it-IT', 'en-GB'], 'it'],
  [['est'], 'en'],
  [['zh-Hans-CN'], 'en'],
  [[], 'en'],
])('matches %j to %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});
