import { type Language, LOCALES } from '@i18n/languages';

import type { FavouriteCategory } from './favourite';
import type { Zone } from './zone';

export interface TipTemplate {
  id: string;
  zone: Zone;
  /** The category that fills the `{favourite}` slot of `text`, or null if it has no slot. */
  category: FavouriteCategory | null;
  text: string;
  reason: string;
}

/** Every language has the same templates in the same order. */
export function getTemplates(language: Language): TipTemplate[] {
  return LOCALES[language].tips as TipTemplate[];
}

export function fillSlot(template: TipTemplate, label: string): string {
  // A replacer function keeps `$&` and similar patterns in `label` literal.
  return template.text.replace('{favourite}', () => label);
}
