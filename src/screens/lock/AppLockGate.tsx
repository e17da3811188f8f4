import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useStoreState } from '@context/AppStoreContext';
import { useDependencies } from '@context/DependenciesContext';
import { selectIsContentCovered, selectIsLocked } from '@store/selectors';

import { LockScreen } from './LockScreen';
import { SplashScreen } from './SplashScreen';

/** Covers its children while the app is locked. They stay mounted, so typed text is kept. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { dateTimePicker } = useDependencies();
  const isLocked = useStoreState(selectIsLocked);
  const isCovered = useStoreState(selectIsContentCovered);

  // The keyboard and Android's picker are system windows, which the cover cannot hide.
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      if (dateTimePicker.presentation === 'dialog') {
        dateTimePicker.closeDialog();
      }
    }
  }, [dateTimePicker, isLocked]);

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>{isLocked ? <LockScreen /> : <SplashScreen />}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
