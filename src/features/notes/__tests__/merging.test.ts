import { notePhone, notesFile } from '../../../../test/note-phone';
import {
  JOHN_3_16,
  ROMANS_8_28,
  addHighlight,
  addNote,
  gist,
  highlightItem,
  noteItem,
} from './samples';

jest.mock('@/log');

const NOTHING = { added: 0, updated: 0 };

const LARGE_FILE = notesFile({
  notes: Array.from({ length: 1_200 }, () => noteItem()),
  highlights: [highlightItem()],
});

/** Highlights are merged last, so by then the notes have been written. */
function refuseHighlights(db) {
  return db.exec(`CREATE TRIGGER refuse BEFORE INSERT ON highlights
                  BEGIN SELECT RAISE(FAIL, 'disk I/O error'); END`);
}

test('an import says what it added, and a second one adds nothing', async () => {
  const { importFile } = notePhone();
  expect(await importFile(LARGE_FILE)).toMatchObject({
    notes: { added: 1_200, updated: 0 },
    highlights: { added: 1, updated: 0 },
  });
  expect(await importFile(LARGE_FILE)).toMatchObject({ notes: NOTHING, highlights: NOTHING });
});

test('an import leaves alone what only this phone has', async () => {
  const { notes, importFile, list } = notePhone();
  await addNote(notes, ROMANS_8_28, 'mine');
  await importFile(notesFile({ notes: [noteItem({ text: 'theirs' })] }));
  expect(gist(await list())).toEqual(['mine', 'theirs']);
});

test('two phones that highlighted the same verse both end with the colour chosen later', async () => {
  const [one, two] = [notePhone(), notePhone()];
  await addHighlight(one.notes, JOHN_3_16, 'yellow');
  two.clock.time = one.clock.time;
  await addHighlight(two.notes, JOHN_3_16, 'green');
  one.clock.time = two.clock.time;
  await addHighlight(one.notes, JOHN_3_16, 'pink');

  expect((await one.importFile(await two.exported())).highlights).toEqual(NOTHING);
  expect((await two.importFile(await one.exported())).highlights).toEqual({ added: 0, updated: 1 });
  expect(gist([...(await one.list()), ...(await two.list())])).toEqual(['pink', 'pink']);
});

test('a write that fails half-way through an import leaves nothing changed', async () => {
  const { notes, db, importFile, list } = notePhone();
  await addNote(notes, ROMANS_8_28, 'mine');
  const before = await list();
  await refuseHighlights(db);
  await expect(importFile(LARGE_FILE)).rejects.toThrow('disk I/O error');
  expect(await list()).toEqual(before);
});

test('an import that fills the disk changes nothing, and works once there is room', async () => {
  const { notes, db, importFile, list } = notePhone();
  await addNote(notes, ROMANS_8_28, 'mine');
  await db.exec('PRAGMA max_page_count = 60');
  await expect(importFile(LARGE_FILE)).rejects.toMatchObject({ reason: 'diskFull' });
  expect(gist(await list())).toEqual(['mine']);
  await db.exec('PRAGMA max_page_count = 10000');
  expect((await importFile(LARGE_FILE)).notes.added).toBe(1_200);
});

test('a read and a save made during a failing import neither see it nor fall with it', async () => {
  const { notes, db, importFile, list } = notePhone();
  await list();
  await refuseHighlights(db);
  const { query } = db;
  let during;
  db.query = async (sql, params) => {
    const rows = await query(sql, params);
    if (sql.includes('INSERT INTO notes')) {
      during ??= Promise.all([list(), addNote(notes, JOHN_3_16, 'typed meanwhile')]);
      await new Promise(setImmediate);
    }
    return rows;
  };
  await expect(importFile(LARGE_FILE)).rejects.toThrow('disk I/O error');
  const [seen] = await during;
  expect(seen).toEqual([]);
  expect(gist(await list())).toEqual(['typed meanwhile']);
});
