import type { TFunction } from 'i18next';

import type { FavouriteError } from '@domain/favourite';
import { MAX_FAVOURITE_COUNT, MAX_FAVOURITE_LABEL_LENGTH } from '@domain/limits';

export function describeFavouriteError(error: FavouriteError, t: TFunction): string {
  switch (error) {
    case 'empty':
      return t('favourites.emptyError');
    case 'tooLong':
      return t('common.tooLong', { limit: MAX_FAVOURITE_LABEL_LENGTH });
    case 'duplicate':
      return t('favourites.duplicateError');
    case 'limitReached':
      return t('favourites.limitError', { limit: MAX_FAVOURITE_COUNT });
  }
}
