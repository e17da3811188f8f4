import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthGrid } from '@components/MonthGrid';
import {
  type CalendarDate,
  toCalendarDate,
  toClockTime,
  toLocalInstant,
  toMoment,
} from '@domain/calendarDate';
import { getMonthStart } from '@domain/calendarMonth';
import { useDateFormatter } from '@hooks/useDateFormatter';
import type { PickerOptions } from '@services/DateTimePicker';

import { PickerCell } from './PickerCell';

export function DatePickerStandIn(options: PickerOptions): ReactElement {
  const { formatDate } = useDateFormatter();
  const selectedDate = toCalendarDate(options.value);
  const minimumDate = options.minimumDate && toCalendarDate(options.minimumDate);
  const maximumDate = options.maximumDate && toCalendarDate(options.maximumDate);
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));

  function renderCell(date: CalendarDate | null, index: number): ReactElement {
    if (date === null) {
      return <View key={index} style={styles.emptyCell} />;
    }
    return (
      <PickerCell
        key={index}
        text={String(toMoment(date).date())}
        label={formatDate(date, 'weekdayDayMonth')}
        isSelected={date === selectedDate}
        isDisabled={date < (minimumDate ?? date) || date > (maximumDate ?? date)}
        onPress={() => options.onChange(toLocalInstant(date, toClockTime(options.value)))}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <MonthGrid
        monthStart={monthStart}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        renderWeek={(dates) => dates.map(renderCell)}
        onMonthChange={setMonthStart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a month with six weeks, so the month buttons do not move.
  picker: { minHeight: 334 },
  emptyCell: { flex: 1 },
});
