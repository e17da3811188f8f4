import type { Language } from '@i18n/languages';

import { type CalendarDate, getDaysBetween } from './calendarDate';
import { type Cycle, getCycleStatus, getOverdueDayCount } from './cycle';
import { type Favourite, getFavouriteLabel } from './favourite';
import { fillSlot, getTemplates, type TipTemplate } from './tipTemplate';
import { countDays, getZoneRanges, type Zone, ZONES } from './zone';

export interface TipContext {
  cycle: Cycle;
  /** The number of cycles before the anchor. See `countCycles`. */
  anchorCycleIndex: number;
  favourites: Favourite[];
  language: Language;
}

export interface LocalTip {
  template: TipTemplate;
  favourite: Favourite | null;
}

const FAVOURITE_INTERVAL_DAYS = 3;

/**
 * Counts the cycles that ascending `startDates` span. A gap of two cycle lengths counts as two,
 * so the sequence of tips is the same whether or not each period was logged.
 */
export function countCycles(startDates: CalendarDate[], cycleLength: number): number {
  return startDates.reduce((cycleCount, startDate, index) => {
    const nextStartDate = startDates[index + 1];
    if (nextStartDate === undefined) {
      return cycleCount;
    }
    const gapDays = getDaysBetween(startDate, nextStartDate);
    return cycleCount + Math.max(1, Math.round(gapDays / cycleLength));
  }, 0);
}

export function getItemModulo<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} in an array of length ${items.length}`);
  }
  return item;
}

function selectTemplate(
  language: Language,
  zone: Zone,
  category: TipTemplate['category'],
  index: number,
): TipTemplate {
  const templates = getTemplates(language).filter(
    (template) => template.zone === zone && template.category === category,
  );
  return getItemModulo(templates, index);
}

/**
 * Returns the tip for turn `turnIndex` of the favourites' rotation, or null without favourites.
 * Consecutive turns of one category take consecutive templates.
 */
function selectFavouriteTip(
  { favourites, language }: TipContext,
  zone: Zone,
  turnIndex: number,
): LocalTip | null {
  if (favourites.length === 0) {
    return null;
  }
  const favourite = getItemModulo(favourites, turnIndex);
  const categoryFavourites = favourites.filter(({ category }) => category === favourite.category);
  const rotationCount = Math.floor(turnIndex / favourites.length);
  const templateIndex =
    rotationCount * categoryFavourites.length + categoryFavourites.indexOf(favourite);
  return { template: selectTemplate(language, zone, favourite.category, templateIndex), favourite };
}

/** Returns the suggestion in a zone's guide. It differs by zone and changes with each cycle. */
export function selectZoneSuggestion(context: TipContext, zone: Zone): LocalTip | null {
  return selectFavouriteTip(context, zone, context.anchorCycleIndex + ZONES.indexOf(zone));
}

/** Returns the automatic tip for `date`. Each zone steps through its templates in file order. */
export function selectLocalTip(context: TipContext, date: CalendarDate): LocalTip {
  const { cycle, language } = context;
  const { zone, cycleDay, estimatedStartCount } = getCycleStatus(cycle, date);
  const cycleIndex = context.anchorCycleIndex + estimatedStartCount;
  // Each "Not yet" starts the estimated cycle again, and its first day needs a new tip each time.
  const tipDay = estimatedStartCount > 0 ? cycleDay + getOverdueDayCount(cycle) : cycleDay;

  const dayIndex = cycleIndex * cycle.cycleLength + tipDay - 1;
  if (dayIndex % FAVOURITE_INTERVAL_DAYS === 0) {
    const tip = selectFavouriteTip(context, zone, dayIndex / FAVOURITE_INTERVAL_DAYS);
    if (tip !== null) {
      return tip;
    }
  }
  const range = getZoneRanges(cycle)[zone];
  const zoneDayIndex = cycleIndex * countDays(range) + tipDay - range.firstDay;
  return { template: selectTemplate(language, zone, null, zoneDayIndex), favourite: null };
}

/** Looks up stored ids. Returns null if the template or its favourite no longer applies. */
export function findLocalTip(
  { favourites, language }: TipContext,
  { templateId, favouriteId }: { templateId: string; favouriteId: string | null },
): LocalTip | null {
  const template = getTemplates(language).find(({ id }) => id === templateId);
  const favourite = favourites.find(({ id }) => id === favouriteId) ?? null;
  if (template === undefined || template.category !== (favourite?.category ?? null)) {
    return null;
  }
  return { template, favourite };
}

export function renderLocalTip({ template, favourite }: LocalTip, language: Language): string {
  return favourite ? fillSlot(template, getFavouriteLabel(favourite, language)) : template.text;
}
