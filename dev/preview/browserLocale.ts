import { getWeekStartByLocale } from 'weekstart';

import type { DeviceLocale } from '@services/DeviceLocale';

export const browserLocale: DeviceLocale = {
  getLanguageTags: () => [...navigator.languages],
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
  getFirstDayOfWeek: () => getWeekStartByLocale(navigator.language),
};
