import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, StateMessage } from '@components/ui';
import { CalendarPlusIcon } from '@components/ui/icons';
import { useActions } from '@context/AppStoreContext';
import type { CalendarDate } from '@domain/calendarDate';
import { useTask } from '@hooks/useTask';

import { StartDateChips } from './components/StartDateChips';

/** Shown when the profile was read but no period start was. */
export function MissingAnchorScreen(): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState<CalendarDate | null>(null);
  const [logPeriodStart, isSaving] = useTask(useActions().logPeriodStart);

  return (
    <Screen
      footer={
        <Button
          label={t('common.save')}
          isDisabled={date === null}
          isBusy={isSaving}
          onPress={() => date && logPeriodStart(date)}
        />
      }
    >
      <StateMessage
        icon={CalendarPlusIcon}
        title={t('periodLog.missingAnchorTitle')}
        body={t('periodLog.missingAnchorBody')}
      >
        <StartDateChips date={date} onPick={setDate} />
      </StateMessage>
    </Screen>
  );
}
