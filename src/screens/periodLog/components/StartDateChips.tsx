import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@components/ui';
import { CalendarIcon } from '@components/ui/icons';
import { addDays, type CalendarDate } from '@domain/calendarDate';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { usePickers } from '@hooks/usePickers';
import { useToday } from '@hooks/useToday';

interface StartDateChipsProps {
  date: CalendarDate | null;
  onPick(date: CalendarDate): void;
}

export function StartDateChips({ date, onPick }: StartDateChipsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatShortDate } = useDateFormatter();
  const { pickDate } = usePickers();
  const title = t('periodLog.question');
  const yesterday = addDays(today, -1);
  const isOtherDate = date !== null && date !== today && date !== yesterday;

  return (
    <ChipGroup role="radiogroup" aria-label={title}>
      <Chip
        role="radio"
        label={t('common.today')}
        isSelected={date === today}
        onPress={() => onPick(today)}
      />
      <Chip
        role="radio"
        label={t('common.yesterday')}
        isSelected={date === yesterday}
        onPress={() => onPick(yesterday)}
      />
      <Chip
        role="radio"
        label={isOtherDate ? formatShortDate(date) : t('periodLog.pickDate')}
        icon={CalendarIcon}
        isSelected={isOtherDate}
        onPress={() => pickDate({ title, date: date ?? today, onPick })}
      />
    </ChipGroup>
  );
}
