import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CycleLengthFields } from '@components/CycleLengthFields';
import { CyclePreview } from '@components/CyclePreview';
import { Button, InlineError } from '@components/ui';
import { addDays } from '@domain/calendarDate';
import { areLengthsValid } from '@domain/cycleLengths';
import { MAX_SETUP_ANCHOR_AGE_DAYS } from '@domain/periodStart';
import { toPartnerName } from '@domain/profile';
import { useToday } from '@hooks/useToday';

import { AnchorDateField } from './components/AnchorDateField';
import { SetupStep } from './components/SetupStep';
import { useSetupDraft } from './SetupDraftContext';

export function SetupCycleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [{ typedName, anchorDate, cycleLength, periodLength }, updateDraft] = useSetupDraft();

  const name = toPartnerName(typedName);
  const lengths = { cycleLength, periodLength };
  const minimumDate = addDays(today, -MAX_SETUP_ANCHOR_AGE_DAYS);
  const isOutOfRange = anchorDate !== null && (anchorDate < minimumDate || anchorDate > today);
  const isComplete = anchorDate !== null && !isOutOfRange && areLengthsValid(lengths);

  return (
    <SetupStep
      step={2}
      title={name === null ? t('setup.cycleTitle') : t('setup.cycleTitleNamed', { name })}
      body={t('setup.cycleBody')}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!isComplete}
          onPress={() => navigation.navigate('SetupReminder')}
        />
      }
    >
      <AnchorDateField
        date={anchorDate}
        minimumDate={minimumDate}
        onPick={(date) => updateDraft({ anchorDate: date })}
      />
      {isOutOfRange && (
        <InlineError text={t('setup.dateError', { limit: MAX_SETUP_ANCHOR_AGE_DAYS })} />
      )}
      <CycleLengthFields lengths={lengths} onChange={updateDraft} />
      {isComplete && (
        <CyclePreview cycle={{ ...lengths, anchorDate, overdueConfirmedDate: null }} />
      )}
    </SetupStep>
  );
}
