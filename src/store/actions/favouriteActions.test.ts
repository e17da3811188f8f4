import { createFavourite } from '../../../dev/sampleData/rows';
import { createRange } from '../../../test/fixtures/cycles';
import { startStore } from '../../../test/startStore';

const TEA = createFavourite('hot tea', 'drink');

function addFavourite(app, label) {
  return app.actions.addFavourite({ category: 'other', label, presetId: null });
}

it('stores a label without surplus whitespace', async () => {
  const app = await startStore();

  await addFavourite(app, ' red \n tulips ');

  expect(app.getTables().favourites).toMatchObject([{ label: 'red tulips' }]);
});

it('refuses a duplicate with its reason', async () => {
  const app = await startStore({ tables: { favourites: [TEA] } });

  expect(await addFavourite(app, ' Hot  Tea ')).toBe('duplicate');
  expect(app.getTables().favourites).toEqual([TEA]);
});

it('lets a favourite change only the case of its label', async () => {
  const app = await startStore({ tables: { favourites: [TEA] } });

  await app.actions.saveFavourite({ ...TEA, label: 'Hot Tea' });

  expect(app.getTables().favourites).toEqual([{ ...TEA, label: 'Hot Tea' }]);
});

it('allows an edit but no addition with 200 favourites', async () => {
  const favourites = createRange(1, 200).map((index) => createFavourite(`${index}`, 'other'));
  const app = await startStore({ tables: { favourites } });

  expect(await app.actions.saveFavourite({ ...favourites[0], label: 'tulips' })).toBeNull();
  expect(await addFavourite(app, 'roses')).toBe('limitReached');
});

it('restores a deleted favourite', async () => {
  const app = await startStore({ tables: { favourites: [TEA] } });
  await app.actions.deleteFavourite(TEA.id);
  expect(app.getTables().favourites).toEqual([]);

  await app.actions.saveFavourite(TEA);

  expect(app.getTables().favourites).toEqual([TEA]);
});
