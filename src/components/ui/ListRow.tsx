import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import type { Tone } from '@theme/colors';
import { SPACING } from '@theme/layout';

import { ChevronRightIcon, type Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: Icon;
  tone?: Tone;
  /** Replaces the chevron of a row that can be pressed. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  accessory,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const theme = useTheme();
  const chevron = onPress && <ChevronRightIcon color={theme.textCaption} size={18} />;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text>{title}</Text>
          {value !== undefined && <Text variant="secondary">{value}</Text>}
        </View>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </View>
      {accessory === undefined ? chevron : accessory}
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: theme.surfaceMuted }]}
      onPress={() => onPress()}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
