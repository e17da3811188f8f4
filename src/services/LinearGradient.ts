import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface LinearGradientProps {
  /** The colours at the top left and at the bottom right. */
  colors: [string, string];
  style: StyleProp<ViewStyle>;
}

export type LinearGradient = ComponentType<LinearGradientProps>;
