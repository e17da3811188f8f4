import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/ui';
import type { Icon } from '@components/ui/icons';
import { useTheme } from '@context/ThemeContext';
import { SPACING } from '@theme/layout';

interface CategoryHeadingProps {
  icon: Icon;
  title: string;
}

export function CategoryHeading({ icon: HeadingIcon, title }: CategoryHeadingProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.heading}>
      <HeadingIcon color={theme.brand.text} size={18} />
      <Text variant="bodyStrong" role="heading">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
});
