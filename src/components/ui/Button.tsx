import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import type { Theme, Tone } from '@theme/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@theme/layout';

import type { Icon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'outlined' | 'destructive';

interface ButtonProps {
  label: string;
  variant?: ButtonVariant;
  icon?: Icon;
  accessibilityHint?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

function getTone(theme: Theme, variant: ButtonVariant | 'disabled'): Tone {
  switch (variant) {
    case 'primary':
      return { tint: theme.brand.text, text: theme.onBrand };
    case 'tinted':
      return theme.brand;
    case 'outlined':
      return { tint: theme.surface, text: theme.text };
    case 'destructive':
      return { tint: theme.error.text, text: theme.surface };
    case 'disabled':
      return { tint: theme.border, text: theme.textSecondary };
  }
}

export function Button({
  label,
  variant = 'primary',
  icon: ButtonIcon,
  accessibilityHint,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  onPress,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const tone = getTone(theme, isDisabled ? 'disabled' : variant);
  const borderColor = variant === 'outlined' ? theme.border : tone.tint;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: tone.tint, borderColor },
      ]}
      onPress={onPress}
    >
      {isBusy && <ActivityIndicator aria-hidden color={tone.text} />}
      {!isBusy && ButtonIcon && <ButtonIcon color={tone.text} size={18} />}
      <Text variant={isCompact ? 'secondaryStrong' : 'bodyStrong'} color={tone.text} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  compact: { borderRadius: RADIUS.tile, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
});
