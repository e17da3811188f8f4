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

/** A longer title uses a smaller size, so that it stays on one line beside two buttons. */
const MAX_LARGE_TITLE_LENGTH = 17;

/** The large title of a tab. */
export function ScreenTitle({ title, overline, children }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {overline !== undefined && <Text variant="secondary">{overline}</Text>}
        <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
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
