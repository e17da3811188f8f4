import { createFavourite } from '../../dev/sampleData/rows';
import { createRange } from '../../test/fixtures/cycles';
import { getFavouriteLabel, validateFavouriteLabel } from './favourite';

const TEA_PRESET = createFavourite('hot tea', 'drink', 'hotTea');

describe('validateFavouriteLabel', () => {
  it.each([
    ['an empty label', 'empty', ''],
    ['whitespace and control characters', 'empty', ' \n\u0000\t'],
    ['40 characters between spaces', null, ` ${'a'.repeat(40)} `],
    ['41 characters', 'tooLong', 'a'.repeat(41)],
  ])('for %s returns %s', (_, expected, label) => {
    expect(validateFavouriteLabel(label, [], 'en')).toBe(expected);
  });

  it.each([
    [' Hot  Tea ', 'hot tea'],
    ['creme brulee', 'Crème brûlée'],
    ['Ben & Jerry’s', "Ben & Jerry's"],
  ])('rejects "%s" as a duplicate of "%s"', (typedLabel, storedLabel) => {
    expect(validateFavouriteLabel(typedLabel, [createFavourite(storedLabel, 'food')], 'en')).toBe(
      'duplicate',
    );
  });

  it('compares with a preset in the current language', () => {
    expect(validateFavouriteLabel('Té caliente', [TEA_PRESET], 'es')).toBe('duplicate');
  });

  it.each([
    [199, null],
    [200, 'limitReached'],
  ])('beside %i other favourites returns %s', (count, expected) => {
    const favourites = createRange(1, count).map((index) => createFavourite(`${index}`, 'other'));

    expect(validateFavouriteLabel('tulips', favourites, 'en')).toBe(expected);
  });
});

describe('getFavouriteLabel', () => {
  it('translates a preset', () => {
    expect(getFavouriteLabel(TEA_PRESET, 'es')).toBe('té caliente');
  });

  it('keeps a typed label as typed', () => {
    expect(getFavouriteLabel(createFavourite('hot tea', 'drink'), 'es')).toBe('hot tea');
  });

  it('uses the stored label for an unknown presetId', () => {
    expect(getFavouriteLabel({ ...TEA_PRESET, presetId: 'removed' }, 'es')).toBe('hot tea');
  });
});
