/** A form of a text without case and accents, which the redaction patterns are matched against. */
export interface FoldedText {
  text: string;
  /** The index in the source text of each code unit of `text`. */
  sourceIndexes: number[];
  sourceLength: number;
}

/** A range of the source text, with an exclusive `endIndex`, and the text that replaces it. */
export interface Replacement {
  startIndex: number;
  endIndex: number;
  placeholder: string;
}

/** Korean has spaces, but its particles attach to the name. */
const UNSPACED_SCRIPTS = [
  'Han',
  'Hiragana',
  'Katakana',
  'Hangul',
  'Thai',
  'Lao',
  'Khmer',
  'Myanmar',
];

// Patterns are strings because Babel expands each \p{…} of a regex literal to kilobytes.
const UNSPACED_SCRIPT_CLASSES = UNSPACED_SCRIPTS.map((script) => `\\p{Script=${script}}`).join('');
/** The kana voicing and length marks belong to no single script. */
export const UNSPACED_LETTER = `[${UNSPACED_SCRIPT_CLASSES}\\u3099\\u309a\\u30fc]`;
export const SPACED_LETTER = `(?:(?!${UNSPACED_LETTER})[\\p{L}\\p{M}])`;
/** Matches anywhere except between two letters of a script that separates its words. */
export const WORD_BOUNDARY = `(?!(?<=${SPACED_LETTER})${SPACED_LETTER})`;

const IGNORED_RANGES = [
  '\\u00ad', // Soft hyphen
  '\\u0300-\\u036f', // Accents
  '\\u05b0-\\u05bd\\u05c1\\u05c2', // Hebrew vowel points
  '\\u064b-\\u0652', // Arabic vowel marks
  '\\u20e3\\ufe00-\\ufe0f', // Emoji marks, which would otherwise count as letters
];
const IGNORED_PATTERN = new RegExp(`[${IGNORED_RANGES.join('')}]`, 'g');
const SYMBOL_PATTERN = new RegExp(`[\\p{So}…]`, 'u');
const APOSTROPHE_PATTERN = /[‘’‛ʻʼ′´`]/;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/;

/** Letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** Keyed by the decomposed letter. */
const DIGRAPHS: Record<string, string> = {
  'a\u0308': 'ae',
  'o\u0308': 'oe',
  'u\u0308': 'ue',
  'a\u030a': 'aa',
  ø: 'oe',
};

/** One code point with its combining accents. */
const CHARACTER_PATTERN = /(?:[\ud800-\udbff][\udc00-\udfff]|[\s\S])[\u0300-\u036f]*/g;
const MAX_ASCII_CODE = 0x7f;

function foldCharacter(character: string, digraphs: Record<string, string>): string {
  if (character.length === 1 && character.charCodeAt(0) <= MAX_ASCII_CODE) {
    return character.toLowerCase();
  }
  if (APOSTROPHE_PATTERN.test(character)) {
    return "'";
  }
  if (DASH_PATTERN.test(character)) {
    return '-';
  }
  // Decomposed, '™' and '…' would extend the word or number before them.
  if (SYMBOL_PATTERN.test(character)) {
    return character.replace(IGNORED_PATTERN, '');
  }
  const decomposed = character.normalize('NFKD').toLowerCase();
  const unaccented = decomposed.replace(IGNORED_PATTERN, '');
  return digraphs[decomposed] ?? BASE_LETTERS[unaccented] ?? unaccented;
}

function foldText(source: string, digraphs: Record<string, string>): FoldedText {
  const foldedCharacters: string[] = [];
  const sourceIndexes: number[] = [];
  let sourceIndex = 0;
  for (const character of source.match(CHARACTER_PATTERN) ?? []) {
    const foldedCharacter = foldCharacter(character, digraphs);
    foldedCharacters.push(foldedCharacter);
    for (let offset = 0; offset < foldedCharacter.length; offset += 1) {
      sourceIndexes.push(sourceIndex);
    }
    sourceIndex += character.length;
  }
  return { text: foldedCharacters.join(''), sourceIndexes, sourceLength: source.length };
}

/** Returns the one or two ways to type `source` without accents: 'März' is 'marz' or 'maerz'. */
export function getFoldedTexts(source: string): FoldedText[] {
  const withBaseLetters = foldText(source, {});
  const withDigraphs = foldText(source, DIGRAPHS);
  return withDigraphs.text === withBaseLetters.text
    ? [withBaseLetters]
    : [withBaseLetters, withDigraphs];
}

/** Returns the distinct folded spellings of `terms`. */
export function getSpellings(terms: readonly string[]): string[] {
  return [...new Set(terms.flatMap(getFoldedTexts).map(({ text }) => text))];
}

export function escapePattern(literal: string): string {
  return literal.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Returns a group that tries `patterns` in order. With no patterns it never matches. */
export function joinAlternatives(patterns: string[]): string {
  return patterns.length > 0 ? `(?:${patterns.join('|')})` : '(?!)';
}

/** Maps `match`, found in `foldedText`, to its range in the source text. */
export function toReplacement(
  match: RegExpExecArray,
  { sourceIndexes, sourceLength }: FoldedText,
  placeholder: string,
): Replacement {
  return {
    startIndex: sourceIndexes[match.index] ?? sourceLength,
    endIndex: sourceIndexes[match.index + match[0].length] ?? sourceLength,
    placeholder,
  };
}
