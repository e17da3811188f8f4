import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoCard } from '@components/InfoCard';
import { BulletRow, Divider, NavigationBar, Screen, Text } from '@components/ui';
import { LifeBuoyIcon, MinusIcon, PhoneIcon, StethoscopeIcon } from '@components/ui/icons';

const TOPICS = [
  { key: 'emergency', icon: PhoneIcon },
  { key: 'doctor', icon: StethoscopeIcon },
  { key: 'abuse', icon: LifeBuoyIcon },
] as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationBar title={t('help.title')} />}>
      <Text variant="heading">{t('help.intro')}</Text>
      {TOPICS.map(({ key, icon }) => (
        <InfoCard key={key} icon={icon} title={t(`help.${key}.title`)}>
          {t(`help.${key}.signs`, { returnObjects: true }).map((text) => (
            <BulletRow key={text} icon={MinusIcon} text={text} />
          ))}
          <Divider />
          <Text variant="secondaryStrong">{t(`help.${key}.advice`)}</Text>
        </InfoCard>
      ))}
    </Screen>
  );
}
