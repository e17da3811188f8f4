import { PickerSheet } from '@components/PickerSheet';
import { useStoreState } from '@context/AppStoreContext';
import { useDependencies } from '@context/DependenciesContext';
import { useSheet } from '@context/SheetContext';
import { useTheme } from '@context/ThemeContext';
import {
  type CalendarDate,
  toCalendarDate,
  toClockTime,
  toLocalInstant,
} from '@domain/calendarDate';
import type { PickerOptions } from '@services/DateTimePicker';
import { selectLanguage } from '@store/selectors';

import { useToday } from './useToday';

interface DateRequest {
  title: string;
  date: CalendarDate;
  minimumDate?: CalendarDate;
  onPick(date: CalendarDate): void;
}

interface TimeRequest {
  title: string;
  /** In the format 'HH:mm'. */
  time: string;
  onPick(time: string): void;
}

interface Pickers {
  /** Offers no date after today. */
  pickDate(request: DateRequest): void;
  pickTime(request: TimeRequest): void;
}

/** A date without a daylight saving change, on which every time of day exists. */
const TIME_PICKER_DATE = '2026-01-15';

export function usePickers(): Pickers {
  const { dateTimePicker } = useDependencies();
  const { openSheet } = useSheet();
  const { colorScheme } = useTheme();
  const today = useToday();
  const language = useStoreState(selectLanguage);
  const is24Hour = useStoreState((state) => state.is24Hour);

  function openPicker(
    title: string,
    request: Omit<PickerOptions, 'language' | 'is24Hour' | 'colorScheme'>,
  ): void {
    const options = { ...request, language, is24Hour, colorScheme };
    if (dateTimePicker.presentation === 'dialog') {
      dateTimePicker.openDialog(options);
    } else {
      const { InlinePicker } = dateTimePicker;
      openSheet(<PickerSheet title={title} options={options} InlinePicker={InlinePicker} />);
    }
  }

  return {
    pickDate: ({ title, date, minimumDate, onPick }) =>
      openPicker(title, {
        mode: 'date',
        value: toLocalInstant(date < today ? date : today, '12:00'),
        minimumDate: minimumDate === undefined ? undefined : toLocalInstant(minimumDate, '00:00'),
        maximumDate: toLocalInstant(today, '23:59'),
        onChange: (value) => onPick(toCalendarDate(value)),
      }),
    pickTime: ({ title, time, onPick }) =>
      openPicker(title, {
        mode: 'time',
        value: toLocalInstant(TIME_PICKER_DATE, time),
        onChange: (value) => onPick(toClockTime(value)),
      }),
  };
}
