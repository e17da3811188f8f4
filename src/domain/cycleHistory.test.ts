import { addDays } from './calendarDate';
import {
  estimateCycleLength,
  getForecastMarginDays,
  getSuggestedCycleLength,
} from './cycleHistory';

function createStartDates(gaps) {
  const startDates = ['2026-01-01'];
  for (const gap of gaps) {
    startDates.push(addDays(startDates.at(-1), gap));
  }
  return startDates;
}

describe('estimateCycleLength', () => {
  it.each([[[]], [['2026-01-01']]])(
    'returns the configured length for startDates %j',
    (startDates) => {
      expect(estimateCycleLength(startDates, 30)).toEqual({
        cycleLength: 30,
        errorMarginDays: 3,
        gapCount: 0,
      });
    },
  );

  it('includes the configured length in the median', () => {
    expect(estimateCycleLength(createStartDates([31, 35]), 28).cycleLength).toBe(31);
  });

  it('rounds the median half up', () => {
    expect(estimateCycleLength(createStartDates([29]), 28).cycleLength).toBe(29);
  });

  it('ignores a month that was not logged', () => {
    expect(estimateCycleLength(createStartDates([28, 28, 56, 28]), 28)).toMatchObject({
      cycleLength: 28,
      gapCount: 3,
    });
  });

  it.each([
    [20, 0],
    [21, 1],
    [45, 1],
    [46, 0],
  ])('for a gap of %i days returns gapCount %i', (gap, expected) => {
    expect(estimateCycleLength(createStartDates([gap]), 28).gapCount).toBe(expected);
  });

  it('uses only the last six usable gaps', () => {
    const startDates = createStartDates([...Array(120).fill(24), 30, 31, 60, 32, 33, 34, 35]);

    expect(estimateCycleLength(startDates, 28)).toMatchObject({ cycleLength: 32, gapCount: 6 });
  });

  it('accepts dates in any order with duplicates', () => {
    const startDates = ['2026-02-01', '2026-03-04', '2026-01-01', '2026-02-01'];

    expect(estimateCycleLength(startDates, 28)).toMatchObject({ cycleLength: 31, gapCount: 2 });
  });

  it('does not reorder startDates', () => {
    const startDates = ['2026-02-01', '2026-03-04', '2026-01-01'];

    estimateCycleLength(startDates, 28);

    expect(startDates).toEqual(['2026-02-01', '2026-03-04', '2026-01-01']);
  });

  it.each([
    ['a single gap', [40], 3],
    ['identical gaps', [28, 28, 28, 28, 28, 28], 2],
    ['slightly varying gaps', [26, 30, 28, 27, 30, 28], 3],
    ['widely varying gaps', [22, 35, 28, 24, 33, 28], 7],
    ['one outlier among regular gaps', [28, 29, 27, 44, 28, 28], 2],
  ])('for %s %j returns errorMarginDays %i', (_description, gaps, expected) => {
    expect(estimateCycleLength(createStartDates(gaps), 28).errorMarginDays).toBe(expected);
  });
});

describe('getForecastMarginDays', () => {
  it('returns 3 for fewer than two usable gaps', () => {
    expect(getForecastMarginDays(createStartDates([35, 70]), 28)).toBe(3);
  });

  it('covers regular cycles that differ from the configured length', () => {
    expect(getForecastMarginDays(createStartDates([34, 34, 34]), 28)).toBe(7);
  });

  it('narrows when the configured length matches the cycles', () => {
    expect(getForecastMarginDays(createStartDates([34, 34, 34]), 34)).toBe(2);
  });
});

describe('getSuggestedCycleLength', () => {
  it('returns an estimate that differs from the configured length', () => {
    expect(getSuggestedCycleLength(createStartDates([31, 31]), 28)).toBe(31);
  });

  it('returns null for fewer than two usable gaps', () => {
    expect(getSuggestedCycleLength(createStartDates([34, 68]), 28)).toBeNull();
  });

  it('returns null when the estimate equals the configured length', () => {
    expect(getSuggestedCycleLength(createStartDates([27, 30]), 28)).toBeNull();
  });
});
