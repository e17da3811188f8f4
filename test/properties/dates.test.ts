import fc from 'fast-check';

import {
  addDays,
  getDaysBetween,
  toCalendarDate,
  toClockTime,
  toLocalInstant,
} from '@domain/calendarDate';
import { buildNotificationSchedule } from '@domain/notificationSchedule';
import { getTranslator } from '@i18n/i18n';

import { createRange, createTipContext } from '../fixtures/cycles';

const RUN_PARAMETERS = { seed: 20270109, numRuns: 100 };
const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;

/** Each time zone, with dates around which its UTC offset or its year changes. */
const TIME_ZONES = [
  ['America/New_York', ['2026-03-08', '2026-11-01']],
  ['Europe/Berlin', ['2026-03-29', '2026-10-25']],
  // DST starts at midnight in these two.
  ['America/Santiago', ['2026-04-05', '2026-09-06']],
  ['America/Havana', ['2026-03-08', '2026-11-01']],
  // DST shifts the clock by 30 minutes.
  ['Australia/Lord_Howe', ['2026-04-05', '2026-10-04']],
  ['Asia/Kathmandu', ['2027-01-01']],
  ['Pacific/Kiritimati', ['2027-01-01']],
  ['Pacific/Pago_Pago', ['2027-01-01']],
];

// Half of the times fall in the hours in which clocks change.
const timeArbitrary = fc
  .tuple(fc.oneof(fc.nat(23), fc.constantFrom(23, 0, 1, 2)), fc.nat(59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

function buildSchedule(now, notifyTime) {
  return buildNotificationSchedule({
    partnerNames: [],
    reminder: { notifyTime, hideReminderDetails: true },
    tipContext: createTipContext(),
    dailyTips: [],
    now,
    t: getTranslator('en'),
  });
}

function addMinutes(instant, minuteCount) {
  return new Date(instant.getTime() + minuteCount * MINUTE_MS);
}

describe.each(TIME_ZONES)('in %s', (timeZone, transitionDates) => {
  // Intl is the reference, because it shares no code with moment. Swedish uses the ISO format.
  const dateFormat = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short' });
  const timeFormat = new Intl.DateTimeFormat('sv', { timeZone, timeStyle: 'short' });
  const formatLocal = (instant) => `${dateFormat.format(instant)} ${timeFormat.format(instant)}`;

  const instantArbitrary = fc.oneof(
    fc.date({ min: new Date('2024-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
    fc
      .tuple(
        fc.constantFrom(...transitionDates),
        fc.integer({ min: -2 * MINUTES_PER_DAY, max: MINUTES_PER_DAY }),
      )
      .map(([date, minuteCount]) => addMinutes(new Date(date), minuteCount)),
  );

  beforeEach(() => setTimeZone(timeZone));

  it('reads the local date and time of an instant', () => {
    fc.assert(
      fc.property(instantArbitrary, (instant) => {
        expect(`${toCalendarDate(instant)} ${toClockTime(instant)}`).toBe(formatLocal(instant));
      }),
      RUN_PARAMETERS,
    );
  });

  it('converts a local date and time to an instant that shows them', () => {
    fc.assert(
      fc.property(instantArbitrary, (instant) => {
        const result = toLocalInstant(dateFormat.format(instant), timeFormat.format(instant));

        expect(formatLocal(result)).toBe(formatLocal(instant));
      }),
      RUN_PARAMETERS,
    );
  });

  it('adds and counts days as the local calendar does', () => {
    fc.assert(
      fc.property(instantArbitrary, fc.integer({ min: -400, max: 400 }), (instant, dayCount) => {
        const startDate = dateFormat.format(instant);
        const endDate = dateFormat.format(
          new Date(instant.getFullYear(), instant.getMonth(), instant.getDate() + dayCount, 12),
        );

        expect(addDays(startDate, dayCount)).toBe(endDate);
        expect(getDaysBetween(startDate, endDate)).toBe(dayCount);
      }),
      RUN_PARAMETERS,
    );
  });

  it('schedules one reminder on each of seven consecutive dates, with the date as its id', () => {
    fc.assert(
      fc.property(instantArbitrary, timeArbitrary, (now, notifyTime) => {
        const schedule = buildSchedule(now, notifyTime);
        const dates = schedule.map(({ date }) => dateFormat.format(date));

        expect(dates).toEqual(createRange(0, 6).map((dayOffset) => addDays(dates[0], dayOffset)));
        expect(schedule.map(({ id }) => id)).toEqual(dates.map((date) => `reminder-${date}`));
      }),
      RUN_PARAMETERS,
    );
  });

  it('starts the schedule at the first occurrence after now', () => {
    fc.assert(
      fc.property(instantArbitrary, timeArbitrary, (now, notifyTime) => {
        const earlierSchedule = buildSchedule(addMinutes(now, -3 * MINUTES_PER_DAY), notifyTime);

        expect(buildSchedule(now, notifyTime)[0]).toEqual(
          earlierSchedule.find(({ date }) => date > now),
        );
      }),
      RUN_PARAMETERS,
    );
  });

  it('schedules at notifyTime, or 24 hours after the previous one where DST skips it', () => {
    fc.assert(
      fc.property(instantArbitrary, timeArbitrary, (now, notifyTime) => {
        for (const { date } of buildSchedule(now, notifyTime)) {
          const nearbyTimes = [-60, -30, 0, 30, 60].map((offset) =>
            timeFormat.format(addMinutes(date, offset)),
          );
          const isSkipped = !nearbyTimes.includes(notifyTime);

          expect(timeFormat.format(isSkipped ? addMinutes(date, -MINUTES_PER_DAY) : date)).toBe(
            notifyTime,
          );
        }
      }),
      RUN_PARAMETERS,
    );
  });
});
