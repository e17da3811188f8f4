import { screen } from '@testing-library/react-native';

import { LOCALES } from '@i18n/languages';

import { createFavourite } from '../../dev/sampleData/rows';
import { renderApp } from '../renderApp';
import { addFavourite, advanceToTipContaining, getTipText } from '../support/journeys';
import {
  doublePressButton,
  enterText,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../support/userActions';

async function renderFavourites(labels = []) {
  const favourites = labels.map((label) => createFavourite(label, 'food'));
  const phone = await renderApp({ tables: { favourites } });
  await pressButton('Favourites');
  return phone;
}

describe('preset favourites', () => {
  it('removes the prompt card from Today once one is selected', async () => {
    await renderApp();

    await pressButton('Add what she likes to personalise tips');
    await toggleCheckbox('Hot tea');
    await pressButton('Back');

    expect(screen.getByText('Today’s action')).toBeOnTheScreen();
    expect(screen.queryByText('Add what she likes to personalise tips')).toBeNull();
  });

  it('selects a preset with one tap and removes it with the next', async () => {
    await renderFavourites();

    await toggleCheckbox('Hot tea');
    expect(screen.getByRole('checkbox', { name: 'Hot tea' })).toBeChecked();
    await toggleCheckbox('Hot tea');
    expect(screen.getByRole('checkbox', { name: 'Hot tea' })).not.toBeChecked();
  });

  it('shows a preset that was selected in English in the current language', async () => {
    const { favourites, presets } = LOCALES.es.ui;
    await renderApp({
      profile: { language: 'es' },
      tables: { favourites: [createFavourite('hot tea', 'drink', 'hotTea')] },
    });

    await pressButton(favourites.title);

    const selectedChip = screen.getByRole('checkbox', { checked: true });
    expect(selectedChip).toHaveTextContent(presets.drink.hotTea, { exact: false });
  });
});

describe('custom favourites', () => {
  it('lists a new entry with its category', async () => {
    await renderFavourites();

    await addFavourite('oat flat white', 'Drink');

    expect(screen.getByRole('button', { name: 'oat flat white' })).toHaveTextContent(/Drink/);
  });

  it('changes the label and category of an edited entry', async () => {
    await renderFavourites(['ramen']);

    await pressButton('ramen');
    await enterText('What does she like?', 'tulips');
    await selectOption('Other');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'tulips' })).toHaveTextContent(/Other/);
    expect(screen.queryByText('ramen')).toBeNull();
  });

  it('restores a deleted entry on Undo', async () => {
    await renderFavourites(['ramen']);
    await pressButton('ramen');
    await pressButton('Delete');
    expect(screen.queryByText('ramen')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('ramen')).toBeOnTheScreen();
  });

  it('accepts a label of 40 characters', async () => {
    await renderFavourites();

    await addFavourite('a'.repeat(40));

    expect(screen.getByText('a'.repeat(40))).toBeOnTheScreen();
  });

  it.each([
    ['a blank label', '   ', 'Type something she likes.'],
    ['a label of 41 characters', 'a'.repeat(41), 'Use 40 characters or fewer.'],
    ['a duplicate with other spacing and case', ' Hot  Tea ', /already one of her favourites/],
  ])('rejects %s with a reason and keeps the input', async (_description, label, expectedError) => {
    const phone = await renderFavourites(['hot tea']);

    await addFavourite(label);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByLabelText('What does she like?')).toHaveProp('value', label);
    expect(phone.getStoredRows('favourites')).toHaveLength(1);
  });

  it('rejects an entry beyond 200 favourites and names the limit', async () => {
    const phone = await renderFavourites(
      Array.from({ length: 200 }, (_, index) => `dish ${index}`),
    );

    await addFavourite('tulips');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 200 favourites/);
    expect(phone.getStoredRows('favourites')).toHaveLength(200);
  });

  it('stores one entry after a double tap on Save', async () => {
    const phone = await renderFavourites();
    await pressButton('Add your own');
    await enterText('What does she like?', 'tulips');

    await doublePressButton('Save');

    expect(phone.getStoredRows('favourites')).toMatchObject([{ label: 'tulips' }]);
  });

  it.each(["Ben & Jerry's", '$& {{x}} $t(a)'])(
    'shows %s exactly as typed in the tip and its reminder',
    async (label) => {
      const phone = await renderApp({ now: '2026-06-01T07:00' });
      await pressButton('Favourites');
      await addFavourite(label, 'Food');
      await pressButton('Back');

      await advanceToTipContaining(phone, label);

      const [notification] = await phone.getScheduledNotifications();
      expect(notification.body).toContain(getTipText());
    },
  );
});
