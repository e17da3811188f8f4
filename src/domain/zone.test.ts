import { createRange, STEPPER_LENGTHS, VALID_LENGTHS } from '../../test/fixtures/cycles';
import { countDays, getZone, getZoneRanges, ZONES } from './zone';

const DEFAULT_LENGTHS = { cycleLength: 28, periodLength: 5 };

describe('getZoneRanges', () => {
  it.each([
    [28, 5, ['1-5', '6-11', '12-23', '24-28']],
    [45, 2, ['1-2', '3-28', '29-40', '41-45']],
    [21, 3, ['1-3', '4-4', '5-16', '17-21']],
  ])(
    'divides cycleLength %i with periodLength %i into %j',
    (cycleLength, periodLength, expected) => {
      const ranges = getZoneRanges({ cycleLength, periodLength });

      expect(ZONES.map((zone) => `${ranges[zone].firstDay}-${ranges[zone].lastDay}`)).toEqual(
        expected,
      );
    },
  );

  it('covers each day exactly once for all valid lengths', () => {
    for (const lengths of VALID_LENGTHS) {
      const ranges = getZoneRanges(lengths);

      expect(
        ZONES.flatMap((zone) => createRange(ranges[zone].firstDay, ranges[zone].lastDay)),
      ).toEqual(createRange(1, lengths.cycleLength));
    }
  });

  it('keeps five PMS days and at least seven Green days for all valid lengths', () => {
    for (const { green, pms } of VALID_LENGTHS.map(getZoneRanges)) {
      expect(countDays(pms)).toBe(5);
      expect(countDays(green)).toBeGreaterThanOrEqual(7);
    }
  });
});

describe('an empty Recovery zone', () => {
  const affectedLengths = STEPPER_LENGTHS.filter(
    (lengths) => countDays(getZoneRanges(lengths).recovery) === 0,
  );

  it('occurs for 28 pairs of stepper values, including 21 with 5', () => {
    expect(affectedLengths).toHaveLength(28);
    expect(affectedLengths).toContainEqual({ cycleLength: 21, periodLength: 5 });
  });

  it('starts the Green zone on the day after the period', () => {
    const zones = affectedLengths.map((lengths) => getZone(lengths.periodLength + 1, lengths));

    expect(new Set(zones)).toEqual(new Set(['green']));
  });
});

describe('getZone', () => {
  it.each([
    [1, 'period'],
    [5, 'period'],
    [6, 'recovery'],
    [11, 'recovery'],
    [12, 'green'],
    [23, 'green'],
    [24, 'pms'],
    [28, 'pms'],
    [31, 'pms'],
  ])('places cycleDay %i in %s', (cycleDay, zone) => {
    expect(getZone(cycleDay, DEFAULT_LENGTHS)).toBe(zone);
  });

  it('throws for cycleDay 0', () => {
    expect(() => getZone(0, DEFAULT_LENGTHS)).toThrow('cycleDay must be at least 1, received 0');
  });
});
