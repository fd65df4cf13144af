import { offsetOfVerse, offsetShowing, locateVerses, versesInView } from '../page-geometry';

const LINE = 30;
const row = (kind, ...pieces) => ({
  kind,
  pieces: pieces.map(([verse, start, end]) => ({ verse, start, end, text: 'a'.repeat(end) })),
});

const VERSES = locateVerses(
  [
    row('prose', [1, 0, 100]),
    row('prose', [2, 0, 300], [3, 0, 300]),
    row('letter', [5, 0, 4]),
    row('stanza', [5, 0, 40]),
    row('indent', [5, 40, 80]),
    row('prose', [6, 0, 600]),
  ],
  [
    { top: 150, bottom: 250 },
    { top: 250, bottom: 865 },
    { top: 865, bottom: 900 },
    { top: 900, bottom: 950 },
    { top: 950, bottom: 1000 },
    { top: 1000, bottom: 2215 },
  ],
  LINE,
);
const viewAt = (top) => ({ top, bottom: top + 500 });
const verses = (verseStart, verseEnd = verseStart) => ({ verseStart, verseEnd });
const show = (passage, align, top, words?) =>
  offsetShowing(VERSES, { passage, align, words }, viewAt(top), LINE);

describe('landing', () => {
  test.each([
    ['the first verse shows the chapter’s opening', 1, 0],
    ['a verse that opens a paragraph is at its top', 2, 250],
    ['a verse within a paragraph has a line and a half to spare', 3, 250 + 300 - 45],
    ['a verse that is not there goes to the one before', 4, 250 + 300 - 45],
    ['a verse with a heading shows the heading', 5, 865],
  ])('on %s', (_, verse, offset) => {
    expect(offsetOfVerse(VERSES, verse)).toBe(offset);
  });

  test.each([1, 2, 3, 5, 6])('on verse %i makes it the top verse', (verse) => {
    const view = viewAt(offsetOfVerse(VERSES, verse));
    expect(versesInView(VERSES, view, LINE).verseStart).toBe(verse);
  });
});

test('a verse that is partly showing is in view', () => {
  expect(versesInView(VERSES, viewAt(200), LINE)).toEqual(verses(1, 3));
});

describe('bringing into view', () => {
  test('a verse that is showing moves nothing', () => {
    expect(show(verses(5), 'top', 600)).toBe(600);
  });

  test('a verse that runs under the foot puts it at the top', () => {
    expect(show(verses(5), 'top', 480)).toBe(865);
  });

  test('a selection moves the page no further than it must', () => {
    expect(show(verses(5), 'nearest', 480)).toBe(500);
  });

  test('a selection that fills the page leaves it where the reader has it', () => {
    expect(show(verses(2, 6), 'nearest', 900)).toBe(900);
  });

  test('words that are showing moves nothing, though their verse’s top is not', () => {
    expect(show(verses(2), 'top', 300, { start: 200, end: 260 })).toBe(300);
  });

  test('the later words of a verse taller than the page scrolls within it', () => {
    expect(show(verses(6), 'top', 1000, { start: 300, end: 400 })).toBe(1000 + 600 - 45);
  });
});
