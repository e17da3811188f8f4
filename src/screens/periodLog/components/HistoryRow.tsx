import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, TextButton } from '@components/ui';
import { EllipsisIcon } from '@components/ui/icons';
import { usePartnerData } from '@context/PartnerDataContext';
import { useTheme } from '@context/ThemeContext';
import { type CalendarDate, getDaysBetween } from '@domain/calendarDate';
import { CYCLE_LENGTH_RANGE } from '@domain/cycleLengths';
import { getMissedStartDate } from '@domain/periodStart';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { useToday } from '@hooks/useToday';
import { RADIUS, SPACING } from '@theme/layout';

interface HistoryRowProps {
  startDate: CalendarDate;
  /** Undefined for the current cycle. */
  nextStartDate: CalendarDate | undefined;
  onOpenOptions(): void;
  onAddMissedStart(likelyDate: CalendarDate): void;
}

export function HistoryRow({
  startDate,
  nextStartDate,
  onOpenOptions,
  onAddMissedStart,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();
  const { formatShortDate } = useDateFormatter();
  const { cycleLength, periodLength } = usePartnerData().cycle;

  const isCurrent = nextStartDate === undefined;
  const dayCount = isCurrent
    ? getDaysBetween(startDate, today) + 1
    : getDaysBetween(startDate, nextStartDate);
  const barDayCount = Math.min(Math.max(dayCount, periodLength), CYCLE_LENGTH_RANGE.max);
  const missedDate = isCurrent ? null : getMissedStartDate(startDate, nextStartDate, cycleLength);
  const date = formatShortDate(startDate);

  return (
    <View>
      <View style={styles.row}>
        <View accessible style={styles.cycle}>
          <View style={styles.labels}>
            <Text variant="bodyStrong">{date}</Text>
            <Text variant="secondary">
              {isCurrent ? t('periodLog.current') : t('common.dayCount', { count: dayCount })}
            </Text>
          </View>
          <View
            style={[
              styles.bar,
              {
                backgroundColor: theme.border,
                width: `${(barDayCount / CYCLE_LENGTH_RANGE.max) * 100}%`,
              },
            ]}
          >
            <View
              style={[
                styles.bar,
                {
                  backgroundColor: theme.zone.period.fill,
                  width: `${(periodLength / barDayCount) * 100}%`,
                },
              ]}
            />
          </View>
        </View>
        <IconButton
          icon={EllipsisIcon}
          label={t('periodLog.options', { date })}
          onPress={onOpenOptions}
        />
      </View>
      {missedDate !== null && (
        <View style={[styles.labels, styles.missedStart, { backgroundColor: theme.surfaceMuted }]}>
          <Text variant="secondary">{t('periodLog.missed')}</Text>
          <TextButton
            label={t('periodLog.addMissed')}
            onPress={() => onAddMissedStart(missedDate)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: 10,
  },
  cycle: { flex: 1, gap: SPACING.xs, paddingBottom: SPACING.xs },
  labels: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  bar: { borderRadius: RADIUS.pill, height: 8 },
  missedStart: {
    borderRadius: RADIUS.tile,
    marginBottom: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
  },
});
