import { LANGUAGES } from '@i18n/languages';

import { createFavourite } from '../../dev/sampleData/rows';
import {
  createCycle,
  createRange,
  createTipContext,
  VALID_LENGTHS,
} from '../../test/fixtures/cycles';
import { selectAlternativeTip } from './alternativeTip';
import { addDays } from './calendarDate';
import { FAVOURITE_CATEGORIES } from './favourite';
import { countCycles, renderLocalTip, selectLocalTip, selectZoneSuggestion } from './tipSelection';
import { ZONES } from './zone';

const FIRST_DATE = '2026-06-01';
const CYCLE_LENGTH = 28;
const CYCLE_INDEXES = createRange(0, 11);

/** Returns the automatic tips of twelve cycles, of which `loggedCycleIndexes` have a logged start. */
function simulateTips(favourites, loggedCycleIndexes = [0]) {
  const loggedDates = loggedCycleIndexes.map((index) => addDays(FIRST_DATE, index * CYCLE_LENGTH));
  return createRange(0, CYCLE_INDEXES.length * CYCLE_LENGTH - 1).map((dayOffset) => {
    const date = addDays(FIRST_DATE, dayOffset);
    const startDates = loggedDates.filter((startDate) => startDate <= date);
    const context = createTipContext({
      cycle: createCycle({ anchorDate: startDates.at(-1) }),
      anchorCycleIndex: countCycles(startDates, CYCLE_LENGTH),
      favourites,
    });
    return selectLocalTip(context, date);
  });
}

function createFavourites(count, categories = FAVOURITE_CATEGORIES) {
  return createRange(1, count).map((index) =>
    createFavourite(`item ${index}`, categories[index % categories.length]),
  );
}

function countTemplates(tips) {
  return new Set(tips.map(({ template }) => template.id)).size;
}

describe('selectLocalTip without favourites', () => {
  it.each([
    ['no later period is', [0]],
    ['every period is', CYCLE_INDEXES],
    ['some periods are', [0, 1, 4, 6, 7, 11]],
  ])('repeats no tip within 84 days when %s logged', (_, loggedCycleIndexes) => {
    const tips = simulateTips([], loggedCycleIndexes);

    for (const startIndex of createRange(0, tips.length - 84)) {
      expect(countTemplates(tips.slice(startIndex, startIndex + 84))).toBe(84);
    }
  });

  it('selects no template with a slot', () => {
    expect(simulateTips([]).filter(({ template }) => template.text.includes('{'))).toEqual([]);
  });

  it.each(LANGUAGES)('selects the same template in %s as in English', (language) => {
    expect(selectLocalTip(createTipContext({ language }), '2026-06-14').template.id).toBe(
      selectLocalTip(createTipContext(), '2026-06-14').template.id,
    );
  });
});

describe.each([
  ['one favourite', createFavourites(1)],
  ['three favourites of one category', createFavourites(3, ['drink'])],
  ['seven favourites of all categories', createFavourites(7)],
])('selectLocalTip with %s', (_, favourites) => {
  const tips = simulateTips(favourites);
  const favouriteTips = tips.filter(({ favourite }) => favourite !== null);

  it('uses a favourite in about one tip in three', () => {
    expect(favouriteTips.length / tips.length).toBeCloseTo(1 / 3, 1);
  });

  it('uses every favourite before it repeats one', () => {
    for (const startIndex of createRange(0, favouriteTips.length - favourites.length)) {
      const rotation = favouriteTips.slice(startIndex, startIndex + favourites.length);

      expect(new Set(rotation.map(({ favourite }) => favourite))).toEqual(new Set(favourites));
    }
  });

  it('uses no template twice in a cycle', () => {
    for (const index of CYCLE_INDEXES) {
      expect(countTemplates(tips.slice(index * CYCLE_LENGTH, (index + 1) * CYCLE_LENGTH))).toBe(
        CYCLE_LENGTH,
      );
    }
  });

  it('matches the category of the template to the favourite', () => {
    expect(favouriteTips.map(({ template }) => template.category)).toEqual(
      favouriteTips.map(({ favourite }) => favourite.category),
    );
  });

  it('selects the same tips whether or not the periods are logged', () => {
    expect(simulateTips(favourites, CYCLE_INDEXES)).toEqual(tips);
  });
});

describe('selectAlternativeTip', () => {
  /** Returns the automatic tip and the results of `tapCount` taps on "Another idea". */
  function simulateTaps(context, date, tapCount) {
    const tips = [selectLocalTip(context, date)];
    while (tips.length <= tapCount) {
      tips.push(selectAlternativeTip(context, date, tips.at(-1).template.id));
    }
    return tips;
  }

  /** Returns the days of one cycle on which a tap repeats the tip or leaves the zone. */
  function findFailures(lengths, favourites) {
    const context = createTipContext({ cycle: createCycle(lengths), favourites });
    return createRange(0, lengths.cycleLength - 1)
      .map((dayOffset) => ({ ...lengths, date: addDays(FIRST_DATE, dayOffset) }))
      .filter(({ date }) => {
        const [before, after] = simulateTaps(context, date, 1).map(({ template }) => template);
        return after.id === before.id || after.zone !== before.zone;
      });
  }

  it('returns another tip of the zone on every day of all valid lengths', () => {
    expect(VALID_LENGTHS.flatMap((lengths) => findFailures(lengths, []))).toEqual([]);
  });

  it('returns another tip of the zone on every day of every cycleLength with favourites', () => {
    const failures = createRange(21, 45).flatMap((cycleLength) =>
      findFailures({ cycleLength, periodLength: 5 }, createFavourites(2)),
    );

    expect(failures).toEqual([]);
  });

  it('returns another tip on the last day that can be overdue', () => {
    const context = createTipContext({
      cycle: createCycle({ overdueConfirmedDate: '2026-07-19' }),
    });

    expect(countTemplates(simulateTaps(context, '2026-07-19', 5))).toBe(6);
  });

  it('never returns the current tip after the alternatives are exhausted', () => {
    const ids = simulateTaps(createTipContext(), '2026-06-03', 40).map(
      ({ template }) => template.id,
    );

    expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
  });

  it('does not return the automatic tip of the next day', () => {
    const context = createTipContext();

    expect(simulateTaps(context, '2026-06-03', 40)).not.toContainEqual(
      selectLocalTip(context, '2026-06-04'),
    );
  });
});

describe('selectZoneSuggestion', () => {
  it('returns null without favourites', () => {
    expect(selectZoneSuggestion(createTipContext(), 'green')).toBeNull();
  });

  it.each(ZONES)('returns a %s template with a favourite', (zone) => {
    const favourite = createFavourite('tulips', 'other');

    expect(selectZoneSuggestion(createTipContext({ favourites: [favourite] }), zone)).toMatchObject(
      {
        template: { zone, category: 'other' },
        favourite,
      },
    );
  });
});

describe('renderLocalTip', () => {
  it.each(['hot tea', "Ben & Jerry's", '$& {{x}} $t(a)'])('shows %s exactly as typed', (label) => {
    const context = createTipContext({ favourites: [createFavourite(label, 'drink')] });
    const tip = selectLocalTip(context, FIRST_DATE);

    expect(renderLocalTip(tip, 'en')).toContain(label);
  });
});
