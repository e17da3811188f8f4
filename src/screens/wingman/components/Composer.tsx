import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, DiscardDialog, IconButton, InlineError, Text, TextInput } from '@components/ui';
import { ArrowUpIcon, CrownIcon } from '@components/ui/icons';
import { useActions, useStoreState } from '@context/AppStoreContext';
import { useSheet } from '@context/SheetContext';
import { MAX_MESSAGE_LENGTH } from '@domain/limits';
import { normalizeText } from '@domain/text';
import { useTask } from '@hooks/useTask';
import { selectIsPremium } from '@store/selectors';
import { MIN_TOUCH_SIZE, SPACING } from '@theme/layout';

import { StorageFullDialog } from './StorageFullDialog';

interface ComposerProps {
  threadId: string;
  initialDraft: string;
  isFirstMessage: boolean;
}

const COUNTER_MIN_LENGTH = MAX_MESSAGE_LENGTH - 100;

export function Composer({ threadId, initialDraft, isFirstMessage }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendMessage } = useActions();
  const { openSheet } = useSheet();
  const isPremium = useStoreState(selectIsPremium);
  const isAwaitingReply = useStoreState(
    (state) => state.inFlightMessageIds[threadId] !== undefined,
  );
  const [draft, setDraft] = useState(initialDraft);
  const { length } = normalizeText(draft);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  const [sendDraft] = useTask(async () => {
    const outcome = await sendMessage(threadId, draft);
    if (outcome === 'saved') {
      // The user can type on while the message is being stored.
      setDraft((text) => (text.startsWith(draft) ? text.slice(draft.length) : text));
    } else if (outcome === 'storageFull') {
      openSheet(<StorageFullDialog openThreadId={threadId} />);
    }
  });

  usePreventRemove(length > 0 && draft !== initialDraft, ({ data }) =>
    openSheet(<DiscardDialog onConfirm={() => navigation.dispatch(data.action)} />),
  );

  // The component stays mounted without Premium, so the draft is still there after a renewal.
  if (!isPremium) {
    return (
      <Button
        label={t('wingman.subscribeToContinue')}
        icon={CrownIcon}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <View style={styles.composer}>
      {length >= COUNTER_MIN_LENGTH && (
        <View style={styles.limitLine}>
          {isTooLong && <InlineError text={t('common.tooLong', { limit: MAX_MESSAGE_LENGTH })} />}
          <Text
            variant="caption"
            style={styles.counter}
          >{`${length} / ${MAX_MESSAGE_LENGTH}`}</Text>
        </View>
      )}
      <View style={styles.inputRow}>
        <TextInput
          multiline
          label={t('wingman.inputLabel')}
          placeholder={
            isFirstMessage ? t('wingman.firstPlaceholder') : t('wingman.followUpPlaceholder')
          }
          value={draft}
          autoFocus={isFirstMessage}
          isInvalid={isTooLong}
          style={styles.input}
          onChangeText={setDraft}
        />
        <IconButton
          icon={ArrowUpIcon}
          label={t('wingman.send')}
          variant="primary"
          isDisabled={length === 0 || isTooLong || isAwaitingReply}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.xs },
  limitLine: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  counter: { marginLeft: 'auto' },
  inputRow: { alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.sm },
  // A multiline input on iOS ignores paddingVertical.
  input: { flex: 1, maxHeight: 130, minHeight: MIN_TOUCH_SIZE, paddingBottom: 11, paddingTop: 11 },
});
