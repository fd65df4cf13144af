import type { ChapterRef } from '@/types/bible';
import type { Database } from '@/types/database';
import type { MarkCursor, MarkSearch, Note, SearchableNote } from '@/types/notes';

import { insertObjects, objectFields, selectObjects } from './json-rows';
import { EDIT_TIME, MARK_COLUMNS } from './mark-tables';

const COLUMNS = { ...MARK_COLUMNS, verseStart: 'verse_start', verseEnd: 'verse_end', text: 'text' };

const SELECT = `SELECT json_object(${objectFields(COLUMNS)}) AS object FROM notes`;

const UPSERT = `${insertObjects('notes', { ...COLUMNS, searchText: 'search_text' })}
  ON CONFLICT (id) DO UPDATE SET book = excluded.book, chapter = excluded.chapter,
    verse_start = excluded.verse_start, verse_end = excluded.verse_end,
    text = excluded.text, search_text = excluded.search_text`;

/** Newest first. Unlike LIKE, instr has no wildcards, so % and _ are only text. */
export function selectNotesBefore(
  db: Database,
  { createdAt, id }: MarkCursor,
  { terms, place }: MarkSearch,
  limit: number,
): Promise<Note[]> {
  return selectObjects(
    db,
    `${SELECT} WHERE (created_at, id) < (?, ?)
       AND (book = ? AND chapter = ifnull(?, chapter)
              AND ifnull(?, verse_start) BETWEEN verse_start AND verse_end
            OR NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0))
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [
      createdAt,
      id,
      place?.book ?? null,
      place?.chapter ?? null,
      place?.verse ?? null,
      JSON.stringify(terms),
      limit,
    ],
  );
}

export function selectChapterNotes(db: Database, { book, chapter }: ChapterRef): Promise<Note[]> {
  const sql = `${SELECT} WHERE book = ? AND chapter = ? ORDER BY verse_start, created_at`;
  return selectObjects(db, sql, [book, chapter]);
}

export function selectAllNotes(db: Database): Promise<Note[]> {
  return selectObjects(db, `${SELECT} ORDER BY created_at, id`);
}

/** Adds the note, or edits the one with its id, which keeps its `createdAt`. */
export async function upsertNote(db: Database, note: SearchableNote): Promise<void> {
  await db.query(`${UPSERT}, updated_at = ${EDIT_TIME}`, [JSON.stringify([note])]);
}

/** Adds the notes. Where one is here already, the newer edit stays. */
export async function mergeNotes(db: Database, notes: SearchableNote[]): Promise<void> {
  await db.query(
    `${UPSERT}, updated_at = excluded.updated_at WHERE excluded.updated_at > updated_at`,
    [JSON.stringify(notes)],
  );
}

export async function deleteNote(db: Database, id: string): Promise<void> {
  await db.query('DELETE FROM notes WHERE id = ?', [id]);
}
