import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, NavigationBar, Screen, StateMessage } from '@components/ui';
import { EllipsisIcon, MessageCircleHeartIcon } from '@components/ui/icons';
import { ZoneBadge } from '@components/ZoneBadge';
import { useStoreState } from '@context/AppStoreContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { useSheet } from '@context/SheetContext';
import { getCycleStatus } from '@domain/cycle';
import { useToday } from '@hooks/useToday';
import type { MainScreenProps } from '@navigation/routes';
import { SPACING } from '@theme/layout';

import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { ThreadOptionsSheet } from './components/ThreadOptionsSheet';

export function ThreadScreen({ navigation, route }: MainScreenProps<'Thread'>): ReactElement {
  const { threadId, initialDraft = '' } = route.params;
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { zone } = getCycleStatus(usePartnerData().cycle, useToday());
  const thread = useStoreState((state) =>
    state.tables.chatThreads.findLast(({ id }) => id === threadId),
  );
  const allMessages = useStoreState((state) => state.tables.chatMessages);
  const messages = useMemo(
    () => allMessages.filter((message) => message.threadId === threadId),
    [allMessages, threadId],
  );

  // The composer unmounts first, so a draft in a deleted chat causes no second question.
  const [isDeleted, setIsDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  function openOptions(): void {
    openSheet(
      <ThreadOptionsSheet
        thread={thread}
        onOpenHelp={() => navigation.navigate('Help')}
        onDeleted={() => setIsDeleted(true)}
      />,
    );
  }

  return (
    <Screen
      hasOwnScrolling={messages.length > 0}
      header={
        <>
          <NavigationBar
            title={thread?.title ?? t('wingman.newChat')}
            accessory={
              <IconButton icon={EllipsisIcon} label={t('wingman.options')} onPress={openOptions} />
            }
          />
          <View style={styles.zone}>
            <ZoneBadge zone={zone} />
          </View>
        </>
      }
      footer={
        !isDeleted && (
          <Composer
            threadId={threadId}
            initialDraft={initialDraft}
            isFirstMessage={messages.length === 0}
          />
        )
      }
    >
      {messages.length > 0 ? (
        <MessageList threadId={threadId} messages={messages} />
      ) : (
        <StateMessage
          icon={MessageCircleHeartIcon}
          title={t('wingman.threadTitle')}
          body={t('wingman.disclaimer')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  zone: { alignItems: 'center', paddingBottom: SPACING.sm },
});
