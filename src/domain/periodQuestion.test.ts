import { createCycle } from '../../test/fixtures/cycles';
import { getPeriodQuestion } from './periodQuestion';

describe('getPeriodQuestion', () => {
  it.each([
    ['before the anchor', '2026-05-31'],
    ['during a logged period', '2026-06-03'],
    ['on the day before the estimate', '2026-06-28'],
    ['after the estimated period', '2026-07-04'],
  ])('returns null %s', (_, today) => {
    expect(getPeriodQuestion(createCycle(), today)).toBeNull();
  });

  it.each([
    ['2026-06-29', 0],
    ['2026-07-01', 2],
    ['2026-07-03', 4],
  ])('asks on %s, %i days into an estimated period', (today, daysSinceExpected) => {
    expect(getPeriodQuestion(createCycle(), today)).toEqual({
      kind: 'unanswered',
      daysSinceExpected,
      canConfirmOverdue: true,
    });
  });

  it('reports the delay after "Not yet"', () => {
    const cycle = createCycle({ overdueConfirmedDate: '2026-07-01' });

    expect(getPeriodQuestion(cycle, '2026-07-01')).toEqual({
      kind: 'overdue',
      daysSinceExpected: 2,
    });
  });

  it('asks again on the day after "Not yet"', () => {
    const cycle = createCycle({ overdueConfirmedDate: '2026-07-01' });

    expect(getPeriodQuestion(cycle, '2026-07-02')).toEqual({
      kind: 'unanswered',
      daysSinceExpected: 3,
      canConfirmOverdue: true,
    });
  });

  it.each([
    [21, true, '2026-07-18', '2026-07-19'],
    [22, false, '2026-07-19', '2026-07-20'],
  ])(
    'on overdue day %i sets canConfirmOverdue to %s',
    (_, expected, overdueConfirmedDate, today) => {
      const question = getPeriodQuestion(createCycle({ overdueConfirmedDate }), today);

      expect(question.canConfirmOverdue).toBe(expected);
    },
  );

  it('does not offer "Not yet" for the second estimated period', () => {
    expect(getPeriodQuestion(createCycle(), '2026-07-28')).toEqual({
      kind: 'unanswered',
      daysSinceExpected: 1,
      canConfirmOverdue: false,
    });
  });
});
