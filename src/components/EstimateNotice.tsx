import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './ui/Text';

export function EstimateNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" isCentered>
      {t('common.estimateOnly')}
    </Text>
  );
}
