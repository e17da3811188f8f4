import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useDependencies } from '@context/DependenciesContext';
import { useTheme } from '@context/ThemeContext';
import { RADIUS, SPACING } from '@theme/layout';

export interface CardProps extends ViewProps {
  isHero?: boolean;
  gradient?: [string, string];
}

export function Card({
  isHero = false,
  gradient,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const theme = useTheme();
  const { LinearGradient } = useDependencies();
  return (
    <View
      {...props}
      style={[
        styles.card,
        isHero && styles.hero,
        { backgroundColor: theme.surface, borderColor: theme.border },
        style,
      ]}
    >
      {gradient && <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    gap: SPACING.md,
    overflow: 'hidden',
    padding: SPACING.lg,
  },
  hero: { borderRadius: RADIUS.hero, boxShadow: '0 2px 8px #241F2B0D' },
});
