import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Text } from '@components/ui';
import { CircleAlertIcon, HourglassIcon } from '@components/ui/icons';
import { useActions } from '@context/AppStoreContext';
import { useSnackbar } from '@context/SnackbarContext';
import { useTheme } from '@context/ThemeContext';
import { useTask } from '@hooks/useTask';
import type { PurchaseResult } from '@services/Billing';
import { TEXT_STYLES } from '@theme/typography';

import { useOffer } from '../useOffer';

export function PurchaseControls(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { purchasePremium } = useActions();
  const showSnackbar = useSnackbar();
  const [offer, reloadOffer] = useOffer();
  const [outcome, setOutcome] = useState<PurchaseResult['outcome'] | 'failed' | null>(null);

  const [startPurchase, isPurchasing] = useTask(async () => {
    setOutcome(null);
    const result = await purchasePremium().catch(() => 'failed' as const);
    setOutcome(result);
    if (result === 'purchased') {
      showSnackbar({ text: t('paywall.welcome') });
    }
  });

  if (offer.status === 'loading') {
    return <Button label={t('paywall.priceLoading')} isBusy isDisabled onPress={startPurchase} />;
  }
  if (offer.status === 'failed') {
    return (
      <Banner icon={CircleAlertIcon} text={t('paywall.priceUnavailable')} isAnnounced>
        <Button label={t('common.retry')} isCompact onPress={reloadOffer} />
      </Banner>
    );
  }
  return (
    <>
      {outcome === 'pending' && (
        <Banner icon={HourglassIcon} tone={theme.premium} text={t('paywall.pending')} isAnnounced />
      )}
      {outcome === 'failed' && (
        <Banner icon={CircleAlertIcon} tone={theme.error} text={t('paywall.failed')} isAnnounced />
      )}
      <Text variant="heading" isCentered>
        {offer.price}
        <Text variant="secondary" style={styles.period}>{` ${t('paywall.perYear')}`}</Text>
      </Text>
      <Button label={t('paywall.subscribe')} isBusy={isPurchasing} onPress={startPurchase} />
      <Text variant="caption" isCentered>
        {t('paywall.renewal')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  period: { lineHeight: TEXT_STYLES.heading.lineHeight },
});
