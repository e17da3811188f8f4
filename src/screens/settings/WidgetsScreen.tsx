import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import {
  Badge,
  Banner,
  Button,
  Card,
  NavigationBar,
  Screen,
  SectionTitle,
  Text,
} from '@components/ui';
import { CrownIcon } from '@components/ui/icons';
import { WidgetPreviews } from '@components/widgets/WidgetPreviews';
import { useStoreState } from '@context/AppStoreContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { useTheme } from '@context/ThemeContext';
import { buildWidgetSnapshot } from '@domain/buildWidgetSnapshot';
import { getWidgetState } from '@domain/widgetSnapshot';
import type { MainScreenProps } from '@navigation/routes';
import { selectIsPremium } from '@store/selectors';
import { SPACING } from '@theme/layout';

const STEPS_KEY = Platform.OS === 'android' ? 'widget.androidSteps' : 'widget.iosSteps';

export function WidgetsScreen({ navigation }: MainScreenProps<'Widgets'>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { cycle } = usePartnerData();
  const now = useStoreState((state) => state.now);
  const isPremium = useStoreState(selectIsPremium);
  // The previews show the data with or without Premium, so the user sees what it unlocks.
  const snapshot = buildWidgetSnapshot({
    cycle,
    entitlement: { premium: true, expiresAt: null },
    now,
    t,
  });

  return (
    <Screen header={<NavigationBar title={t('widget.title')} />}>
      <WidgetPreviews state={getWidgetState(snapshot, now)} />
      {!isPremium && (
        <Banner icon={CrownIcon} tone={theme.premium} text={t('widget.premiumNotice')}>
          <Button
            label={t('settings.goPremium')}
            isCompact
            onPress={() => navigation.navigate('Paywall')}
          />
        </Banner>
      )}
      <Text variant="secondary">{t('widget.intro')}</Text>
      <SectionTitle>{t('widget.stepsTitle')}</SectionTitle>
      <Card>
        {t(STEPS_KEY, { returnObjects: true }).map((text, index) => (
          <View key={text} accessible style={styles.step}>
            <Badge label={String(index + 1)} tone={theme.brand} />
            <Text variant="secondary" color={theme.text}>
              {text}
            </Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
});
