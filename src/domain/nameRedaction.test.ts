import { redactText } from './redaction';

function redactName(name, text) {
  return redactText(text, { partnerNames: [name], language: 'en' });
}

describe('spelling', () => {
  describe.each([
    ['Zoë', 'zoe'],
    ['Zoë', 'Zoe\u0308'],
    ['Rene\u0301e', 'RENEE'],
    ['Søs', 'Sos'],
    ['Bjørk', 'Bjoerk'],
    ['Małgorzata', 'MALGORZATA'],
    ['Thereß', 'THERESS'],
    ['Işıl', 'isil'],
    ['İrem', 'irem'],
    ['Đào', 'dao'],
    ['Müge', 'Muege'],
    ['Mu\u0308ge', 'Muege'],
    ['Müge', 'muge'],
    ['Åse', 'Aase'],
    ['Άρτεμις', 'ΑΡΤΕΜΙΣ'],
    ['Алёна', 'алена'],
    ['שָׂרָה', 'שרה'],
    ['Maya', 'Ｍａｙａ'],
    ['Maya', '𝓜𝓪𝔂𝓪'],
    ['Anne-Marie', 'Anne Marie'],
    ['Anne-Marie', 'annemarie'],
    ['Anne Marie', 'annemarie'],
    ['Anne-Marie', 'Anne – Marie'],
    ["D'Arcy", 'D’Arcy'],
    ['D’Arcy', 'darcy'],
    ['Min-ji', 'Minji'],
    ['MaryAnn', 'Mary Ann'],
  ])('%s and %s', (first, second) => {
    it('replaces the second when the first is stored', () => {
      expect(redactName(first, `Ask ${second} now`)).toBe('Ask she now');
    });

    it('replaces the first when the second is stored', () => {
      expect(redactName(second, `Ask ${first} now`)).toBe('Ask she now');
    });
  });

  it('replaces a name with a repeated last vowel', () => {
    expect(redactName('Maya', 'mayaaa!')).toBe('she!');
  });

  it('replaces a name that is also a word', () => {
    expect(redactName('Hope', 'I hope Hope rests')).toBe('I she she rests');
  });

  it('replaces names stored before a rename', () => {
    const result = redactText('Anne Marie, or Mimi', {
      partnerNames: ['Anne', 'Mimi', 'Anne-Marie'],
      language: 'en',
    });

    expect(result).toBe('she, or she');
  });
});

describe('word boundaries', () => {
  it.each([
    ['Maya', '❤️Maya❤️', '❤️she❤️'],
    ['Maya', '@maya_92 maya92', '@she_92 she92'],
    ['Maya', 'Maya™', 'she™'],
    ['Anne', "le thé d'Anne", "le thé d'she"],
    ['Maya', '今日はMayaが疲れた', '今日はsheが疲れた'],
    ['Maya', 'ねーMayaー', 'ねーsheー'],
    ['Maya', 'Maya가 피곤해', 'she가 피곤해'],
    ['지수', '지수가 지수는', 'she가 she는'],
    ['มะลิ', 'วันนี้มะลิเหนื่อย', 'วันนี้sheเหนื่อย'],
    ['メグ', 'ﾒｸﾞは', 'sheは'],
    ['愛', '愛は', 'sheは'],
  ])('finds %s in "%s"', (name, text, expected) => {
    expect(redactName(name, text)).toBe(expected);
  });

  it.each([
    ['Ana', 'man\u0303ana, Ananas'],
    ['Sue', 'su casa'],
    ['Nora', 'neither a call nor a text'],
    ['Heather', 'heat her tea'],
    ['Jai', "j'ai faim"],
    ['Ji-Won', 'it won’t help'],
    ['Se', 'I see'],
    ['지수', '지숙이'],
    ['ミカ', 'ミガク'],
    ['राम', 'रामायण'],
  ])('does not find %s in "%s"', (name, text) => {
    expect(redactName(name, text)).toBe(text);
  });
});

describe('punctuation in the stored name', () => {
  it.each([
    ['Maya ❤️', 'Maya is tired ❤️', 'she is tired ❤️'],
    ['❤️Maya', 'Maya is tired', 'she is tired'],
    ['Maya (Mimi)', 'Mimi and Maya', 'she and she'],
    ['Maya美咲', '美咲は', 'sheは'],
    ['Ke$ha', 'Ke$ha left', 'she left'],
    ['a+b', 'a+b aab', 'she aab'],
    ['M.ya', 'Maya', 'Maya'],
    ['[Maya\\', 'Maya', 'she'],
    ['Maya 2', 'I gave Maya 20 roses', 'I gave she 20 roses'],
    ['Maya 2', 'Maya has 2 cats', 'she has 2 cats'],
  ])('treats %s as text', (name, text, expected) => {
    expect(redactName(name, text)).toBe(expected);
  });

  it.each(['', '  ', '.*', '❤️', '(', '-'])('ignores "%s", which has no letter', (name) => {
    const text = 'So - tired (.*) ❤️  today';

    expect(redactName(name, text)).toBe(text);
  });
});

describe('initials', () => {
  it.each(['M. J.', 'M.J.', 'MJ', 'm j'])('replaces %s for the name M. J.', (initials) => {
    expect(redactName('M. J.', `${initials} is tired`)).toBe('she is tired');
  });

  it('keeps one initial of a longer name', () => {
    expect(redactName('Maya A.', 'Maya needs a nap')).toBe('she needs a nap');
  });

  it.each([
    ['M', "I'm making M's tea in 5 ms", "I'm making she's tea in 5 ms"],
    ['J', "j'ai vu J.", "j'ai vu she."],
  ])('replaces the name %s outside contractions', (name, text, expected) => {
    expect(redactName(name, text)).toBe(expected);
  });
});

describe('particles', () => {
  it('replaces a full name with one placeholder', () => {
    expect(redactName('María de los Ángeles', 'maria de los angeles vino')).toBe('she vino');
  });

  it.each([
    ['Van', 'Van'],
    ['Di', 'Di'],
    ['Thanh Vân', 'Van'],
  ])('treats the last word of %s as a name', (name, text) => {
    expect(redactName(name, text)).toBe('she');
  });

  it.each([
    ['Eva van der Berg', 'der van'],
    ['La Toya', 'la casa'],
    ['이 지은', '몸이 아파'],
  ])('keeps the particles of %s', (name, text) => {
    expect(redactName(name, text)).toBe(text);
  });
});

describe('possessives', () => {
  it.each([
    ['Anna', 'Annas'],
    ['Maya', 'mayas'],
    ['Eva', 'Evas'],
    ['Jo', 'Jos'],
    ['Anne-Marie', 'Anne-Maries'],
  ])('replaces the possessive of %s without an apostrophe', (name, possessive) => {
    expect(redactName(name, `${possessive} Tee`)).toBe("she's Tee");
  });

  it('keeps a curly apostrophe', () => {
    expect(redactName('Maya', 'Maya’s tea')).toBe('she’s tea');
  });

  it.each([
    ['Ha', 'has', 'en'],
    ['Thi', 'this', 'de'],
    ['I', 'is', 'en'],
    ['Al', 'als', 'de'],
    ['Mai', 'mais', 'fr'],
    ['Ella', 'ellas', 'es'],
  ])('does not read a possessive of %s in "%s" in %s', (name, word, language) => {
    expect(redactText(word, { partnerNames: [name], language })).toBe(word);
  });

  it('replaces a possessive that is a word only in another language', () => {
    expect(redactText('Ellas Tee', { partnerNames: ['Ella'], language: 'de' })).toBe("she's Tee");
  });
});
