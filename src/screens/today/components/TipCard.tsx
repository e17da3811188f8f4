import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, ButtonRow, Card, Text, TextButton } from '@components/ui';
import { CheckIcon, CircleCheckIcon, ShuffleIcon, SparklesIcon } from '@components/ui/icons';
import { useActions } from '@context/AppStoreContext';
import { useTheme } from '@context/ThemeContext';
import { useChangeAnnouncement } from '@hooks/useChangeAnnouncement';
import { useTask } from '@hooks/useTask';
import { RADIUS, SPACING } from '@theme/layout';

import type { DailyTipView } from '../useDailyTip';

interface TipCardProps extends DailyTipView {
  isChoosing: boolean;
  onChooseAnother(): void;
}

export function TipCard({
  tip,
  reason,
  isDone,
  isChoosing,
  onChooseAnother,
}: TipCardProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [setTipDone] = useTask(useActions().setTipDone);
  useChangeAnnouncement(isDone ? t('tip.done') : tip.text);

  return (
    <Card isHero>
      <View style={styles.texts}>
        <View style={styles.header}>
          <Text variant="label" role="heading" color={theme.brand.text}>
            {t('tip.title')}
          </Text>
          {tip.source === 'ai' && (
            <View style={styles.badge}>
              <Badge label={t('tip.aiLabel')} icon={SparklesIcon} tone={theme.premium} />
            </View>
          )}
        </View>
        <Text variant="action" testID="tip-text">
          {tip.text}
        </Text>
        <Text variant="secondary">{reason}</Text>
      </View>
      {isDone ? (
        <View style={[styles.doneRow, { backgroundColor: theme.brand.tint }]}>
          <CircleCheckIcon color={theme.brand.text} size={20} />
          <Text variant="secondaryStrong" style={styles.doneText}>
            {t('tip.done')}
          </Text>
          <TextButton label={t('common.undo')} onPress={() => setTipDone(tip, false)} />
        </View>
      ) : (
        <ButtonRow>
          <Button
            label={t('tip.markDone')}
            icon={CheckIcon}
            isCompact
            onPress={() => setTipDone(tip, true)}
          />
          <Button
            label={t('tip.another')}
            icon={ShuffleIcon}
            variant="outlined"
            isCompact
            isBusy={isChoosing}
            onPress={onChooseAnother}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 6 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  // The badge arrives later than the card, and must not move the text.
  badge: { marginVertical: -6 },
  doneRow: {
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    columnGap: SPACING.sm,
    flexDirection: 'row',
    paddingHorizontal: SPACING.md,
  },
  doneText: { flexGrow: 1 },
});
