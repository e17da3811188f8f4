import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@components/ui';
import { ZONE_ICONS } from '@components/zoneIcons';
import { useTheme } from '@context/ThemeContext';
import { ZONES } from '@domain/zone';
import { SPACING } from '@theme/layout';

import { DAY_MARKERS, getDayMarkerStyle } from './dayMarker';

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
      {DAY_MARKERS.map((marker) => (
        <View key={marker} style={styles.item}>
          <View style={[styles.marker, getDayMarkerStyle(marker, theme)]} />
          <Text variant="caption">
            {marker === 'today' ? t('common.today') : t(`calendar.${marker}Start`)}
          </Text>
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
  marker: { height: 14, width: 14 },
});
