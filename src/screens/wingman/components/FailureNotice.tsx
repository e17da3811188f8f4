import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, TextButton } from '@components/ui';
import { CircleAlertIcon, WifiOffIcon } from '@components/ui/icons';
import { useActions, useStoreState } from '@context/AppStoreContext';
import { useSheet } from '@context/SheetContext';
import { useTheme } from '@context/ThemeContext';
import type { ChatMessage, FailureCause } from '@domain/chat';
import { useRestorePurchases } from '@hooks/useRestorePurchases';
import { useTask } from '@hooks/useTask';
import { selectIsPremium } from '@store/selectors';
import { SPACING } from '@theme/layout';

import { StorageFullDialog } from './StorageFullDialog';

interface FailureNoticeProps {
  message: ChatMessage;
  cause: FailureCause;
}

export function FailureNotice({ message, cause }: FailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const actions = useActions();
  const { openSheet } = useSheet();
  const isPremium = useStoreState(selectIsPremium);
  const [restorePurchases, isRestoring] = useRestorePurchases();
  const [retryMessage] = useTask(async () => {
    if ((await actions.retryMessage(message)) === 'storageFull') {
      openSheet(<StorageFullDialog openThreadId={message.threadId} />);
    }
  });
  const CauseIcon = cause === 'offline' ? WifiOffIcon : CircleAlertIcon;

  return (
    <View style={styles.notice}>
      <View style={styles.cause}>
        <CauseIcon color={theme.error.text} size={16} />
        <Text variant="caption" color={theme.error.text}>
          {t(`wingman.failure.${cause}`)}
        </Text>
      </View>
      <View style={styles.notice}>
        {cause === 'refused' && (
          <TextButton label={t('help.title')} onPress={() => navigation.navigate('Help')} />
        )}
        {cause === 'unauthorized' && (
          <TextButton
            label={t('paywall.restore')}
            isBusy={isRestoring}
            onPress={restorePurchases}
          />
        )}
        {cause !== 'refused' && isPremium && (
          <TextButton label={t('common.retry')} onPress={retryMessage} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '100%',
  },
  cause: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 6,
  },
});
