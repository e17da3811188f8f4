import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenTitle, Text } from '@components/ui';
import { useStoreState } from '@context/AppStoreContext';
import { selectIsPremium } from '@store/selectors';

import { AppSection } from './components/AppSection';
import { CycleSection } from './components/CycleSection';
import { DataSection } from './components/DataSection';
import { GoPremiumCard } from './components/GoPremiumCard';
import { ReminderSection } from './components/ReminderSection';
import { SubscriptionSection } from './components/SubscriptionSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useStoreState(selectIsPremium);
  return (
    <Screen>
      <ScreenTitle title={t('tab.settings')} />
      {!isPremium && <GoPremiumCard />}
      <CycleSection />
      <ReminderSection />
      <AppSection />
      <SubscriptionSection />
      <DataSection />
      <Text variant="caption" isCentered>
        {t('common.notMedical')}
      </Text>
    </Screen>
  );
}
