import { createCycle } from '../../test/fixtures/cycles';
import { getZoneOccurrence } from './zoneOccurrence';

describe('getZoneOccurrence', () => {
  it('returns the current occurrence on its first day', () => {
    expect(getZoneOccurrence(createCycle(), 'pms', '2026-06-24')).toEqual({
      firstDay: 24,
      lastDay: 28,
      startDate: '2026-06-24',
      endDate: '2026-06-28',
      isCurrent: true,
    });
  });

  it('returns the current occurrence on its last day', () => {
    expect(getZoneOccurrence(createCycle(), 'period', '2026-06-05')).toMatchObject({
      startDate: '2026-06-01',
      isCurrent: true,
    });
  });

  it('returns a later zone of the current cycle', () => {
    expect(getZoneOccurrence(createCycle(), 'green', '2026-06-06')).toMatchObject({
      startDate: '2026-06-12',
      endDate: '2026-06-23',
      isCurrent: false,
    });
  });

  it('takes a zone that has ended from the next cycle', () => {
    expect(getZoneOccurrence(createCycle(), 'period', '2026-06-06')).toMatchObject({
      startDate: '2026-06-29',
      endDate: '2026-07-03',
      isCurrent: false,
    });
  });

  it('returns null for an empty Recovery zone', () => {
    expect(
      getZoneOccurrence(createCycle({ cycleLength: 21 }), 'recovery', '2026-06-06'),
    ).toBeNull();
  });

  it.each([
    ['pms', '2026-06-24', '2026-07-01'],
    ['period', '2026-07-02', '2026-07-06'],
  ])('after "Not yet" on 07-01 dates %s from %s to %s', (zone, startDate, endDate) => {
    const cycle = createCycle({ overdueConfirmedDate: '2026-07-01' });

    expect(getZoneOccurrence(cycle, zone, '2026-07-01')).toMatchObject({ startDate, endDate });
  });
});
