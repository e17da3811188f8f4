import { redactText } from './redaction';

function redactDates(language, text) {
  return redactText(text, { partnerNames: [], language });
}

function toRows(textsByLanguage) {
  return Object.entries(textsByLanguage).flatMap(([language, texts]) =>
    texts.map((text) => [language, text]),
  );
}

const DATES = {
  en: [
    '3/1',
    '12/25',
    '25/12',
    '3/1/27',
    '03.01.2027',
    '3-1-2027',
    '03-01',
    '2027-01-03',
    '2027/1/3',
    '3 / 1 / 2027',
    '3-7/1',
    '３/１',
    '3 JANUARY',
    '3jan',
    '03-Jan-27',
    '3rd of Jan',
    '3 Sept',
    'January the 3rd',
    'Jan. 3, 2027',
    "Jan 3 '27",
    'may 3',
    '3 may',
    '3-7 January',
    '3rd to the 7th of January',
    'January 3–7',
    'twenty-first of May',
  ],
  es: [
    '3 de enero de 2027',
    '3 de enero del 2027',
    '1º de mayo',
    '1.º de mayo',
    '1ro de mayo',
    'primero de mayo',
    '3 ene. 2027',
    '3 al 7 de enero',
    'enero 3',
    '3 January',
  ],
  de: [
    '3.1.',
    '03.01',
    '3.1.27',
    '3. 1. 2027',
    '3.-7.1.',
    '3. Januar 2027',
    '3.Jan',
    '3. Jänner',
    '3. März',
    '3. Maerz',
    '3. marz',
    '3. bis zum 7. Mai',
    'ersten Mai',
  ],
  fr: [
    '1er janvier',
    '1ᵉʳ janvier',
    '3 févr. 2027',
    '3 fev',
    '15 aout',
    '3\u00a0décembre',
    '3 au 7 mars',
  ],
  it: ['3 gennaio 2027', '1° maggio', 'primo maggio', '3 ott'],
  'pt-BR': ['3 de março de 2027', '3 de marco', '1º de janeiro', '3/fev', '3 a 7 de maio'],
};

const NON_DATES = {
  en: [
    '2 days early',
    '2-3 days',
    '10-12 people',
    'at 3:30',
    'at 10.30',
    '9.05-10.10',
    '$3.10',
    '3.10 €',
    'I would say 3.5.',
    'on 2.5 hours of sleep',
    '1/2 cup',
    '1/2 an hour',
    '3/4 of an hour',
    '½',
    'tired 24/7',
    '50/50',
    'her pain is an 8/10',
    '120/80',
    '1,000.10',
    '10.1.12.5',
    '555-01-02',
    'Day 12 of 28',
    'January 2027',
    '32 January',
    'in January 3 days early',
    'in May. 3 of us went',
    'day 3 may go better',
    'these 2 may help',
    'She has 2. May I ask?',
    'you may first ask',
    'the cramps are like 9/10',
    'she rates it 9/10',
    '8/10 pain',
    'her period started at 10.10',
    'it started 2-3 days ago',
    '3 marshmallows',
    '2 decaf',
    'Omar 3',
    '3 enero',
  ],
  es: ['2 o 3 días', 'al mar 3 veces', '3,10 €', '1/2 hora'],
  de: [
    'um 8.10 Uhr',
    'Wir essen um 8.10.',
    '20.10 Uhr',
    'gegen 20.10',
    'kostet 12.10',
    'seit 2-3 Tagen',
    'seit 1.5 Tagen',
    '12.10 €',
  ],
  fr: ['2/3 jours', 'à 3h10', 'en mars 3 fois', '06.12.34.56.78'],
  it: ['2/3 giorni', 'alle 8.10', '1/2 ora', 'mai 3 caffè'],
  'pt-BR': ['2/3 semanas', 'R$ 3,10', '3 maiores'],
};

describe('date redaction', () => {
  it.each(toRows(DATES))('in %s replaces "%s"', (language, date) => {
    expect(redactDates(language, `ok ${date} ok`)).toBe('ok [date] ok');
  });

  it.each(toRows(NON_DATES))('in %s keeps "%s"', (language, text) => {
    expect(redactDates(language, text)).toBe(text);
  });

  it.each([
    ['en', 'It was 3 Jan. Then it stopped.', 'It was [date]. Then it stopped.'],
    ['en', 'It was January 3. 2 days early.', 'It was [date]. 2 days early.'],
    ['en', 'Jan 3 - 2 days early', '[date] - 2 days early'],
    ['en', '3 January 10:30', '[date] 10:30'],
    ['en', '10:30 January 3', '10:30 [date]'],
    ['en', 'Jan 3 - 5pm', '[date] - 5pm'],
    ['en', '2027-01-03T08:00', '[date]T08:00'],
    ['en', '3/1,4/2', '[date],[date]'],
    ['en', '3/1-7/1', '[date]-[date]'],
    ['en', '28 Jan-12 Feb', '[date]-[date]'],
    ['en', 'on 3/1 a day early', 'on [date] a day early'],
    ['en', '3 May not 4 May', '[date] not [date]'],
    ['en', 'On 3 May I called', 'On [date] I called'],
    ['en', 'on Jan 3 days before we left', 'on [date] days before we left'],
    ['en', 'Jan 3rd hours later', '[date] hours later'],
    ['en', 'pain on 8/10', 'pain on [date]'],
    ['en', 'on 24/7', 'on [date]'],
    ['en', 'on 12-19', 'on [date]'],
    ['en', 'since 19.12', 'since [date]'],
    ['en', 'her last period was 19.12.', 'her last period was [date].'],
    ['en', '19 12 2026', '[date]'],
    ['en', 'on January third she left', 'on [date] she left'],
    ['en', 'on May third she left', 'on [date] she left'],
    ['es', 'el 19-12', 'el [date]'],
    ['es', 'el veintitrés de enero', 'el [date]'],
    ['de', 'seit dem einunddreißigsten Januar', 'seit dem [date]'],
    ['fr', 'le vingt et un janvier', 'le [date]'],
    ['it', 'il tre gennaio', 'il [date]'],
    ['pt-BR', 'desde vinte e três de janeiro', 'desde [date]'],
    ['de', 'am 3. Jan.', 'am [date].'],
    ['de', 'am 3.1. am Abend', 'am [date] am Abend'],
    ['de', 'am 3.1 um 8.10 Uhr', 'am [date] um 8.10 Uhr'],
    ['de', '3.1.-7.1.', '[date]-[date]'],
    ['fr', 'le 03.01 au soir', 'le [date] au soir'],
    ['it', "l'8 marzo", "l'[date]"],
  ])('in %s replaces only the dates of "%s"', (language, text, expected) => {
    expect(redactDates(language, text)).toBe(expected);
  });
});
