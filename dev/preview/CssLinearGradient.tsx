import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { LinearGradientProps } from '@services/LinearGradient';

export function CssLinearGradient({ colors, style }: LinearGradientProps): ReactElement {
  // react-native-web passes CSS properties through. Without zIndex it would cover sibling SVGs.
  const gradientStyle = {
    backgroundImage: `linear-gradient(135deg, ${colors.join(', ')})`,
    zIndex: -1,
  };
  return <View style={[style, gradientStyle as ViewStyle]} />;
}
