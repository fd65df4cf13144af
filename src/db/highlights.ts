import type { ChapterRef, TranslationId } from '@/types/bible';
import type { Database, SqlValue } from '@/types/database';
import type {
  ChapterMarks,
  Highlight,
  HighlightColour,
  HighlightRun,
  MarkCursor,
  TranslatedPassage,
} from '@/types/notes';

import { insertObjects, objectFields, selectObjects } from './json-rows';
import { EDIT_TIME, MARK_COLUMNS } from './mark-tables';

export type HighlightMergeCounts = { added: number; updated: number };

const COLUMNS = { ...MARK_COLUMNS, verse: 'verse', translationId: 'translation', colour: 'colour' };

const UPSERT = `${insertObjects('highlights', COLUMNS)}
  ON CONFLICT (translation, book, chapter, verse) DO UPDATE SET colour = excluded.colour`;

const IN_PASSAGE = 'translation = ? AND book = ? AND chapter = ? AND verse BETWEEN ? AND ?';

function passageParams(passage: TranslatedPassage): SqlValue[] {
  const { translationId, book, chapter, verseStart, verseEnd } = passage;
  return [translationId, book, chapter, verseStart, verseEnd];
}

export async function selectChapterColours(
  db: Database,
  translationId: TranslationId,
  { book, chapter }: ChapterRef,
): Promise<ChapterMarks['highlights']> {
  const rows = await db.query<Pick<Highlight, 'verse' | 'colour'>>(
    'SELECT verse, colour FROM highlights WHERE translation = ? AND book = ? AND chapter = ?',
    [translationId, book, chapter],
  );
  return Object.fromEntries(rows.map(({ verse, colour }) => [verse, colour]));
}

export function selectAllHighlights(db: Database): Promise<Highlight[]> {
  return selectObjects(
    db,
    `SELECT json_object(${objectFields(COLUMNS)}) AS object FROM highlights ORDER BY created_at, id`,
  );
}

/** Newest first, each verse as a run of its own. */
export function selectHighlightsBefore(
  db: Database,
  { createdAt, id }: MarkCursor,
  { colour, books }: { colour?: HighlightColour; books: number[] },
  limit: number,
): Promise<HighlightRun[]> {
  return selectObjects(
    db,
    `SELECT json_object('id', position, 'createdAt', created_at, 'colour', colour,
       'translationId', translation, 'book', book, 'chapter', chapter,
       'verseStart', verse, 'verseEnd', verse) AS object
     FROM highlights WHERE (created_at, position) < (?, ?) AND colour = ifnull(?, colour)
       AND book IN (SELECT value FROM json_each(?))
     ORDER BY created_at DESC, position DESC LIMIT ?`,
    [createdAt, id, colour ?? null, JSON.stringify(books), limit],
  );
}

/**
 * Stores the highlights of a passage. All take the `createdAt` of the newest among them, which makes
 * them one run, and leaves a run that is only recoloured where it was in the list.
 */
export async function upsertHighlights(
  db: Database,
  passage: TranslatedPassage,
  highlights: Highlight[],
): Promise<void> {
  await db.query(`${UPSERT}, updated_at = ${EDIT_TIME}`, [JSON.stringify(highlights)]);
  await db.query(
    `UPDATE highlights SET created_at = (SELECT max(created_at) FROM highlights WHERE ${IN_PASSAGE})
     WHERE ${IN_PASSAGE}`,
    [...passageParams(passage), ...passageParams(passage)],
  );
}

/** Adds the highlights. Where a verse has one already, the later choice of colour and run stays. */
export async function mergeHighlights(
  db: Database,
  batches: Highlight[][],
): Promise<HighlightMergeCounts> {
  type Tally = { size: number; changes: number };
  const tally = 'SELECT count(*) AS size, total_changes() AS changes FROM highlights';
  const [before] = await db.query<Tally>(tally);
  for (const batch of batches) {
    await db.query(
      `${UPSERT}, created_at = excluded.created_at, updated_at = excluded.updated_at
       WHERE excluded.updated_at > updated_at
       ON CONFLICT (id) DO NOTHING`,
      [JSON.stringify(batch)],
    );
  }
  const [after] = await db.query<Tally>(tally);
  const added = after.size - before.size;
  return { added, updated: after.changes - before.changes - added };
}

export async function deleteHighlights(db: Database, passage: TranslatedPassage): Promise<void> {
  await db.query(`DELETE FROM highlights WHERE ${IN_PASSAGE}`, passageParams(passage));
}
