import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { MIN_TOUCH_SIZE } from '@theme/layout';

import { Text } from './Text';

interface TextButtonProps {
  label: string;
  color?: string;
  isBusy?: boolean;
  onPress(): void;
}

export function TextButton({
  label,
  color,
  isBusy = false,
  onPress,
}: TextButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      style={({ pressed }) => [styles.button, (pressed || isBusy) && styles.dimmed]}
      onPress={() => onPress()}
    >
      <Text variant="secondaryStrong" color={color ?? theme.brand.text}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  dimmed: { opacity: 0.5 },
});
