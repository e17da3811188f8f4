import { createFavourite } from '../../dev/sampleData/rows';
import { createCycle, createTipContext } from '../../test/fixtures/cycles';
import { addDays } from './calendarDate';
import { createDailyTip, resolveDailyTip, upsertDailyTip } from './dailyTip';
import { selectLocalTip } from './tipSelection';
import { getTemplates } from './tipTemplate';

const DATE = '2026-06-03';
const TEA = createFavourite('mint tea', 'drink');
const context = createTipContext({ favourites: [TEA] });

function findTemplate(category, language = 'en') {
  return getTemplates(language).findLast(
    (template) => template.zone === 'period' && template.category === category,
  );
}

function createChosenTip(favourite = null) {
  const template = findTemplate(favourite?.category ?? null);
  return { ...createDailyTip(context, DATE, { template, favourite }), isChosen: true };
}

const AI_TIP = { ...createChosenTip(), source: 'ai', text: 'Leave a note.', isAiRequested: true };

describe('resolveDailyTip', () => {
  it('returns the automatic tip for a date without a stored tip', () => {
    expect(resolveDailyTip(context, [AI_TIP], '2026-06-02')).toMatchObject({
      date: '2026-06-02',
      cycleDay: 2,
      source: 'local',
      text: selectLocalTip(context, '2026-06-02').template.text,
      isAiRequested: false,
    });
  });

  it.each([
    ['local', createChosenTip()],
    ['AI', AI_TIP],
  ])('keeps a stored %s tip', (_, storedTip) => {
    expect(resolveDailyTip(context, [storedTip], DATE)).toEqual(storedTip);
  });

  it.each([
    ['local', createChosenTip()],
    ['AI', AI_TIP],
  ])('renders the template of a stored %s tip after a language change', (_, storedTip) => {
    expect(resolveDailyTip({ ...context, language: 'es' }, [storedTip], DATE)).toMatchObject({
      source: 'local',
      language: 'es',
      text: findTemplate(null, 'es').text,
    });
  });

  it('keeps the tip when the cycle day changes within its zone', () => {
    const cycle = createCycle({ anchorDate: '2026-06-02' });

    expect(resolveDailyTip({ ...context, cycle }, [AI_TIP], DATE)).toEqual({
      ...AI_TIP,
      cycleDay: 2,
    });
  });

  it('selects again when the zone changes, without allowing a second AI request', () => {
    const greenContext = createTipContext({ cycle: createCycle({ anchorDate: '2026-05-20' }) });

    expect(resolveDailyTip(greenContext, [AI_TIP], DATE)).toMatchObject({
      zone: 'green',
      text: selectLocalTip(greenContext, DATE).template.text,
      isAiRequested: true,
    });
  });

  it.each([
    ['is deleted', []],
    ['moves to another category', [{ ...TEA, category: 'other' }]],
  ])('selects again when its favourite %s', (_, favourites) => {
    const newContext = { ...context, favourites };

    expect(resolveDailyTip(newContext, [createChosenTip(TEA)], DATE)).toEqual(
      resolveDailyTip(newContext, [], DATE),
    );
  });

  it('shows the new label of a renamed favourite', () => {
    const favourites = [{ ...TEA, label: 'rooibos' }];

    expect(
      resolveDailyTip({ ...context, favourites }, [createChosenTip(TEA)], DATE).text,
    ).toContain('rooibos');
  });

  it('selects again when its template no longer exists', () => {
    const storedTip = { ...createChosenTip(), templateId: 'removed' };

    expect(resolveDailyTip(context, [storedTip], DATE)).toEqual(resolveDailyTip(context, [], DATE));
  });
});

describe('upsertDailyTip', () => {
  it('keeps one row per date', () => {
    expect(upsertDailyTip([createChosenTip()], AI_TIP)).toEqual([AI_TIP]);
  });

  it('keeps the tips of 400 days', () => {
    const expiredTip = { ...AI_TIP, date: addDays(DATE, -400) };
    const oldestTip = { ...AI_TIP, date: addDays(DATE, -399) };

    expect(upsertDailyTip([expiredTip, oldestTip], AI_TIP)).toEqual([oldestTip, AI_TIP]);
  });
});
