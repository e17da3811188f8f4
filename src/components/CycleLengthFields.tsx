import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  areLengthsValid,
  CYCLE_LENGTH_RANGE,
  type CycleLengths,
  getMaxPeriodLength,
  PERIOD_LENGTH_RANGE,
} from '@domain/cycleLengths';

import { NumberStepper } from './ui/NumberStepper';

interface CycleLengthFieldsProps {
  lengths: CycleLengths;
  onChange(lengths: CycleLengths): void;
}

export function CycleLengthFields({ lengths, onChange }: CycleLengthFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { cycleLength, periodLength } = lengths;
  const errorText = areLengthsValid(lengths)
    ? undefined
    : t('cycle.lengthError', { cycleLength, limit: getMaxPeriodLength(cycleLength) });

  return (
    <>
      <NumberStepper
        label={t('cycle.cycleLength')}
        hint={t('cycle.cycleLengthHint')}
        unit={t('common.dayUnit', { count: cycleLength })}
        value={cycleLength}
        range={CYCLE_LENGTH_RANGE}
        onChange={(value) => onChange({ cycleLength: value, periodLength })}
      />
      <NumberStepper
        label={t('cycle.periodLength')}
        hint={t('cycle.periodLengthHint')}
        unit={t('common.dayUnit', { count: periodLength })}
        value={periodLength}
        range={PERIOD_LENGTH_RANGE}
        errorText={errorText}
        onChange={(value) => onChange({ cycleLength, periodLength: value })}
      />
    </>
  );
}
