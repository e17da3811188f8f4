import { type CalendarDate, getDaysBetween } from './calendarDate';
import { isPlausibleCycleLength } from './cycleLengths';

interface CycleLengthEstimate {
  cycleLength: number;
  /** About 80% of periods start within this many days of a forecast made with `cycleLength`. */
  errorMarginDays: number;
  /** The number of gaps between logged starts that the estimate uses. */
  gapCount: number;
}

const MIN_GAP_COUNT = 2;
const MAX_GAP_COUNT = 6;

const DEFAULT_MARGIN_DAYS = 3;
const MIN_MARGIN_DAYS = 2;
const MARGIN_QUANTILE = 0.8;
/** A sample of at most six gaps understates how far the next one can deviate. */
const SMALL_SAMPLE_CORRECTION_DAYS = 1;

/** Returns the latest gaps that are valid cycle lengths. Other gaps suggest a missing entry. */
function getUsableGaps(startDates: readonly CalendarDate[]): number[] {
  const gaps: number[] = [];
  let nextStartDate: CalendarDate | null = null;
  for (const startDate of [...startDates].sort().reverse()) {
    if (nextStartDate !== null) {
      const gap = getDaysBetween(startDate, nextStartDate);
      if (isPlausibleCycleLength(gap)) {
        gaps.push(gap);
      }
    }
    if (gaps.length === MAX_GAP_COUNT) {
      break;
    }
    nextStartDate = startDate;
  }
  return gaps;
}

function sortAscending(values: number[]): number[] {
  return [...values].sort((left, right) => left - right);
}

function getMedian(values: number[]): number {
  const middleIndex = (values.length - 1) / 2;
  const middleValues = sortAscending(values).slice(
    Math.floor(middleIndex),
    Math.ceil(middleIndex) + 1,
  );
  return middleValues.reduce((sum, value) => sum + value) / middleValues.length;
}

/** Returns the smallest of `values` that is at least as great as `fraction` of them. */
function getQuantile(values: number[], fraction: number): number {
  return Math.max(...sortAscending(values).slice(0, Math.ceil(values.length * fraction)));
}

function getMarginDays(gaps: number[], cycleLength: number): number {
  if (gaps.length < MIN_GAP_COUNT) {
    return DEFAULT_MARGIN_DAYS;
  }
  const deviations = gaps.map((gap) => Math.abs(gap - cycleLength));
  const marginDays = getQuantile(deviations, MARGIN_QUANTILE) + SMALL_SAMPLE_CORRECTION_DAYS;
  return Math.max(MIN_MARGIN_DAYS, marginDays);
}

/**
 * Returns the median of `configuredCycleLength` and the last six usable gaps, rounded half up.
 * `startDates` may be in any order and may contain duplicates.
 */
export function estimateCycleLength(
  startDates: readonly CalendarDate[],
  configuredCycleLength: number,
): CycleLengthEstimate {
  const gaps = getUsableGaps(startDates);
  const cycleLength = Math.round(getMedian([configuredCycleLength, ...gaps]));
  return { cycleLength, errorMarginDays: getMarginDays(gaps, cycleLength), gapCount: gaps.length };
}

/**
 * Returns the margin of a forecast made with `configuredCycleLength`. It widens when the logged
 * cycles differ from that length, even if they agree with each other.
 */
export function getForecastMarginDays(
  startDates: readonly CalendarDate[],
  configuredCycleLength: number,
): number {
  return getMarginDays(getUsableGaps(startDates), configuredCycleLength);
}

/** Returns the length to offer in place of `configuredCycleLength`, or null if there is none. */
export function getSuggestedCycleLength(
  startDates: readonly CalendarDate[],
  configuredCycleLength: number,
): number | null {
  const { cycleLength, gapCount } = estimateCycleLength(startDates, configuredCycleLength);
  return gapCount >= MIN_GAP_COUNT && cycleLength !== configuredCycleLength ? cycleLength : null;
}
