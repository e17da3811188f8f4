import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheet } from '@context/SheetContext';
import { useTheme } from '@context/ThemeContext';
import { useSheetTask } from '@hooks/useSheetTask';

import { Button } from './Button';
import type { Icon } from './icons';
import { SheetContent } from './SheetContent';

export interface ConfirmDialogProps {
  icon: Icon;
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Shown if `onConfirm` rejects. The dialog then stays open. */
  failureText?: string;
  onConfirm(): Promise<void> | void;
  /** Defaults to closing the sheet. */
  onCancel?(): void;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive = false,
  failureText,
  onConfirm,
  onCancel,
  ...contentProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { closeSheet } = useSheet();
  const [confirmAction, isConfirming] = useSheetTask(onConfirm, failureText);

  return (
    <SheetContent {...contentProps} tone={isDestructive ? theme.error : theme.brand}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isConfirming}
        onPress={confirmAction}
      />
      <Button label={t('common.cancel')} variant="outlined" onPress={onCancel ?? closeSheet} />
    </SheetContent>
  );
}
