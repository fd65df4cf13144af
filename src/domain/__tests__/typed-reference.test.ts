import { readTypedReference } from '../typed-reference';

test.each([
  ['rom 8 28', 'Romans 8:28'],
  ['1jn 4.8', '1 John 4:8'],
  ['Ps23', 'Psalm 23'],
  ['II Kings 2', '2 Kings 2'],
  ['Jude 3', 'Jude 1:3'],
  ['Romans 14:25', 'Romans 14:25'],
  ['  john 3:16-18. ', 'John 3:16'],
  ['John 3:', 'John 3'],
  ['John 3:16, 18', 'John 3:16'],
  ['Song of Songs 2', 'Song of Solomon 2'],
  ['John 0', 'John 1'],
  ['3 John 15', '3 John 1:14'],
  ['Rev 12:18', 'Revelation 13:1'],
])('"%s" is %s', (text, label) => {
  expect(readTypedReference(text).label).toBe(label);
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
