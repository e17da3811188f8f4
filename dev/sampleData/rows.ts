import type { CalendarDate } from '@domain/calendarDate';
import { type ChatMessage, createThread } from '@domain/chat';
import { DEFAULT_CYCLE_LENGTHS } from '@domain/cycleLengths';
import type { Favourite, FavouriteCategory } from '@domain/favourite';
import { MAX_TABLE_BYTE_COUNT } from '@domain/limits';
import type { PeriodStart } from '@domain/periodStart';
import { DEFAULT_NOTIFY_TIME, type Profile } from '@domain/profile';
import { serializeTable } from '@store/persistence/tableFormat';
import type { Tables } from '@store/persistence/tables';

const CREATED_AT = '2026-06-01T09:00:00.000Z';

export const SAMPLE_REPLY = {
  approach:
    'Take her at her word tonight. Let her rest, tidy up, and leave the door open for tomorrow without pressing.',
  sayLine: 'Sleep well. I’ve got things out here, and I’m around if you want to talk.',
};

export function createProfile(changes: Partial<Profile> = {}): Profile {
  return {
    ...DEFAULT_CYCLE_LENGTHS,
    id: 'profile',
    partnerName: null,
    overdueConfirmedDate: null,
    previousOverdueConfirmedDate: null,
    suggestionAnchorDate: null,
    notifyTime: DEFAULT_NOTIFY_TIME,
    notifyEnabled: true,
    hideReminderDetails: false,
    appLockEnabled: false,
    aiConsent: 'declined',
    language: 'en',
    appearance: 'system',
    installId: '7d1c0a52-6b3e-4f0a-9c55-2f8e4b7a1d90',
    createdAt: CREATED_AT,
    ...changes,
  };
}

export function createPeriodStart(startDate: CalendarDate): PeriodStart {
  return { id: `start-${startDate}`, startDate, createdAt: CREATED_AT };
}

export function createFavourite(
  label: string,
  category: FavouriteCategory,
  presetId: string | null = null,
): Favourite {
  return { id: `favourite-${label}`, category, label, presetId, createdAt: CREATED_AT };
}

export function createUserMessage(
  threadId: string,
  body: string,
  changes: Partial<ChatMessage> = {},
): ChatMessage {
  return {
    id: `${threadId}-message`,
    threadId,
    role: 'user',
    body,
    approach: null,
    sayLine: null,
    status: 'sent',
    createdAt: CREATED_AT,
    ...changes,
  };
}

/** Returns one thread for each array of user messages. Every message has SAMPLE_REPLY after it. */
export function createChats(
  bodiesByThread: string[][],
): Pick<Tables, 'chatThreads' | 'chatMessages'> {
  const messagesByThread = bodiesByThread.map((bodies, threadIndex) =>
    bodies.flatMap((body, index): ChatMessage[] => {
      const threadId = `thread-${threadIndex}`;
      const message = createUserMessage(threadId, body, { id: `${threadId}-message-${index}` });
      return [
        message,
        { ...message, ...SAMPLE_REPLY, id: `${message.id}-reply`, role: 'assistant', body: '' },
      ];
    }),
  );
  return {
    chatThreads: messagesByThread.flatMap((messages) => messages.slice(0, 1).map(createThread)),
    chatMessages: messagesByThread.flat(),
  };
}

/** Returns `tables` as the storage holds them. */
export function toStorageEntries(tables: Partial<Tables>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [
      name,
      serializeTable(rows, MAX_TABLE_BYTE_COUNT),
    ]),
  );
}
