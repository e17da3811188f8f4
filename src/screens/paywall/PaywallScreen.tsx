import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen } from '@components/ui';
import { XIcon } from '@components/ui/icons';
import type { MainScreenProps } from '@navigation/routes';
import { SPACING } from '@theme/layout';

import { Paywall } from './Paywall';

export function PaywallScreen({ navigation }: MainScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      <IconButton icon={XIcon} label={t('common.close')} onPress={navigation.goBack} />
    </View>
  );
  return (
    <Screen header={header}>
      <Paywall />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: SPACING.sm },
});
