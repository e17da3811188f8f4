import { getTranslator } from '@i18n/i18n';

import { createCycle, createRange } from '../../test/fixtures/cycles';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import { addDays } from './calendarDate';
import { getWidgetState } from './widgetSnapshot';

const NOW = new Date('2026-06-23T12:00Z');
const EXPIRES_AT = '2027-06-01T00:00:00.000Z';

function buildSnapshot(changes = {}) {
  return buildWidgetSnapshot({
    cycle: createCycle(),
    entitlement: { premium: true, expiresAt: EXPIRES_AT },
    now: NOW,
    t: getTranslator('en'),
    ...changes,
  });
}

function findEntry(snapshot, date) {
  return snapshot.entries.find((entry) => entry.date === date);
}

describe('buildWidgetSnapshot', () => {
  it('describes the current date', () => {
    expect(buildSnapshot()).toMatchObject({
      cycleDay: 23,
      zone: 'green',
      daysToNext: 6,
      premium: true,
      updatedAt: NOW.toISOString(),
    });
  });

  it('has an entry for each of 135 consecutive dates', () => {
    expect(buildSnapshot().entries.map(({ date }) => date)).toEqual(
      createRange(0, 134).map((dayOffset) => addDays('2026-06-23', dayOffset)),
    );
  });

  it('uses the singular with one day to go', () => {
    expect(findEntry(buildSnapshot(), '2026-06-28').countdownLabel).toBe('Period in 1 day');
  });

  it('has no cycle length and no countdown on an overdue day', () => {
    const snapshot = buildSnapshot({ cycle: createCycle({ overdueConfirmedDate: '2026-07-01' }) });

    expect(findEntry(snapshot, '2026-07-01')).toMatchObject({
      cycleDay: 31,
      cycleLengthLabel: '',
      countdownLabel: 'Period not started yet',
    });
  });
});

describe('getWidgetState', () => {
  it('shows the setup prompt without a snapshot', () => {
    expect(getWidgetState(null, NOW)).toEqual({ kind: 'setup' });
  });

  it.each([undefined, { premium: false, expiresAt: null }])(
    'requires Premium with entitlement %j',
    (entitlement) => {
      expect(getWidgetState(buildSnapshot({ entitlement }), NOW)).toEqual({
        kind: 'premiumRequired',
        title: 'Premium required',
      });
    },
  );

  it('advances at local midnight without a new snapshot', () => {
    setTimeZone('Asia/Kolkata');

    expect(getWidgetState(buildSnapshot(), new Date('2026-06-24T00:01+05:30')).entry).toEqual({
      date: '2026-06-24',
      cycleDay: 24,
      zone: 'pms',
      zoneName: 'PMS',
      cycleLengthLabel: 'of 28',
      countdownLabel: 'Period in 5 days',
    });
  });

  it('asks the user to open the app after the last entry', () => {
    expect(getWidgetState(buildSnapshot(), new Date('2026-11-05T00:00Z'))).toEqual({
      kind: 'outdated',
      title: 'Open Alongside to update',
    });
  });

  it('mentions a renewal from the cached expiry onwards, even after the last entry', () => {
    expect(getWidgetState(buildSnapshot(), new Date(EXPIRES_AT))).toEqual({
      kind: 'premiumRequired',
      title: 'Premium required',
      caption: 'Renewed? Open Alongside',
    });
  });
});
