import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Divider, Text, TextButton } from '@components/ui';
import { ZoneBadge } from '@components/ZoneBadge';
import { usePartnerData } from '@context/PartnerDataContext';
import { type CycleStatus, getCycleStatus } from '@domain/cycle';
import { getLikelyStartRange } from '@domain/likelyStartRange';
import { getPeriodQuestion, type PeriodQuestion } from '@domain/periodQuestion';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { useToday } from '@hooks/useToday';
import { SPACING } from '@theme/layout';

import { DayDial } from './DayDial';
import { PeriodQuestionPanel } from './PeriodQuestionPanel';
import { WeekForecast } from './WeekForecast';

/** The suggestion to get ready appears on this many days before the estimated period. */
const PREPARATION_DAY_COUNT = 2;
/** At font scale 1. Larger text moves below the compact dial. */
const MIN_COMPACT_TEXT_WIDTH = 110;

function getCountdownText(
  status: CycleStatus,
  question: PeriodQuestion | null,
  t: TFunction,
): string {
  if (question?.kind === 'overdue') {
    const count = question.daysSinceExpected;
    return count === 0 ? t('cycle.notStarted') : t('cycle.late', { count });
  }
  const count = status.daysToNext;
  return status.zone === 'period'
    ? t('cycle.nextPeriodIn', { count })
    : t('cycle.periodIn', { count });
}

/** Memoized, because Today renders again whenever its tip changes. */
export const CycleCard = memo(function MemoizedCycleCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const { formatDateRange } = useDateFormatter();
  const { cycle, startDates } = usePartnerData();

  const status = getCycleStatus(cycle, today);
  const question = getPeriodQuestion(cycle, today);
  const countdownText = getCountdownText(status, question, t);
  const correctionLink = (
    <TextButton
      label={t('today.notRight')}
      onPress={() => navigation.navigate('LogPeriod', { initialDate: null })}
    />
  );

  if (question !== null) {
    return (
      <Card isHero>
        <View style={styles.compactSummary}>
          <DayDial lengths={cycle} status={status} size={Math.min(152, windowWidth * 0.4)} />
          <View style={[styles.compactTexts, { flexBasis: MIN_COMPACT_TEXT_WIDTH * fontScale }]}>
            <ZoneBadge zone={status.zone} />
            <Text variant="bodyStrong" style={styles.spacedText}>
              {countdownText}
            </Text>
            {correctionLink}
          </View>
        </View>
        <Divider />
        <PeriodQuestionPanel question={question} cycleDay={status.cycleDay} />
      </Card>
    );
  }

  const { startDate, endDate } = getLikelyStartRange(cycle, startDates, today);
  const isPeriodNear = status.daysToNext <= PREPARATION_DAY_COUNT;
  // The dial shrinks by the height of the extra line, so the estimate line stays on the screen.
  const dialSize = isPeriodNear ? 138 : 164;
  return (
    <Card isHero style={styles.card}>
      <View style={styles.summary}>
        <DayDial lengths={cycle} status={status} size={dialSize} />
        <ZoneBadge zone={status.zone} />
        <Text variant="bodyStrong" isCentered style={styles.spacedText}>
          {countdownText}
        </Text>
        <View style={styles.rangeLine}>
          <Text variant="secondary" isCentered>
            {t('today.likelyDates', { range: formatDateRange(startDate, endDate) })}
          </Text>
          {correctionLink}
        </View>
      </View>
      <Divider />
      <WeekForecast />
      {isPeriodNear && (
        <Text variant="caption" isCentered style={styles.spacedText}>
          {t('today.getReady')}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.md, paddingTop: SPACING.sm },
  summary: { alignItems: 'center' },
  spacedText: { marginTop: SPACING.sm, maxWidth: '100%' },
  rangeLine: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    // The link's touch target is taller than its text, and can overlap the countdown.
    marginTop: -10,
  },
  compactSummary: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  compactTexts: { alignItems: 'flex-start', flexGrow: 1, flexShrink: 1 },
});
