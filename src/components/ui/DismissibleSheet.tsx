import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type SheetControls, useSheet } from '@context/SheetContext';
import { UnsavedTextContext } from '@context/UnsavedTextContext';

import { BottomSheet } from './BottomSheet';
import { DiscardDialog } from './DiscardDialog';

export type DismissibleSheetHandle = Pick<SheetControls, 'dismissSheet'>;

interface DismissibleSheetProps {
  ref: Ref<DismissibleSheetHandle>;
  children: ReactNode;
}

/** Shows its children in the bottom sheet, and asks before a dismissal discards typed text. */
export function DismissibleSheet({ ref, children }: DismissibleSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const dismissSheet = hasUnsavedText ? () => setIsConfirming(!isConfirming) : closeSheet;
  useImperativeHandle(ref, () => ({ dismissSheet }));

  return (
    <BottomSheet onDismiss={dismissSheet}>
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
