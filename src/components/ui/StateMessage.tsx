import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@theme/layout';

import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateMessageProps {
  icon: Icon;
  title: string;
  body: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty, locked or error state, centred in the free space of a screen. */
export function StateMessage({ icon, title, body, children }: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={80} />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text variant="secondary" isCentered>
          {body}
        </Text>
      </View>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.lg,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.sm },
  buttons: { alignSelf: 'stretch', gap: SPACING.sm, paddingTop: SPACING.sm },
});
