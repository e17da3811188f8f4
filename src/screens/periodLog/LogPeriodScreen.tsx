import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CycleLengthSuggestion } from '@components/CycleLengthSuggestion';
import {
  Button,
  CardList,
  NavigationBar,
  Screen,
  SectionTitle,
  Text,
  TextButton,
} from '@components/ui';
import { useActions, useStoreState } from '@context/AppStoreContext';
import { useSnackbar } from '@context/SnackbarContext';
import type { CalendarDate } from '@domain/calendarDate';
import { findNearbyStart, getAnchorDate, type PeriodStart } from '@domain/periodStart';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { useTask } from '@hooks/useTask';
import { useToday } from '@hooks/useToday';
import type { MainScreenProps } from '@navigation/routes';

import { DraftSummary } from './components/DraftSummary';
import { HistoryRow } from './components/HistoryRow';
import { NotStartedButton } from './components/NotStartedButton';
import { StartDateChips } from './components/StartDateChips';
import { applyDraft, getDraftNotice, isErrorNotice, type PeriodDraft } from './periodDraft';
import { useUndoAction } from './useUndoAction';

export function LogPeriodScreen({ navigation, route }: MainScreenProps<'LogPeriod'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { logPeriodStart, movePeriodStart } = useActions();
  const { formatShortDate } = useDateFormatter();
  const showSnackbar = useSnackbar();
  const periodStarts = useStoreState((state) => state.tables.periodStarts);
  const listRef = useRef<FlashListRef<PeriodStart>>(null);
  const [date, setDate] = useState<CalendarDate | null>(
    route.params ? route.params.initialDate : today,
  );
  const [editedId, setEditedId] = useState<string | null>(null);

  const editedStart = periodStarts.find(({ id }) => id === editedId) ?? null;
  const draft = date === null ? null : { date, editedStart };
  const notice = draft && getDraftNotice(draft, periodStarts, today);
  const history = [...periodStarts].sort((first, second) =>
    first.startDate < second.startDate ? 1 : -1,
  );

  /** Leaves no date selected, so that a second tap on Save cannot log today by accident. */
  function clearDraft(): void {
    setDate(null);
    setEditedId(null);
  }

  const startDraft = useCallback((newDraft: PeriodDraft) => {
    setDate(newDraft.date);
    setEditedId(newDraft.editedStart?.id ?? null);
    listRef.current?.scrollToTop({ animated: true });
  }, []);

  const createUndoAction = useUndoAction();
  const [saveDraft, isSaving] = useTask(async (savedDraft: PeriodDraft) => {
    const replacedStart = editedStart ?? findNearbyStart(periodStarts, savedDraft.date);
    const anchorDate = getAnchorDate(applyDraft(savedDraft, periodStarts));
    await (editedStart
      ? movePeriodStart(editedStart.id, savedDraft.date)
      : logPeriodStart(savedDraft.date));
    clearDraft();
    showSnackbar({
      text: t('periodLog.saved'),
      action: replacedStart && createUndoAction(replacedStart),
    });
    // After a change to the history the screen stays open, so that the change is visible.
    if (editedStart === null && savedDraft.date === anchorDate) {
      navigation.goBack();
    }
  });

  const header = (
    <>
      <Text variant="heading" role="heading">
        {editedStart
          ? t('periodLog.editQuestion', { date: formatShortDate(editedStart.startDate) })
          : t('periodLog.question')}
      </Text>
      <StartDateChips date={date} onPick={setDate} />
      {draft && <DraftSummary draft={draft} notice={notice} />}
      {editedStart ? (
        <TextButton label={t('common.cancel')} onPress={clearDraft} />
      ) : (
        <NotStartedButton />
      )}
      <CycleLengthSuggestion />
      <SectionTitle>{t('periodLog.history')}</SectionTitle>
    </>
  );

  return (
    <Screen
      hasOwnScrolling
      header={<NavigationBar title={t('periodLog.title')} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={draft === null || isErrorNotice(notice)}
          isBusy={isSaving}
          onPress={() => draft && saveDraft(draft)}
        />
      }
    >
      <CardList
        ref={listRef}
        items={history}
        header={header}
        getKey={({ id }) => id}
        renderRow={(entry, index) => (
          <HistoryRow
            periodStart={entry}
            nextStartDate={history[index - 1]?.startDate}
            onStartDraft={startDraft}
          />
        )}
      />
    </Screen>
  );
}
