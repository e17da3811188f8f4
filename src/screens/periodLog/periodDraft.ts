import type { CalendarDate } from '@domain/calendarDate';
import { findNearbyStart, mergeStart, moveStart, type PeriodStart } from '@domain/periodStart';

export interface PeriodDraft {
  date: CalendarDate;
  /** The entry whose date is being changed, or null for a new start. */
  editedStart: PeriodStart | null;
}

/** What the screen says about a draft before Save. */
export type DraftNotice =
  | { kind: 'futureError' | 'alreadyLogged' }
  | { kind: 'tooClose' | 'corrects'; nearbyDate: CalendarDate };

export function getDraftNotice(
  { date, editedStart }: PeriodDraft,
  periodStarts: PeriodStart[],
  today: CalendarDate,
): DraftNotice | null {
  if (date > today) {
    return { kind: 'futureError' };
  }
  const otherStarts = periodStarts.filter(({ id }) => id !== editedStart?.id);
  const nearbyDate = findNearbyStart(otherStarts, date)?.startDate;
  if (nearbyDate === undefined) {
    return null;
  }
  if (editedStart !== null) {
    return { kind: 'tooClose', nearbyDate };
  }
  return nearbyDate === date ? { kind: 'alreadyLogged' } : { kind: 'corrects', nearbyDate };
}

export function isErrorNotice(notice: DraftNotice | null): boolean {
  return notice?.kind === 'futureError' || notice?.kind === 'tooClose';
}

/** Returns `periodStarts` as they would be after Save. */
export function applyDraft(
  { date, editedStart }: PeriodDraft,
  periodStarts: PeriodStart[],
): PeriodStart[] {
  return editedStart
    ? moveStart(periodStarts, editedStart.id, date)
    : mergeStart(periodStarts, { id: 'draft', startDate: date, createdAt: '' });
}
