import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoCard } from '@components/InfoCard';
import { NavigationBar, Screen, Text } from '@components/ui';
import {
  CreditCardIcon,
  ServerIcon,
  SmartphoneIcon,
  SparklesIcon,
  TrashIcon,
} from '@components/ui/icons';
import { useDependencies } from '@context/DependenciesContext';

const TOPICS = [
  { key: 'device', icon: SmartphoneIcon },
  { key: 'ai', icon: SparklesIcon },
  { key: 'server', icon: ServerIcon },
  { key: 'store', icon: CreditCardIcon },
  { key: 'delete', icon: TrashIcon },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const provider = useDependencies().configuration.aiProviderName;
  return (
    <Screen header={<NavigationBar title={t('privacy.title')} />}>
      <Text variant="heading">{t('privacy.intro')}</Text>
      {TOPICS.map(({ key, icon }) => (
        <InfoCard key={key} icon={icon} title={t(`privacy.${key}Title`)}>
          <Text variant="secondary">{t(`privacy.${key}Body`, { provider })}</Text>
        </InfoCard>
      ))}
    </Screen>
  );
}
