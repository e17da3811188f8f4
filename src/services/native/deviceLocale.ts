import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';

import type { DeviceLocale } from '@services/DeviceLocale';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  uses24HourClock,
  getFirstDayOfWeek: () => getWeekStartByRegion(getCountry()),
};
