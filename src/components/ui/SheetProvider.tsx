import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetContext, type SheetControls } from '@context/SheetContext';
import { useSnackbar } from '@context/SnackbarContext';

import { DismissibleSheet, type DismissibleSheetHandle } from './DismissibleSheet';

/** Draws the sheet inside the app's view tree. A native modal would appear above the app lock. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const showSnackbar = useSnackbar();
  const [content, setContent] = useState<ReactElement | null>(null);
  const sheetRef = useRef<DismissibleSheetHandle>(null);
  const controls = useMemo<SheetControls>(
    () => ({
      openSheet: (nextContent) => {
        Keyboard.dismiss();
        // A snackbar would cover the sheet's buttons.
        showSnackbar(null);
        setContent(nextContent);
      },
      closeSheet: () => setContent(null),
      dismissSheet: () => sheetRef.current?.dismissSheet(),
    }),
    [showSnackbar],
  );
  // Content closes only itself: its task can finish after other content has replaced it.
  const contentControls: SheetControls = {
    ...controls,
    closeSheet: () => setContent((current) => (current === content ? null : current)),
  };

  return (
    <>
      <View aria-hidden={content !== null} collapsable={false} style={styles.fill}>
        <SheetContext value={controls}>{children}</SheetContext>
      </View>
      {content && (
        <SheetContext value={contentControls}>
          <DismissibleSheet ref={sheetRef}>{content}</DismissibleSheet>
        </SheetContext>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
