import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { MAX_PARTNER_NAME_LENGTH } from '@domain/limits';
import { isPartnerNameTooLong } from '@domain/profile';

import { TextField } from './ui/TextField';

interface PartnerNameFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onChangeText'> {
  value: string;
  /** Called by the return key if the name is valid. */
  onSubmit(): void;
}

export function PartnerNameField({ onSubmit, ...inputProps }: PartnerNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const isTooLong = isPartnerNameTooLong(inputProps.value);
  return (
    <TextField
      {...inputProps}
      label={t('setup.nameLabel')}
      errorText={isTooLong ? t('common.tooLong', { limit: MAX_PARTNER_NAME_LENGTH }) : null}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={isTooLong ? undefined : () => onSubmit()}
    />
  );
}
