import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions } from '@context/AppStoreContext';
import { useSnackbar } from '@context/SnackbarContext';

import { ConfirmDialog } from './ui/ConfirmDialog';
import { TrashIcon } from './ui/icons';

export function DeleteAllDataDialog(): ReactElement {
  const { t } = useTranslation();
  const { deleteAllData } = useActions();
  const showSnackbar = useSnackbar();

  function confirmDeletion(): Promise<void> {
    // A snackbar can name a favourite or a date.
    showSnackbar(null);
    return deleteAllData();
  }

  return (
    <ConfirmDialog
      icon={TrashIcon}
      title={t('deleteData.title')}
      body={t('deleteData.body')}
      confirmLabel={t('deleteData.action')}
      failureText={t('deleteData.failed')}
      isDestructive
      onConfirm={confirmDeletion}
    />
  );
}
