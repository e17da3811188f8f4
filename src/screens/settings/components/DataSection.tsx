import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAllDataDialog } from '@components/DeleteAllDataDialog';
import { ListRow, ListSection, SwitchRow } from '@components/ui';
import { LockIcon, ShieldCheckIcon, SparklesIcon, TrashIcon } from '@components/ui/icons';
import { useActions } from '@context/AppStoreContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { useSheet } from '@context/SheetContext';
import { useSnackbar } from '@context/SnackbarContext';
import { useTheme } from '@context/ThemeContext';
import { useTask } from '@hooks/useTask';

import { ConsentSheet } from './ConsentSheet';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const { authenticateOwner, updateProfile } = useActions();
  const { openSheet } = useSheet();
  const showSnackbar = useSnackbar();
  const { aiConsent, appLockEnabled } = usePartnerData().profile;

  const [setLockEnabled] = useTask(async (isEnabled: boolean) => {
    const result = await authenticateOwner(t('settings.appLock'));
    if (result === 'unavailable' && isEnabled) {
      showSnackbar({ text: t('lock.unavailable') });
    } else if (result !== 'failed') {
      await updateProfile({ appLockEnabled: isEnabled });
    }
  });

  return (
    <ListSection title={t('settings.dataSection')}>
      <SwitchRow
        icon={LockIcon}
        title={t('settings.appLock')}
        subtitle={t('settings.appLockBody')}
        isOn={appLockEnabled}
        onChange={setLockEnabled}
      />
      <ListRow
        icon={SparklesIcon}
        title={t('settings.aiConsent')}
        value={t(`settings.aiConsentStatus.${aiConsent}`)}
        onPress={() => openSheet(<ConsentSheet consent={aiConsent} />)}
      />
      <ListRow
        icon={ShieldCheckIcon}
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={TrashIcon}
        tone={theme.error}
        title={t('deleteData.action')}
        accessory={null}
        onPress={() => openSheet(<DeleteAllDataDialog />)}
      />
    </ListSection>
  );
}
