import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Text } from '@components/ui';
import { useActions } from '@context/AppStoreContext';
import { useTheme } from '@context/ThemeContext';
import { addDays, type CalendarDate } from '@domain/calendarDate';
import type { PeriodQuestion } from '@domain/periodQuestion';
import { useChangeAnnouncement } from '@hooks/useChangeAnnouncement';
import { useTask } from '@hooks/useTask';
import { useToday } from '@hooks/useToday';

interface PeriodQuestionPanelProps {
  question: PeriodQuestion;
  cycleDay: number;
}

function getQuestionText({ kind, daysSinceExpected }: PeriodQuestion, t: TFunction): string {
  if (kind === 'overdue') {
    return t('today.overdueNote');
  }
  if (daysSinceExpected > 1) {
    return t('today.expectedDaysAgo', { count: daysSinceExpected });
  }
  return daysSinceExpected === 1 ? t('today.expectedYesterday') : t('today.expectedToday');
}

export function PeriodQuestionPanel({
  question,
  cycleDay,
}: PeriodQuestionPanelProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const actions = useActions();
  const [confirmOverdue] = useTask(actions.confirmOverdue);
  const [undoOverdueConfirmation] = useTask(actions.undoOverdueConfirmation);
  const text = getQuestionText(question, t);
  useChangeAnnouncement(text);

  function openLogPeriod(initialDate: CalendarDate): void {
    navigation.navigate('LogPeriod', { initialDate });
  }

  return (
    <>
      <Text variant="secondary" color={theme.text}>
        {text}
      </Text>
      {question.kind === 'overdue' ? (
        <ButtonRow>
          <Button
            label={t('today.startedNow')}
            variant="tinted"
            isCompact
            onPress={() => openLogPeriod(today)}
          />
          <Button
            label={t('today.undoNotYet')}
            variant="outlined"
            isCompact
            onPress={undoOverdueConfirmation}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            label={t('today.started')}
            variant="tinted"
            isCompact
            onPress={() => openLogPeriod(addDays(today, 1 - cycleDay))}
          />
          {question.canConfirmOverdue && (
            <Button
              label={t('today.notYet')}
              variant="outlined"
              isCompact
              onPress={confirmOverdue}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
