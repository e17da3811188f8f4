// The test environment deletes Intl.PluralRules, because Hermes does not implement it.
import 'intl-pluralrules';

import { FAVOURITE_CATEGORIES, PRESET_CATEGORIES } from '@domain/favourite';
import { getComparisonKey } from '@domain/text';
import { getTemplates, type TipTemplate } from '@domain/tipTemplate';
import { type Zone, ZONES } from '@domain/zone';

import { LANGUAGES, LOCALES } from './languages';

interface UiString {
  /** The full path, such as `common.dayCount_one` or `wingman.examples.0`. */
  key: string;
  text: string;
}

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
/** Matches any number of braces, so that a malformed `{count}` differs from `{{count}}`. */
const PLACEHOLDER_PATTERN = /\{+[^{}]*\}+/g;

const MAX_TEXT_LENGTH = 100;
const MAX_REASON_LENGTH = 110;
const MIN_PRESET_COUNT = 8;
const MIN_TEMPLATE_COUNTS: Record<Zone, { withoutSlot: number; perCategory: number }> = {
  period: { withoutSlot: 15, perCategory: 3 },
  recovery: { withoutSlot: 18, perCategory: 3 },
  green: { withoutSlot: 36, perCategory: 4 },
  pms: { withoutSlot: 15, perCategory: 3 },
};

function flattenStrings(node: object, keyPrefix = ''): UiString[] {
  return Object.entries(node).flatMap(([name, value]) => {
    const key = `${keyPrefix}${name}`;
    return typeof value === 'string' ? [{ key, text: value }] : flattenStrings(value, `${key}.`);
  });
}

function getSortedKeys(strings: UiString[]): string[] {
  return strings.map(({ key }) => key).sort();
}

function isPluralKey(key: string): boolean {
  return PLURAL_SUFFIX_PATTERN.test(key);
}

function removePluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function findPlaceholders(text: string): string[] {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).sort();
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function isBlank(text: string): boolean {
  return text.trim() === '';
}

function getTemplateMetadata({ id, zone, category }: TipTemplate) {
  return { id, zone, category };
}

describe.each(LANGUAGES)('%s interface text', (language) => {
  const { ui } = LOCALES[language];
  const strings = flattenStrings(ui);
  const keys = getSortedKeys(strings);
  const englishStrings = flattenStrings(LOCALES.en.ui);
  const englishKeys = getSortedKeys(englishStrings);
  const englishTexts = new Map(englishStrings.map(({ key, text }) => [key, text]));

  /** Falls back to `_other` if `key` is a plural form that English lacks, such as `_many`. */
  function getEnglishPlaceholders(key: string): string[] {
    const fallbackKey = key.replace(PLURAL_SUFFIX_PATTERN, '_other');
    return findPlaceholders(englishTexts.get(key) ?? englishTexts.get(fallbackKey) ?? '');
  }

  it('has the same keys and array items as English', () => {
    const expectedKeys = englishKeys.filter((key) => !isPluralKey(key));

    expect(keys.filter((key) => !isPluralKey(key))).toEqual(expectedKeys);
  });

  it('has exactly the plural forms of the language for each plural key', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const baseKeys = new Set(englishKeys.filter(isPluralKey).map(removePluralSuffix));
    const expectedKeys = [...baseKeys]
      .flatMap((baseKey) => pluralCategories.map((category) => `${baseKey}_${category}`))
      .sort();

    expect(keys.filter(isPluralKey)).toEqual(expectedKeys);
  });

  it('has the same placeholders as English', () => {
    const expected = strings.map(({ key }) => ({ key, placeholders: getEnglishPlaceholders(key) }));

    const actual = strings.map(({ key, text }) => ({ key, placeholders: findPlaceholders(text) }));

    expect(actual).toEqual(expected);
  });

  it('has no empty string', () => {
    expect(strings.filter(({ text }) => isBlank(text))).toEqual([]);
  });

  describe.each(ZONES)('%s guide', (zone) => {
    it.each([
      [5, 'helps'],
      [4, 'avoid'],
      [2, 'questions'],
    ] as const)('has at least %i items in %s', (minItemCount, listName) => {
      expect(ui.zone[zone][listName].length).toBeGreaterThanOrEqual(minItemCount);
    });
  });

  describe('presets', () => {
    it.each(PRESET_CATEGORIES)(`has at least ${MIN_PRESET_COUNT} for %s`, (category) => {
      expect(Object.keys(ui.presets[category]).length).toBeGreaterThanOrEqual(MIN_PRESET_COUNT);
    });

    it('has no duplicate id across categories', () => {
      const ids = PRESET_CATEGORIES.flatMap((category) => Object.keys(ui.presets[category]));

      expect(findDuplicates(ids)).toEqual([]);
    });

    it('has no duplicate label', () => {
      const comparisonKeys = flattenStrings(ui.presets).map(({ text }) => getComparisonKey(text));

      expect(findDuplicates(comparisonKeys)).toEqual([]);
    });
  });
});

describe.each(LANGUAGES)('%s tips', (language) => {
  const templates = getTemplates(language);

  it('has the same ids, zones and categories as English, in the same order', () => {
    expect(templates.map(getTemplateMetadata)).toEqual(getTemplates('en').map(getTemplateMetadata));
  });

  it('has exactly one {favourite} slot in each template with a category', () => {
    const invalidTemplates = templates
      .filter(({ category }) => category !== null)
      .filter(({ text }) => findPlaceholders(text).join() !== '{favourite}');

    expect(invalidTemplates).toEqual([]);
  });

  it('has no slot in a template without a category', () => {
    const invalidTemplates = templates
      .filter(({ category }) => category === null)
      .filter(({ text }) => findPlaceholders(text).length > 0);

    expect(invalidTemplates).toEqual([]);
  });

  it('has no slot in a reason', () => {
    expect(templates.filter(({ reason }) => findPlaceholders(reason).length > 0)).toEqual([]);
  });

  it.each([
    ['text', MAX_TEXT_LENGTH],
    ['reason', MAX_REASON_LENGTH],
  ] as const)('has no %s longer than %i characters', (field, maxLength) => {
    expect(templates.filter((template) => template[field].length > maxLength)).toEqual([]);
  });

  it.each(['id', 'text', 'reason'] as const)('has no empty %s', (field) => {
    expect(templates.filter((template) => isBlank(template[field]))).toEqual([]);
  });

  it.each(['id', 'text', 'reason'] as const)('has no duplicate %s', (field) => {
    expect(findDuplicates(templates.map((template) => template[field]))).toEqual([]);
  });

  describe.each(ZONES)('%s zone', (zone) => {
    const { withoutSlot, perCategory } = MIN_TEMPLATE_COUNTS[zone];
    const zoneTemplates = templates.filter((template) => template.zone === zone);

    function countTemplates(category: TipTemplate['category']): number {
      return zoneTemplates.filter((template) => template.category === category).length;
    }

    it(`has at least ${withoutSlot} templates without a slot`, () => {
      expect(countTemplates(null)).toBeGreaterThanOrEqual(withoutSlot);
    });

    it.each(FAVOURITE_CATEGORIES)(`has at least ${perCategory} templates for %s`, (category) => {
      expect(countTemplates(category)).toBeGreaterThanOrEqual(perCategory);
    });
  });
});
