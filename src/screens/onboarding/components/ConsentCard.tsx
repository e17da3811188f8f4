import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InfoCard } from '@components/InfoCard';
import { BulletRow, ButtonRow, Chip, Text } from '@components/ui';
import { ArrowUpRightIcon, ShieldCheckIcon, SparklesIcon } from '@components/ui/icons';
import { useDependencies } from '@context/DependenciesContext';
import type { AiConsent } from '@domain/profile';

interface ConsentCardProps {
  consent: AiConsent | null;
  onChange(consent: AiConsent): void;
}

export function ConsentCard({ consent, onChange }: ConsentCardProps): ReactElement {
  const { t } = useTranslation();
  const { aiProviderName } = useDependencies().configuration;

  return (
    <InfoCard icon={SparklesIcon} title={t('consent.title')}>
      <Text variant="secondary">{t('consent.body', { provider: aiProviderName })}</Text>
      <View style={styles.list}>
        <Text variant="label">{t('consent.sentTitle')}</Text>
        <BulletRow icon={ArrowUpRightIcon} text={t('consent.sent')} />
        <BulletRow icon={ArrowUpRightIcon} text={t('consent.proof')} />
      </View>
      <View style={styles.list}>
        <Text variant="label">{t('consent.keptTitle')}</Text>
        <BulletRow icon={ShieldCheckIcon} text={t('consent.kept')} />
      </View>
      <ButtonRow>
        <Chip
          role="radio"
          label={t('consent.allow')}
          isSelected={consent === 'granted'}
          onPress={() => onChange('granted')}
        />
        <Chip
          role="radio"
          label={t('consent.decline')}
          isSelected={consent === 'declined'}
          onPress={() => onChange('declined')}
        />
      </ButtonRow>
      <Text variant="caption">{t('consent.change')}</Text>
    </InfoCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
});
