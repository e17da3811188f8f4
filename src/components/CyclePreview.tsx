import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Cycle, getCycleStatus } from '@domain/cycle';
import { useToday } from '@hooks/useToday';
import { SPACING } from '@theme/layout';

import { CycleDial } from './CycleDial';
import { Text } from './ui/Text';
import { ZoneSurface } from './ZoneSurface';

/** Shows what Today would say for `cycle`, before it is saved. */
export function CyclePreview({ cycle }: { cycle: Cycle }): ReactElement {
  const { t } = useTranslation();
  const status = getCycleStatus(cycle, useToday());
  return (
    <ZoneSurface accessible zone={status.zone} style={styles.card}>
      <CycleDial lengths={cycle} position={status} size={56} strokeWidth={6} />
      <View style={styles.texts}>
        <Text variant="caption">{t('cycle.preview')}</Text>
        <Text variant="bodyStrong">
          {t('cycle.dayAndZone', { day: status.cycleDay, zone: t(`zone.${status.zone}.name`) })}
        </Text>
      </View>
    </ZoneSurface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
