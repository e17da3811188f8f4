import { createFavourite } from '../../dev/sampleData/rows';
import { createTipContext } from '../../test/fixtures/cycles';
import { isTipDone, renderCompletedAction } from './completedAction';
import { resolveDailyTip } from './dailyTip';

const context = createTipContext({ favourites: [createFavourite('mint tea', 'drink')] });
const spanishContext = { ...context, language: 'es' };
const tip = resolveDailyTip(context, [], '2026-06-01');
const spanishTip = resolveDailyTip(spanishContext, [], '2026-06-01');

describe('isTipDone', () => {
  it('holds for a local tip after a language change', () => {
    expect(isTipDone([tip], spanishTip)).toBe(true);
  });

  it.each([
    ['the same template on another date', { date: '2026-08-24' }],
    ['another template', { templateId: 'other' }],
    ['an AI tip that replaced it', { source: 'ai', text: 'Leave a note.' }],
  ])('is false for %s', (_, changes) => {
    expect(isTipDone([tip], { ...tip, ...changes })).toBe(false);
  });
});

describe('renderCompletedAction', () => {
  it('renders a local tip in the current language', () => {
    expect(renderCompletedAction(spanishContext, tip)).toBe(spanishTip.text);
  });

  it('keeps the stored text after the favourite is deleted', () => {
    expect(renderCompletedAction({ ...spanishContext, favourites: [] }, tip)).toBe(tip.text);
  });
});
