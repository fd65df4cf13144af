import { verseLabel } from '../reference-labels';
import { readTypedReference } from '../typed-reference';

test.each([
  ['rom 8 28', 'verse', 'Romans 8:28'],
  ['1jn 4.8', 'verse', '1 John 4:8'],
  ['Ps23', 'chapter', 'Psalm 23:1'],
  ['II Kings 2', 'chapter', '2 Kings 2:1'],
  ['Jude 3', 'verse', 'Jude 1:3'],
  ['Romans 14:25', 'verse', 'Romans 14:25'],
  ['  john 3:16-18. ', 'verse', 'John 3:16'],
  ['John 3:', 'chapter', 'John 3:1'],
  ['John 3:16, 18', 'verse', 'John 3:16'],
  ['Song of Songs 2', 'chapter', 'Song of Solomon 2:1'],
  ['John 0', 'chapter', 'John 1:1'],
  ['3 John 15', 'verse', '3 John 1:14'],
  ['Rev 12:18', 'verse', 'Revelation 13:1'],
])('"%s" is the %s at %s', (text, kind, label) => {
  const typed = readTypedReference(text);
  expect([typed.kind, verseLabel(typed.place)]).toEqual([kind, label]);
});

test.each(['John 22', 'John 22:1'])('"%s" has no such chapter', (text) => {
  expect(readTypedReference(text)).toMatchObject({
    kind: 'noSuchChapter',
    book: { chapterCount: 21 },
  });
});

test.each([
  ['John 3:37', 36],
  ['Jude 26', 25],
])('"%s" is outside the %d verses', (text, lastVerse) => {
  expect(readTypedReference(text)).toMatchObject({ kind: 'noSuchVerse', lastVerse });
});

test.each([
  ['phil', ['Philippians', 'Philemon']],
  ['1 jn', ['1 John']],
  ['kings', ['1 Kings', '2 Kings']],
])('"%s" could be %j', (text, names) => {
  expect(readTypedReference(text).books.map(({ name }) => name)).toEqual(names);
});

test.each(['so loved', 'mark of the beast', '((', 'Tobit 3'])('"%s" is not a reference', (text) => {
  expect(readTypedReference(text)).toEqual({ kind: 'books', books: [] });
});
