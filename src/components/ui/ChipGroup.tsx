import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@theme/layout';

export function ChipGroup(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View {...props} collapsable={false} style={styles.group} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
