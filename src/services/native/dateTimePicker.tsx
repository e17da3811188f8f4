import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePicker, PickerOptions } from '@services/DateTimePicker';

function openDialog(options: PickerOptions): void {
  DateTimePickerAndroid.open({
    mode: options.mode,
    value: options.value,
    minimumDate: options.minimumDate,
    maximumDate: options.maximumDate,
    is24Hour: options.is24Hour,
    onValueChange: (_event, value) => options.onChange(value),
  });
}

function closeDialog(): void {
  DateTimePickerAndroid.dismiss('date');
  DateTimePickerAndroid.dismiss('time');
}

/** iOS has no `is24Hour` option: the locale's region selects the clock format. */
function getPickerLocale({ mode, language, is24Hour }: PickerOptions): string {
  if (mode === 'date') {
    return language;
  }
  const [languageCode] = language.split('-');
  return `${languageCode}-${is24Hour ? 'GB' : 'US'}`;
}

function InlinePicker(options: PickerOptions): ReactElement {
  return (
    <SystemPicker
      // Only the spinner follows `locale` reliably.
      display="spinner"
      mode={options.mode}
      value={options.value}
      minimumDate={options.minimumDate}
      maximumDate={options.maximumDate}
      locale={getPickerLocale(options)}
      themeVariant={options.colorScheme}
      onValueChange={(_event, value) => options.onChange(value)}
      style={styles.picker}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', InlinePicker }
    : { presentation: 'dialog', openDialog, closeDialog };

const styles = StyleSheet.create({
  // The native view overrides `width` with its own, which can exceed a 320-point screen.
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
