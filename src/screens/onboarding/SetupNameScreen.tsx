import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PartnerNameField } from '@components/PartnerNameField';
import { Banner, Button } from '@components/ui';
import { ShieldCheckIcon } from '@components/ui/icons';
import { useTheme } from '@context/ThemeContext';
import { isPartnerNameTooLong, toPartnerName } from '@domain/profile';

import { Monogram } from './components/Monogram';
import { SetupStep } from './components/SetupStep';
import { useSetupDraft } from './SetupDraftContext';

export function SetupNameScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const [draft, updateDraft] = useSetupDraft();

  function openNextStep(): void {
    Keyboard.dismiss();
    navigation.navigate('SetupCycle');
  }

  return (
    <SetupStep
      step={1}
      title={t('setup.nameTitle')}
      body={t('setup.nameBody')}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={isPartnerNameTooLong(draft.typedName)}
          onPress={openNextStep}
        />
      }
    >
      <PartnerNameField
        value={draft.typedName}
        onChangeText={(typedName) => updateDraft({ typedName })}
        onSubmit={openNextStep}
      />
      <Banner icon={ShieldCheckIcon} tone={theme.brand} text={t('setup.namePrivacy')} />
      <Monogram name={toPartnerName(draft.typedName)} />
    </SetupStep>
  );
}
