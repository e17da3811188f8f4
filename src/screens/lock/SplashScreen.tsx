import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@components/BrandMark';
import { Screen } from '@components/ui';
import { SPACING } from '@theme/layout';

interface SplashScreenProps {
  children?: ReactNode;
  footer?: ReactNode;
}

/** The brand mark on the background: shown while loading, in the app switcher and when locked. */
export function SplashScreen({ children, footer }: SplashScreenProps): ReactElement {
  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <BrandMark size={160} />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', flexGrow: 1, gap: SPACING.sm, justifyContent: 'center' },
});
