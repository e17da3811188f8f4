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

/** Common words that look like a short name with a possessive s: Thi, Mai, Al, Ye. */
const FALSE_POSSESSIVES = [
  'bus does gas has his its less miss news this was yes',
  'als ans aus bis das dass des eins ins uns',
  'dias dos elas ellas las los mas mes mis nos pais pois seis sus tres tus',
  'dans dis elles fois les lis mais mois pas sans ses suis tes vis vos',
].flatMap((line) => line.split(' '));

/** Shorter names would match contractions: Jai in "j'ai". */
const MIN_LENGTH_FOR_INNER_PUNCTUATION = 5;
/** Shorter halves would match phrases: Nora in "nor a", Heather in "heat her". */
const MIN_LENGTH_AROUND_INNER_SPACE = 4;

const SEPARATOR = "[\\s'-]{0,3}";
/** A following mark or final Hangul consonant makes the last syllable a different one. */
const SYLLABLE_END = '(?![\\p{M}\\u11a8-\\u11ff])';
/** Keeps "won't" intact for the name Ji-Won. */
const NO_NEGATION = "(?!(?<=n)'t\\b)";
const NAME_END = `${WORD_BOUNDARY}${SYLLABLE_END}${NO_NEGATION}`;
/** Covers "Mayaaa". A name of two letters would match other words: Se in "see". */
const REPEATED_VOWEL = joinAlternatives(
  [...'aeiouy'].map((vowel) => `(?<=[a-z]{2}${vowel})${vowel}+`),
);
const BARE_POSSESSIVE = `(?<=${SPACED_LETTER}{2})(s)(?<!\\b${joinAlternatives(FALSE_POSSESSIVES)})`;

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

/** Returns whether `word` identifies her without the other words of her name. */
function isNamePart(word: string, isLastWord: boolean): boolean {
  if (isInitial(word) || /\d/.test(word)) {
    return false;
  }
  // A particle or a one-syllable family name precedes a name. In last position it is the name.
  return isLastWord || (!PARTICLES.includes(word) && word.normalize('NFC').length > 1);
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
  return word.split("'").map(buildSegmentPattern).join(SEPARATOR);
}

function buildFullNamePattern(words: string[]): string {
  const letters = words.join('');
  if (isInitial(letters)) {
    // A single letter is not a name in "I'm" or "j'ai".
    return `(?<![a-z]'(?=[dmst]))${letters}(?!'(?!s\\b)[a-z])`;
  }
  return words
    .map((word) => (isInitial(word) ? `${word}\\.?` : buildWordPattern(word)))
    .join(SEPARATOR);
}

function getWords(name: string): string[] {
  return name.match(WORD_PATTERN) ?? [];
}

function buildNamePattern(partnerNames: readonly string[]): RegExp {
  const names = getSpellings(
    partnerNames.map((name) => name.replace(INNER_CAPITAL_PATTERN, '$1 $2')),
  )
    .map((name) => name.replace(OUTER_PUNCTUATION_PATTERN, ''))
    .filter((name) => name !== '')
    .sort((left, right) => right.length - left.length);
  const compoundNames = names.filter((name) => getWords(name).length > 1);
  const parts = compoundNames
    .map(getWords)
    .flatMap((words) =>
      words.filter((word, index) => isNamePart(word, index === words.length - 1)),
    );
  // Full names come first, so that a compound name yields one placeholder.
  const anyName = joinAlternatives([
    ...names.map(getWords).map(buildFullNamePattern),
    ...compoundNames.map(escapePattern),
    ...parts.map(buildWordPattern),
  ]);
  return new RegExp(
    `${WORD_BOUNDARY}${anyName}${REPEATED_VOWEL}?(?:${BARE_POSSESSIVE})?${NAME_END}`,
    'gu',
  );
}

/** Returns a function that finds `partnerNames`, their parts and their possessives. */
export function createNameFinder(
  partnerNames: readonly string[],
): (foldedText: FoldedText) => Replacement[] {
  const pattern = buildNamePattern(partnerNames);
  return (foldedText) =>
    [...foldedText.text.matchAll(pattern)].map((match) => {
      const [, possessiveSuffix] = match;
      return toReplacement(
        match,
        foldedText,
        possessiveSuffix ? POSSESSIVE_PLACEHOLDER : NAME_PLACEHOLDER,
      );
    });
}
