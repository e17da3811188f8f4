import * as z from 'zod';

import { type Language, LOCALES } from '@i18n/languages';

import { MAX_FAVOURITE_COUNT, MAX_FAVOURITE_LABEL_LENGTH } from './limits';
import { getComparisonKey, normalizeLine } from './text';

export const PRESET_CATEGORIES = ['food', 'drink', 'comfort', 'activity'] as const;
export const FAVOURITE_CATEGORIES = [...PRESET_CATEGORIES, 'other'] as const;

export type PresetCategory = (typeof PRESET_CATEGORIES)[number];
export type FavouriteCategory = (typeof FAVOURITE_CATEGORIES)[number];

export const favouriteSchema = z.object({
  id: z.string(),
  category: z.enum(FAVOURITE_CATEGORIES),
  label: z.string().min(1),
  /** A key of `presets.<category>` in ui.json, or null for a typed favourite. */
  presetId: z.string().nullable(),
  createdAt: z.string(),
});

export type Favourite = z.infer<typeof favouriteSchema>;
export type FavouriteInput = Pick<Favourite, 'category' | 'label' | 'presetId'>;
export type FavouriteError = 'empty' | 'tooLong' | 'duplicate' | 'limitReached';

/** Returns the labels of a category's presets by preset id, as they read inside a sentence. */
export function getPresetLabels(
  category: PresetCategory,
  language: Language,
): Record<string, string> {
  return LOCALES[language].ui.presets[category];
}

/** Returns a preset's label in `language`, and a typed label as it was typed. */
export function getFavouriteLabel(favourite: Favourite, language: Language): string {
  const { category, label, presetId } = favourite;
  if (presetId === null || category === 'other') {
    return label;
  }
  return getPresetLabels(category, language)[presetId] ?? label;
}

/** Returns the reason that `typedLabel` cannot be stored beside `otherFavourites`, or null. */
export function validateFavouriteLabel(
  typedLabel: string,
  otherFavourites: Favourite[],
  language: Language,
): FavouriteError | null {
  const label = normalizeLine(typedLabel);
  if (label === '') {
    return 'empty';
  }
  if (label.length > MAX_FAVOURITE_LABEL_LENGTH) {
    return 'tooLong';
  }
  const key = getComparisonKey(label);
  if (
    otherFavourites.some((other) => getComparisonKey(getFavouriteLabel(other, language)) === key)
  ) {
    return 'duplicate';
  }
  return otherFavourites.length >= MAX_FAVOURITE_COUNT ? 'limitReached' : null;
}
