import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useStoreState } from '@context/AppStoreContext';
import type { CalendarDate } from '@domain/calendarDate';
import { getMonthStart, getMonthWeeks } from '@domain/calendarMonth';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { SPACING } from '@theme/layout';
import { LIMITED_FONT_SCALE } from '@theme/typography';

import { IconButton, Text } from './ui';
import { ChevronLeftIcon, ChevronRightIcon } from './ui/icons';

interface MonthGridProps {
  monthStart: CalendarDate;
  /** The months of these two dates are the first and the last that can be shown. */
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** Returns seven cells of equal width. A null date belongs to an adjacent month. */
  renderWeek(dates: (CalendarDate | null)[]): ReactElement[];
  onMonthChange(monthStart: CalendarDate): void;
}

export function MonthGrid({
  monthStart,
  minimumDate,
  maximumDate,
  renderWeek,
  onMonthChange,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const weeks = getMonthWeeks(
    monthStart,
    useStoreState((state) => state.firstDayOfWeek),
  );
  // The second week of every month has seven dates.
  const fullWeek = weeks[1]?.filter((date) => date !== null) ?? [];

  function showMonth(monthOffset: number): void {
    const nextMonthStart = getMonthStart(monthStart, monthOffset);
    AccessibilityInfo.announceForAccessibility(formatDate(nextMonthStart, 'monthYear'));
    onMonthChange(nextMonthStart);
  }

  return (
    <View>
      <View style={styles.row}>
        <Text
          variant="bodyStrong"
          role="heading"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.title}
        >
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('calendar.previousMonth')}
          isDisabled={minimumDate !== undefined && monthStart <= minimumDate}
          onPress={() => showMonth(-1)}
        />
        <IconButton
          icon={ChevronRightIcon}
          label={t('calendar.nextMonth')}
          isDisabled={maximumDate !== undefined && getMonthStart(monthStart, 1) > maximumDate}
          onPress={() => showMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {fullWeek.map((date, columnIndex) => (
          <Text
            key={columnIndex}
            variant="caption"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            isCentered
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} testID="calendar-week" style={styles.row}>
          {renderWeek(dates)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  title: { flex: 1, paddingLeft: SPACING.xs },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
});
