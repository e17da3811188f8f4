import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface TouchableProps extends AccessibilityProps {
  children: ReactNode;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESS_TIMING = { duration: 150 };

/** A button surface that scales down while it is pressed. */
export function Touchable({
  isDisabled = false,
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={isDisabled}
      style={[style, scaleStyle]}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
    />
  );
}
