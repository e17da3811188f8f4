import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, IconTile, Text, Touchable } from '@components/ui';
import { ZONE_ICONS } from '@components/zoneIcons';
import { ZoneSurface } from '@components/ZoneSurface';
import { usePartnerData } from '@context/PartnerDataContext';
import { useTheme } from '@context/ThemeContext';
import type { Zone } from '@domain/zone';
import { getZoneOccurrence } from '@domain/zoneOccurrence';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { useToday } from '@hooks/useToday';
import { SPACING } from '@theme/layout';

/** At font scale 1. Large text widens the cards until each has its own row. */
const MIN_CARD_WIDTH = 130;

export function ZoneCard({ zone }: { zone: Zone }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { formatDateRange } = useDateFormatter();
  const occurrence = getZoneOccurrence(usePartnerData().cycle, zone, useToday());
  const { fill, text } = theme.zone[zone];

  return (
    <Touchable
      style={[styles.touchable, { flexBasis: MIN_CARD_WIDTH * Math.max(1, fontScale) }]}
      onPress={() => navigation.navigate('ZoneDetail', { zone })}
    >
      <ZoneSurface
        zone={zone}
        style={[styles.card, occurrence?.isCurrent && { borderColor: fill }]}
      >
        <View style={styles.header}>
          <IconTile icon={ZONE_ICONS[zone]} tone={{ tint: theme.surface, text }} />
          {occurrence?.isCurrent && (
            <Badge label={t('zones.now')} tone={{ tint: text, text: theme.surface }} />
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t(`zone.${zone}.name`)}</Text>
          <Text variant="captionStrong" color={text}>
            {occurrence
              ? formatDateRange(occurrence.startDate, occurrence.endDate)
              : t('zones.noDays')}
          </Text>
          <Text variant="caption" color={theme.textSecondary}>
            {t(`zone.${zone}.tagline`)}
          </Text>
        </View>
      </ZoneSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, gap: SPACING.sm, padding: 14 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  texts: { gap: 2 },
});
