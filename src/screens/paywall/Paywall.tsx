import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, BulletRow, Button, SectionTitle, TextButton } from '@components/ui';
import { CheckIcon, CircleCheckIcon } from '@components/ui/icons';
import { useStoreState } from '@context/AppStoreContext';
import { useDependencies } from '@context/DependenciesContext';
import { useTheme } from '@context/ThemeContext';
import { useRestorePurchases } from '@hooks/useRestorePurchases';
import { useTask } from '@hooks/useTask';
import { selectHasAiConsent, selectIsPremium } from '@store/selectors';
import { SPACING } from '@theme/layout';

import { PremiumBenefits } from './components/PremiumBenefits';
import { PurchaseControls } from './components/PurchaseControls';

/** The content of the Paywall screen, which the Wingman tab also shows. */
export function Paywall(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const { billing, links } = useDependencies();
  const isPremium = useStoreState(selectIsPremium);
  const hasAiConsent = useStoreState(selectHasAiConsent);
  const [restorePurchases, isRestoring] = useRestorePurchases();
  const [openTerms] = useTask(() => links.openUrl(billing.termsUrl), t('common.linkFailed'));

  return (
    <>
      <PremiumBenefits hasAiConsent={hasAiConsent} />
      {isPremium && (
        <Banner
          icon={CircleCheckIcon}
          tone={theme.brand}
          title={t('paywall.subscribedTitle')}
          text={t('paywall.subscribedBody')}
        />
      )}
      {!isPremium && !hasAiConsent && (
        <Banner tone={theme.premium} text={t('paywall.declinedNotice')} />
      )}
      {!isPremium && hasAiConsent && (
        <View style={styles.freeFeatures}>
          <SectionTitle>{t('paywall.freeTitle')}</SectionTitle>
          {t('paywall.freeItems', { returnObjects: true }).map((text) => (
            <BulletRow key={text} icon={CheckIcon} text={text} />
          ))}
        </View>
      )}
      <View style={styles.controls}>
        {!isPremium && <PurchaseControls />}
        <View style={styles.links}>
          {!isPremium && (
            <TextButton
              label={t('paywall.restore')}
              isBusy={isRestoring}
              onPress={restorePurchases}
            />
          )}
          <TextButton label={t('paywall.terms')} onPress={openTerms} />
          <TextButton label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
        </View>
        {isPremium && <Button label={t('common.done')} onPress={navigation.goBack} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  freeFeatures: { gap: SPACING.sm },
  controls: { gap: SPACING.sm, marginBottom: -SPACING.sm, marginTop: 'auto' },
  links: {
    columnGap: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
