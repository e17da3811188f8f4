import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, CardList, ListRow, NavigationBar, Screen, Text } from '@components/ui';
import { LightbulbIcon, PencilIcon, PlusIcon } from '@components/ui/icons';
import { usePartnerData } from '@context/PartnerDataContext';
import { useSheet } from '@context/SheetContext';
import { useTheme } from '@context/ThemeContext';
import { PRESET_CATEGORIES } from '@domain/favourite';

import { CATEGORY_ICONS } from './categoryIcons';
import { CategoryHeading } from './components/CategoryHeading';
import { FavouriteSheet } from './components/FavouriteSheet';
import { PresetChips } from './components/PresetChips';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { openSheet } = useSheet();
  const { favourites, profile } = usePartnerData();
  const name = profile.partnerName;
  const customFavourites = favourites.filter(({ presetId }) => presetId === null).reverse();

  const header = (
    <>
      <Text variant="secondary">
        {name === null ? t('favourites.intro') : t('favourites.introNamed', { name })}
      </Text>
      {PRESET_CATEGORIES.map((category) => (
        <PresetChips key={category} category={category} />
      ))}
      <CategoryHeading icon={CATEGORY_ICONS.other} title={t('favourites.custom')} />
      {customFavourites.length === 0 && (
        <Banner icon={LightbulbIcon} text={t('favourites.customEmpty')} />
      )}
    </>
  );

  return (
    <Screen
      hasOwnScrolling
      header={<NavigationBar title={t('favourites.title')} />}
      footer={
        <Button
          label={t('favourites.add')}
          icon={PlusIcon}
          variant="tinted"
          onPress={() => openSheet(<FavouriteSheet />)}
        />
      }
    >
      <CardList
        items={customFavourites}
        header={header}
        getKey={({ id }) => id}
        renderRow={(favourite) => (
          <ListRow
            icon={CATEGORY_ICONS[favourite.category]}
            title={favourite.label}
            value={t(`favourites.category.${favourite.category}`)}
            accessibilityHint={t('favourites.editTitle')}
            accessory={<PencilIcon color={theme.textCaption} size={18} />}
            onPress={() => openSheet(<FavouriteSheet favourite={favourite} />)}
          />
        )}
      />
    </Screen>
  );
}
