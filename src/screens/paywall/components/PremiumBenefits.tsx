import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow, ListSection, Text } from '@components/ui';
import {
  CrownIcon,
  LayoutGridIcon,
  MessageCircleHeartIcon,
  SparklesIcon,
} from '@components/ui/icons';
import { useTheme } from '@context/ThemeContext';
import { ON_PREMIUM_GRADIENT, PREMIUM_GRADIENT } from '@theme/colors';
import { SPACING } from '@theme/layout';

export function PremiumBenefits({ hasAiConsent }: { hasAiConsent: boolean }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const aiTone = hasAiConsent
    ? theme.premium
    : { tint: theme.surfaceMuted, text: theme.textCaption };

  return (
    <>
      <Card isHero gradient={PREMIUM_GRADIENT} style={styles.hero}>
        <CrownIcon color={ON_PREMIUM_GRADIENT} size={36} />
        <Text variant="title" role="heading" color={ON_PREMIUM_GRADIENT} isCentered>
          {t('paywall.title')}
        </Text>
        <Text variant="secondary" color={ON_PREMIUM_GRADIENT} isCentered>
          {t('paywall.subtitle')}
        </Text>
      </Card>
      <ListSection>
        <ListRow
          icon={MessageCircleHeartIcon}
          tone={aiTone}
          title={t('paywall.wingmanTitle')}
          subtitle={hasAiConsent ? t('paywall.wingmanBody') : t('paywall.needsConsent')}
        />
        <ListRow
          icon={SparklesIcon}
          tone={aiTone}
          title={t('paywall.tipsTitle')}
          subtitle={hasAiConsent ? t('paywall.tipsBody') : t('paywall.needsConsent')}
        />
        <ListRow
          icon={LayoutGridIcon}
          tone={theme.premium}
          title={t('widget.title')}
          subtitle={t('paywall.widgetsBody')}
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', borderWidth: 0, gap: SPACING.xs, paddingVertical: 20 },
});
