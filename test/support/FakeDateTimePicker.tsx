import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import type { DateTimePicker, PickerOptions } from '@services/DateTimePicker';

import { pressButton } from './userActions';

const INLINE_PICKER_TEST_ID = 'inline-picker';

function InlinePicker(options: PickerOptions) {
  return <View {...options} testID={INLINE_PICKER_TEST_ID} />;
}

/** Like the native picker, it is an inline view on iOS and a system dialog on Android. */
export class FakeDateTimePicker {
  private dialogOptions: PickerOptions | null = null;

  readonly dependency: DateTimePicker =
    Platform.OS === 'ios'
      ? { presentation: 'inline', InlinePicker }
      : {
          presentation: 'dialog',
          openDialog: (options) => (this.dialogOptions = options),
          closeDialog: () => (this.dialogOptions = null),
        };

  /** Returns the options of the open picker. Throws if none is open. */
  getOptions(): PickerOptions {
    return this.dialogOptions ?? screen.getByTestId(INLINE_PICKER_TEST_ID).props;
  }

  /** Selects and confirms `localDateTime` ('YYYY-MM-DDTHH:mm') in the open picker. */
  async selectValue(localDateTime: string): Promise<void> {
    const value = new Date(localDateTime);
    if (Platform.OS === 'ios') {
      await fireEventAsync(screen.getByTestId(INLINE_PICKER_TEST_ID), 'change', value);
      await pressButton('Done');
    } else {
      const { onChange } = this.getOptions();
      this.dialogOptions = null;
      await act(async () => onChange(value));
    }
  }
}
