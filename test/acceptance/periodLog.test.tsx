import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { logPeriodStart } from '../support/journeys';
import { doublePressButton, pressButton, selectOption } from '../support/userActions';

async function renderLogPeriod(options = {}) {
  const phone = await renderApp(options);
  await pressButton('Log period');
  return phone;
}

function getStoredDates(phone) {
  return phone
    .getStoredRows('periodStarts')
    .map(({ startDate }) => startDate)
    .sort();
}

describe('"This isn’t right"', () => {
  it('lets a late period be reported after the estimated Period zone', async () => {
    await renderApp({ now: '2026-07-05T09:00' });
    await pressButton('This isn’t right');

    await pressButton('It hasn’t started yet');

    expect(screen.getByLabelText('Day 35')).toBeOnTheScreen();
  });

  it('offers to undo a correction', async () => {
    await renderApp({ now: '2026-06-08T09:00' });
    await pressButton('This isn’t right');
    await selectOption('Today');
    await pressButton('Save');

    await pressButton('Undo');

    expect(screen.getByLabelText('Day 8 of 28')).toBeOnTheScreen();
  });
});

describe('Log period', () => {
  it('recalculates Today from a start logged as Yesterday', async () => {
    await renderLogPeriod({ now: '2026-06-27T09:00' });

    await selectOption('Yesterday');
    await pressButton('Save');

    expect(screen.getByLabelText('Day 2 of 28')).toBeOnTheScreen();
  });

  it('says before Save that a date near a stored start corrects it', async () => {
    await renderLogPeriod({ startDates: ['2026-06-03'], now: '2026-06-05T09:00' });

    await selectOption('Yesterday');

    expect(screen.getByText(/close to 3 Jun, so saving corrects that entry/)).toBeOnTheScreen();
  });

  it('keeps one entry after a correction to an earlier date', async () => {
    const phone = await renderApp({ startDates: ['2026-06-03'], now: '2026-06-05T09:00' });

    await logPeriodStart(phone, '2026-06-01');

    expect(getStoredDates(phone)).toEqual(['2026-06-01']);
    expect(screen.getByLabelText('Day 5 of 28')).toBeOnTheScreen();
  });

  it('changes nothing when a stored date is logged again', async () => {
    const phone = await renderLogPeriod({ now: '2026-06-01T09:00' });
    const previousRows = phone.getStoredRows('periodStarts');
    expect(screen.getByText(/already logged/)).toBeOnTheScreen();

    await pressButton('Save');

    expect(phone.getStoredRows('periodStarts')).toEqual(previousRows);
  });

  it('rejects a future date', async () => {
    const phone = await renderLogPeriod({ now: '2026-06-27T09:00' });

    await selectOption('Pick a date');
    await phone.picker.selectValue('2026-06-28T12:00');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick today or an earlier date.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('accepts a date more than 90 days ago', async () => {
    const phone = await renderApp();

    await logPeriodStart(phone, '2025-12-01');

    expect(screen.getByText('1 Dec 2025')).toBeOnTheScreen();
  });

  it('stores one entry after a double tap on Save', async () => {
    const phone = await renderLogPeriod({ now: '2026-06-27T09:00' });

    await doublePressButton('Save');

    expect(getStoredDates(phone)).toEqual(['2026-06-01', '2026-06-27']);
  });
});

describe('the period history', () => {
  const startDates = ['2026-05-02', '2026-06-01'];

  it('updates the length of a cycle when its start is edited', async () => {
    const phone = await renderLogPeriod({ startDates });
    expect(screen.getByText('30 days')).toBeOnTheScreen();

    await pressButton('Options for 2 May');
    await pressButton('Change date');
    await phone.picker.selectValue('2026-05-05T12:00');
    await pressButton('Save');

    expect(screen.getByText('27 days')).toBeOnTheScreen();
    expect(getStoredDates(phone)).toEqual(['2026-05-05', '2026-06-01']);
  });

  it('rejects an edit to within 10 days of another start', async () => {
    const phone = await renderLogPeriod({ startDates });

    await pressButton('Options for 2 May');
    await pressButton('Change date');
    await phone.picker.selectValue('2026-05-22T12:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/within 10 days of 1 Jun/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('restores a deleted entry on Undo', async () => {
    await renderLogPeriod({ startDates });
    await pressButton('Options for 2 May');
    await pressButton('Delete entry');
    expect(screen.queryByText('2 May')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('2 May')).toBeOnTheScreen();
  });

  it('does not offer to delete the only entry', async () => {
    await renderLogPeriod();

    await pressButton('Options for 1 Jun');

    expect(screen.getByText(/can be changed but not deleted/)).toBeOnTheScreen();
    expect(screen.queryByText('Delete entry')).toBeNull();
  });

  it('offers the midpoint of a 56-day gap as a missed start', async () => {
    const phone = await renderLogPeriod({ startDates: ['2026-04-06', '2026-06-01'] });

    await pressButton('Add it');
    expect(phone.picker.getOptions().value.toDateString()).toBe('Mon May 04 2026');
    await phone.picker.selectValue('2026-05-04T12:00');
    await pressButton('Save');

    expect(screen.getAllByText('28 days')).toHaveLength(2);
    expect(screen.queryByText('A start may be missing here')).toBeNull();
  });

  it('restores "Not yet" when changing the latest start is undone', async () => {
    const phone = await renderApp({ now: '2026-07-01T09:00' });
    await pressButton('Not yet');
    await pressButton('Log period');
    await pressButton('Options for 1 Jun');
    await pressButton('Change date');
    await phone.picker.selectValue('2026-06-03T12:00');
    await pressButton('Save');

    await pressButton('Undo');
    await pressButton('Back');

    expect(screen.getByLabelText('Day 31')).toBeOnTheScreen();
  });

  it('restores "Not yet" when deleting the latest start is undone', async () => {
    await renderApp({ startDates: ['2026-05-04', '2026-06-01'], now: '2026-07-01T09:00' });
    await pressButton('Not yet');
    await pressButton('Log period');
    await pressButton('Options for 1 Jun');
    await pressButton('Delete entry');

    await pressButton('Undo');
    await pressButton('Back');

    expect(screen.getByLabelText('Day 31')).toBeOnTheScreen();
  });
});

describe('the suggested cycle length', () => {
  const startDates = ['2026-03-31', '2026-05-01', '2026-06-01'];

  it('changes the cycle length only when the user accepts it', async () => {
    await renderApp({ startDates });
    expect(screen.getByLabelText('Day 4 of 28')).toBeOnTheScreen();

    await pressButton('Log period');
    await pressButton('Use 31 days');
    await pressButton('Back');

    expect(screen.getByLabelText('Day 4 of 31')).toBeOnTheScreen();
  });

  it('is offered once per logged start', async () => {
    const phone = await renderApp({ startDates, now: '2026-07-02T09:00' });
    await pressButton('Keep 28');
    expect(screen.queryByText('Use 31 days')).toBeNull();

    await logPeriodStart(phone, '2026-07-02');

    expect(screen.getByText('Use 31 days')).toBeOnTheScreen();
  });

  it.each([
    ['a single gap', ['2026-05-01', '2026-06-01']],
    [
      'gaps of 28, 28, 56 and 28 days',
      ['2026-01-12', '2026-02-09', '2026-03-09', '2026-05-04', '2026-06-01'],
    ],
  ])('is not offered for %s', async (_description, dates) => {
    await renderLogPeriod({ startDates: dates });

    expect(screen.queryByText(/Use \d+ days/)).toBeNull();
  });
});
