import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarContext, type SnackbarMessage } from '@context/SnackbarContext';
import { SPACING } from '@theme/layout';

import { Snackbar } from './Snackbar';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 76;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    const durationMs = message.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timeoutId = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        {message && (
          <View style={{ marginBottom: insets.bottom + BOTTOM_OFFSET }}>
            <Snackbar message={message} onDismiss={() => setMessage(null)} />
          </View>
        )}
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
});
