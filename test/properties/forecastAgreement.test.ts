import fc from 'fast-check';

import { buildWidgetSnapshot } from '@domain/buildWidgetSnapshot';
import { addDays, getDaysBetween, toCalendarDate, toLocalInstant } from '@domain/calendarDate';
import { getCalendarDay } from '@domain/calendarMonth';
import { getCycleStatus } from '@domain/cycle';
import { resolveDailyTip } from '@domain/dailyTip';
import { buildNotificationSchedule } from '@domain/notificationSchedule';
import { ZONES } from '@domain/zone';
import { getZoneOccurrence } from '@domain/zoneOccurrence';
import { getTranslator } from '@i18n/i18n';
import { getPartnerData } from '@store/selectors';

import { createFavourite, createPeriodStart, createProfile } from '../../dev/sampleData/rows';
import { createRange, VALID_LENGTHS } from '../fixtures/cycles';

const SEED = 20270109;
const WIDGET_ENTRY_COUNT = 135;
const MAX_TODAY_INDEX = 70;
const FAVOURITES = [createFavourite('hot tea', 'drink'), createFavourite('tulips', 'other')];
const t = getTranslator('en');

function getExpectedZone(cycleDay, { cycleLength, periodLength }) {
  if (cycleDay <= periodLength) {
    return 'period';
  }
  if (cycleDay >= cycleLength - 4) {
    return 'pms';
  }
  return cycleDay >= cycleLength - 16 ? 'green' : 'recovery';
}

/** Counts the days from the anchor one by one, as a reference without the app's arithmetic. */
function listExpectedDays(anchorDate, lengths, overdueDayCount) {
  const days = [];
  let dayCount = lengths.cycleLength + overdueDayCount;
  while (days.length < MAX_TODAY_INDEX + WIDGET_ENTRY_COUNT) {
    for (const cycleDay of createRange(1, dayCount)) {
      days.push({
        date: addDays(anchorDate, days.length),
        cycleDay,
        zone: getExpectedZone(cycleDay, lengths),
        daysToNext: dayCount - cycleDay + 1,
      });
    }
    dayCount = lengths.cycleLength;
  }
  return days;
}

function createScenario(
  lengths,
  { firstDayOffset, gaps, overdueDayCount, todayIndex, favourites },
) {
  const startDates = [addDays('2026-01-01', firstDayOffset)];
  gaps.forEach((gap) => startDates.push(addDays(startDates.at(-1), gap)));
  const days = listExpectedDays(startDates.at(-1), lengths, overdueDayCount);
  const anchorCycleDayCount = lengths.cycleLength + overdueDayCount;
  const overdueConfirmedDate = overdueDayCount > 0 ? days[anchorCycleDayCount - 1].date : null;
  return {
    partnerData: getPartnerData({
      profile: [createProfile({ ...lengths, overdueConfirmedDate })],
      periodStarts: startDates.map(createPeriodStart).reverse(),
      favourites,
    }),
    now: toLocalInstant(days[todayIndex].date, '07:00'),
    days,
    daysOfTwoCycles: days.slice(0, anchorCycleDayCount + lengths.cycleLength),
    daysFromToday: days.slice(todayIndex),
  };
}

/** Returns the dates of the run of `zone` that contains or follows `days[dayIndex]`. */
function findExpectedRange(days, dayIndex, zone) {
  const zoneIndex = days.findIndex((day, index) => index >= dayIndex && day.zone === zone);
  if (zoneIndex === -1) {
    return null;
  }
  const startIndex = days.findLastIndex((day, index) => index < zoneIndex && day.zone !== zone) + 1;
  const endIndex = days.findIndex((day, index) => index > zoneIndex && day.zone !== zone) - 1;
  return `${days[startIndex].date} ${days[endIndex].date}`;
}

function formatZoneRange(cycle, zone, date) {
  const occurrence = getZoneOccurrence(cycle, zone, date);
  return occurrence && `${occurrence.startDate} ${occurrence.endDate}`;
}

function formatPosition({ date, zone, cycleDay }) {
  return `${date} ${zone} ${cycleDay}`;
}

describe.each([
  ['without "Not yet"', fc.constant(0)],
  ['with "Not yet"', fc.integer({ min: 1, max: 21 })],
])('for all valid lengths and random histories %s', (_, overdueDayCountArbitrary) => {
  const historyArbitrary = fc.record({
    firstDayOffset: fc.nat(1000),
    gaps: fc.array(fc.integer({ min: 11, max: 95 }), { maxLength: 8 }),
    overdueDayCount: overdueDayCountArbitrary,
    todayIndex: fc.nat(MAX_TODAY_INDEX),
    favourites: fc.subarray(FAVOURITES),
  });
  const scenarios = fc
    .sample(historyArbitrary, { seed: SEED, numRuns: VALID_LENGTHS.length })
    .map((history, index) => createScenario(VALID_LENGTHS[index], history));

  it('Today shows the reference day, zone and countdown', () => {
    for (const { partnerData, daysOfTwoCycles } of scenarios) {
      const statuses = daysOfTwoCycles.map(({ date }) => ({
        date,
        ...getCycleStatus(partnerData.cycle, date),
      }));

      expect(statuses.map(formatPosition)).toEqual(daysOfTwoCycles.map(formatPosition));
      expect(statuses.map((day) => day.daysToNext)).toEqual(
        daysOfTwoCycles.map((day) => day.daysToNext),
      );
    }
  });

  it('the calendar shows the reference day and zone', () => {
    for (const { partnerData, daysOfTwoCycles } of scenarios) {
      const { cycle, startDates } = partnerData;
      const positions = daysOfTwoCycles.map(({ date }) => ({
        date,
        ...getCalendarDay(cycle, startDates, date).position,
      }));

      expect(positions.map(formatPosition)).toEqual(daysOfTwoCycles.map(formatPosition));
    }
  });

  it('the calendar ends each plausible past cycle on its real length', () => {
    for (const { cycle, startDates } of scenarios.map(({ partnerData }) => partnerData)) {
      startDates.slice(1).forEach((nextStartDate, index) => {
        const gap = getDaysBetween(startDates[index], nextStartDate);

        expect(getCalendarDay(cycle, startDates, addDays(nextStartDate, -1)).position).toEqual(
          gap >= 21 && gap <= 45 ? { cycleDay: gap, zone: 'pms' } : null,
        );
      });
    }
  });

  it('the range of the current zone spans its reference days on every date', () => {
    for (const { partnerData, days, daysOfTwoCycles } of scenarios) {
      expect(
        daysOfTwoCycles.map(({ date, zone }) => formatZoneRange(partnerData.cycle, zone, date)),
      ).toEqual(daysOfTwoCycles.map(({ zone }, index) => findExpectedRange(days, index, zone)));
    }
  });

  it('the range of each zone spans its current or next reference days', () => {
    for (const { partnerData, days, daysFromToday } of scenarios) {
      const [today] = daysFromToday;

      expect(ZONES.map((zone) => formatZoneRange(partnerData.cycle, zone, today.date))).toEqual(
        ZONES.map((zone) => findExpectedRange(days, days.indexOf(today), zone)),
      );
    }
  });

  it('each notification names the reference day and zone, and the tip of Today', () => {
    for (const { partnerData, now, daysFromToday } of scenarios) {
      const dailyTips = [resolveDailyTip(partnerData, [], toCalendarDate(now))];
      const input = {
        partnerNames: [],
        reminder: partnerData.profile,
        tipContext: partnerData,
        dailyTips,
        now,
        t,
      };

      expect(buildNotificationSchedule(input).map(({ body }) => body)).toEqual(
        daysFromToday.slice(0, 7).map(({ date, zone, cycleDay }) => {
          const { text } = resolveDailyTip(partnerData, dailyTips, date);
          return `${t(`zone.${zone}.name`)} · Day ${cycleDay}: ${text}`;
        }),
      );
    }
  });

  it('each widget entry shows the reference day and zone', () => {
    for (const { partnerData, now, daysFromToday } of scenarios) {
      // No label is compared, and translating them would take most of the time.
      const { entries, daysToNext } = buildWidgetSnapshot({
        cycle: partnerData.cycle,
        now,
        t: (key) => key,
      });

      expect(entries.map(formatPosition)).toEqual(
        daysFromToday.slice(0, WIDGET_ENTRY_COUNT).map(formatPosition),
      );
      expect(daysToNext).toBe(daysFromToday[0].daysToNext);
    }
  });
});
