import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipGroup, SheetContent, TextButton, TextField } from '@components/ui';
import { useActions } from '@context/AppStoreContext';
import { useSheet } from '@context/SheetContext';
import { useSnackbar } from '@context/SnackbarContext';
import { useTheme } from '@context/ThemeContext';
import { useDiscardConfirmation } from '@context/UnsavedTextContext';
import { type Favourite, FAVOURITE_CATEGORIES, type FavouriteError } from '@domain/favourite';
import { normalizeLine } from '@domain/text';
import { useTask } from '@hooks/useTask';

import { CATEGORY_ICONS } from '../categoryIcons';
import { describeFavouriteError } from '../describeFavouriteError';

/** Edits `favourite`, or adds a new one without it. */
export function FavouriteSheet({ favourite }: { favourite?: Favourite }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { addFavourite, deleteFavourite, saveFavourite } = useActions();
  const { closeSheet } = useSheet();
  const showSnackbar = useSnackbar();
  const initialLabel = favourite?.label ?? '';
  const [label, setLabel] = useState(initialLabel);
  // The templates of `other` suit any label, so it is the safe default.
  const [category, setCategory] = useState(favourite?.category ?? 'other');
  const [error, setError] = useState<FavouriteError | null>(null);
  useDiscardConfirmation(label !== initialLabel);

  const [submitForm, isSaving] = useTask(async () => {
    const saveError = await (favourite
      ? saveFavourite({ ...favourite, category, label })
      : addFavourite({ category, label, presetId: null }));
    setError(saveError);
    if (saveError === null) {
      closeSheet();
      showSnackbar({ text: t('favourites.saved', { label: normalizeLine(label) }) });
    }
  });

  const [restoreFavourite] = useTask(async (deletedFavourite: Favourite) => {
    const restoreError = await saveFavourite(deletedFavourite);
    if (restoreError !== null) {
      showSnackbar({ text: describeFavouriteError(restoreError, t) });
    }
  });

  const [deleteWithUndo] = useTask(async (deletedFavourite: Favourite) => {
    await deleteFavourite(deletedFavourite.id);
    closeSheet();
    showSnackbar({
      text: t('favourites.removed', { label: deletedFavourite.label }),
      action: { label: t('common.undo'), onPress: () => restoreFavourite(deletedFavourite) },
    });
  });

  return (
    <SheetContent title={favourite ? t('favourites.editTitle') : t('favourites.addTitle')}>
      <TextField
        label={t('favourites.label')}
        placeholder={t('favourites.placeholder')}
        value={label}
        errorText={error && describeFavouriteError(error, t)}
        autoCapitalize="none"
        autoFocus={favourite === undefined}
        returnKeyType="done"
        onChangeText={(text) => {
          setLabel(text);
          setError(null);
        }}
      />
      <ChipGroup role="radiogroup" aria-label={t('favourites.categoryLabel')}>
        {FAVOURITE_CATEGORIES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`favourites.category.${option}`)}
            icon={CATEGORY_ICONS[option]}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipGroup>
      <Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
      {favourite && (
        <TextButton
          label={t('common.delete')}
          color={theme.error.text}
          onPress={() => deleteWithUndo(favourite)}
        />
      )}
    </SheetContent>
  );
}
