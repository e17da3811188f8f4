import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { RADIUS, SPACING } from '@theme/layout';

import { Divider } from './Divider';

interface CardListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  items: Item[];
  /** Content that scrolls above the card. */
  header?: ReactNode;
  getKey(item: Item): string;
  renderRow(item: Item, index: number): ReactElement;
}

/** A virtualized list that looks like one card. Put it in a `Screen` with `hasOwnScrolling`. */
export function CardList<Item>({
  ref,
  items,
  header,
  getKey,
  renderRow,
}: CardListProps<Item>): ReactElement {
  const theme = useTheme();
  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      // A row that is added at the top should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
            { backgroundColor: theme.surface, borderColor: theme.border },
          ]}
        >
          {index > 0 && <Divider isInset />}
          {renderRow(item, index)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a snackbar.
  content: { paddingBottom: 72, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  row: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderTopWidth: 1,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    borderBottomWidth: 1,
  },
});
