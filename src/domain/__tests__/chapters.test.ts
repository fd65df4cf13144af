import { CHAPTERS, adjacentChapter, chapterIndex } from '../chapters';

test('every chapter knows its own place among the 1,189', () => {
  expect(CHAPTERS.map(chapterIndex)).toEqual([...Array(1189).keys()]);
});

test('the last chapter of a book flows into the next book', () => {
  expect(adjacentChapter({ book: 39, chapter: 4 }, 1)).toEqual({ book: 40, chapter: 1 });
});

test('the first chapter of a book goes back to the last of the one before', () => {
  expect(adjacentChapter({ book: 2, chapter: 1 }, -1)).toEqual({ book: 1, chapter: 50 });
});

test('nothing follows Revelation 22', () => {
  expect(adjacentChapter({ book: 66, chapter: 22 }, 1)).toBeUndefined();
});

test('nothing precedes Genesis 1', () => {
  expect(adjacentChapter({ book: 1, chapter: 1 }, -1)).toBeUndefined();
});
