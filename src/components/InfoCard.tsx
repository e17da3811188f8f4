import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@theme/layout';

import { Card } from './ui/Card';
import type { Icon } from './ui/icons';
import { IconTile } from './ui/IconTile';
import { Text } from './ui/Text';

interface InfoCardProps {
  icon: Icon;
  title: string;
  children: ReactNode;
}

export function InfoCard({ icon, title, children }: InfoCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
});
