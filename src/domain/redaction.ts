import type { Language } from '@i18n/languages';

import { createDateFinder } from './dateRedaction';
import { createNameFinder } from './nameRedaction';
import { getFoldedTexts, type Replacement } from './redactionSearch';

interface RedactionOptions {
  /** The current name and the names stored before a rename. */
  partnerNames: readonly string[];
  language: Language;
}

/** Overlapping ranges share the placeholder of the first: "3 May" is a date even for May. */
function applyReplacements(text: string, replacements: Replacement[]): string {
  const sortedReplacements = [...replacements].sort(
    (left, right) => left.startIndex - right.startIndex || right.endIndex - left.endIndex,
  );
  let result = '';
  let nextIndex = 0;
  for (const { startIndex, endIndex, placeholder } of sortedReplacements) {
    if (startIndex >= nextIndex) {
      result += text.slice(nextIndex, startIndex) + placeholder;
    }
    nextIndex = Math.max(nextIndex, endIndex);
  }
  return result + text.slice(nextIndex);
}

/** Returns `redactText` bound to `options`. It builds its patterns once for any number of texts. */
export function createRedactor({
  partnerNames,
  language,
}: RedactionOptions): (text: string) => string {
  const findDates = createDateFinder(language);
  const findNames = createNameFinder(partnerNames, language);
  return (text) => {
    const foldedTexts = getFoldedTexts(text);
    return applyReplacements(text, [
      ...foldedTexts.flatMap(findDates),
      ...foldedTexts.flatMap(findNames),
    ]);
  };
}

/**
 * Replaces her names with "she" and typed dates with "[date]". All other text stays as typed.
 * The result can be longer than `text`.
 */
export function redactText(text: string, options: RedactionOptions): string {
  return createRedactor(options)(text);
}

export function containsPartnerName(
  text: string,
  { partnerNames, language }: RedactionOptions,
): boolean {
  return getFoldedTexts(text).flatMap(createNameFinder(partnerNames, language)).length > 0;
}
