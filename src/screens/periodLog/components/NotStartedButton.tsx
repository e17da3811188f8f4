import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui';
import { useActions } from '@context/AppStoreContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { canConfirmOverdue } from '@domain/periodQuestion';
import { useTask } from '@hooks/useTask';
import { useToday } from '@hooks/useToday';

/** Offers "Not yet" also after the estimated Period zone, when Today no longer asks. */
export function NotStartedButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const isOffered = canConfirmOverdue(usePartnerData().cycle, useToday());
  const [confirmOverdue] = useTask(async () => {
    await actions.confirmOverdue();
    navigation.goBack();
  });

  return isOffered ? (
    <Button
      label={t('periodLog.notStarted')}
      variant="outlined"
      isCompact
      onPress={confirmOverdue}
    />
  ) : null;
}
