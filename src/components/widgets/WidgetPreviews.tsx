import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WidgetState } from '@domain/widgetSnapshot';
import { WALLPAPER_GRADIENT } from '@theme/colors';
import { SPACING } from '@theme/layout';

import { Card } from '../ui/Card';
import { CountdownWidget } from './CountdownWidget';
import { CycleDayWidget } from './CycleDayWidget';

export function WidgetPreviews({ state }: { state: WidgetState }): ReactElement {
  return (
    <Card isHero gradient={WALLPAPER_GRADIENT} style={styles.wallpaper}>
      <CountdownWidget state={state} />
      <CycleDayWidget state={state} />
    </Card>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: 'center', borderWidth: 0, gap: SPACING.lg, paddingVertical: SPACING.xl },
});
