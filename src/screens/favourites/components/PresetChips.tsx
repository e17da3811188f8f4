import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@components/ui';
import { useActions } from '@context/AppStoreContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { useSnackbar } from '@context/SnackbarContext';
import { type FavouriteInput, getPresetLabels, type PresetCategory } from '@domain/favourite';
import { capitalizeText } from '@domain/text';
import { useTask } from '@hooks/useTask';

import { CATEGORY_ICONS } from '../categoryIcons';
import { describeFavouriteError } from '../describeFavouriteError';
import { CategoryHeading } from './CategoryHeading';

function PresetChip({ preset }: { preset: FavouriteInput }): ReactElement {
  const { t } = useTranslation();
  const { addFavourite, deleteFavourite } = useActions();
  const showSnackbar = useSnackbar();
  const favourite = usePartnerData().favourites.find(
    ({ presetId }) => presetId === preset.presetId,
  );

  const [togglePreset] = useTask(async () => {
    if (favourite) {
      await deleteFavourite(favourite.id);
      return;
    }
    const error = await addFavourite(preset);
    if (error !== null) {
      showSnackbar({ text: describeFavouriteError(error, t) });
    }
  });

  return (
    <Chip
      role="checkbox"
      label={capitalizeText(preset.label)}
      isSelected={favourite !== undefined}
      onPress={togglePreset}
    />
  );
}

export function PresetChips({ category }: { category: PresetCategory }): ReactElement {
  const { t } = useTranslation();
  const labels = getPresetLabels(category, usePartnerData().language);
  return (
    <>
      <CategoryHeading
        icon={CATEGORY_ICONS[category]}
        title={t(`favourites.category.${category}`)}
      />
      <ChipGroup>
        {Object.entries(labels).map(([presetId, label]) => (
          <PresetChip key={presetId} preset={{ category, label, presetId }} />
        ))}
      </ChipGroup>
    </>
  );
}
