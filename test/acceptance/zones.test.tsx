import { screen, within } from '@testing-library/react-native';

import { LOCALES } from '@i18n/languages';

import { createFavourite } from '../../dev/sampleData/rows';
import { renderApp } from '../renderApp';
import { openTab, pressButton, selectOption } from '../support/userActions';

async function renderZones(options = {}) {
  await renderApp(options);
  await openTab('Zones');
}

describe('Zones', () => {
  it('shows four cards with the dates of the current or next occurrence', async () => {
    await renderZones({ now: '2026-06-08T09:00' });

    expect(screen.getByRole('button', { name: 'Period' })).toHaveTextContent(/29 Jun – 3 Jul/);
    expect(screen.getByRole('button', { name: 'Recovery' })).toHaveTextContent(/6 – 11 Jun/);
    expect(screen.getByRole('button', { name: 'Green zone' })).toHaveTextContent(/12 – 23 Jun/);
    expect(screen.getByRole('button', { name: 'PMS' })).toHaveTextContent(/24 – 28 Jun/);
    expect(screen.getByText(/Estimate only/)).toBeOnTheScreen();
  });

  it('agrees with Today on the first day of PMS', async () => {
    await renderApp({ now: '2026-06-24T09:00' });
    expect(screen.getByText('PMS')).toBeOnTheScreen();

    await openTab('Zones');
    await pressButton('PMS');

    expect(screen.getByText(/Now: 24 – 28 Jun/)).toBeOnTheScreen();
  });

  it('says that Recovery has no days in a 21-day cycle, on its card and in its detail', async () => {
    await renderZones({ profile: { cycleLength: 21 } });
    expect(screen.getByRole('button', { name: 'Recovery' })).toHaveTextContent(/No days/);

    await pressButton('Recovery');

    expect(screen.getByText(/the Green zone follows her period directly/)).toBeOnTheScreen();
  });
});

describe('Zone detail', () => {
  it.each([
    ['period', /reasons to see a doctor/],
    ['recovery', /Periods vary in length/],
    ['green', /nothing about pregnancy risk/],
    ['pms', /reasons to see a doctor/],
  ])('shows the complete %s guide', async (zone, expectedNote) => {
    const { name, description, helps, avoid, questions } = LOCALES.en.ui.zone[zone];
    await renderZones();

    await pressButton(name);

    for (const text of [description, ...helps, ...avoid, ...questions, 'Estimate only']) {
      expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
    }
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  it('adds one suggestion from her favourites', async () => {
    await renderZones({ tables: { favourites: [createFavourite('miso ramen', 'food')] } });

    await pressButton('PMS');

    expect(screen.getAllByText(/miso ramen/)).toHaveLength(1);
  });
});

describe('the calendar', () => {
  it('shows the zone and cycle day of a tapped date', async () => {
    await renderZones();

    await selectOption(/Monday 15 June/);

    expect(screen.getByText('Day 15 · Green zone')).toBeOnTheScreen();
  });

  it('tells logged starts from estimated starts in its labels', async () => {
    await renderZones();

    expect(screen.getByLabelText(/Monday 1 June.*Logged start/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Monday 29 June.*Estimated start/)).toBeOnTheScreen();
  });

  it('uses the real length of a past cycle', async () => {
    await renderZones({ startDates: ['2026-05-01', '2026-06-03'] });

    expect(screen.getByLabelText('Tuesday 2 June, Day 33 · PMS')).toBeOnTheScreen();
  });

  it('estimates only the Period days of a gap longer than 45 days', async () => {
    await renderZones({ startDates: ['2026-04-06', '2026-06-01'] });

    await pressButton('Previous month', 2);

    expect(screen.getByLabelText('Friday 10 April, Day 5 · Period')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday 11 April, No estimate for this day')).toBeOnTheScreen();
  });

  it('runs from the month of the first entry to six months ahead', async () => {
    await renderZones();
    expect(screen.getByLabelText('Previous month')).toBeDisabled();

    await pressButton('Next month', 6);

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  it('says that estimates get less certain beyond the next cycle', async () => {
    await renderZones();
    expect(screen.queryByText(/less certain/)).toBeNull();

    await pressButton('Next month', 2);

    expect(screen.getByText(/less certain/)).toBeOnTheScreen();
  });

  it.each([
    ['Sunday 7 June', 0],
    ['Monday 8 June', 1],
  ])('starts the second week on %s when firstDayOfWeek is %i', async (date, firstDayOfWeek) => {
    await renderZones({ firstDayOfWeek });

    const [firstCell] = within(screen.getAllByTestId('calendar-week')[1]).getAllByRole('radio');
    expect(firstCell).toHaveAccessibleName(date, { exact: false });
  });
});
