import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text, Touchable } from '@components/ui';
import { WidgetPreviews } from '@components/widgets/WidgetPreviews';
import { DependenciesContext } from '@context/DependenciesContext';
import { getWidgetState } from '@domain/widgetSnapshot';
import type { Dependencies } from '@services/Dependencies';
import { SPACING } from '@theme/layout';

import type { FakeServices } from '../createFakeServices';
import { BillingControls } from './BillingControls';
import { NotificationControls } from './NotificationControls';
import { PhoneControls } from './PhoneControls';

interface PanelProps {
  dependencies: Dependencies;
  fakes: FakeServices;
}

export function Panel({ dependencies, fakes }: PanelProps): ReactElement {
  const { now } = useStore(fakes.clock.state);
  const { snapshot } = useStore(fakes.widgetStorage.state);

  return (
    <DependenciesContext value={dependencies}>
      <View style={styles.panel}>
        <Text variant="heading">Stand-ins</Text>
        <Text variant="secondary">
          These controls play the phone and the store. Wingman’s replies and AI tips are fixed
          samples. For a real model, set MODEL_BASE_URL, MODEL_API_KEY and MODEL_NAME before npm run
          dev.
        </Text>
        <PhoneControls {...fakes} />
        <BillingControls {...fakes} />
        <Touchable aria-label="Tap a widget" onPress={() => fakes.links.pressWidget()}>
          <WidgetPreviews state={getWidgetState(snapshot, now)} />
        </Touchable>
        <NotificationControls {...fakes} />
      </View>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
});
