import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { useAnnouncement } from '@hooks/useAnnouncement';
import type { Tone } from '@theme/colors';
import { RADIUS, SPACING } from '@theme/layout';

import { type Icon, InfoIcon } from './icons';
import { Text } from './Text';

interface BannerProps {
  text: string;
  title?: string;
  icon?: Icon;
  tone?: Tone;
  /** Set for a banner that appears in response to the user's action. */
  isAnnounced?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function Banner({
  text,
  title,
  icon: BannerIcon = InfoIcon,
  tone,
  isAnnounced = false,
  children,
}: BannerProps): ReactElement {
  const theme = useTheme();
  useAnnouncement(isAnnounced ? text : null);

  return (
    <View style={[styles.banner, { backgroundColor: tone?.tint ?? theme.surfaceMuted }]}>
      <View style={styles.message}>
        <BannerIcon color={tone?.text ?? theme.textSecondary} size={20} />
        <View style={styles.texts}>
          {title !== undefined && <Text variant="secondaryStrong">{title}</Text>}
          <Text variant="secondary" role={isAnnounced ? 'alert' : undefined} color={theme.text}>
            {text}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, gap: SPACING.md, padding: SPACING.lg },
  message: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
