import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@theme/colors';
import { RADIUS, SPACING } from '@theme/layout';

import type { Icon } from './icons';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: Icon;
}

export function Badge({ label, tone, icon: BadgeIcon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tone.tint }]}>
      {BadgeIcon && <BadgeIcon color={tone.text} size={15} />}
      <Text variant="captionStrong" color={tone.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
  },
});
