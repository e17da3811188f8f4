import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@components/BrandMark';
import { Text } from '@components/ui';
import { useTheme } from '@context/ThemeContext';

/** The brand ring around the first letter of `name`. It is decoration only. */
export function Monogram({ name }: { name: string | null }): ReactElement {
  const theme = useTheme();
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
