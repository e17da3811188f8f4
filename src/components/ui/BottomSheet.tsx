import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@context/ThemeContext';
import { useAndroidBack } from '@hooks/useAndroidBack';
import { RADIUS, SPACING } from '@theme/layout';

interface BottomSheetProps {
  children: ReactNode;
  onDismiss(): void;
}

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const EXIT_ANIMATION = FadeOut.duration(150);

/** Slides up over the app. A drag, a tap on the scrim or Android's back dismisses it. */
export function BottomSheet({ children, onDismiss }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);
  const sheetPosition = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimOpacity = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  useAndroidBack(onDismiss);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      offset.set(withTiming(0));
    },
  });

  function handleScrimPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onDismiss();
    }
  }

  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onDismiss}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }, scrimOpacity]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          style={[styles.fill, { minHeight: insets.top + SPACING.xl }]}
          onPress={handleScrimPress}
        />
        <Animated.View
          style={[
            styles.sheet,
            { backgroundColor: theme.surface, paddingBottom: insets.bottom },
            sheetPosition,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.dragArea}>
              <View style={[styles.handle, { backgroundColor: theme.border }]} />
            </View>
          </GestureDetector>
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.hero, borderTopRightRadius: RADIUS.hero, flexShrink: 1 },
  dragArea: { alignItems: 'center', height: 36, paddingTop: SPACING.md },
  handle: { borderRadius: RADIUS.pill, height: 5, width: 40 },
});
