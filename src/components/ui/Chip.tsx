import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@theme/layout';

import { CheckIcon, type Icon } from './icons';
import { Text } from './Text';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  /** Shown while the chip is not selected. */
  icon?: Icon;
  onPress(): void;
}

export function Chip({ label, role, isSelected, icon, onPress }: ChipProps): ReactElement {
  const theme = useTheme();
  const ChipIcon = isSelected ? CheckIcon : icon;
  const color = isSelected ? theme.brand.text : theme.text;
  const surfaceStyle = isSelected
    ? { backgroundColor: theme.brand.tint, borderColor: theme.brand.text }
    : { backgroundColor: theme.surface, borderColor: theme.border };

  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      style={({ pressed }) => [styles.chip, surfaceStyle, pressed && styles.pressed]}
      onPress={() => onPress()}
    >
      {ChipIcon && <ChipIcon color={color} size={16} />}
      <Text variant="chip" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  pressed: { opacity: 0.6 },
});
