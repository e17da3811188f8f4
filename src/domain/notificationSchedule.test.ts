import { getTranslator } from '@i18n/i18n';

import { createFavourite } from '../../dev/sampleData/rows';
import { createRange, createTipContext } from '../../test/fixtures/cycles';
import { resolveDailyTip } from './dailyTip';
import { buildNotificationSchedule } from './notificationSchedule';

function buildSchedule(now, changes = {}) {
  return buildNotificationSchedule({
    reminder: { notifyTime: '08:00', hideReminderDetails: false },
    partnerNames: [],
    tipContext: createTipContext(),
    dailyTips: [],
    now: new Date(now),
    t: getTranslator('en'),
    ...changes,
  });
}

describe('buildNotificationSchedule', () => {
  it('starts today before notifyTime', () => {
    expect(buildSchedule('2026-06-01T07:59Z')[0]).toMatchObject({
      id: 'reminder-2026-06-01',
      date: new Date('2026-06-01T08:00Z'),
    });
  });

  it.each(['08:00', '09:00'])('covers the next seven days at %s', (time) => {
    expect(buildSchedule(`2026-06-01T${time}Z`).map(({ date }) => date)).toEqual(
      createRange(2, 8).map((day) => new Date(`2026-06-0${day}T08:00Z`)),
    );
  });

  it('keeps the local time across the start of DST', () => {
    setTimeZone('America/New_York');
    const [first, second] = buildSchedule('2026-03-06T12:00-05:00');

    expect([first.date, second.date]).toEqual([
      new Date('2026-03-07T13:00Z'),
      new Date('2026-03-08T12:00Z'),
    ]);
  });

  it('names the zone, the cycle day and the tip of its date', () => {
    const { text } = resolveDailyTip(createTipContext(), [], '2026-06-06');

    expect(buildSchedule('2026-06-05T09:00Z')[0].body).toBe(`Recovery · Day 6: ${text}`);
  });

  it('asks the user to open the app only in the seventh title', () => {
    expect(buildSchedule('2026-06-01T09:00Z').map(({ title }) => title)).toEqual([
      ...Array(6).fill('Alongside'),
      'Open Alongside to continue reminders',
    ]);
  });

  it('has one neutral body with hideReminderDetails', () => {
    const reminder = { notifyTime: '08:00', hideReminderDetails: true };

    expect(buildSchedule('2026-06-01T09:00Z', { reminder }).map(({ body }) => body)).toEqual(
      Array(7).fill('Today’s action is ready.'),
    );
  });

  it('uses the local tip of a date that has an AI tip', () => {
    const localTip = resolveDailyTip(createTipContext(), [], '2026-06-01');
    const dailyTips = [{ ...localTip, source: 'ai', text: 'Leave a note.' }];

    expect(buildSchedule('2026-06-01T07:00Z', { dailyTips })[0].body).toContain(localTip.text);
  });

  it.each(["Ben & Jerry's", '$& {{x}} $t(a)', '{{day}} $t(appName)'])(
    'shows %s exactly as typed',
    (label) => {
      const tipContext = createTipContext({ favourites: [createFavourite(label, 'food')] });

      expect(buildSchedule('2026-06-01T07:00Z', { tipContext })[0].body).toContain(label);
    },
  );
});
