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

test('an import says what it added', async () => {
  expect(await notePhone().importFile(LARGE_FILE)).toMatchObject({
    notes: { added: 1_200, updated: 0 },
    highlights: { added: 1, updated: 0 },
  });
});

test('a second import of a file adds nothing', async () => {
  const { importFile } = notePhone();
  await importFile(LARGE_FILE);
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

async function phoneFilledByImport() {
  const phone = notePhone();
  await addNote(phone.notes, ROMANS_8_28, 'mine');
  await phone.db.exec('PRAGMA max_page_count = 60');
  await expect(phone.importFile(LARGE_FILE)).rejects.toMatchObject({ reason: 'diskFull' });
  return phone;
}

test('an import that fills the disk changes nothing', async () => {
  const { list } = await phoneFilledByImport();
  expect(gist(await list())).toEqual(['mine']);
});

test('an import that filled the disk works once there is room', async () => {
  const { db, importFile } = await phoneFilledByImport();
  await db.exec('PRAGMA max_page_count = 10000');
  expect((await importFile(LARGE_FILE)).notes.added).toBe(1_200);
});

/** Starts the task once an import has written some notes, and then lets that import fail. */
async function duringFailingImport({ db, importFile, list }, task) {
  await list();
  await refuseHighlights(db);
  const { query } = db;
  let started;
  db.query = async (sql, params) => {
    const rows = await query(sql, params);
    if (sql.includes('INSERT INTO notes')) {
      started ??= task();
      await new Promise(setImmediate);
    }
    return rows;
  };
  await expect(importFile(LARGE_FILE)).rejects.toThrow('disk I/O error');
  return started;
}

test('a read during a failing import sees none of it', async () => {
  const phone = notePhone();
  expect(await duringFailingImport(phone, phone.list)).toEqual([]);
});

test('a note typed during a failing import does not fall with it', async () => {
  const phone = notePhone();
  await duringFailingImport(phone, () => addNote(phone.notes, JOHN_3_16, 'typed meanwhile'));
  expect(gist(await phone.list())).toEqual(['typed meanwhile']);
});
