import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@theme/layout';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm },
});
