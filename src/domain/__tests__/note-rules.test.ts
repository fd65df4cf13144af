import { noteProblem, storableText } from '../note-rules';

const NOTE = { book: 45, chapter: 8, verseStart: 28, verseEnd: 28, text: 'Memorise' };

test.each(['a', 'e\u0301', 'שָׁ', '🙏🏽', '👨‍👩‍👧', '🇬🇧', '👩🏽‍❤️‍💋‍👨🏿'])(
  '%s is one character, and 5,000 of them fit',
  (one) => {
    expect(noteProblem({ ...NOTE, text: one.repeat(5_000) })).toBeUndefined();
    expect(noteProblem({ ...NOTE, text: one.repeat(5_001) })).toBe('tooLong');
  },
);

test.each(['', ' \n\t', '\u00a0\u3000', '\u200b', '\u2060\u200e\u00ad\ufe0f'])(
  'the text %j is empty',
  (text) => {
    expect(noteProblem({ ...NOTE, text })).toBe('empty');
  },
);

test.each([{ verseStart: 0 }, { verseEnd: 27 }, { verseEnd: 40 }, { chapter: 17 }])(
  'Romans 8:28 changed to %j is a bad range',
  (change) => {
    expect(noteProblem({ ...NOTE, ...change })).toBe('badRange');
  },
);

test('a range may reach a verse that only one translation has', () => {
  expect(noteProblem({ ...NOTE, chapter: 14, verseStart: 23, verseEnd: 26 })).toBeUndefined();
});

test('only what SQLite could not give back is replaced', () => {
  expect(storableText('a\0b \ud83d 🙏 \ude4f')).toBe('a\uFFFDb \uFFFD 🙏 \uFFFD');
});

test('one letter with millions of accents is too long', () => {
  expect(noteProblem({ ...NOTE, text: `a${'\u0301'.repeat(24_000_000)}` })).toBe('tooLong');
});
