import { addDays, type CalendarDate } from '@domain/calendarDate';
import { completedActionSchema } from '@domain/completedAction';
import { DEFAULT_CYCLE_LENGTHS } from '@domain/cycleLengths';
import { createDailyTip } from '@domain/dailyTip';
import { FAVOURITE_CATEGORIES } from '@domain/favourite';
import { MAX_FAVOURITE_COUNT, MAX_TABLE_BYTE_COUNT } from '@domain/limits';
import { selectLocalTip, type TipContext } from '@domain/tipSelection';
import type { Tables } from '@store/persistence/tables';

import { createChats, createFavourite, createPeriodStart } from './rows';

const TEN_YEARS_OF_CYCLES = 130;
const TIP_COUNT = 400;

/** The user messages of one long thread. */
export const THREAD_BODIES = Array.from(
  { length: 10 },
  (_, index) => `She said she’s fine but went to bed early again, for night number ${index + 1}`,
);

/** Returns as many threads as fit in the chat table. */
export function createFullChats(): Pick<Tables, 'chatThreads' | 'chatMessages'> {
  const { chatThreads, chatMessages } = createChats(Array(400).fill(THREAD_BODIES));
  const messagesPerThread = 2 * THREAD_BODIES.length;
  // The last thread has the longest ids, so no thread is larger.
  const threadJson = JSON.stringify(chatMessages.slice(-messagesPerThread));
  const threadCount = Math.floor(
    MAX_TABLE_BYTE_COUNT / new TextEncoder().encode(threadJson).length,
  );
  return {
    chatThreads: chatThreads.slice(-threadCount),
    chatMessages: chatMessages.slice(-threadCount * messagesPerThread),
  };
}

/** Returns ten years of periods up to `anchorDate`, with every other table at its limit. */
export function createLargeDataSet(
  anchorDate: CalendarDate,
  today: CalendarDate,
): Omit<Tables, 'profile' | 'partnerNames' | 'entitlement'> {
  // Each start is up to three days early, so the cycle lengths vary.
  const periodStarts = Array.from({ length: TEN_YEARS_OF_CYCLES }, (_, index) =>
    createPeriodStart(
      addDays(anchorDate, -index * DEFAULT_CYCLE_LENGTHS.cycleLength - (index % 4)),
    ),
  ).reverse();
  const favourites = FAVOURITE_CATEGORIES.flatMap((category) =>
    Array.from({ length: MAX_FAVOURITE_COUNT / FAVOURITE_CATEGORIES.length }, (_, index) =>
      createFavourite(`Favourite ${category} number ${index + 1}`, category),
    ),
  );
  const context: TipContext = {
    cycle: {
      ...DEFAULT_CYCLE_LENGTHS,
      anchorDate: addDays(today, -TIP_COUNT),
      overdueConfirmedDate: null,
    },
    anchorCycleIndex: 0,
    favourites,
    language: 'en',
  };
  const dailyTips = Array.from({ length: TIP_COUNT }, (_, index) => {
    const date = addDays(today, index - TIP_COUNT);
    return createDailyTip(context, date, selectLocalTip(context, date));
  });
  const completedActions = dailyTips.map((tip) => completedActionSchema.parse(tip));

  return { periodStarts, favourites, dailyTips, completedActions, ...createFullChats() };
}
