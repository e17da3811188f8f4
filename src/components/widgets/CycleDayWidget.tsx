import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import type { WidgetState } from '@domain/widgetSnapshot';
import { SPACING } from '@theme/layout';

import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { ZONE_ICONS } from '../zoneIcons';
import { ZoneSurface } from '../ZoneSurface';
import { getWidgetNotice } from './widgetNotice';

/** A preview of the small widget. It has a fixed size, so its text does not scale. */
export function CycleDayWidget({ state }: { state: WidgetState }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();

  if (state.kind !== 'entry') {
    const { icon, toneName, title, caption } = getWidgetNotice(state, t);
    return (
      <Card accessible isHero style={[styles.widget, styles.notice]}>
        <IconTile icon={icon} tone={theme[toneName]} />
        <Text variant="secondaryStrong" allowFontScaling={false} isCentered>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" allowFontScaling={false} isCentered>
            {caption}
          </Text>
        )}
      </Card>
    );
  }

  const { zone, zoneName, cycleDay, cycleLengthLabel } = state.entry;
  const ZoneIcon = ZONE_ICONS[zone];
  const color = theme.zone[zone].text;
  return (
    <ZoneSurface accessible isHero zone={zone} style={styles.widget}>
      <View style={styles.zoneLine}>
        <ZoneIcon color={color} size={18} />
        <Text variant="secondaryStrong" allowFontScaling={false} color={color}>
          {zoneName}
        </Text>
      </View>
      <View>
        <Text variant="secondary" allowFontScaling={false}>
          {state.dayLabel}
        </Text>
        <View style={styles.dayLine}>
          <Text variant="numeral" allowFontScaling={false} color={color}>
            {cycleDay}
          </Text>
          <Text variant="secondary" allowFontScaling={false}>
            {cycleLengthLabel}
          </Text>
        </View>
      </View>
    </ZoneSurface>
  );
}

const styles = StyleSheet.create({
  widget: { height: 164, justifyContent: 'space-between', width: 164 },
  notice: { alignItems: 'center', gap: SPACING.xs, justifyContent: 'center' },
  zoneLine: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  dayLine: { alignItems: 'baseline', flexDirection: 'row', gap: SPACING.xs },
});
