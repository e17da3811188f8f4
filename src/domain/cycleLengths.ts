export interface CycleLengths {
  cycleLength: number;
  periodLength: number;
}

export const CYCLE_LENGTH_RANGE = { min: 21, max: 45 } as const;
export const PERIOD_LENGTH_RANGE = { min: 2, max: 10 } as const;
export const DEFAULT_CYCLE_LENGTHS: CycleLengths = { cycleLength: 28, periodLength: 5 };

/** The number of days on which a late period can be confirmed as not started. */
export const MAX_OVERDUE_DAY_COUNT = 21;
export const MAX_CYCLE_DAY = CYCLE_LENGTH_RANGE.max + MAX_OVERDUE_DAY_COUNT;

/** Five PMS days and at least seven Green days follow the period. */
const MIN_DAY_COUNT_AFTER_PERIOD = 12;

export function isPlausibleCycleLength(dayCount: number): boolean {
  return dayCount >= CYCLE_LENGTH_RANGE.min && dayCount <= CYCLE_LENGTH_RANGE.max;
}

export function getMaxPeriodLength(cycleLength: number): number {
  return cycleLength - MIN_DAY_COUNT_AFTER_PERIOD;
}

export function areLengthsValid({ cycleLength, periodLength }: CycleLengths): boolean {
  return periodLength <= getMaxPeriodLength(cycleLength);
}
