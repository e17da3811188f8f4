import moment from 'moment';

import { type CalendarDate, toMoment } from '@domain/calendarDate';
import { capitalizeText } from '@domain/text';

import { type Language, LOCALES } from './languages';

type DateFormat = keyof typeof LOCALES.en.ui.dateFormat;

export interface DateFormatter {
  formatDate(date: CalendarDate, format: DateFormat): string;
  /** Formats the day and month, with the year if it differs from the year of `today`. */
  formatShortDate(date: CalendarDate): string;
  formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string;
  /** Formats `time` ('HH:mm') in the phone's clock format. */
  formatTime(time: string): string;
}

export function createDateFormatter(
  language: Language,
  today: CalendarDate,
  is24Hour: boolean,
): DateFormatter {
  const { momentLocale, ui } = LOCALES[language];

  function formatDate(date: CalendarDate, format: DateFormat): string {
    return capitalizeText(toMoment(date).locale(momentLocale).format(ui.dateFormat[format]));
  }

  return {
    formatDate,
    formatShortDate(date) {
      const isCurrentYear = toMoment(date).year() === toMoment(today).year();
      return formatDate(date, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
    },
    formatDateRange(startDate, endDate) {
      const endText = formatDate(endDate, 'dayMonth');
      if (startDate === endDate) {
        return endText;
      }
      const isSameMonth = toMoment(startDate).isSame(toMoment(endDate), 'month');
      return `${formatDate(startDate, isSameMonth ? 'day' : 'dayMonth')} – ${endText}`;
    },
    formatTime(time) {
      return moment
        .utc(time, 'HH:mm')
        .locale(momentLocale)
        .format(is24Hour ? 'HH:mm' : 'h:mm A');
    },
  };
}
