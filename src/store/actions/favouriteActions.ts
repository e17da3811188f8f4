import {
  type Favourite,
  type FavouriteError,
  type FavouriteInput,
  validateFavouriteLabel,
} from '@domain/favourite';
import { normalizeLine } from '@domain/text';

import { selectLanguage } from '../selectors';
import type { StoreDependencies } from '../StoreDependencies';
import { createRowMetadata } from './createRowMetadata';

/** Saving resolves to the reason for a refusal, or to null once the favourite is stored. */
export interface FavouriteActions {
  addFavourite(input: FavouriteInput): Promise<FavouriteError | null>;
  /** Replaces the favourite with the same id, or inserts it again after a deletion. */
  saveFavourite(favourite: Favourite): Promise<FavouriteError | null>;
  deleteFavourite(id: string): Promise<void>;
}

export function createFavouriteActions({
  services,
  store,
  database,
}: StoreDependencies): FavouriteActions {
  async function saveFavourite(input: Favourite): Promise<FavouriteError | null> {
    const favourite = { ...input, label: normalizeLine(input.label) };
    let error: FavouriteError | null = null;

    await database.writeTables(({ favourites }) => {
      const otherFavourites = favourites.filter(({ id }) => id !== favourite.id);
      const language = selectLanguage(store.getState());
      error = validateFavouriteLabel(favourite.label, otherFavourites, language);
      if (error !== null) {
        return {};
      }
      const isNew = otherFavourites.length === favourites.length;
      return {
        favourites: isNew
          ? [...favourites, favourite]
          : favourites.map((row) => (row.id === favourite.id ? favourite : row)),
      };
    });
    return error;
  }

  return {
    saveFavourite,
    addFavourite(input) {
      return saveFavourite({ ...createRowMetadata(services.clock), ...input });
    },
    deleteFavourite(id) {
      return database.writeTables(({ favourites }) => ({
        favourites: favourites.filter((row) => row.id !== id),
      }));
    },
  };
}
