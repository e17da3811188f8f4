import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { PencilIcon } from './icons';

export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'onConfirm' | 'onCancel'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      icon={PencilIcon}
      title={t('discard.title')}
      body={t('discard.body')}
      confirmLabel={t('discard.confirm')}
      isDestructive
    />
  );
}
