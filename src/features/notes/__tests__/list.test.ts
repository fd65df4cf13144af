import { CHAPTERS } from '@/domain/chapters';
import { passageLabel } from '@/domain/reference-labels';
import { lastVerseOf } from '@/domain/verse-numbering';

import { notePhone, notesFile } from '../../../../test/note-phone';
import {
  ACTS_8_37,
  JOHN_3_16,
  ROMANS_8_28,
  addHighlight,
  addNote,
  gist,
  highlightItem,
  noteItem,
} from './samples';

function marksInChapters(count) {
  const chapters = CHAPTERS.slice(0, count);
  return notesFile({
    notes: chapters.map((chapter) => noteItem({ ...chapter, verseStart: 1, verseEnd: 1 })),
    highlights: chapters.map((chapter) =>
      highlightItem({ ...chapter, verse: lastVerseOf(chapter) }),
    ),
  });
}

test.each([
  [{}, ['blue', 'second', 'yellow', 'first']],
  [{ kind: 'note' }, ['second', 'first']],
  [{ kind: 'highlight' }, ['blue', 'yellow']],
  [{ colour: 'yellow' }, ['yellow']],
  [{ kind: 'note', colour: 'yellow' }, []],
  [{ kind: 'highlight', text: 'romans 8' }, ['blue']],
  [{ colour: 'yellow', text: 'romans' }, []],
])('the list for %j is %j, newest first', async (query, expected) => {
  const { notes, list } = notePhone();
  await addNote(notes, ROMANS_8_28, 'first');
  await addHighlight(notes, JOHN_3_16, 'yellow');
  await addNote(notes, JOHN_3_16, 'second');
  await addHighlight(notes, ROMANS_8_28, 'blue');
  expect(gist(await list(query))).toEqual(expected);
});

test('pages neither skip nor repeat marks made in the same instant', async () => {
  const { importFile, list } = notePhone();
  await importFile(marksInChapters(33));
  const ids = (await list()).map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([66, 66]);
});

test('a note added between pages does not shift the next one', async () => {
  const { notes, importFile, list } = notePhone();
  await importFile(marksInChapters(20));
  const before = await list();
  const first = await notes.listMarks({ translationId: 'WEB' });
  await addNote(notes, ROMANS_8_28, 'new');
  const second = await notes.listMarks({ translationId: 'WEB' }, first.next);
  expect([...first.items, ...second.items]).toEqual(before);
  expect(second.next).toBeUndefined();
});

test.each([{}, { kind: 'note' }, { colour: 'pink' }])(
  'a page of %j is read from an index, with nothing to sort',
  async (filter) => {
    const { notes, db } = notePhone();
    const query = jest.spyOn(db, 'query');
    await notes.listMarks({ translationId: 'WEB', ...filter }, noteItem());
    const [sql, params] = query.mock.lastCall;
    const plan = JSON.stringify(await db.query(`EXPLAIN QUERY PLAN ${sql}`, params));
    expect(plan).toMatch(/SEARCH \w+ USING (COVERING )?INDEX/);
    expect(plan).not.toMatch(/TEMP B-TREE|SCAN (notes|highlights)/);
  },
);

test('a note quotes the translation being read, and a highlight its own', async () => {
  const { notes, list } = notePhone();
  await addHighlight(notes, JOHN_3_16, 'yellow', 'KJV');
  await addNote(notes, JOHN_3_16, 'Love');
  const quotes = (await list({ translationId: 'BBE' })).map(({ quote }) => quote);
  expect(quotes).toMatchObject([
    { translationId: 'BBE', verses: [{ text: expect.stringContaining('such love') }] },
    { translationId: 'KJV', verses: [{ text: expect.stringContaining('only begotten') }] },
  ]);
});

const romans = (chapter, verse) => ({ book: 45, chapter, verse });

test.each([
  ['an omitted verse', ACTS_8_37, 37, 'WEB', 'Acts 8:37 KJV', [37]],
  ['a range with a gap', { ...ACTS_8_37, verse: 36 }, 38, 'WEB', 'Acts 8:36–38 WEB', [36, 38]],
  ['the KJV’s doxology', romans(16, 25), 27, 'WEB', 'Romans 14:24–26 WEB', [24, 25, 26]],
  ['the WEB’s doxology', romans(14, 24), 24, 'KJV', 'Romans 16:25 KJV', [25]],
  ['verses that the WEB prints apart', romans(16, 24), 25, 'WEB', 'Romans 16:24–25 KJV', [24, 25]],
  ['verses that the KJV prints apart', romans(14, 23), 24, 'KJV', 'Romans 14:23–24 WEB', [23, 24]],
])('a note on %s quotes its words', async (_, ref, verseEnd, translationId, label, numbers) => {
  const { notes, list } = notePhone();
  await addNote(notes, ref, 'Not the same in every Bible', verseEnd);
  const [{ quote }] = await list({ translationId });
  expect(`${passageLabel(quote)} ${quote.translationId}`).toBe(label);
  expect(quote.verses.map(({ verse }) => verse)).toEqual(numbers);
});

test('a chapter’s notes include those made where another translation has its words', async () => {
  const { notes } = notePhone();
  await addNote(notes, romans(16, 25), 'Doxology');
  expect(gist((await notes.loadChapterMarks('WEB', romans(14, 1))).notes)).toEqual(['Doxology']);
});
