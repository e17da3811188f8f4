import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions } from '@context/AppStoreContext';

import { ConfirmDialog } from './ui/ConfirmDialog';
import { TrashIcon } from './ui/icons';

export function DeleteAllDataDialog(): ReactElement {
  const { t } = useTranslation();
  const { deleteAllData } = useActions();
  return (
    <ConfirmDialog
      icon={TrashIcon}
      title={t('deleteData.title')}
      body={t('deleteData.body')}
      confirmLabel={t('deleteData.action')}
      failureText={t('deleteData.failed')}
      isDestructive
      onConfirm={deleteAllData}
    />
  );
}
