import fc from 'fast-check';
import moment from 'moment';

import { MAX_PARTNER_NAME_LENGTH } from '@domain/limits';
import { redactText } from '@domain/redaction';
import { LANGUAGES, LOCALES } from '@i18n/languages';

const RUN_PARAMETERS = { seed: 20270109, numRuns: 200 };

const languageArbitrary = fc.constantFrom(...LANGUAGES);

// Names and context share no letter, so the context never contains the name.
const nameArbitrary = fc.string({
  unit: fc.constantFrom(...'aáäeéëiílłmnñoøöržαβжя'),
  minLength: 2,
  maxLength: 12,
});
const contextArbitrary = fc.string({
  unit: fc.constantFrom(...'bçDgÜß美한 \n.,’—$&\\(*😀', 'u\u0308', '❤️', '\ud83d'),
  maxLength: 40,
});
const delimiterArbitrary = fc.constantFrom(...' \n,!?("“_@😀は');

const respellArbitrary = fc.constantFrom(
  (name) => name,
  (name) => name.toUpperCase(),
  (name) => name.normalize('NFD'),
  (name) => name.normalize('NFD').replace(/[\u0300-\u036f]/g, ''),
  (name) => name.replaceAll('ä', 'ae').replace(/[öø]/g, 'oe'),
);

const dateArbitrary = fc.date({
  min: new Date('1990-01-01'),
  max: new Date('2060-12-31'),
  noInvalidDate: true,
});
const dateFormatArbitrary = fc.constantFrom(
  'L',
  'l',
  'LL',
  'll',
  'YYYY-MM-DD',
  'DD.MM.YY',
  'M/D',
  'Do MMMM',
  'D MMM',
  'MMM D',
);

describe('redactText', () => {
  it('replaces any typed spelling of the name and nothing else', () => {
    const input = fc.record({
      name: nameArbitrary,
      respellName: respellArbitrary,
      context: contextArbitrary,
      delimiter: delimiterArbitrary,
      language: languageArbitrary,
    });
    const property = fc.property(input, ({ name, respellName, context, delimiter, language }) => {
      const text = [context, respellName(name), context].join(delimiter);

      const result = redactText(text, { partnerNames: [name], language });

      expect(result).toBe([context, 'she', context].join(delimiter));
    });
    fc.assert(property, RUN_PARAMETERS);
  });

  it('replaces the name for any stored spelling', () => {
    const property = fc.property(nameArbitrary, respellArbitrary, (name, respellName) => {
      expect(redactText(name, { partnerNames: [respellName(name)], language: 'en' })).toBe('she');
    });
    fc.assert(property, RUN_PARAMETERS);
  });

  it('keeps a name inside a longer word', () => {
    const property = fc.property(nameArbitrary, (name) => {
      const text = `ç${name} ${name}ç`;

      expect(redactText(text, { partnerNames: [name], language: 'en' })).toBe(text);
    });
    fc.assert(property, RUN_PARAMETERS);
  });

  it('replaces a name whatever characters are stored after it', () => {
    const suffixArbitrary = fc.oneof(
      fc.string({ unit: 'binary', maxLength: MAX_PARTNER_NAME_LENGTH }),
      fc.string({ unit: 'binary-ascii', maxLength: MAX_PARTNER_NAME_LENGTH }),
      fc.string({ unit: 'grapheme', maxLength: MAX_PARTNER_NAME_LENGTH }),
    );
    const property = fc.property(suffixArbitrary, (suffix) => {
      expect(redactText('Maya!', { partnerNames: [`Maya ${suffix}`], language: 'en' })).toBe(
        'she!',
      );
    });
    fc.assert(property, RUN_PARAMETERS);
  });

  it('replaces any date formatted in the selected language', () => {
    const property = fc.property(
      dateArbitrary,
      dateFormatArbitrary,
      languageArbitrary,
      (date, format, language) => {
        const text = moment.utc(date).locale(LOCALES[language].momentLocale).format(format);

        // The dot of a final abbreviation stays, because it may also end the sentence.
        expect(redactText(text, { partnerNames: [], language })).toMatch(/^\[date\]\.?$/);
      },
    );
    fc.assert(property, RUN_PARAMETERS);
  });

  it('replaces any English date in every language and nothing else', () => {
    const input = fc.record({
      date: dateArbitrary,
      format: dateFormatArbitrary,
      language: languageArbitrary,
      context: contextArbitrary,
    });
    const property = fc.property(input, ({ date, format, language, context }) => {
      const text = `${context}(${moment.utc(date).locale('en').format(format)})${context}`;

      expect(redactText(text, { partnerNames: [], language })).toBe(`${context}([date])${context}`);
    });
    fc.assert(property, RUN_PARAMETERS);
  });
});
