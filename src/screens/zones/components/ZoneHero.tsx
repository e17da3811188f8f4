import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@components/ui';
import { ZONE_ICONS } from '@components/zoneIcons';
import { ZoneSurface } from '@components/ZoneSurface';
import { usePartnerData } from '@context/PartnerDataContext';
import { useTheme } from '@context/ThemeContext';
import type { Zone } from '@domain/zone';
import { getZoneOccurrence, type ZoneOccurrence } from '@domain/zoneOccurrence';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { useToday } from '@hooks/useToday';

export function ZoneHero({ zone }: { zone: Zone }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { formatDateRange } = useDateFormatter();
  const occurrence = getZoneOccurrence(usePartnerData().cycle, zone, useToday());
  const { text } = theme.zone[zone];

  function describeOccurrence({
    startDate,
    endDate,
    firstDay,
    lastDay,
    isCurrent,
  }: ZoneOccurrence): string {
    const range = formatDateRange(startDate, endDate);
    const dates = isCurrent ? t('zones.currentRange', { range }) : t('zones.nextRange', { range });
    const days =
      firstDay === lastDay
        ? t('cycle.dayNumber', { day: firstDay })
        : t('zones.dayRange', { first: firstDay, last: lastDay });
    return `${dates} · ${days}`;
  }

  return (
    <ZoneSurface isHero zone={zone} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="title" role="heading">
            {t(`zone.${zone}.name`)}
          </Text>
          <Text variant="secondaryStrong" color={text}>
            {occurrence ? describeOccurrence(occurrence) : t('zones.noDays')}
          </Text>
        </View>
        <IconTile icon={ZONE_ICONS[zone]} tone={{ tint: theme.surface, text }} size={56} />
      </View>
      <Text variant="secondary">
        {occurrence ? t(`zone.${zone}.description`) : t('zones.noDaysBody')}
      </Text>
    </ZoneSurface>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  header: { flexDirection: 'row', gap: 8 },
  titles: { flex: 1 },
});
