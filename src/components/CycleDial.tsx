import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@context/ThemeContext';
import type { CycleLengths } from '@domain/cycleLengths';
import { countDays, getZoneRanges, type Zone, ZONES } from '@domain/zone';

import { getArc, getArcPath, getMarkerAngle, type Ring } from './dialGeometry';

interface CycleDialProps {
  lengths: CycleLengths;
  size: number;
  strokeWidth: number;
  /** Without a position the dial has no marker and every arc has its full colour. */
  position?: { zone: Zone; cycleDay: number };
  /** Centred in the ring. */
  children?: ReactNode;
}

interface MarkerProps {
  ring: Ring;
  angle: number;
  zone: Zone;
}

const INACTIVE_ARC_OPACITY = 0.3;
const MARKER_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

function Marker({ ring: { size, strokeWidth }, angle, zone }: MarkerProps): ReactElement {
  const theme = useTheme();
  const rotation = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));
  useEffect(() => rotation.set(withTiming(angle, MARKER_TIMING)), [rotation, angle]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={size} height={size}>
        <Circle
          cx={size / 2}
          cy={strokeWidth}
          r={strokeWidth * 0.8}
          fill={theme.surface}
          stroke={theme.zone[zone].fill}
          strokeWidth={strokeWidth * 0.32}
        />
      </Svg>
    </Animated.View>
  );
}

/** A ring with one arc per zone, sized by its days. */
export function CycleDial({
  lengths,
  size,
  strokeWidth,
  position,
  children,
}: CycleDialProps): ReactElement {
  const theme = useTheme();
  const ring = { size, strokeWidth, cycleLength: lengths.cycleLength };
  const ranges = getZoneRanges(lengths);

  return (
    <View style={[styles.dial, { height: size, width: size }]}>
      <Svg width={size} height={size}>
        {ZONES.filter((zone) => countDays(ranges[zone]) > 0).map((zone) => (
          <Path
            key={zone}
            d={getArcPath(ring, getArc(ring, ranges[zone]))}
            fill="none"
            stroke={theme.zone[zone].fill}
            strokeLinecap="round"
            strokeOpacity={position && position.zone !== zone ? INACTIVE_ARC_OPACITY : 1}
            strokeWidth={strokeWidth}
          />
        ))}
      </Svg>
      {position && (
        <Marker
          ring={ring}
          angle={getMarkerAngle(ring, getArc(ring, ranges[position.zone]), position.cycleDay)}
          zone={position.zone}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated marker layer must not intercept touches beside the dial.
  dial: { pointerEvents: 'none' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
