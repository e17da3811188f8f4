import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, Text } from '@components/ui';
import { useTheme } from '@context/ThemeContext';
import { toClockTime } from '@domain/calendarDate';
import { useDateFormatter } from '@hooks/useDateFormatter';
import type { PickerOptions } from '@services/DateTimePicker';
import { SPACING } from '@theme/layout';

import { PickerCell } from './PickerCell';

const COLUMN_COUNT = 6;

function createGrid(rowCount: number, step: number): number[][] {
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from(
      { length: COLUMN_COUNT },
      (_cell, index) => (rowIndex * COLUMN_COUNT + index) * step,
    ),
  );
}

const GRIDS = { hour: createGrid(4, 1), minute: createGrid(2, 5) };

export function TimePickerStandIn({ value, onChange }: PickerOptions): ReactElement {
  const theme = useTheme();
  const { formatTime } = useDateFormatter();

  function renderGrid(unit: 'hour' | 'minute'): ReactElement[] {
    return GRIDS[unit].map((amounts, rowIndex) => (
      <View key={rowIndex} style={styles.row}>
        {amounts.map((amount) => (
          <PickerCell
            key={amount}
            text={`${unit === 'minute' ? ':' : ''}${String(amount).padStart(2, '0')}`}
            label={`${unit} ${amount}`}
            isSelected={moment(value).get(unit) === amount}
            onPress={() => onChange(moment(value).set(unit, amount).toDate())}
          />
        ))}
      </View>
    ));
  }

  return (
    <View style={styles.picker}>
      <Text variant="numeral" color={theme.brand.text} isCentered>
        {formatTime(toClockTime(value))}
      </Text>
      <View>{renderGrid('hour')}</View>
      <Divider />
      <View>{renderGrid('minute')}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
});
