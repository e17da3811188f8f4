import { createRedactor, redactText } from './redaction';

describe('redactText', () => {
  it.each([
    ['a name with an accent', 'Zoë', 'ZOE and Zoë', 'she and she'],
    ['a name inside a word', 'Ana', 'Ana ate a banana mañana', 'she ate a banana mañana'],
    ['a compound name', 'Anne-Marie', 'Anne Marie left. Anne called.', 'she left. she called.'],
    ['particles', 'María de los Ángeles', 'María habla de los planes', 'she habla de los planes'],
    ['a possessive', 'Maya', "Maya's tea", "she's tea"],
    ['a script without spaces', '美咲', '美咲は疲れている', 'sheは疲れている'],
    [
      'a typed date',
      'Maya',
      'It started on 3 January, 2 days early',
      'It started on [date], 2 days early',
    ],
  ])('handles %s', (_description, name, text, expected) => {
    expect(redactText(text, { partnerNames: [name], language: 'en' })).toBe(expected);
  });

  it.each([
    ['May', 'May said it began on 3 May', 'she said it began on [date]'],
    ['April', 'April 3 was hard for April', '[date] was hard for she'],
    ['April Rose', 'On 3 April Rose left', 'On [date] left'],
  ])('leaves no part of a date that contains the name %s', (name, text, expected) => {
    expect(redactText(text, { partnerNames: [name], language: 'en' })).toBe(expected);
  });

  it.each([
    ['Date', 'Date left on 3/1', 'she left on [date]'],
    ['Date', 'You mentioned [date]', 'You mentioned [date]'],
    ['She', 'SHE left', 'she left'],
  ])('keeps placeholders intact for the name %s in "%s"', (name, text, expected) => {
    expect(redactText(text, { partnerNames: [name], language: 'en' })).toBe(expected);
  });

  it('keeps the text around a match exactly as typed', () => {
    const context = ' İ STRAẞE  ﬁn cafe\u0301 ½ 👩‍❤️‍👨 “Größe” — 한글 $& $1\n';

    const result = redactText(`${context}Maya${context}3/1${context}`, {
      partnerNames: ['Maya'],
      language: 'de',
    });

    expect(result).toBe(`${context}she${context}[date]${context}`);
  });

  it('replaces dates when no name is stored', () => {
    expect(redactText('Maya, 3/1', { partnerNames: [], language: 'en' })).toBe('Maya, [date]');
  });
});

describe('createRedactor', () => {
  it('keeps no state between texts', () => {
    const redact = createRedactor({ partnerNames: ['Maya'], language: 'en' });

    const results = ['tea for Maya on 3/1', 'Maya', '', '3/1'].map(redact);

    expect(results).toEqual(['tea for she on [date]', 'she', '', '[date]']);
  });

  // At this length, backtracking that is worse than quadratic exceeds the test timeout.
  it.each([' ', '1', '1-', '1 to ', 'a', "a'", '\u0301', 'jan '])(
    'completes on a long repetition of "%s"',
    (unit) => {
      const redact = createRedactor({
        partnerNames: ['a a a a a a a a a a a a a b', 'aaaaab'],
        language: 'de',
      });
      const text = `3 x${unit.repeat(20_000)}x`;

      expect(redact(text)).toBe(text);
    },
  );
});
