import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@theme/layout';

import { InlineError } from './InlineError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'isInvalid'> {
  errorText: string | null;
}

export function TextField({ errorText, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong">{inputProps.label}</Text>
      <TextInput {...inputProps} isInvalid={errorText !== null} />
      {errorText !== null && <InlineError text={errorText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
