import { lastVerseIn, markedVerses } from '../mark-verses';
import { verseLabel } from '../reference-labels';

test.each([
  ['WEB', [45, 16, 25, 25], ['Romans 14:24']],
  ['KJV', [45, 14, 24, 24], ['Romans 16:25']],
  ['WEB', [45, 16, 24, 25], ['Romans 16:24', 'Romans 14:24']],
  ['WEB', [44, 8, 37, 37], ['Acts 8:36']],
  ['WEB', [44, 8, 37, 38], ['Acts 8:38']],
])('in the %s, a note on %j marks %j', (id, [book, chapter, verseStart, verseEnd], expected) => {
  expect(markedVerses(id, { book, chapter, verseStart, verseEnd }).map(verseLabel)).toEqual(
    expected,
  );
});

test.each([
  ['WEB', 14, 26],
  ['KJV', 14, 23],
  ['WEB', 16, 24],
  ['ASV', 16, 27],
])('the %s ends Romans %i at verse %i', (id, chapter, verse) => {
  expect(lastVerseIn(id, { book: 45, chapter })).toBe(verse);
});
