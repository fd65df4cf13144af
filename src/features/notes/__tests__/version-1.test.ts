import { readFileSync } from 'node:fs';

import { fromRoot } from '../../../../scripts/paths';
import { withDatabaseFile } from '../../../../test/database-file';
import { notePhone } from '../../../../test/note-phone';
import { ROMANS_8_28, addNote, edit, gist } from './samples';

// Version 1 wrote these two files. They are never regenerated: every release must open them.
const DATABASE = readFileSync(fromRoot('test/fixtures/notes-v1.db'));
const EXPORT = readFileSync(fromRoot('test/fixtures/notes-v1.json'), 'utf8');

async function contentsOf({ exported, list }) {
  const { notes, highlights } = JSON.parse(await exported());
  const found = [...(await list({ text: 'MEMORISÉ' })), ...(await list({ text: 'begotten' }))];
  return { notes, highlights, found: gist(found) };
}

const { notes, highlights } = JSON.parse(EXPORT);
const CONTENTS = { notes, highlights, found: ['Memorise', 'pink'] };

test('a version 1 database opens whole', () =>
  withDatabaseFile(DATABASE, async (db) => {
    const phone = notePhone({ openUserDatabase: async () => db });
    expect(await contentsOf(phone)).toMatchObject(CONTENTS);
  }));

test('a version 1 database takes a new note', () =>
  withDatabaseFile(DATABASE, async (db) => {
    const phone = notePhone({ openUserDatabase: async () => db });
    await addNote(phone.notes, ROMANS_8_28, 'Still working');
    expect(await phone.list()).toHaveLength(9);
  }));

test('a version 1 export imports', async () => {
  const phone = notePhone();
  await phone.importFile(EXPORT);
  expect(await contentsOf(phone)).toMatchObject(CONTENTS);
});

test('a highlight stored under an older wording is found by today’s', () =>
  withDatabaseFile(DATABASE, async (db) => {
    const phone = notePhone({ openUserDatabase: async () => db });
    expect(await phone.list({ text: 'only born' })).toMatchObject([
      { translationId: 'WEB', book: 43 },
    ]);
  }));

test('a note that version 1 dated past the year 9999 can be edited, exported and imported', () =>
  withDatabaseFile(DATABASE, async (db) => {
    const time = '+010000-01-01T04:59:59.000Z';
    await db.query('UPDATE notes SET created_at = ?, updated_at = ?', [time, time]);
    const phone = notePhone({ openUserDatabase: async () => db });
    await edit(phone.notes, (await phone.list({ kind: 'note' }))[0], { text: 'Edited' });
    const other = notePhone();
    await other.importFile(await phone.exported());
    expect(gist(await other.list())).toContain('Edited');
  }));
