import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheet } from '@context/SheetContext';
import { UnsavedTextContext } from '@context/UnsavedTextContext';

import { BottomSheet } from './BottomSheet';
import { DiscardDialog } from './DiscardDialog';

/** Shows its children in the bottom sheet, and asks before a dismissal discards typed text. */
export function OpenSheet({ children }: { children: ReactNode }): ReactElement {
  const { closeSheet } = useSheet();
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <BottomSheet onDismiss={hasUnsavedText ? () => setIsConfirming(!isConfirming) : closeSheet}>
      <View style={isConfirming && styles.hidden}>
        <UnsavedTextContext value={setHasUnsavedText}>{children}</UnsavedTextContext>
      </View>
      {isConfirming && (
        <DiscardDialog onConfirm={closeSheet} onCancel={() => setIsConfirming(false)} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
