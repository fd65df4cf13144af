import type { ChapterRef } from '@/types/bible';
import type { Database } from '@/types/database';
import type { Note, Searchable } from '@/types/notes';

import { insertObjects, objectFields, selectObjects } from './json-rows';
import { EDIT_TIME, MARK_COLUMNS } from './mark-tables';

const COLUMNS = { ...MARK_COLUMNS, verseStart: 'verse_start', verseEnd: 'verse_end', text: 'text' };

export const NOTE_FIELDS = objectFields(COLUMNS);

const SELECT = `SELECT json_object(${NOTE_FIELDS}) AS object FROM notes`;

const UPSERT = `${insertObjects('notes', { ...COLUMNS, searchText: 'search_text' })}
  ON CONFLICT (id) DO UPDATE SET book = excluded.book, chapter = excluded.chapter,
    verse_start = excluded.verse_start, verse_end = excluded.verse_end,
    text = excluded.text, search_text = excluded.search_text`;

export function selectChapterNotes(db: Database, { book, chapter }: ChapterRef): Promise<Note[]> {
  const sql = `${SELECT} WHERE book = ? AND chapter = ? ORDER BY verse_start, created_at`;
  return selectObjects(db, sql, [book, chapter]);
}

export function selectAllNotes(db: Database): Promise<Note[]> {
  return selectObjects(db, `${SELECT} ORDER BY created_at, id`);
}

/** Adds the note, or edits the one with its id, which keeps its `createdAt`. */
export async function upsertNote(db: Database, note: Searchable<Note>): Promise<void> {
  await db.query(`${UPSERT}, updated_at = ${EDIT_TIME}`, [JSON.stringify([note])]);
}

/** Adds the notes. Where one is here already, the newer edit stays. */
export async function mergeNotes(db: Database, notes: Searchable<Note>[]): Promise<void> {
  await db.query(
    `${UPSERT}, updated_at = excluded.updated_at WHERE excluded.updated_at > updated_at`,
    [JSON.stringify(notes)],
  );
}

export async function deleteNote(db: Database, id: string): Promise<void> {
  await db.query('DELETE FROM notes WHERE id = ?', [id]);
}
