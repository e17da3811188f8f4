import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { SPACING } from '@theme/layout';

import type { Icon } from './icons';
import { Text } from './Text';

interface BulletRowProps {
  icon: Icon;
  iconColor?: string;
  text: string;
}

export function BulletRow({ icon: BulletIcon, iconColor, text }: BulletRowProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <BulletIcon color={iconColor ?? theme.brand.text} size={18} />
      </View>
      <Text variant="secondary" color={theme.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  icon: { paddingTop: 2 },
});
