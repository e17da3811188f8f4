import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';

import { deviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getLocales: jest.fn(),
  uses24HourClock: jest.fn(),
}));

it('returns the language tags in order of preference', () => {
  getLocales.mockReturnValue([{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }]);
  expect(deviceLocale.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});

it.each([true, false])('returns the 24-hour clock setting %s', (is24Hour) => {
  uses24HourClock.mockReturnValue(is24Hour);
  expect(deviceLocale.uses24HourClock()).toBe(is24Hour);
});

it.each([
  ['US', 0],
  ['GB', 1],
  ['EG', 6],
  ['ZZ', 1],
])('starts the week in region %s on day %i', (region, expected) => {
  getCountry.mockReturnValue(region);
  expect(deviceLocale.getFirstDayOfWeek()).toBe(expected);
});
