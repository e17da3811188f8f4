import type { ViewStyle } from 'react-native';

import type { Theme } from '@theme/colors';

export const DAY_MARKERS = ['today', 'logged', 'estimated'] as const;

/** The markers differ in shape as well as in colour. */
export function getDayMarkerStyle(marker: (typeof DAY_MARKERS)[number], theme: Theme): ViewStyle {
  const periodColor = theme.zone.period.text;
  switch (marker) {
    case 'today':
      return { backgroundColor: theme.brand.text, borderRadius: '50%' };
    case 'logged':
      return { backgroundColor: periodColor, borderRadius: '32%' };
    case 'estimated':
      return {
        borderColor: periodColor,
        borderRadius: '32%',
        borderStyle: 'dashed',
        borderWidth: 1.5,
      };
  }
}
