import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { LIMITED_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

const MUTED_VARIANT_COLORS: Partial<Record<TextVariant, 'textSecondary' | 'textCaption'>> = {
  secondary: 'textSecondary',
  caption: 'textCaption',
  label: 'textCaption',
};

const LARGE_VARIANTS: TextVariant[] = ['numeral', 'display', 'title'];

export function Text({
  variant = 'body',
  color,
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? LIMITED_FONT_SCALE : undefined}
      {...props}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        isCentered && styles.centered,
        { color: color ?? theme[MUTED_VARIANT_COLORS[variant] ?? 'text'] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of pushing its siblings off the screen.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
