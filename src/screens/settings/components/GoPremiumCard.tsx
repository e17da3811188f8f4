import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text, Touchable } from '@components/ui';
import { ChevronRightIcon, CrownIcon } from '@components/ui/icons';
import { useStoreState } from '@context/AppStoreContext';
import { selectHasAiConsent } from '@store/selectors';
import { ON_PREMIUM_GRADIENT, PREMIUM_GRADIENT } from '@theme/colors';

export function GoPremiumCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAiConsent = useStoreState(selectHasAiConsent);
  return (
    <Touchable onPress={() => navigation.navigate('Paywall')}>
      <Card gradient={PREMIUM_GRADIENT} style={styles.card}>
        <CrownIcon color={ON_PREMIUM_GRADIENT} size={26} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={ON_PREMIUM_GRADIENT}>
            {t('settings.goPremium')}
          </Text>
          <Text variant="caption" color={ON_PREMIUM_GRADIENT}>
            {hasAiConsent ? t('settings.goPremiumBody') : t('paywall.widgetsBody')}
          </Text>
        </View>
        <ChevronRightIcon color={ON_PREMIUM_GRADIENT} size={20} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderWidth: 0, flexDirection: 'row' },
  texts: { flex: 1 },
});
