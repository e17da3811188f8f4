import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavigationBar, Screen, Text } from '@components/ui';
import { useTheme } from '@context/ThemeContext';
import { RADIUS } from '@theme/layout';

interface SetupStepProps {
  step: (typeof STEPS)[number];
  title: string;
  body?: string;
  footer: ReactNode;
  children: ReactNode;
}

const STEPS = [1, 2, 3] as const;

export function SetupStep({ step, title, body, footer, children }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();

  const header = (
    <NavigationBar
      accessory={<Text variant="caption">{t('setup.step', { step, total: STEPS.length })}</Text>}
    >
      <View style={styles.dots}>
        {STEPS.map((dotStep) => (
          <View
            key={dotStep}
            style={[
              styles.dot,
              dotStep === step && styles.currentDot,
              { backgroundColor: dotStep <= step ? theme.brand.text : theme.border },
            ]}
          />
        ))}
      </View>
    </NavigationBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {body !== undefined && <Text variant="secondary">{body}</Text>}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6, justifyContent: 'center' },
  dot: { borderRadius: RADIUS.pill, height: 8, width: 8 },
  currentDot: { width: 28 },
});
