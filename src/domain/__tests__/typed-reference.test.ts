import fc from 'fast-check';

import { BOOKS } from '@/constants/books';

import { readTypedReference } from '../typed-reference';
import { lastVerseOf } from '../verse-numbering';

const labels = (text) => readTypedReference(text).choices.map(({ label }) => label);

test.each([
  ['rom 8 28', 'Romans 8:28'],
  ['1jn 4.8', '1 John 4:8'],
  ['Ps23', 'Psalm 23'],
  ['II Kings 2', '2 Kings 2'],
  ['second thessa 2', '2 Thessalonians 2'],
  ['1 ch 3', '1 Chronicles 3'],
  ['isa 40', 'Isaiah 40'],
  ['Jude 1', 'Jude 1'],
  ['Jude 3', 'Jude 1:3'],
  ['Jude 1-4', 'Jude 1:1–4'],
  ['Phil 6', 'Philemon 1:6'],
  ['Phil 4:13', 'Philippians 4:13'],
  ['levit 19', 'Leviticus 19'],
  ['hebr 1', 'Hebrews 1'],
  ['song of sol 2', 'Song of Solomon 2'],
  ['Song of Songs 2', 'Song of Solomon 2'],
  ['Revelations 21', 'Revelation 21'],
  ['Romans 14:25', 'Romans 14:25'],
  ['  john 3:16–18. ', 'John 3:16–18'],
  ['John 3:35-99', 'John 3:35–36'],
  ['John 3:', 'John 3'],
  ['John 3-4', 'John 3'],
  ['John 0', 'John 1'],
  ['3 John 15', '3 John 1:14'],
  ['Rev 12:18', 'Revelation 13:1'],
])('"%s" is %s', (text, label) => {
  expect(labels(text)).toEqual([label]);
});

test.each([
  'John 3:16',
  'John 3,16',
  'John 3;16',
  'Jn. 3v16',
  'John chapter 3 verse 16',
  'John 3:16, 18',
  'John 3:16-21:2',
  'John 3:16a',
  '(John 3:16 NIV)',
  '\u202d\u202dJohn\u202c \u202d3\u202c:\u202d16\u202c\u200e',
  'John\u00a03：16',
])('%j is John 3:16', (text) => {
  expect(labels(text)).toEqual(['John 3:16']);
});

test.each([
  ['Jud 6', ['Judges 6', 'Jude 1:6']],
  ['Jud 1:19', ['Judges 1:19', 'Jude 1:19']],
  ['Jo 24', ['Joshua 24', 'Job 24']],
  ['cor 13', ['1 Corinthians 13', '2 Corinthians 13']],
  ['tim 3:16', ['1 Timothy 3:16', '2 Timothy 3:16']],
  ['kings 2', ['1 Kings 2', '2 Kings 2']],
  ['kgs 2', ['1 Kings 2', '2 Kings 2']],
])('"%s" could be %j', (text, expected) => {
  expect(labels(text)).toEqual(expected);
});

test('every start of a name, and every short name, offers its book', () => {
  const lost = BOOKS.flatMap(({ number, name, shortName }) =>
    [shortName, ...Array.from(name, (_, end) => name.slice(0, end + 1))]
      .filter((start) => /[a-z]/i.test(start))
      .filter(
        (start) =>
          !readTypedReference(`${start} 1`).choices?.some(({ passage }) => passage.book === number),
      ),
  );
  expect(lost).toEqual([]);
});

test.each([
  ['John 22', { book: 43, chapter: 22, lacks: 'chapter' }],
  ['ps 200:1', { book: 19, chapter: 200, lacks: 'chapter' }],
  ['John 3:37', { book: 43, chapter: 3, lacks: 'verse' }],
  ['Jude 26', { book: 65, chapter: 1, lacks: 'verse' }],
])('"%s" does not exist', (text, miss) => {
  expect(readTypedReference(text)).toEqual({ kind: 'missing', misses: [miss] });
});

test.each([
  ['phil', ['Philippians', 'Philemon']],
  ['1 jn', ['1 John']],
  ['kings', ['1 Kings', '2 Kings']],
])('"%s" names %j', (text, names) => {
  expect(readTypedReference(text).books.map(({ name }) => name)).toEqual(names);
});

test.each(['so loved', 'mark of the beast', '((', 'Tobit 3', 'john 3 sermon', '666', 'the 144000'])(
  '%j is not a reference',
  (text) => {
    expect(readTypedReference(text)).toEqual({ kind: 'books', books: [] });
  },
);

test('whatever is typed, every passage offered exists', () => {
  const piece = fc.oneof(
    fc.constantFrom(...' :.,;-v', 'jo', 'jud', 'ps', 'rev', '3 john'),
    fc.nat(200).map(String),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      for (const { passage } of readTypedReference(pieces.join('')).choices ?? []) {
        expect(passage.verseStart).toBeGreaterThanOrEqual(1);
        expect(passage.verseEnd).toBeGreaterThanOrEqual(passage.verseStart);
        expect(passage.verseEnd).toBeLessThanOrEqual(lastVerseOf(passage));
      }
    }),
    { seed: 18, numRuns: 2_000 },
  );
});
