import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection } from '@components/ui';
import { LanguagesIcon, LayoutGridIcon, SunMoonIcon } from '@components/ui/icons';
import { useActions } from '@context/AppStoreContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { useSheet } from '@context/SheetContext';
import { APPEARANCES } from '@domain/profile';
import { LANGUAGES, LOCALES } from '@i18n/languages';

import { OptionsSheet } from './OptionsSheet';

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateProfile } = useActions();
  const { openSheet } = useSheet();
  const { profile } = usePartnerData();

  function chooseLanguage(): void {
    openSheet(
      <OptionsSheet
        title={t('settings.language')}
        options={LANGUAGES}
        selectedOption={profile.language}
        getLabel={(language) => LOCALES[language].nativeName}
        onSelect={(language) => updateProfile({ language })}
      />,
    );
  }

  function chooseAppearance(): void {
    openSheet(
      <OptionsSheet
        title={t('settings.appearance')}
        options={APPEARANCES}
        selectedOption={profile.appearance}
        getLabel={(appearance) => t(`settings.appearanceOption.${appearance}`)}
        onSelect={(appearance) => updateProfile({ appearance })}
      />,
    );
  }

  return (
    <ListSection title={t('settings.appSection')}>
      <ListRow
        icon={LanguagesIcon}
        title={t('settings.language')}
        value={LOCALES[profile.language].nativeName}
        onPress={chooseLanguage}
      />
      <ListRow
        icon={SunMoonIcon}
        title={t('settings.appearance')}
        value={t(`settings.appearanceOption.${profile.appearance}`)}
        onPress={chooseAppearance}
      />
      <ListRow
        icon={LayoutGridIcon}
        title={t('widget.title')}
        onPress={() => navigation.navigate('Widgets')}
      />
    </ListSection>
  );
}
