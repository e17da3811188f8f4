import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { dateTimePicker } from './dateTimePicker';

// Only the native modules are mocked, so the library's own validation runs.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
    reactNative.NativeModules[`RNC${name}`] = { open: jest.fn() };
  }
  return reactNative;
});

const SELECTED_DATE = new Date('2026-05-20T12:00:00Z');

function createOptions(overrides = {}) {
  return {
    mode: 'date',
    value: new Date('2026-05-28T12:00:00Z'),
    minimumDate: new Date('2026-03-03T00:00:00Z'),
    maximumDate: new Date('2026-06-01T23:59:59Z'),
    language: 'pt-BR',
    is24Hour: true,
    colorScheme: 'dark',
    onChange: jest.fn(),
    ...overrides,
  };
}

it("uses the platform's presentation", () => {
  expect(dateTimePicker.presentation).toBe(Platform.select({ ios: 'inline', android: 'dialog' }));
});

if (Platform.OS === 'android') {
  describe('openDialog', () => {
    const { RNCDatePicker, RNCTimePicker } = NativeModules;

    async function completeDialog(options, action) {
      const result = { action, timestamp: SELECTED_DATE.getTime(), utcOffset: 0 };
      RNCDatePicker.open.mockResolvedValue(result);
      RNCTimePicker.open.mockResolvedValue(result);
      dateTimePicker.openDialog(options);
      await new Promise(setImmediate);
    }

    it('opens the date dialog with its value and bounds', async () => {
      const options = createOptions();
      await completeDialog(options, 'dismissedAction');
      expect(RNCDatePicker.open.mock.lastCall[0]).toMatchObject({
        value: options.value.getTime(),
        minimumDate: options.minimumDate.getTime(),
        maximumDate: options.maximumDate.getTime(),
      });
    });

    it.each([true, false])('opens the time dialog with is24Hour %s', async (is24Hour) => {
      await completeDialog(createOptions({ mode: 'time', is24Hour }), 'dismissedAction');
      expect(RNCTimePicker.open.mock.lastCall[0]).toMatchObject({ is24Hour });
    });

    it('reports the confirmed value', async () => {
      const options = createOptions();
      await completeDialog(options, 'dateSetAction');
      expect(options.onChange.mock.calls).toEqual([[SELECTED_DATE]]);
    });

    it('reports nothing when the dialog is dismissed', async () => {
      const options = createOptions();
      await completeDialog(options, 'dismissedAction');
      expect(options.onChange).not.toHaveBeenCalled();
    });
  });
}

if (Platform.OS === 'ios') {
  describe('InlinePicker', () => {
    const { InlinePicker } = dateTimePicker;

    it('shows a spinner with its value and bounds', () => {
      const options = createOptions();
      render(<InlinePicker {...options} />);
      expect(screen.root.props).toMatchObject({
        displayIOS: 'spinner',
        mode: 'date',
        date: options.value.getTime(),
        minimumDate: options.minimumDate.getTime(),
        maximumDate: options.maximumDate.getTime(),
      });
    });

    it("shows dates in the app's language", () => {
      render(<InlinePicker {...createOptions({ language: 'pt-BR' })} />);
      expect(screen.root).toHaveProp('locale', 'pt-BR');
    });

    it.each([
      ['en', true, 'en-GB'],
      ['en', false, 'en-US'],
      ['pt-BR', false, 'pt-US'],
    ])('shows times in %s with is24Hour %s as %s', (language, is24Hour, expected) => {
      render(<InlinePicker {...createOptions({ mode: 'time', language, is24Hour })} />);
      expect(screen.root).toHaveProp('locale', expected);
    });

    it("follows the app's color scheme", () => {
      render(<InlinePicker {...createOptions({ colorScheme: 'dark' })} />);
      expect(screen.root).toHaveProp('themeVariant', 'dark');
    });

    it('is no wider than its container', () => {
      render(<InlinePicker {...createOptions()} />);
      expect(screen.root).toHaveStyle({ maxWidth: '100%' });
    });

    it('reports the selected value', () => {
      const options = createOptions();
      render(<InlinePicker {...options} />);
      fireEvent(screen.root, 'change', { nativeEvent: { timestamp: SELECTED_DATE.getTime() } });
      expect(options.onChange.mock.calls).toEqual([[SELECTED_DATE]]);
    });
  });
}
