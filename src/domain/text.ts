/** Control characters other than tab and newline, and unpaired surrogates. */
const UNPRINTABLE_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;

/** Returns typed text in NFC, without unprintable characters or surrounding whitespace. */
export function normalizeText(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, '').normalize('NFC').trim();
}

/** Like `normalizeText`, and collapses each run of whitespace to one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Returns a key that is equal for texts that differ only in case, spacing, accents or quotes. */
export function getComparisonKey(text: string): string {
  return normalizeLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .toUpperCase();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
