import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetContext, type SheetControls } from '@context/SheetContext';

import { BottomSheet } from './BottomSheet';

/** Draws the sheet inside the app's view tree. A native modal would appear above the app lock. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<ReactElement | null>(null);
  const controls = useMemo<SheetControls>(
    () => ({
      openSheet: (nextContent) => {
        Keyboard.dismiss();
        setContent(nextContent);
      },
      closeSheet: () => setContent(null),
    }),
    [],
  );

  return (
    <SheetContext value={controls}>
      <View aria-hidden={content !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {content && <BottomSheet onClose={controls.closeSheet}>{content}</BottomSheet>}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
