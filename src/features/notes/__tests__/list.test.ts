import { CHAPTERS } from '@/domain/chapters';
import { lastVerseOf } from '@/domain/verse-numbering';

import { notePhone, notesFile } from '../../../../test/note-phone';
import {
  ACTS_8_37,
  JOHN_3_16,
  ROMANS_8_28,
  addHighlight,
  addNote,
  draftOn,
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

test.each([
  ['Acts 8:37', 'WEB', 'KJV', ACTS_8_37],
  ['Romans 14:25', 'KJV', 'WEB', { book: 45, chapter: 14, verse: 25 }],
])('a note on %s, which the %s lacks, quotes the %s', async (_, reading, source, ref) => {
  const { notes, list } = notePhone();
  await addNote(notes, ref, 'Not in every Bible');
  const [note] = await list({ translationId: reading });
  expect(note.quote).toMatchObject({ translationId: source, verses: [ref] });
  expect(await notes.loadQuote(reading, note)).toEqual(note.quote);
});

test('a range with a gap in it stays in the translation being read', async () => {
  const passage = draftOn({ ...ACTS_8_37, verse: 36 }, '', 38);
  expect(await notePhone().notes.loadQuote('WEB', passage)).toMatchObject({
    translationId: 'WEB',
    verses: [{ verse: 36 }, { verse: 38 }],
  });
});

test('a card quotes the start of a long range, and the editor all of it', async () => {
  const { notes, list } = notePhone();
  await addNote(notes, { book: 19, chapter: 119, verse: 1 }, 'An acrostic', 176);
  const [note] = await list();
  expect(note.quote.verses).toHaveLength(4);
  expect((await notes.loadQuote('WEB', note)).verses).toHaveLength(176);
});
