import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { SPACING } from '@theme/layout';

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const theme = useTheme();
  return <View style={[styles.line, isInset && styles.inset, { backgroundColor: theme.border }]} />;
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', height: 1 },
  inset: { marginHorizontal: SPACING.lg },
});
