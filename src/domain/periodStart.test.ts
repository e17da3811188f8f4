import { createPeriodStart } from '../../dev/sampleData/rows';
import { getMissedStartDate, getStartDates, mergeStart } from './periodStart';

function mergeDate(storedDates, newDate) {
  return getStartDates(mergeStart(storedDates.map(createPeriodStart), createPeriodStart(newDate)));
}

describe('mergeStart', () => {
  it('changes nothing for a stored date', () => {
    const storedStart = createPeriodStart('2026-06-01');

    expect(mergeStart([storedStart], { ...storedStart, id: 'new' })).toEqual([storedStart]);
  });

  it.each(['2026-06-05', '2026-06-14', '2026-06-25'])('corrects 06-15 to %s', (date) => {
    expect(mergeDate(['2026-06-15'], date)).toEqual([date]);
  });

  it.each([
    ['2026-06-04', ['2026-06-04', '2026-06-15']],
    ['2026-06-26', ['2026-06-15', '2026-06-26']],
  ])('adds %s, which is 11 days from the stored start', (date, expected) => {
    expect(mergeDate(['2026-06-15'], date)).toEqual(expected);
  });

  it('corrects the nearer of two starts', () => {
    expect(mergeDate(['2026-06-01', '2026-06-16'], '2026-06-10')).toEqual([
      '2026-06-01',
      '2026-06-10',
    ]);
  });
});

describe('getMissedStartDate', () => {
  it.each([
    ['two cycles', '2026-07-27'],
    ['three cycles', '2026-08-24'],
  ])('returns the first missing start in a gap of %s', (_, nextStartDate) => {
    expect(getMissedStartDate('2026-06-01', nextStartDate, 28)).toBe('2026-06-29');
  });

  it('returns null for a gap that is a valid cycle length', () => {
    expect(getMissedStartDate('2026-06-01', '2026-07-16', 22)).toBeNull();
  });

  it('returns null for a long gap that is closest to one cycle', () => {
    expect(getMissedStartDate('2026-06-01', '2026-07-21', 45)).toBeNull();
  });
});
