import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CycleDial } from '@components/CycleDial';
import { Text } from '@components/ui';
import type { CycleStatus } from '@domain/cycle';
import type { CycleLengths } from '@domain/cycleLengths';

interface DayDialProps {
  lengths: CycleLengths;
  status: CycleStatus;
  size: number;
}

/** The dial with the cycle day inside. The ring has a fixed size, so its text does not scale. */
export function DayDial({ lengths, status, size }: DayDialProps): ReactElement {
  const { t } = useTranslation();
  const day = status.cycleDay;
  const length = lengths.cycleLength;
  const label = status.isOverdue
    ? t('cycle.dayNumber', { day })
    : t('cycle.dayOfLength', { day, length });

  return (
    <View accessible role="img" aria-label={label}>
      <CycleDial lengths={lengths} position={status} size={size} strokeWidth={size * 0.075}>
        <Text variant="caption" allowFontScaling={false}>
          {t('cycle.day')}
        </Text>
        <Text variant="numeral" allowFontScaling={false}>
          {day}
        </Text>
        {!status.isOverdue && (
          <Text variant="caption" allowFontScaling={false}>
            {t('cycle.ofLength', { length })}
          </Text>
        )}
      </CycleDial>
    </View>
  );
}
