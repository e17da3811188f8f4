import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, SheetContent } from '@components/ui';
import { CalendarIcon, TrashIcon } from '@components/ui/icons';
import { useActions, useStoreState } from '@context/AppStoreContext';
import { useSheet } from '@context/SheetContext';
import { useSnackbar } from '@context/SnackbarContext';
import { useTheme } from '@context/ThemeContext';
import type { PeriodStart } from '@domain/periodStart';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { useTask } from '@hooks/useTask';

import { useUndoAction } from '../useUndoAction';

interface EntryOptionsSheetProps {
  periodStart: PeriodStart;
  onChangeDate(): void;
}

export function EntryOptionsSheet({
  periodStart,
  onChangeDate,
}: EntryOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const actions = useActions();
  const { closeSheet } = useSheet();
  const showSnackbar = useSnackbar();
  const { formatDate, formatShortDate } = useDateFormatter();
  const isOnlyEntry = useStoreState((state) => state.tables.periodStarts.length === 1);

  const createUndoAction = useUndoAction();
  const [deleteEntry] = useTask(async () => {
    await actions.deletePeriodStart(periodStart.id);
    closeSheet();
    showSnackbar({
      text: t('periodLog.deleted', { date: formatShortDate(periodStart.startDate) }),
      action: createUndoAction(periodStart),
    });
  });

  return (
    <SheetContent
      title={formatDate(periodStart.startDate, 'weekdayDayMonth')}
      body={isOnlyEntry ? t('periodLog.onlyEntry') : undefined}
    >
      <ListSection>
        <ListRow
          icon={CalendarIcon}
          title={t('periodLog.changeDate')}
          onPress={() => {
            closeSheet();
            onChangeDate();
          }}
        />
        {!isOnlyEntry && (
          <ListRow
            icon={TrashIcon}
            tone={theme.error}
            title={t('periodLog.deleteEntry')}
            accessory={null}
            onPress={deleteEntry}
          />
        )}
      </ListSection>
    </SheetContent>
  );
}
