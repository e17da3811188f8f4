import type { Language } from '@i18n/languages';

import {
  escapePattern,
  type FoldedText,
  getSpellings,
  joinAlternatives,
  type Replacement,
  SPACED_LETTER,
  toReplacement,
  UNSPACED_LETTER,
  WORD_BOUNDARY,
} from './redactionSearch';

const NAME_PLACEHOLDER = 'she';
const POSSESSIVE_PLACEHOLDER = "she's";

const PARTICLES = [
  'al el bin bint da das de dei degli del della delle dem den der des di do dos du',
  'la las le les lo los ten ter van vom von zu zum zur and my of the',
].flatMap((line) => line.split(' '));

/**
 * Common words that look like a name with a possessive s: Thi, Mai, Al. The list is per language
 * because "ellas" is a pronoun in Spanish and a possessive in German.
 */
const FALSE_POSSESSIVES: Partial<Record<Language, string>> = {
  en: 'bus does gas has his its less miss news this was yes',
  es: 'das dias dos ellas las les los mas mes mis nos pais seis sus tres tus vas',
  de: 'als ans aus bis das dass des eins ins los uns',
  fr: 'ans dans des dis elles fois les lis mais mes mois nos pas sans ses suis tes tres vas vos',
  'pt-BR': 'das dias dos elas mais mas mes nas nos pais pois seis tres',
};

/** Shorter names would match contractions: Jai in "j'ai". */
const MIN_LENGTH_FOR_INNER_PUNCTUATION = 5;
/** Shorter halves would match phrases: Nora in "nor a", Heather in "heat her". */
const MIN_LENGTH_AROUND_INNER_SPACE = 4;

const SEPARATOR = "[\\s'-]{0,3}";
/** A following mark or final Hangul consonant makes the last syllable a different one. */
const SYLLABLE_END = '(?![\\p{M}\\u11a8-\\u11ff])';
/** Keeps "won't" intact for the name Ji-Won. */
const NO_NEGATION = "(?!(?<=n)'t\\b)";
const NUMBER_BOUNDARY = '(?!(?<=\\d)\\d)';
const NAME_START = `${WORD_BOUNDARY}${NUMBER_BOUNDARY}`;
const NAME_END = `${WORD_BOUNDARY}${NUMBER_BOUNDARY}${SYLLABLE_END}${NO_NEGATION}`;
/** Covers "Mayaaa". A name of two letters would match other words: Se in "see". */
const REPEATED_VOWEL = joinAlternatives(
  [...'aeiouy'].map((vowel) => `(?<=[a-z]{2}${vowel})${vowel}+`),
);

const WORD_PATTERN = new RegExp(
  `${UNSPACED_LETTER}+|${SPACED_LETTER}+(?:'${SPACED_LETTER}+)*|\\d+`,
  'gu',
);
const INITIAL_PATTERN = new RegExp(`^${SPACED_LETTER}$`, 'u');
const OUTER_PUNCTUATION_PATTERN = new RegExp(`^[^\\p{L}\\d]+|[^\\p{L}\\p{M}\\d]+$`, 'gu');
const INNER_CAPITAL_PATTERN = new RegExp(`(\\p{Ll}{2})(\\p{Lu}\\p{Ll})`, 'gu');

function isInitial(word: string): boolean {
  return INITIAL_PATTERN.test(word);
}

function getWords(name: string): string[] {
  return name.match(WORD_PATTERN) ?? [];
}

/** Returns whether `word` identifies her without the other words of her name. */
function isNamePart(word: string, isLastWord: boolean): boolean {
  if (isInitial(word) || /\d/.test(word)) {
    return false;
  }
  // A particle or a one-syllable family name precedes a name. In last position it is the name.
  return isLastWord || (!PARTICLES.includes(word) && word.normalize('NFC').length > 1);
}

/** Returns folded names and parts, longest first, so that a compound name yields one placeholder. */
function getNamesAndParts(partnerNames: readonly string[]): string[] {
  const spacedNames = partnerNames.map((name) => name.replace(INNER_CAPITAL_PATTERN, '$1 $2'));
  const names = getSpellings(spacedNames)
    .map((name) => name.replace(OUTER_PUNCTUATION_PATTERN, ''))
    .filter((name) => name !== '');
  const parts = names
    .map(getWords)
    .flatMap((words) =>
      words.filter((word, index) => isNamePart(word, index === words.length - 1)),
    );
  return [...new Set([...names, ...parts])].sort((left, right) => right.length - left.length);
}

/** Returns what may be typed between two letters of a word: Annemarie as "Anne-Marie". */
function getInnerSeparator(lengthBefore: number, lengthAfter: number): string {
  if (Math.min(lengthBefore, lengthAfter) >= MIN_LENGTH_AROUND_INNER_SPACE) {
    return "[ '-]?";
  }
  return lengthBefore + lengthAfter >= MIN_LENGTH_FOR_INNER_PUNCTUATION ? "['-]?" : '';
}

/** `segment` holds only letters or digits, so it needs no escaping. */
function buildSegmentPattern(segment: string): string {
  const letters = [...segment];
  return letters
    .map((letter, index) =>
      index === 0 ? letter : getInnerSeparator(index, letters.length - index) + letter,
    )
    .join('');
}

function buildWordPattern(word: string): string {
  if (isInitial(word)) {
    return `${word}\\.?`;
  }
  return word.split("'").map(buildSegmentPattern).join(SEPARATOR);
}

function buildNamePattern(name: string): string {
  if (isInitial(name)) {
    // A single letter is not a name in "I'm" or "j'ai".
    return `(?<![a-z]'(?=[dmst]))${name}(?!'(?!s\\b)[a-z])`;
  }
  const withUsualSeparators = getWords(name).map(buildWordPattern).join(SEPARATOR);
  return joinAlternatives([withUsualSeparators, escapePattern(name)]);
}

/** Matches and captures the s of "Annas". */
function buildPossessivePattern(language: Language): string {
  const falsePossessives = [FALSE_POSSESSIVES.en, FALSE_POSSESSIVES[language]].flatMap(
    (words) => words?.split(' ') ?? [],
  );
  return `(?:(?<=${SPACED_LETTER}{2})(s)(?<!\\b${joinAlternatives(falsePossessives)}))`;
}

/** Returns a function that finds `partnerNames`, their parts and their possessives. */
export function createNameFinder(
  partnerNames: readonly string[],
  language: Language,
): (foldedText: FoldedText) => Replacement[] {
  const name = joinAlternatives(getNamesAndParts(partnerNames).map(buildNamePattern));
  const possessive = buildPossessivePattern(language);
  const pattern = new RegExp(
    `${NAME_START}${name}${REPEATED_VOWEL}?${possessive}?${NAME_END}`,
    'gu',
  );
  return (foldedText) =>
    [...foldedText.text.matchAll(pattern)].map((match) => {
      const [, possessiveSuffix] = match;
      const placeholder = possessiveSuffix ? POSSESSIVE_PLACEHOLDER : NAME_PLACEHOLDER;
      return toReplacement(match, foldedText, placeholder);
    });
}
