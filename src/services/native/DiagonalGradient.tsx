import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type { LinearGradientProps } from '@services/LinearGradient';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function DiagonalGradient({ colors, style }: LinearGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.gradient, style]}
    />
  );
}

const styles = StyleSheet.create({
  // iOS draws the gradient as layer content, which follows a border radius only when clipped.
  gradient: { overflow: 'hidden' },
});
