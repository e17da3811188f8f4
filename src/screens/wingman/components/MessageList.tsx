import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card, Text } from '@components/ui';
import { useStoreState } from '@context/AppStoreContext';
import { useTheme } from '@context/ThemeContext';
import { type ChatMessage, getFailureCause, getMessageText } from '@domain/chat';
import { useChangeAnnouncement } from '@hooks/useChangeAnnouncement';
import { SPACING } from '@theme/layout';

import { ReplyCard } from './ReplyCard';
import { UserMessage } from './UserMessage';

interface MessageListProps {
  threadId: string;
  messages: ChatMessage[];
}

const SCROLL_BEHAVIOR = { autoscrollToBottomThreshold: 0.2, startRenderingFromBottom: true };

function getAnnouncement(lastMessage: ChatMessage, isAwaitingReply: boolean, t: TFunction): string {
  if (lastMessage.role === 'assistant') {
    return getMessageText(lastMessage);
  }
  const cause = getFailureCause(lastMessage, isAwaitingReply);
  return cause === null ? t('wingman.typing') : t(`wingman.failure.${cause}`);
}

function TypingIndicator(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Card style={styles.typingIndicator}>
      <ActivityIndicator aria-hidden color={theme.brand.text} />
      <Text variant="secondary">{t('wingman.typing')}</Text>
    </Card>
  );
}

export function MessageList({ threadId, messages }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const inFlightId = useStoreState((state) => state.inFlightMessageIds[threadId]);
  const lastMessage = messages.at(-1);
  const isAwaitingReply = inFlightId !== undefined && lastMessage?.id === inFlightId;
  useChangeAnnouncement(lastMessage ? getAnnouncement(lastMessage, isAwaitingReply, t) : null);

  // The list follows new messages only near its end, so sending from further up scrolls there.
  useEffect(() => {
    if (isAwaitingReply) {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }, [isAwaitingReply]);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item.role === 'user' ? (
            <UserMessage
              message={item}
              failureCause={getFailureCause(item, item.id === inFlightId)}
            />
          ) : (
            <ReplyCard reply={item} />
          )}
          {isAwaitingReply && item === lastMessage && <TypingIndicator />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  item: { gap: SPACING.md, paddingVertical: 6 },
  typingIndicator: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    flexDirection: 'row',
    maxWidth: '100%',
    paddingVertical: SPACING.md,
  },
});
