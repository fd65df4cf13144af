import { findVerseStarts, offsetOfVerse } from '../verse-offsets';

const row = (...pieces) => ({
  kind: 'prose',
  pieces: pieces.map(([verse, end]) => ({ verse, start: 0, end })),
});
const BOX = { y: 1000, height: 615 };

test('a verse is placed by its share of its paragraph’s characters', () => {
  expect(findVerseStarts([row([1, 300], [2, 100])])[1]).toEqual({ verse: 2, row: 0, share: 0.75 });
});

test('a verse that spans rows starts in the first', () => {
  expect(
    findVerseStarts([row([1, 10]), row([1, 10]), row([2, 10])]).map((start) => start.row),
  ).toEqual([0, 2]);
});

test('a verse that opens a row is at that row’s top', () => {
  expect(offsetOfVerse({ share: 0 }, BOX, 30)).toBe(1000);
});

test('a verse in the middle of a long paragraph lands with a line and a half to spare', () => {
  expect(offsetOfVerse({ share: 0.5 }, BOX, 30)).toBe(1000 + 300 - 45);
});
