import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, ListSection, SheetContent } from '@components/ui';
import { LifeBuoyIcon, TrashIcon } from '@components/ui/icons';
import { useActions } from '@context/AppStoreContext';
import { useSheet } from '@context/SheetContext';
import { useTheme } from '@context/ThemeContext';
import type { ChatThread } from '@domain/chat';

interface ThreadOptionsSheetProps {
  /** Undefined before the first message. */
  thread: ChatThread | undefined;
  onOpenHelp(): void;
  onDeleted(): void;
}

export function ThreadOptionsSheet({
  thread,
  onOpenHelp,
  onDeleted,
}: ThreadOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { deleteThreads } = useActions();
  const { closeSheet, openSheet } = useSheet();

  function confirmDeletion(threadId: string): void {
    openSheet(
      <ConfirmDialog
        icon={TrashIcon}
        title={t('wingman.deleteTitle')}
        body={t('wingman.deleteBody')}
        confirmLabel={t('wingman.deleteChat')}
        isDestructive
        onConfirm={() => deleteThreads([threadId]).then(onDeleted)}
      />,
    );
  }

  return (
    <SheetContent title={t('wingman.options')}>
      <ListSection>
        <ListRow
          icon={LifeBuoyIcon}
          title={t('help.title')}
          onPress={() => {
            closeSheet();
            onOpenHelp();
          }}
        />
        {thread && (
          <ListRow
            icon={TrashIcon}
            tone={theme.error}
            title={t('wingman.deleteChat')}
            accessory={null}
            onPress={() => confirmDeletion(thread.id)}
          />
        )}
      </ListSection>
    </SheetContent>
  );
}
