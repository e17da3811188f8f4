import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@components/ui';
import { ZONE_ICONS } from '@components/zoneIcons';
import { useTheme } from '@context/ThemeContext';
import { toMoment } from '@domain/calendarDate';
import type { CalendarDay } from '@domain/calendarMonth';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { MIN_TOUCH_SIZE, RADIUS } from '@theme/layout';
import { LIMITED_FONT_SCALE } from '@theme/typography';

import { describeCalendarDay } from '../describeCalendarDay';
import { getDayMarkerStyle } from './dayMarker';

interface CalendarCellProps {
  day: CalendarDay;
  /** A band is a run of cells of one zone within a week. */
  isBandStart: boolean;
  isBandEnd: boolean;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

const BAND_HEIGHT = 38;
const BAND_RADIUS = BAND_HEIGHT / 2;

export function CalendarCell({
  day,
  isBandStart,
  isBandEnd,
  isToday,
  isSelected,
  onPress,
}: CalendarCellProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { formatDate } = useDateFormatter();

  const { date, position, periodStart } = day;
  const tone = position
    ? theme.zone[position.zone]
    : { tint: theme.surface, text: theme.textCaption };
  // The icon would overlap a start marker or the selection, and both already identify the zone.
  const hasIcon = isBandStart && !isSelected && periodStart === null;
  const ZoneIcon = position && hasIcon ? ZONE_ICONS[position.zone] : null;
  const marker = isToday && periodStart !== 'logged' ? 'today' : periodStart;
  const dateLabel = formatDate(date, 'weekdayDayMonth');
  const labelParts = [dateLabel, describeCalendarDay(day, t)];

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={(isToday ? [t('common.today'), ...labelParts] : labelParts).join(', ')}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
      onPress={onPress}
    >
      <View
        style={[
          styles.band,
          isBandStart && styles.bandStart,
          isBandEnd && styles.bandEnd,
          { backgroundColor: tone.tint },
        ]}
      >
        <View style={[styles.marker, marker && getDayMarkerStyle(marker, theme)]}>
          <Text
            variant="secondaryStrong"
            color={marker === 'logged' || marker === 'today' ? theme.surface : tone.text}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {toMoment(date).date()}
          </Text>
        </View>
        {isSelected && <View style={[styles.selection, { borderColor: theme.brand.text }]} />}
      </View>
      {ZoneIcon && (
        <View style={[styles.zoneIcon, { backgroundColor: theme.surface }]}>
          <ZoneIcon color={tone.text} size={11} strokeWidth={2.5} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  band: { alignItems: 'center', height: BAND_HEIGHT, justifyContent: 'center' },
  bandStart: { borderBottomLeftRadius: BAND_RADIUS, borderTopLeftRadius: BAND_RADIUS },
  bandEnd: { borderBottomRightRadius: BAND_RADIUS, borderTopRightRadius: BAND_RADIUS },
  marker: { alignItems: 'center', height: 28, justifyContent: 'center', width: 28 },
  selection: {
    borderRadius: BAND_RADIUS,
    borderWidth: 2,
    height: BAND_HEIGHT,
    position: 'absolute',
    width: BAND_HEIGHT,
  },
  zoneIcon: { borderRadius: RADIUS.pill, left: 0, padding: 2, position: 'absolute', top: 0 },
});
