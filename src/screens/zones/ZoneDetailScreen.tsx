import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EstimateNotice } from '@components/EstimateNotice';
import { Banner, BulletRow, Card, NavigationBar, Screen, Text } from '@components/ui';
import { CheckIcon, HeartIcon, MessageCircleIcon, XIcon } from '@components/ui/icons';
import { usePartnerData } from '@context/PartnerDataContext';
import { useTheme } from '@context/ThemeContext';
import { renderLocalTip, selectZoneSuggestion } from '@domain/tipSelection';
import type { MainScreenProps } from '@navigation/routes';

import { ZoneHero } from './components/ZoneHero';

export function ZoneDetailScreen({ route }: MainScreenProps<'ZoneDetail'>): ReactElement {
  const { zone } = route.params;
  const { t } = useTranslation();
  const theme = useTheme();
  const partnerData = usePartnerData();
  const zoneColor = theme.zone[zone].text;
  const suggestion = selectZoneSuggestion(partnerData, zone);

  return (
    <Screen header={<NavigationBar />}>
      <ZoneHero zone={zone} />
      <EstimateNotice />

      <Text variant="heading" role="heading">
        {t('zones.helps')}
      </Text>
      <Card>
        {t(`zone.${zone}.helps`, { returnObjects: true }).map((text) => (
          <BulletRow key={text} icon={CheckIcon} iconColor={zoneColor} text={text} />
        ))}
        {suggestion && (
          <BulletRow
            icon={HeartIcon}
            iconColor={zoneColor}
            text={renderLocalTip(suggestion, partnerData.language)}
          />
        )}
      </Card>

      <Text variant="heading" role="heading">
        {t('zones.avoid')}
      </Text>
      <Card>
        {t(`zone.${zone}.avoid`, { returnObjects: true }).map((text) => (
          <BulletRow key={text} icon={XIcon} iconColor={theme.textCaption} text={text} />
        ))}
      </Card>

      <Text variant="heading" role="heading">
        {t('zones.questions')}
      </Text>
      <Card>
        {t(`zone.${zone}.questions`, { returnObjects: true }).map((text) => (
          <BulletRow key={text} icon={MessageCircleIcon} text={t('common.quoted', { text })} />
        ))}
      </Card>

      <Banner text={t(`zone.${zone}.note`)} />
    </Screen>
  );
}
