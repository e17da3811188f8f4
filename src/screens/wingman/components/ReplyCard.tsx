import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ConfirmDialog, Text, TextButton } from '@components/ui';
import { FlagIcon } from '@components/ui/icons';
import { useActions } from '@context/AppStoreContext';
import { useSheet } from '@context/SheetContext';
import { useSnackbar } from '@context/SnackbarContext';
import { useTheme } from '@context/ThemeContext';
import type { ChatMessage } from '@domain/chat';
import { RADIUS, SPACING } from '@theme/layout';

import { CopyButton } from './CopyButton';

export function ReplyCard({ reply }: { reply: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { reportReply } = useActions();
  const { openSheet } = useSheet();
  const showSnackbar = useSnackbar();
  const sayLine = reply.sayLine ?? '';

  function confirmReport(): void {
    openSheet(
      <ConfirmDialog
        icon={FlagIcon}
        title={t('wingman.reportTitle')}
        body={t('wingman.reportBody')}
        confirmLabel={t('wingman.reportConfirm')}
        onConfirm={async () => {
          const isSent = await reportReply(reply);
          showSnackbar({ text: isSent ? t('wingman.reported') : t('wingman.reportFailed') });
        }}
      />,
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.section}>
        <Text variant="label">{t('wingman.approach')}</Text>
        <Text>{reply.approach}</Text>
      </View>
      <View style={[styles.section, styles.sayLine, { backgroundColor: theme.brand.tint }]}>
        <Text variant="label" color={theme.brand.text}>
          {t('wingman.sayLine')}
        </Text>
        <Text variant="bodyStrong">{t('common.quoted', { text: sayLine })}</Text>
        <View style={styles.buttons}>
          <CopyButton text={sayLine} />
          <TextButton
            label={t('wingman.report')}
            color={theme.textSecondary}
            onPress={confirmReport}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderBottomLeftRadius: 6, borderRadius: 22, marginRight: SPACING.xl },
  section: { gap: 6 },
  sayLine: { borderRadius: RADIUS.control, padding: 14 },
  buttons: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
});
