import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WidgetState } from '@domain/widgetSnapshot';
import { WALLPAPER_TONE } from '@theme/colors';
import { RADIUS, SPACING } from '@theme/layout';

import { Text } from '../ui/Text';
import { ZONE_ICONS } from '../zoneIcons';
import { getWidgetNotice } from './widgetNotice';

/** A preview of the "Period in N days" widget. */
export function CountdownWidget({ state }: { state: WidgetState }): ReactElement {
  const { t } = useTranslation();
  const { icon: WidgetIcon, title } =
    state.kind === 'entry'
      ? { icon: ZONE_ICONS[state.entry.zone], title: state.entry.countdownLabel }
      : getWidgetNotice(state, t);

  return (
    <View style={styles.widget}>
      <WidgetIcon color={WALLPAPER_TONE.text} size={20} />
      <Text variant="bodyStrong" allowFontScaling={false} color={WALLPAPER_TONE.text}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    alignItems: 'center',
    backgroundColor: WALLPAPER_TONE.tint,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
