import type { CalendarDate } from '@domain/calendarDate';
import { getAnchorDate, mergeStart, moveStart, type PeriodStart } from '@domain/periodStart';

import type { Tables } from '../persistence/tables';
import type { StoreDependencies } from '../StoreDependencies';
import { createRowMetadata } from './createRowMetadata';

export interface PeriodActions {
  logPeriodStart(startDate: CalendarDate): Promise<void>;
  movePeriodStart(id: string, startDate: CalendarDate): Promise<void>;
  /** Does nothing if the entry is the only one. */
  deletePeriodStart(id: string): Promise<void>;
  /** Undoes a deletion or a move. `overdueConfirmedDate` is the value from before it. */
  restorePeriodStart(
    periodStart: PeriodStart,
    overdueConfirmedDate: CalendarDate | null,
  ): Promise<void>;
}

type PeriodTables = Pick<Tables, 'profile' | 'periodStarts'>;

/** Returns the tables with `periodStarts`. A new anchor clears "Not yet". */
export function replacePeriodStarts(
  tables: PeriodTables,
  periodStarts: PeriodStart[],
): PeriodTables {
  if (getAnchorDate(periodStarts) === getAnchorDate(tables.periodStarts)) {
    return { periodStarts, profile: tables.profile };
  }
  const profile = tables.profile.map((row) => ({ ...row, overdueConfirmedDate: null }));
  return { periodStarts, profile };
}

export function createPeriodActions({ services, database }: StoreDependencies): PeriodActions {
  function writePeriodStarts(getRows: (rows: PeriodStart[]) => PeriodStart[]): Promise<void> {
    return database.writeTables((tables) =>
      replacePeriodStarts(tables, getRows(tables.periodStarts)),
    );
  }

  return {
    logPeriodStart(startDate) {
      const newStart = { ...createRowMetadata(services.clock), startDate };
      return writePeriodStarts((rows) => mergeStart(rows, newStart));
    },
    movePeriodStart(id, startDate) {
      return writePeriodStarts((rows) => moveStart(rows, id, startDate));
    },
    deletePeriodStart(id) {
      return writePeriodStarts((rows) =>
        rows.length > 1 ? rows.filter((row) => row.id !== id) : rows,
      );
    },
    restorePeriodStart(periodStart, overdueConfirmedDate) {
      return database.writeTables(({ periodStarts, profile }) => ({
        periodStarts: [
          ...periodStarts.filter(
            (row) => row.id !== periodStart.id && row.startDate !== periodStart.startDate,
          ),
          periodStart,
        ],
        profile: profile.map((row) => ({ ...row, overdueConfirmedDate })),
      }));
    },
  };
}
