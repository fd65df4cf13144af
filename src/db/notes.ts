import type { Database } from '@/types/database';
import type { MarkCursor, Note, NoteSieve, SearchableNote } from '@/types/notes';

import { insertObjects, objectFields, selectObjects } from './json-rows';
import { EDIT_TIME, MARK_COLUMNS } from './mark-tables';

const COLUMNS = { ...MARK_COLUMNS, verseStart: 'verse_start', verseEnd: 'verse_end', text: 'text' };

const SELECT = `SELECT json_object(${objectFields(COLUMNS)}) AS object FROM notes`;

const UPSERT = `${insertObjects('notes', { ...COLUMNS, searchText: 'search_text' })}
  ON CONFLICT (id) DO UPDATE SET book = excluded.book, chapter = excluded.chapter,
    verse_start = excluded.verse_start, verse_end = excluded.verse_end,
    text = excluded.text, search_text = excluded.search_text`;

export async function selectNote(db: Database, id: string): Promise<Note | undefined> {
  const [note] = await selectObjects<Note>(db, `${SELECT} WHERE id = ?`, [id]);
  return note;
}

export function selectChapterNotes(
  db: Database,
  book: number,
  chapters: number[],
): Promise<Note[]> {
  return selectObjects(
    db,
    `${SELECT} WHERE book = ? AND chapter IN (SELECT value FROM json_each(?))
     ORDER BY verse_start, created_at`,
    [book, JSON.stringify(chapters)],
  );
}

export function selectAllNotes(db: Database): Promise<Note[]> {
  return selectObjects(db, `${SELECT} ORDER BY created_at, id`);
}

/** Newest first. */
export function selectNotesBefore(
  db: Database,
  { createdAt, id }: MarkCursor,
  { books, terms, clues }: NoteSieve,
  limit: number,
): Promise<Note[]> {
  // Terms are typed, so they go to instr, for which % and _ are only text.
  return selectObjects(
    db,
    `${SELECT} WHERE (created_at, id) < (?, ?)
       AND (book IN (SELECT value FROM json_each(?))
            OR NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)
            OR EXISTS (SELECT 1 FROM json_each(?) WHERE text LIKE '%' || value || '%'))
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [createdAt, id, JSON.stringify(books), JSON.stringify(terms), JSON.stringify(clues), limit],
  );
}

/** Adds the note, or edits the one with its id, which keeps its `createdAt`. */
export async function upsertNote(db: Database, note: SearchableNote): Promise<void> {
  await db.query(`${UPSERT}, updated_at = ${EDIT_TIME}`, [JSON.stringify([note])]);
}

/** As `upsertNote`, but each note keeps the `updatedAt` that it comes with. */
export async function putNotes(db: Database, notes: SearchableNote[]): Promise<void> {
  await db.query(`${UPSERT}, updated_at = excluded.updated_at`, [JSON.stringify(notes)]);
}

export async function deleteNote(db: Database, id: string): Promise<void> {
  await db.query('DELETE FROM notes WHERE id = ?', [id]);
}
