import { TRANSLATION_IDS } from '@/constants/translations';
import { createBible } from '@/features/bible';

import { openNodeContent } from '../../../scripts/node-sqlite';
import { CHAPTERS } from '../chapters';
import { isHeadingRow, paragraphRows, verseRows } from '../page-rows';

const verse = (number, text, layout = {}) => ({ verse: number, text, layout });
const wordsOf = ({ pieces }) =>
  pieces.map(({ text, start, end }) => text.slice(start, end).trim()).join(' ');
const shown = (rows) => rows.map((row) => [row.kind, wordsOf(row)]);
const PARAGRAPH = { breaks: [[0, 'prose']] };

test('verses run on until a paragraph begins', () => {
  const rows = paragraphRows([
    verse(1, 'One.', PARAGRAPH),
    verse(2, 'Two.'),
    verse(3, 'Three.', PARAGRAPH),
  ]);
  expect(shown(rows)).toEqual([
    ['prose', 'One. Two.'],
    ['prose', 'Three.'],
  ]);
});

test('poetry that starts within a verse is set apart from the prose', () => {
  const rows = paragraphRows([
    verse(1, 'One.', PARAGRAPH),
    verse(2, 'He said, Sing, all.', {
      breaks: [
        [9, 'line'],
        [15, 'indent'],
      ],
    }),
  ]);
  expect(shown(rows)).toEqual([
    ['prose', 'One. He said,'],
    ['stanza', 'Sing,'],
    ['indent', 'all.'],
  ]);
});

test('a paragraph with too many spans for Android is broken between verses', () => {
  const verses = Array.from({ length: 30 }, (_, index) =>
    verse(index + 1, 'Word.', index ? {} : PARAGRAPH),
  );
  expect(paragraphRows(verses).map(({ pieces }) => pieces.length)).toEqual([20, 10]);
});

test('a row for each verse keeps the title first', () => {
  const heading = { kind: 'title', text: 'A Psalm.' };
  expect(shown(verseRows([verse(1, 'One.', { heading }), verse(2, 'Two.')]))).toEqual([
    ['title', 'A Psalm.'],
    ['prose', 'One.'],
    ['prose', 'Two.'],
  ]);
});

test.each([paragraphRows, verseRows])('%p names a speaker where their words begin', (rowsOf) => {
  const layout = {
    breaks: [
      [0, 'line'],
      [6, 'line'],
    ],
    speakers: [[6, 'Friends']],
  };
  expect(rowsOf([verse(1, 'Come. We will.', layout)]).map(wordsOf)).toEqual([
    'Come.',
    'Friends',
    'We will.',
  ]);
});

test.each(TRANSLATION_IDS)('every word of the %s is set once, in order', async (translationId) => {
  const bible = createBible(openNodeContent);
  for (const chapter of CHAPTERS) {
    const { verses } = await bible.loadChapter(translationId, chapter);
    const rows = paragraphRows(verses).filter((row) => !isHeadingRow(row));
    expect(rows.map(wordsOf).join(' ')).toBe(verses.map(({ text }) => text).join(' '));
  }
});
