import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const RISE_DISTANCE = 12;
const TIMING = { duration: 260 };

/** Fades and raises its children on first appearance. Reanimated respects reduced motion. */
export function FadeInView({ children }: { children: ReactNode }): ReactElement {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
