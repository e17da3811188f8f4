import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandMark } from '@components/BrandMark';
import { Text } from '@components/ui';
import { useTheme } from '@context/ThemeContext';

/** A smaller phone has no free space for the ring. */
const MIN_WINDOW_HEIGHT = 700;

/** The brand ring around the first letter of `name`. It is decoration only. */
export function Monogram({ name }: { name: string | null }): ReactElement | null {
  const theme = useTheme();
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) {
    return null;
  }
  const initial = Array.from(name ?? '')[0]?.toUpperCase();
  return (
    <View aria-hidden style={styles.container}>
      <BrandMark size={164}>
        {initial && (
          <Text variant="numeral" color={theme.brand.text} style={styles.initial}>
            {initial}
          </Text>
        )}
      </BrandMark>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  // The numeral's line height would clip an accent on a capital.
  initial: { lineHeight: 60 },
});
