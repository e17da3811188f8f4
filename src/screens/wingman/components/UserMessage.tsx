import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/ui';
import { useTheme } from '@context/ThemeContext';
import type { ChatMessage, FailureCause } from '@domain/chat';
import { SPACING } from '@theme/layout';

import { FailureNotice } from './FailureNotice';

interface UserMessageProps {
  message: ChatMessage;
  failureCause: FailureCause | null;
}

export function UserMessage({ message, failureCause }: UserMessageProps): ReactElement {
  const theme = useTheme();
  return (
    <View>
      <View style={[styles.bubble, { backgroundColor: theme.brand.text }]}>
        <Text selectable color={theme.onBrand}>
          {message.body}
        </Text>
      </View>
      {failureCause !== null && (
        <FailureNotice key={message.id} message={message} cause={failureCause} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 6,
    borderRadius: 22,
    maxWidth: '88%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
