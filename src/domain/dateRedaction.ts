import moment, { type Locale } from 'moment';

import { type Language, LOCALES } from '@i18n/languages';

import { DAY_WORD_PATTERNS } from './dayWords';
import {
  escapePattern,
  type FoldedText,
  getSpellings,
  joinAlternatives,
  type Replacement,
  SPACED_LETTER,
  toReplacement,
  WORD_BOUNDARY,
} from './redactionSearch';

const DATE_PLACEHOLDER = '[date]';

// The patterns run on folded text, so they are in lower case and have no accents.
const DAY = '(?:3[01]|[12]\\d|0?[1-9])(?!\\d)';
const MONTH_NUMBER = '(?:1[0-2]|0?[1-9])(?!\\d)';
const FULL_YEAR = '(?:19|20)\\d\\d(?!\\d)';
const YEAR = `(?:${FULL_YEAR}|\\d\\d(?!\\d))`;

/** Excludes the digits of a price and the last digits of a time, decimal or longer number. */
const NUMBER_START = '(?<![\\d$€£]|\\d[.:/])';
const NUMBER_END = '(?![.:/]\\d)';

const ORDINAL_SUFFIX = '(?:st|nd|rd|th|er|eme|ro|ten|\\.?[o°])';
const ENGLISH_ORDINAL_WORD = joinAlternatives(DAY_WORD_PATTERNS.en);

const CONNECTOR = "(?:(?:of|del?|di)\\s+|d')";
const RANGE_WORD = '(?:to|till|until|through|and|or|bis|und|oder|al?|au|ate|et?|y|ou?|hasta)';
const RANGE_SEPARATOR = `(?:\\s*[-&/]\\s*|\\s+${RANGE_WORD}\\s+(?:(?:the|el|le|il|zum|dem)\\s+)?)`;
/** These words make a date of a number pair that could also be a decimal or "24/7". */
const DATE_PREPOSITION =
  '\\b(?:on|since|until|due|started|desde|depuis|am|vom|seit|dem|den|zum|el|del|le|du|il|dal|dia|em) ';
const TIME_PREPOSITION = '(?:at|um|gegen|alle|las|as|a)';
const PERIOD_WORD = '(?:periode?|regla|regles|mestruazioni|menstruacao)';

const UNITS = [
  '% € $ £ euro euros dollars h uhr hour hora heure stunde min mins hrs semanas',
  'times veces vezes fois volte km miles kg mg ml cup cups tsp tbsp taza tasse tazza xicara',
].flatMap((line) => line.split(' '));

/** "Day 3 may be hard" and "She has 2. May I ask?" contain no date. */
const MODAL_MAY = joinAlternatives([
  ' may (?:(?:not|also|still|just|well) )?(?:be|have|help|feel|need|seem|get|make|mean|hurt)\\b',
  '(?<=\\bday \\d\\d?) may [a-z]',
  '\\. may (?:i|we)\\b',
]);

const PAIN_WORD = '(?:pain|cramps|hurts|rate[sd]|dolore?|douleur|dor|schmerzen)';
const SCORE_FILLER_WORD = '(?:is|was|are|were|it|an?|at|like|about|es|est|e|sind|bei)';
const SLASH_IDIOM = joinAlternatives([
  '24/7',
  '[13]/[24] (?:of )?an hour',
  '1/2 ora',
  // The assistant needs a pain score to recommend a doctor.
  `(?<=\\b${PAIN_WORD} (?:${SCORE_FILLER_WORD} ){0,3})(?:10|\\d)/10`,
  `(?:10|\\d)/10 ${PAIN_WORD}\\b`,
]);

/** Regional spellings that moment's locales omit. */
const MONTH_NAME_VARIANTS = ['Jänner', 'setiembre'];

function joinTerms(terms: string[]): string {
  return joinAlternatives(getSpellings(terms).map(escapePattern));
}

/** Includes the form that follows a day, which some languages inflect. */
function getMonthNames(locale: Locale): string[] {
  return locale
    .months()
    .flatMap((name, month) => [name, locale.months(moment.utc([2000, month]), 'D MMMM')]);
}

function getMonthAbbreviations(locale: Locale): string[] {
  return locale
    .monthsShort()
    .flatMap((abbreviation) => [abbreviation.replace('.', ''), abbreviation.slice(0, 3)])
    .filter((abbreviation) => !locale.months().includes(abbreviation));
}

/** Returns the plural words for minutes, hours, days, weeks, months and years. */
function getDurationUnits(locale: Locale): string[] {
  return (['mm', 'hh', 'dd', 'ww', 'MM', 'yy'] as const).flatMap((key) =>
    [true, false].map((withoutSuffix) =>
      locale.relativeTime(5, withoutSuffix, key, false).replace('5', '').trim(),
    ),
  );
}

function buildNamedDatePatterns(locales: Locale[], dayWords: string[], noUnit: string): string[] {
  const abbreviation = joinTerms(['Sept', ...locales.flatMap(getMonthAbbreviations)]);
  const fullName = joinTerms([...MONTH_NAME_VARIANTS, ...locales.flatMap(getMonthNames)]);
  const month = `(?:${fullName}|${abbreviation})${WORD_BOUNDARY}`;
  // A final dot may end the sentence, so it is matched only where the date continues.
  const abbreviationDot = `(?:(?<=${abbreviation})\\.)?`;
  const year = `(?:${abbreviationDot}[,/-]?\\s*${CONNECTOR}?(?:${FULL_YEAR}|'\\d\\d\\b)${noUnit})?`;
  const day = `${DAY}${ORDINAL_SUFFIX}?`;

  const daysBeforeMonth = joinAlternatives([
    `${NUMBER_START}(?:${day}\\.?${RANGE_SEPARATOR}){0,3}${day}(?!${MODAL_MAY})[./-]?\\s*${CONNECTOR}?`,
    `\\b${ENGLISH_ORDINAL_WORD}\\s+of\\s+`,
    ...dayWords.map((dayWord) => `\\b(?:${dayWord})\\s+${CONNECTOR}?(?=${fullName})`),
  ]);
  // "In January 3 days early" is a quantity. An ordinal suffix or "on January 3" makes it a date.
  const noQuantity = joinAlternatives([noUnit, '(?<!\\d)', '(?<=\\bon [a-z.]+ \\d\\d?)']);
  const daysAfterMonth = joinAlternatives([
    `${day}(?:${RANGE_SEPARATOR}${day}){0,3}(?![.:]\\d|${SPACED_LETTER})${noQuantity}`,
    // After "may", a following word makes it an ordinary phrase: "you may first ask".
    `${ENGLISH_ORDINAL_WORD}(?! ?[a-z])`,
    `(?<!(?<!\\bon )may )${ENGLISH_ORDINAL_WORD}\\b`,
  ]);
  return [
    `${NUMBER_START}${DAY}[/-]${month}[/-]${YEAR}`,
    `${daysBeforeMonth}${month}${year}`,
    `(?<![a-z])${month}${abbreviationDot}(?:[/-]|\\s*(?:the\\s+)?)${daysAfterMonth}${year}`,
  ];
}

function buildDayAndMonthPattern(separator: string): string {
  return `(?:${DAY}${separator}${MONTH_NUMBER}|${MONTH_NUMBER}${separator}${DAY})`;
}

function buildNumericDatePatterns(locales: Locale[], noUnit: string): string[] {
  const withYear = ['/', '\\.', '-'].flatMap((separator) => {
    const spacedSeparator = ` ?${separator} ?`;
    return [
      `${buildDayAndMonthPattern(spacedSeparator)}${spacedSeparator}${FULL_YEAR}`,
      `${buildDayAndMonthPattern(separator)}${separator}${YEAR}(?!\\.\\d)`,
    ];
  });
  const withoutYear = [
    `(?!${SLASH_IDIOM})${buildDayAndMonthPattern('/')}`,
    `(?<=${DATE_PREPOSITION})${buildDayAndMonthPattern('[./-]')}`,
    // Unlike a time or a price, "19.12" in a sentence about her period is a date.
    `(?<=\\b${PERIOD_WORD}\\b[^.!?]{0,20})(?<!\\b${TIME_PREPOSITION} )(?=\\d\\d\\.\\d\\d)${buildDayAndMonthPattern('\\.')}`,
    // Zero padding distinguishes "03-01" from the range "2-3".
    `(?<!\\d-)(?=0\\d-\\d\\d|\\d\\d-0)${buildDayAndMonthPattern('-')}(?!-\\d)`,
  ];
  // Elsewhere "3.1." is a decimal that ends a sentence. The lookbehind excludes times and prices.
  if (locales.some((locale) => locale.longDateFormat('L').includes('.'))) {
    const dayAndMonth = `${DAY}\\.${MONTH_NUMBER}`;
    const dottedDate = `(?:${dayAndMonth}\\.|(?=\\d\\d\\.\\d\\d)${dayAndMonth})`;
    withoutYear.unshift(`(?<!\\b(?:um|gegen|kostet) )${dottedDate}`);
  }
  const start = `${NUMBER_START}(?:${DAY}\\.?-)??`;
  return [
    `(?<!\\d)${FULL_YEAR}[./-]${MONTH_NUMBER}[./-]${DAY}`,
    `${start}${joinAlternatives(withYear)}`,
    `${NUMBER_START}${buildDayAndMonthPattern(' ')} ${FULL_YEAR}`,
    `${start}${joinAlternatives(withoutYear)}${NUMBER_END}${noUnit}`,
  ];
}

/** Returns a function that finds numeric dates, and dates in English or in `language`. */
export function createDateFinder(language: Language): (foldedText: FoldedText) => Replacement[] {
  const locales = [LOCALES.en, LOCALES[language]].map(({ momentLocale }) =>
    moment.localeData(momentLocale),
  );
  const noUnit = `(?! ?${joinTerms([...UNITS, ...locales.flatMap(getDurationUnits)])}(?![a-z\\d]))`;
  // English day words have their own patterns, which apply in every language.
  const dayWords = language === 'en' ? [] : (DAY_WORD_PATTERNS[language] ?? []);
  const pattern = new RegExp(
    joinAlternatives([
      // A reply can repeat the placeholder, which the name Date must not alter.
      escapePattern(DATE_PLACEHOLDER),
      ...buildNamedDatePatterns(locales, dayWords, noUnit),
      ...buildNumericDatePatterns(locales, noUnit),
    ]),
    'gu',
  );
  return (foldedText) =>
    [...foldedText.text.matchAll(pattern)].map((match) =>
      toReplacement(match, foldedText, DATE_PLACEHOLDER),
    );
}
