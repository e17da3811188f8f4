import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@components/ui';
import { ZONE_ICONS } from '@components/zoneIcons';
import { useTheme } from '@context/ThemeContext';
import { ZONES } from '@domain/zone';
import { SPACING } from '@theme/layout';

import { getPeriodStartStyle } from './periodStartStyle';

const START_SOURCES = ['logged', 'estimated'] as const;

export function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  // Screen readers skip the legend, because each day's label names its zone.
  return (
    <View aria-hidden style={styles.legend}>
      {ZONES.map((zone) => (
        <View key={zone} style={styles.item}>
          <IconTile icon={ZONE_ICONS[zone]} tone={theme.zone[zone]} size={22} />
          <Text variant="caption">{t(`zone.${zone}.name`)}</Text>
        </View>
      ))}
      {START_SOURCES.map((source) => (
        <View key={source} style={styles.item}>
          <View style={[styles.circle, getPeriodStartStyle(source, theme)]} />
          <Text variant="caption">{t(`calendar.${source}Start`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.sm,
  },
  item: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, maxWidth: '100%' },
  circle: { borderRadius: 7, height: 14, width: 14 },
});
