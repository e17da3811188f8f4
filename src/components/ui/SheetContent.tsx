import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@hooks/useAnnouncement';
import type { Tone } from '@theme/colors';
import { SPACING } from '@theme/layout';

import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface SheetContentProps {
  title: string;
  body?: string;
  icon?: Icon;
  tone?: Tone;
  children: ReactNode;
}

/** The root of everything that is passed to `openSheet`. */
export function SheetContent({
  title,
  body,
  icon,
  tone,
  children,
}: SheetContentProps): ReactElement {
  useAnnouncement(title);
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.content}>
      <View style={styles.header}>
        {icon && <IconTile icon={icon} tone={tone} size={56} />}
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {body !== undefined && (
          <Text variant="secondary" isCentered>
            {body}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
});
