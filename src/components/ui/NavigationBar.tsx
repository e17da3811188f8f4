import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@theme/layout';
import { LIMITED_FONT_SCALE } from '@theme/typography';

import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';
import { Text } from './Text';

interface NavigationBarProps {
  title?: string;
  /** Centred content in place of a title. */
  children?: ReactNode;
  accessory?: ReactNode;
}

/** The header of a pushed screen. */
export function NavigationBar({ title, children, accessory }: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.center}>
        {title !== undefined && (
          <Text
            variant="bodyStrong"
            role="heading"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            numberOfLines={1}
            isCentered
          >
            {title}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  center: { flex: 1 },
  accessory: { minWidth: MIN_TOUCH_SIZE },
});
