import { ZONES } from '@domain/zone';

import type { Scene } from '../Scene';
import { FAVOURITES, HISTORY_DATES, LONGEST_NAME } from './sampleTables';

const tables = { favourites: FAVOURITES };

export const CYCLE_SCENES: Scene[] = [
  { name: 'today', tables },
  {
    name: 'today-period-no-favourites',
    startDates: ['2027-01-05'],
    profile: { partnerName: null },
  },
  { name: 'today-recovery-favourite', startDates: ['2026-12-30'], tables },
  { name: 'today-before-period', startDates: ['2026-12-13'], tables },
  { name: 'today-question', startDates: ['2026-12-10'] },
  {
    name: 'today-late',
    startDates: ['2026-12-09'],
    runSteps: ({ pressControls }) => pressControls('today.notYet'),
  },
  { name: 'today-stale', startDates: ['2026-10-01'] },
  {
    name: 'today-longest-text',
    profile: { partnerName: LONGEST_NAME, cycleLength: 45, periodLength: 2 },
  },
  {
    name: 'today-done',
    startDates: HISTORY_DATES,
    async runSteps({ pressControls, scrollToEnd }) {
      await pressControls('tip.markDone');
      await scrollToEnd();
    },
  },
  {
    name: 'today-ai-loading',
    isPremium: true,
    runSteps: ({ pressControls }) => pressControls('tip.another'),
  },
  {
    name: 'today-ai-tip',
    isPremium: true,
    async runSteps({ page, pressControls, t }) {
      const text = 'Ask if she’s up for a long walk, and plan the route yourself.';
      await page.route('**/v1/tip', (route) => route.fulfill({ json: { text } }));
      await pressControls('tip.another');
      await page.getByText(t('tip.aiLabel')).waitFor();
    },
  },
  {
    name: 'today-ai-failed',
    isPremium: true,
    async runSteps({ page, pressControls }) {
      await page.route('**/v1/tip', (route) => route.fulfill({ status: 502 }));
      await pressControls('tip.another');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'recent-actions',
    async runSteps({ page, pressControls }) {
      for (let dayIndex = 0; dayIndex < 5; dayIndex += 1) {
        await pressControls('tip.markDone');
        await page.evaluate(() => window.fakes.clock.advanceTime(24 * 60 * 60 * 1000));
      }
      await pressControls('recentActions.title');
    },
  },
  { name: 'zones', runSteps: ({ pressControls }) => pressControls('tab.zones') },
  {
    name: 'calendar-past',
    startDates: HISTORY_DATES,
    runSteps: ({ pressControls }) => pressControls('today.weekAhead', 'calendar.previousMonth'),
  },
  {
    name: 'calendar-future',
    runSteps: ({ pressControls }) =>
      pressControls('today.weekAhead', 'calendar.nextMonth', 'calendar.nextMonth'),
  },
  {
    name: 'zones-without-recovery',
    profile: { cycleLength: 21 },
    runSteps: ({ pressControls }) => pressControls('tab.zones'),
  },
  {
    name: 'zone-recovery-empty',
    profile: { cycleLength: 21 },
    runSteps: ({ pressControls }) => pressControls('tab.zones', 'zone.recovery.tagline'),
  },
  ...ZONES.map((zone): Scene => ({
    name: `zone-${zone}`,
    tables,
    runSteps: ({ pressControls }) => pressControls('tab.zones', `zone.${zone}.tagline`),
  })),
  {
    name: 'zone-green-end',
    async runSteps({ pressControls, scrollToEnd }) {
      await pressControls('tab.zones', 'zone.green.tagline');
      await scrollToEnd();
    },
  },
];
