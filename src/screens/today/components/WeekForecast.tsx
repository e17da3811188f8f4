import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import uuid from 'react-native-uuid';

import { Text, Touchable } from '@components/ui';
import { ZONE_ICONS } from '@components/zoneIcons';
import { usePartnerData } from '@context/PartnerDataContext';
import { useTheme } from '@context/ThemeContext';
import { DAYS_PER_WEEK } from '@domain/calendarMonth';
import { getCyclePositions } from '@domain/cycle';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { useToday } from '@hooks/useToday';
import { RADIUS, SPACING } from '@theme/layout';

export function WeekForecast(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { cycle } = usePartnerData();

  const days = getCyclePositions(cycle, today, DAYS_PER_WEEK);
  const zoneChangeLabels = days
    .filter(({ zone }, index) => zone !== days[index - 1]?.zone)
    .map(({ date, zone }) => `${formatDate(date, 'weekdayDayMonth')}: ${t(`zone.${zone}.name`)}`);

  return (
    <Touchable
      accessibilityHint={t('today.weekAheadHint')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Zones', params: { calendarRequestId: uuid.v4() } })
      }
    >
      <View
        role="img"
        collapsable={false}
        aria-label={[t('today.weekAhead'), ...zoneChangeLabels].join('. ')}
        style={styles.week}
      >
        {days.map(({ date, zone }) => {
          const ZoneIcon = ZONE_ICONS[zone];
          const { fill, tint, text } = theme.zone[zone];
          const isToday = date === today;
          return (
            <View key={date} style={styles.day}>
              <Text variant={isToday ? 'captionStrong' : 'caption'} allowFontScaling={false}>
                {isToday ? t('today.weekToday') : formatDate(date, 'weekday')}
              </Text>
              <View
                style={[
                  styles.circle,
                  { backgroundColor: tint, borderColor: isToday ? fill : tint },
                ]}
              >
                <ZoneIcon color={text} size={16} />
              </View>
            </View>
          );
        })}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 10 },
  day: { alignItems: 'center', gap: SPACING.xs },
  circle: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    height: 34,
    justifyContent: 'center',
    width: 34,
  },
});
