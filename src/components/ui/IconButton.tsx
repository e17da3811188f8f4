import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '@theme/layout';

import type { Icon } from './icons';

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  variant?: 'plain' | 'outlined' | 'tinted' | 'primary';
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  variant = 'plain',
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const { color, ...surfaceStyle } = {
    plain: { color: theme.text },
    outlined: { color: theme.text, backgroundColor: theme.surface, borderColor: theme.border },
    tinted: { color: theme.brand.text, backgroundColor: theme.brand.tint },
    primary: { color: theme.onBrand, backgroundColor: theme.brand.text },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.button,
        surfaceStyle,
        (pressed || isDisabled) && styles.dimmed,
      ]}
      onPress={() => onPress()}
    >
      <ButtonIcon color={color} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  dimmed: { opacity: 0.4 },
});
