import { useTranslation } from 'react-i18next';

import { useActions, useStoreState } from '@context/AppStoreContext';
import type { SnackbarMessage } from '@context/SnackbarContext';
import type { PeriodStart } from '@domain/periodStart';
import { useTask } from '@hooks/useTask';
import { selectProfile } from '@store/selectors';

/** Returns a factory for the Undo that restores an entry, and "Not yet" as of this render. */
export function useUndoAction(): (periodStart: PeriodStart) => SnackbarMessage['action'] {
  const { t } = useTranslation();
  const [restorePeriodStart] = useTask(useActions().restorePeriodStart);
  const overdueConfirmedDate = useStoreState(
    (state) => selectProfile(state)?.overdueConfirmedDate ?? null,
  );

  return (periodStart) => ({
    label: t('common.undo'),
    onPress: () => restorePeriodStart(periodStart, overdueConfirmedDate),
  });
}
