import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, ListSection } from '@components/ui';
import { CreditCardIcon, CrownIcon, RotateCcwIcon } from '@components/ui/icons';
import { useStoreState } from '@context/AppStoreContext';
import { useDependencies } from '@context/DependenciesContext';
import { useTheme } from '@context/ThemeContext';
import { useRestorePurchases } from '@hooks/useRestorePurchases';
import { useTask } from '@hooks/useTask';
import { selectIsPremium } from '@store/selectors';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { billing, links } = useDependencies();
  const isPremium = useStoreState(selectIsPremium);
  const [restorePurchases, isRestoring] = useRestorePurchases();
  const [openSubscriptions] = useTask(
    () => links.openUrl(billing.manageSubscriptionUrl),
    t('common.linkFailed'),
  );

  return (
    <ListSection title={t('settings.subscriptionSection')}>
      <ListRow
        icon={CrownIcon}
        tone={theme.premium}
        title={t('settings.plan')}
        value={isPremium ? t('settings.planPremium') : t('settings.planFree')}
      />
      <ListRow
        icon={RotateCcwIcon}
        tone={theme.premium}
        title={t('settings.restorePurchases')}
        aria-busy={isRestoring}
        accessory={isRestoring && <ActivityIndicator aria-hidden color={theme.brand.text} />}
        onPress={restorePurchases}
      />
      <ListRow
        icon={CreditCardIcon}
        tone={theme.premium}
        title={t('settings.manageSubscription')}
        onPress={openSubscriptions}
      />
    </ListSection>
  );
}
