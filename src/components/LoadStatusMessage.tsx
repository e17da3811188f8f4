import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSheet } from '@context/SheetContext';
import { useTheme } from '@context/ThemeContext';
import type { LoadStatus } from '@store/storeState';

import { DeleteAllDataDialog } from './DeleteAllDataDialog';
import { Button } from './ui/Button';
import { DownloadIcon, HardDriveIcon } from './ui/icons';
import { StateMessage } from './ui/StateMessage';
import { TextButton } from './ui/TextButton';

interface LoadStatusMessageProps {
  status: Exclude<LoadStatus, 'ready'>;
  onRetry(): void;
}

/** Stands in for content whose tables have not loaded. */
export function LoadStatusMessage({ status, onRetry }: LoadStatusMessageProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { openSheet } = useSheet();

  switch (status) {
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.spinner}>
          <ActivityIndicator aria-hidden color={theme.brand.text} />
        </View>
      );
    case 'newerVersion':
      return (
        <StateMessage
          icon={DownloadIcon}
          title={t('storage.newerVersionTitle')}
          body={t('storage.newerVersionBody')}
        />
      );
    case 'failed':
      return (
        <StateMessage
          icon={HardDriveIcon}
          title={t('storage.readFailedTitle')}
          body={t('storage.readFailedBody')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
          <TextButton
            label={t('deleteData.action')}
            color={theme.textSecondary}
            onPress={() => openSheet(<DeleteAllDataDialog />)}
          />
        </StateMessage>
      );
  }
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center' },
});
