import type { ChapterRef, TranslationId } from '@/types/bible';
import type { Database } from '@/types/database';
import type { ChapterMarks, Highlight, HighlightPlace, Searchable } from '@/types/notes';

import { insertObjects, objectFields, selectObjects } from './json-rows';
import { EDIT_TIME, MARK_COLUMNS } from './mark-tables';

const COLUMNS = { ...MARK_COLUMNS, verse: 'verse', translationId: 'translation', colour: 'colour' };

export const HIGHLIGHT_FIELDS = objectFields(COLUMNS);

const UPSERT = `${insertObjects('highlights', { ...COLUMNS, searchText: 'search_text' })}
  ON CONFLICT (translation, book, chapter, verse) DO UPDATE SET colour = excluded.colour`;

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
    `SELECT json_object(${HIGHLIGHT_FIELDS}) AS object FROM highlights ORDER BY created_at, id`,
  );
}

/** Adds the highlight, or recolours the one on its verse, which keeps its id and `createdAt`. */
export async function upsertHighlight(
  db: Database,
  highlight: Searchable<Highlight>,
): Promise<void> {
  await db.query(`${UPSERT}, updated_at = ${EDIT_TIME}`, [JSON.stringify([highlight])]);
}

/** Adds the highlights. Where a verse has one already, the colour chosen later stays. */
export async function mergeHighlights(
  db: Database,
  highlights: Searchable<Highlight>[],
): Promise<void> {
  await db.query(
    `${UPSERT}, updated_at = excluded.updated_at WHERE excluded.updated_at > updated_at
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(highlights)],
  );
}

export async function deleteHighlight(
  db: Database,
  { translationId, book, chapter, verse }: HighlightPlace,
): Promise<void> {
  await db.query(
    'DELETE FROM highlights WHERE translation = ? AND book = ? AND chapter = ? AND verse = ?',
    [translationId, book, chapter, verse],
  );
}
