import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@components/ui';
import { HardDriveIcon } from '@components/ui/icons';
import { useActions, useStoreState } from '@context/AppStoreContext';
import { getOldestThreadIds } from '@domain/chat';

export function StorageFullDialog({ openThreadId }: { openThreadId: string }): ReactElement {
  const { t } = useTranslation();
  const { deleteThreads } = useActions();
  const { chatThreads, chatMessages } = useStoreState((state) => state.tables);
  const threadIds = getOldestThreadIds(chatThreads, chatMessages, openThreadId);

  return (
    <ConfirmDialog
      icon={HardDriveIcon}
      title={t('wingman.fullTitle')}
      body={t('wingman.fullBody', { count: threadIds.length })}
      confirmLabel={t('wingman.fullConfirm', { count: threadIds.length })}
      isDestructive
      onConfirm={() => deleteThreads(threadIds)}
    />
  );
}
