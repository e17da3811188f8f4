import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { getTipText, openSetting } from '../support/journeys';
import { openTab, pressButton, selectOption } from '../support/userActions';

describe('the cycle position on Today', () => {
  it.each([
    [11, 'Recovery', 10, '2026-06-11T09:00'],
    [12, 'Green zone', 11, '2026-06-12T09:00'],
    [26, 'PMS', 25, '2026-06-26T09:00'],
  ])('is day %i in %s for a start %i days ago', async (cycleDay, zoneName, _dayCount, now) => {
    await renderApp({ startDates: ['2026-06-01'], now });

    expect(screen.getByLabelText(`Day ${cycleDay} of 28`)).toBeOnTheScreen();
    expect(screen.getByText(zoneName)).toBeOnTheScreen();
    expect(screen.getByText('Estimate only — go by what she tells you.')).toBeOnTheScreen();
  });

  it('uses the singular with one day to go', async () => {
    await renderApp({ now: '2026-06-28T09:00' });

    expect(screen.getByText('Period in 1 day')).toBeOnTheScreen();
  });

  it('counts a 23-hour day as one day', async () => {
    setTimeZone('America/New_York');
    await renderApp({ startDates: ['2026-03-01'], now: '2026-03-09T00:00' });

    expect(screen.getByLabelText('Day 9 of 28')).toBeOnTheScreen();
    expect(screen.getByText('Period in 20 days')).toBeOnTheScreen();
  });

  it('is day 1 when the current date precedes the latest start', async () => {
    await renderApp({ startDates: ['2026-06-10'], now: '2026-06-09T22:00' });

    expect(screen.getByLabelText('Day 1 of 28')).toBeOnTheScreen();
  });

  it('advances at midnight while the app is open', async () => {
    const phone = await renderApp({ now: '2026-06-05T23:59' });

    await phone.setTime('2026-06-06T00:00');

    expect(screen.getByLabelText('Day 6 of 28')).toBeOnTheScreen();
  });

  it('advances with a new tip when the app resumes on a later date', async () => {
    const phone = await renderApp({ now: '2026-06-05T09:00' });
    const previousTip = getTipText();

    await phone.resumeApp('2026-06-06T09:00');

    expect(screen.getByLabelText('Day 6 of 28')).toBeOnTheScreen();
    expect(screen.getByText('Recovery')).toBeOnTheScreen();
    expect(getTipText()).not.toBe(previousTip);
  });

  it('has a banner only once the latest start is more than three cycles old', async () => {
    const phone = await renderApp({ now: '2026-08-24T09:00' });
    expect(screen.queryByText('Time for a fresh date')).toBeNull();

    await phone.setTime('2026-08-25T09:00');
    await pressButton('Log the latest start');

    expect(screen.getByText('When did it start?')).toBeOnTheScreen();
  });
});

describe('the forecast on Today', () => {
  it('shows likely dates three days either side of the estimate without history', async () => {
    await renderApp();

    expect(screen.getByText('Likely 26 Jun – 2 Jul')).toBeOnTheScreen();
  });

  it('names the zone changes of the week ahead', async () => {
    await renderApp({ now: '2026-06-04T09:00' });

    expect(screen.getByLabelText(/The week ahead.*Saturday 6 June: Recovery/)).toBeOnTheScreen();
  });

  it('opens the calendar from the week ahead', async () => {
    await renderApp();

    await pressButton(/The week ahead/);

    expect(screen.getByText('June 2026')).toBeOnTheScreen();
  });

  it('returns the calendar to the current month from the week ahead', async () => {
    await renderApp();
    await pressButton(/The week ahead/);
    await pressButton('Next month');
    await openTab('Today');

    await pressButton(/The week ahead/);

    expect(screen.getByText('June 2026')).toBeOnTheScreen();
  });

  it('suggests getting ready from two days before the estimated period', async () => {
    const phone = await renderApp({ now: '2026-06-26T09:00' });
    expect(screen.queryByText(/To get ready/)).toBeNull();

    await phone.setTime('2026-06-27T09:00');

    expect(screen.getByText(/To get ready/)).toBeOnTheScreen();
  });
});

describe('a period that was expected on 29 June and is not logged on 1 July', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ now: '2026-07-01T07:00', isPremium: true });
  });

  it('rolls over to day 3 and asks whether it has started', () => {
    expect(screen.getByLabelText('Day 3 of 28')).toBeOnTheScreen();
    expect(screen.getByText('Period')).toBeOnTheScreen();
    expect(screen.getByText(/expected 2 days ago. Has it started\?/)).toBeOnTheScreen();
  });

  it('is logged on the expected date with two taps', async () => {
    await pressButton('Yes, log it');
    await pressButton('Save');

    expect(screen.getByLabelText('Day 3 of 28')).toBeOnTheScreen();
    expect(screen.queryByText(/Has it started\?/)).toBeNull();
  });

  it('restarts the cycle when it is logged as starting today', async () => {
    await pressButton('This isn’t right');
    await selectOption('Today');
    await pressButton('Save');

    expect(screen.getByLabelText('Day 1 of 28')).toBeOnTheScreen();
    expect(screen.getByText('Next period in 28 days')).toBeOnTheScreen();
  });

  it('counts on to day 31 in PMS after "Not yet"', async () => {
    await pressButton('Not yet');

    expect(screen.getByLabelText('Day 31')).toBeOnTheScreen();
    expect(screen.getByText('PMS')).toBeOnTheScreen();
    expect(screen.getByText('2 days later than estimated')).toBeOnTheScreen();
  });

  it('has the same position in Zones, reminders and widgets after "Not yet"', async () => {
    await pressButton('Not yet');
    const tipText = getTipText();
    await openTab('Zones');

    const [notification] = await phone.getScheduledNotifications();
    expect(notification.body).toBe(`PMS · Day 31: ${tipText}`);
    expect(await phone.getWidgetState()).toMatchObject({ entry: { cycleDay: 31, zone: 'pms' } });
    expect(screen.getByText('Day 31 · PMS')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Thursday 2 July.*Estimated start/)).toBeOnTheScreen();
  });

  it('shows day 1 and asks again on the morning after "Not yet"', async () => {
    await pressButton('Not yet');

    await phone.resumeApp('2026-07-02T07:00');

    expect(screen.getByLabelText('Day 1 of 28')).toBeOnTheScreen();
    expect(screen.getByText('Period')).toBeOnTheScreen();
    expect(screen.getByText(/Has it started\?/)).toBeOnTheScreen();
  });

  it('clears "Not yet" when the cycle length changes', async () => {
    await pressButton('Not yet');

    await openSetting('Cycle length');
    await pressButton('Increase: Cycle length');
    await pressButton('Save');
    await openTab('Today');

    expect(screen.getByLabelText('Day 2 of 29')).toBeOnTheScreen();
  });

  it('returns to the question when "Not yet" is undone', async () => {
    await pressButton('Not yet');

    await pressButton(/Undo/);

    expect(screen.getByLabelText('Day 3 of 28')).toBeOnTheScreen();
    expect(screen.getByText(/Has it started\?/)).toBeOnTheScreen();
  });
});

describe('"Not yet"', () => {
  it.each([
    ['for the second estimated period', '2026-07-27T09:00', null],
    ['after 21 days', '2026-07-20T09:00', '2026-07-19'],
  ])('is not offered %s', async (_description, now, overdueConfirmedDate) => {
    await renderApp({ now, profile: { overdueConfirmedDate } });

    expect(screen.getByText('Yes, log it')).toBeOnTheScreen();
    expect(screen.queryByText('Not yet')).toBeNull();
  });
});
