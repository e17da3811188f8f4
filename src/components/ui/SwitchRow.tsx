import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@context/ThemeContext';
import { RADIUS } from '@theme/layout';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_TRAVEL = 20;
const TIMING = { duration: 150 };

/** A row that is one switch, so its whole width is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const theme = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  const trackColor = isOn ? theme.brand.text : theme.switchTrack;
  const thumbColor = isOn ? theme.onBrand : theme.surface;

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      accessory={
        <View style={[styles.track, { backgroundColor: trackColor }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbPosition]} />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, padding: 3, width: 50 },
  thumb: { borderRadius: RADIUS.pill, height: 24, width: 24 },
});
