import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthGrid } from '@components/MonthGrid';
import { Card, Text } from '@components/ui';
import { usePartnerData } from '@context/PartnerDataContext';
import { useTheme } from '@context/ThemeContext';
import { addDays, type CalendarDate } from '@domain/calendarDate';
import { FORECAST_MONTH_COUNT, getCalendarDay, getMonthStart } from '@domain/calendarMonth';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { useToday } from '@hooks/useToday';
import { RADIUS, SPACING } from '@theme/layout';

import { describeCalendarDay } from '../describeCalendarDay';
import { CalendarCell } from './CalendarCell';
import { CalendarLegend } from './CalendarLegend';

export function ZoneCalendar(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { cycle, startDates } = usePartnerData();
  const [selectedDate, setSelectedDate] = useState(today);

  const selectedDay = getCalendarDay(cycle, startDates, selectedDate);
  const lastDay = getCalendarDay(cycle, startDates, addDays(getMonthStart(selectedDate, 1), -1));

  function renderWeek(dates: (CalendarDate | null)[]): ReactElement[] {
    const days = dates.map((date) =>
      date === null ? null : getCalendarDay(cycle, startDates, date),
    );
    const zones = days.map((day) => day?.position?.zone);
    return days.map((day, index) =>
      day === null ? (
        <View key={index} style={styles.emptyCell} />
      ) : (
        <CalendarCell
          key={index}
          day={day}
          isBandStart={zones[index - 1] !== zones[index]}
          isBandEnd={zones[index + 1] !== zones[index]}
          isToday={day.date === today}
          isSelected={day.date === selectedDate}
          onPress={() => setSelectedDate(day.date)}
        />
      ),
    );
  }

  return (
    <Card isHero style={styles.card}>
      <MonthGrid
        monthStart={getMonthStart(selectedDate)}
        minimumDate={startDates[0]}
        maximumDate={getMonthStart(today, FORECAST_MONTH_COUNT)}
        renderWeek={renderWeek}
        onMonthChange={(monthStart) =>
          setSelectedDate(monthStart === getMonthStart(today) ? today : monthStart)
        }
      />
      <View accessible style={[styles.details, { backgroundColor: theme.surfaceMuted }]}>
        <Text variant="secondaryStrong">{formatDate(selectedDate, 'weekdayDayMonth')}</Text>
        <Text variant="secondary">{describeCalendarDay(selectedDay, t)}</Text>
        {lastDay.isAfterNextCycle && <Text variant="caption">{t('calendar.lessCertain')}</Text>}
      </View>
      <CalendarLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  emptyCell: { flex: 1 },
  details: { borderRadius: RADIUS.control, paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
