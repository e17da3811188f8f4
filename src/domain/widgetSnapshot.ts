import { type CalendarDate, toCalendarDate } from './calendarDate';
import type { Zone } from './zone';

/** The localized content of the widgets on one date. */
export interface WidgetEntry {
  date: CalendarDate;
  zone: Zone;
  cycleDay: number;
  /** For example 'Green zone'. */
  zoneName: string;
  /** For example 'of 28'. Empty while the period is late. */
  cycleLengthLabel: string;
  /** For example 'Period in 8 days'. */
  countdownLabel: string;
}

/** The JSON document that the Swift and Kotlin widgets read. */
export interface WidgetSnapshot {
  cycleDay: number;
  zone: Zone;
  daysToNext: number;
  /** The cached entitlement's flag. It holds until `expiresAtMs`. */
  premium: boolean;
  updatedAt: string;
  /** Milliseconds since the Unix epoch. */
  expiresAtMs: number | null;
  entries: WidgetEntry[];
  labels: {
    /** The word above the cycle day: 'Day'. */
    day: string;
    premiumRequired: string;
    /** The caption under `premiumRequired` after `expiresAtMs`. */
    checkRenewal: string;
    /** The text for a date without an entry. */
    outdated: string;
  };
}

export type WidgetState =
  | { kind: 'setup' }
  | { kind: 'premiumRequired'; title: string; caption?: string }
  | { kind: 'outdated'; title: string }
  | { kind: 'entry'; dayLabel: string; entry: WidgetEntry };

/** Returns what a widget shows at `instant`. The native widgets apply the same precedence. */
export function getWidgetState(snapshot: WidgetSnapshot | null, instant: Date): WidgetState {
  if (snapshot === null) {
    return { kind: 'setup' };
  }
  const { labels } = snapshot;
  if (!snapshot.premium) {
    return { kind: 'premiumRequired', title: labels.premiumRequired };
  }
  if (snapshot.expiresAtMs !== null && instant.getTime() >= snapshot.expiresAtMs) {
    return { kind: 'premiumRequired', title: labels.premiumRequired, caption: labels.checkRenewal };
  }
  const date = toCalendarDate(instant);
  const entry = snapshot.entries.find((candidate) => candidate.date === date);
  return entry
    ? { kind: 'entry', dayLabel: labels.day, entry }
    : { kind: 'outdated', title: labels.outdated };
}
