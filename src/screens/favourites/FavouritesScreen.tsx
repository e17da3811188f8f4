import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, CardList, ListRow, NavigationBar, Screen, Text } from '@components/ui';
import { LightbulbIcon, PencilIcon, PlusIcon } from '@components/ui/icons';
import { usePartnerData } from '@context/PartnerDataContext';
import { useSheet } from '@context/SheetContext';
import { useTheme } from '@context/ThemeContext';
import { type Favourite, PRESET_CATEGORIES } from '@domain/favourite';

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
  const listRef = useRef<FlashListRef<Favourite>>(null);
  const previousCount = useRef(customFavourites.length);

  // A new favourite is the first row below the presets, which is usually off the screen.
  useEffect(() => {
    const list = listRef.current;
    if (list && customFavourites.length > previousCount.current) {
      // scrollToIndex ignores the bottom padding, which leaves the row behind the snackbar.
      list.scrollToOffset({ offset: list.getFirstItemOffset(), animated: true });
    }
    previousCount.current = customFavourites.length;
  }, [customFavourites.length]);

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
        ref={listRef}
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
