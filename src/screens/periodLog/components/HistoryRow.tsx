import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, TextButton } from '@components/ui';
import { EllipsisIcon } from '@components/ui/icons';
import { usePartnerData } from '@context/PartnerDataContext';
import { useSheet } from '@context/SheetContext';
import { useTheme } from '@context/ThemeContext';
import { type CalendarDate, getDaysBetween } from '@domain/calendarDate';
import { CYCLE_LENGTH_RANGE } from '@domain/cycleLengths';
import { getMissedStartDate, type PeriodStart } from '@domain/periodStart';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { usePickers } from '@hooks/usePickers';
import { useToday } from '@hooks/useToday';
import { RADIUS, SPACING } from '@theme/layout';

import type { PeriodDraft } from '../periodDraft';
import { EntryOptionsSheet } from './EntryOptionsSheet';

interface HistoryRowProps {
  periodStart: PeriodStart;
  /** Undefined for the current cycle. */
  nextStartDate: CalendarDate | undefined;
  /** Called when the user has picked a new date for this entry, or the date of a missed start. */
  onStartDraft(draft: PeriodDraft): void;
}

/** Memoized, because the form above the history renders again with each change of its draft. */
export const HistoryRow = memo(function MemoizedHistoryRow({
  periodStart,
  nextStartDate,
  onStartDraft,
}: HistoryRowProps): ReactElement {
  const { startDate } = periodStart;
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();
  const { formatShortDate } = useDateFormatter();
  const { pickDate } = usePickers();
  const { openSheet } = useSheet();
  const { cycleLength, periodLength } = usePartnerData().cycle;

  const isCurrent = nextStartDate === undefined;
  const dayCount = isCurrent
    ? getDaysBetween(startDate, today) + 1
    : getDaysBetween(startDate, nextStartDate);
  const barDayCount = Math.min(Math.max(dayCount, periodLength), CYCLE_LENGTH_RANGE.max);
  const missedDate = isCurrent ? null : getMissedStartDate(startDate, nextStartDate, cycleLength);
  const date = formatShortDate(startDate);

  function pickDraftDate(initialDate: CalendarDate, editedStart: PeriodStart | null): void {
    pickDate({
      title: t('periodLog.question'),
      date: initialDate,
      onPick: (pickedDate) => onStartDraft({ date: pickedDate, editedStart }),
    });
  }

  function openOptions(): void {
    openSheet(
      <EntryOptionsSheet
        periodStart={periodStart}
        onChangeDate={() => pickDraftDate(startDate, periodStart)}
      />,
    );
  }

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
          onPress={openOptions}
        />
      </View>
      {missedDate !== null && (
        <View style={[styles.labels, styles.missedStart, { backgroundColor: theme.surfaceMuted }]}>
          <Text variant="secondary">{t('periodLog.missed')}</Text>
          <TextButton
            label={t('periodLog.addMissed')}
            onPress={() => pickDraftDate(missedDate, null)}
          />
        </View>
      )}
    </View>
  );
});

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
