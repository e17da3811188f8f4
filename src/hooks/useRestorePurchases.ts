import { useTranslation } from 'react-i18next';

import { useActions } from '@context/AppStoreContext';
import { useSnackbar } from '@context/SnackbarContext';

import { type TaskState, useTask } from './useTask';

export function useRestorePurchases(): TaskState<[]> {
  const { t } = useTranslation();
  const { restorePurchases } = useActions();
  const showSnackbar = useSnackbar();

  return useTask(async () => {
    const isRestored = await restorePurchases();
    showSnackbar({ text: t(isRestored ? 'paywall.restored' : 'paywall.nothingToRestore') });
  }, t('paywall.restoreFailed'));
}
