import { createCycle } from '../../test/fixtures/cycles';
import { getLikelyStartRange } from './likelyStartRange';

describe('getLikelyStartRange', () => {
  it('spans three days on each side of the estimate with little history', () => {
    expect(getLikelyStartRange(createCycle(), ['2026-06-01'], '2026-06-10')).toEqual({
      startDate: '2026-06-26',
      endDate: '2026-07-02',
    });
  });

  it('never starts before today', () => {
    expect(getLikelyStartRange(createCycle(), ['2026-06-01'], '2026-06-28').startDate).toBe(
      '2026-06-28',
    );
  });
});
