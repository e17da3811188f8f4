import { createContext, type ReactElement, type ReactNode, useReducer } from 'react';

import { useRequiredContext } from '@context/useRequiredContext';
import type { CalendarDate } from '@domain/calendarDate';
import { DEFAULT_CYCLE_LENGTHS } from '@domain/cycleLengths';
import { type AiConsent, DEFAULT_NOTIFY_TIME } from '@domain/profile';
import type { SetupInput } from '@store/actions/profileActions';

/** The date and the consent have no default: a guessed value would pass as the user's answer. */
interface SetupDraft extends Omit<SetupInput, 'anchorDate' | 'aiConsent'> {
  anchorDate: CalendarDate | null;
  aiConsent: AiConsent | null;
}

type SetupDraftState = [draft: SetupDraft, updateDraft: (changes: Partial<SetupDraft>) => void];

const INITIAL_DRAFT: SetupDraft = {
  ...DEFAULT_CYCLE_LENGTHS,
  typedName: '',
  anchorDate: null,
  notifyTime: DEFAULT_NOTIFY_TIME,
  hideReminderDetails: false,
  aiConsent: null,
};

const SetupDraftContext = createContext<SetupDraftState | null>(null);

function mergeChanges(draft: SetupDraft, changes: Partial<SetupDraft>): SetupDraft {
  return { ...draft, ...changes };
}

/** Keeps the answers while the user moves back and forth between the steps. */
export function SetupDraftProvider({ children }: { children: ReactNode }): ReactElement {
  const state = useReducer(mergeChanges, INITIAL_DRAFT);
  return <SetupDraftContext value={state}>{children}</SetupDraftContext>;
}

export function useSetupDraft(): SetupDraftState {
  return useRequiredContext(SetupDraftContext, 'SetupDraftContext');
}
