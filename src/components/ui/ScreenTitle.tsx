import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@theme/layout';

import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** Buttons beside the title. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function ScreenTitle({ title, overline, children }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {overline !== undefined && <Text variant="secondary">{overline}</Text>}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flexBasis: 130, flexGrow: 1 },
});
