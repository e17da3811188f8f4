import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandMark } from '@components/BrandMark';
import { Button, FadeInView, IconTile, Screen, Text } from '@components/ui';
import { HandHeartIcon, ShieldCheckIcon, SunIcon } from '@components/ui/icons';
import { useTheme } from '@context/ThemeContext';
import { SPACING } from '@theme/layout';

const FEATURES = [
  { key: 'cycle', icon: SunIcon },
  { key: 'action', icon: HandHeartIcon },
  { key: 'privacy', icon: ShieldCheckIcon },
] as const;

const MAX_MARK_SIZE = 204;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const markSize = Math.min(MAX_MARK_SIZE, useWindowDimensions().height / 4);

  return (
    <Screen
      footer={
        <Button label={t('welcome.start')} onPress={() => navigation.navigate('SetupName')} />
      }
    >
      <View style={styles.content}>
        <FadeInView>
          <View style={styles.hero}>
            <BrandMark size={markSize} />
            <Text variant="label" color={theme.brand.text}>
              {t('appName')}
            </Text>
            <Text variant="display" role="heading" isCentered style={styles.title}>
              {t('welcome.title')}
            </Text>
          </View>
        </FadeInView>
        <View style={styles.features}>
          {FEATURES.map(({ key, icon }) => (
            <View key={key} accessible style={styles.feature}>
              <IconTile icon={icon} size={40} />
              <View style={styles.featureTexts}>
                <Text variant="bodyStrong">{t(`welcome.${key}Title`)}</Text>
                <Text variant="secondary">{t(`welcome.${key}Body`)}</Text>
              </View>
            </View>
          ))}
        </View>
      </View>
      <Text variant="caption" isCentered>
        {t('welcome.together')} {t('common.notMedical')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xxl, justifyContent: 'center', paddingBottom: SPACING.lg },
  hero: { alignItems: 'center', gap: SPACING.md },
  title: { maxWidth: 320 },
  features: { gap: SPACING.lg, paddingHorizontal: SPACING.md },
  feature: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  featureTexts: { flex: 1 },
});
