import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import { DeleteAllDataDialog } from '@components/DeleteAllDataDialog';
import { LoadStatusMessage } from '@components/LoadStatusMessage';
import { Button, Screen, ScreenTitle, StateMessage } from '@components/ui';
import { LockIcon, MessageCircleHeartIcon, PlusIcon } from '@components/ui/icons';
import { useActions, useStoreState } from '@context/AppStoreContext';
import { useSheet } from '@context/SheetContext';
import { Paywall } from '@screens/paywall/Paywall';
import { selectIsAiAllowed } from '@store/selectors';

import { ExamplePrompts } from './components/ExamplePrompts';
import { ThreadList } from './components/ThreadList';
import { selectWingmanState } from './wingmanState';

export function WingmanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { loadChats } = useActions();
  const { openSheet } = useSheet();
  const wingmanState = useStoreState(selectWingmanState);
  const canStartChat = useStoreState(
    (state) => selectIsAiAllowed(state) && state.loadStatus.chat === 'ready',
  );

  function startChat(initialDraft?: string): void {
    navigation.navigate('Thread', { threadId: uuid.v4(), initialDraft });
  }

  const title = (
    <ScreenTitle title={t('tab.wingman')}>
      {canStartChat && (
        <Button label={t('wingman.newChat')} icon={PlusIcon} isCompact onPress={startChat} />
      )}
    </ScreenTitle>
  );

  switch (wingmanState) {
    case 'paywall':
      return (
        <Screen>
          <Paywall />
        </Screen>
      );
    case 'threads':
      return (
        <Screen hasOwnScrolling>
          <ThreadList title={title} />
        </Screen>
      );
    case 'empty':
      return (
        <Screen>
          {title}
          <StateMessage
            icon={MessageCircleHeartIcon}
            title={t('wingman.emptyTitle')}
            body={t('wingman.emptyBody')}
          />
          <ExamplePrompts onSelect={startChat} />
        </Screen>
      );
    case 'locked':
      return (
        <Screen>
          {title}
          <StateMessage
            icon={LockIcon}
            title={t('wingman.lockedTitle')}
            body={t('wingman.lockedBody')}
          >
            <Button
              label={t('deleteData.action')}
              variant="outlined"
              onPress={() => openSheet(<DeleteAllDataDialog />)}
            />
          </StateMessage>
        </Screen>
      );
    default:
      return (
        <Screen>
          {title}
          <LoadStatusMessage status={wingmanState} onRetry={loadChats} />
        </Screen>
      );
  }
}
