import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAllDataDialog } from '@components/DeleteAllDataDialog';
import { Button, SheetContent, TextButton } from '@components/ui';
import { SparklesIcon } from '@components/ui/icons';
import { useSheet } from '@context/SheetContext';
import { useTheme } from '@context/ThemeContext';
import type { AiConsent } from '@domain/profile';

export function ConsentSheet({ consent }: { consent: AiConsent }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { closeSheet, openSheet } = useSheet();
  return (
    <SheetContent
      icon={SparklesIcon}
      title={t('settings.aiConsent')}
      body={t(`settings.aiConsentBody.${consent}`)}
    >
      <Button label={t('common.done')} onPress={closeSheet} />
      <TextButton
        label={t('deleteData.action')}
        color={theme.error.text}
        onPress={() => openSheet(<DeleteAllDataDialog />)}
      />
    </SheetContent>
  );
}
