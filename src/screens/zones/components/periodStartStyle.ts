import type { ViewStyle } from 'react-native';

import type { Theme } from '@theme/colors';

/** A logged start is a filled circle and an estimated start a dashed one. */
export function getPeriodStartStyle(source: 'logged' | 'estimated', theme: Theme): ViewStyle {
  const color = theme.zone.period.text;
  return source === 'logged'
    ? { backgroundColor: color }
    : { borderColor: color, borderStyle: 'dashed', borderWidth: 1.5 };
}
