import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { TEXT_STYLES } from '@theme/typography';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { MinusIcon, PlusIcon } from './icons';
import { InlineError } from './InlineError';
import { Text } from './Text';

interface NumberStepperProps {
  label: string;
  hint: string;
  unit: string;
  value: number;
  range: { min: number; max: number };
  errorText?: string;
  onChange(value: number): void;
}

export function NumberStepper({
  label,
  hint,
  unit,
  value,
  range,
  errorText,
  onChange,
}: NumberStepperProps): ReactElement {
  const { t } = useTranslation();

  function changeValue(nextValue: number): void {
    AccessibilityInfo.announceForAccessibility(`${nextValue} ${unit}`);
    onChange(nextValue);
  }

  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption">{hint}</Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={MinusIcon}
          label={t('common.decrease', { label })}
          variant="tinted"
          isDisabled={value <= range.min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="display">
          {value}
          <Text variant="secondary" style={styles.unit}>{` ${unit}`}</Text>
        </Text>
        <IconButton
          icon={PlusIcon}
          label={t('common.increase', { label })}
          variant="tinted"
          isDisabled={value >= range.max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
      {errorText !== undefined && <InlineError text={errorText} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  // A nested text's line height applies to the whole line on Android.
  unit: { letterSpacing: 0, lineHeight: TEXT_STYLES.display.lineHeight },
});
