import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@components/ui';
import { useTheme } from '@context/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '@theme/layout';

interface PickerCellProps {
  text: string;
  /** Read by screen readers. */
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function PickerCell({
  text,
  label,
  isSelected,
  isDisabled = false,
  onPress,
}: PickerCellProps): ReactElement {
  const theme = useTheme();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.cell, (pressed || isDisabled) && styles.dimmed]}
      onPress={onPress}
    >
      <View style={[styles.circle, isSelected && { backgroundColor: theme.brand.text }]}>
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          allowFontScaling={false}
          color={isSelected ? theme.onBrand : theme.text}
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.3 },
  circle: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
